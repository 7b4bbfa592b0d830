/** Which part of its card a list item draws. */
export function cardPart(isFirst, isLast) {
  if (isFirst) return isLast ? 'whole' : 'top';
  return isLast ? 'bottom' : 'middle';
}
