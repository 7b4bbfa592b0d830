import { isId, isName, isStamp } from './task';
import { cleanLine, lengthProblem, LIMITS } from './text';

export function categoryFault(record) {
  if (!isId(record?.id)) return 'id';
  if (!isName(record.name, LIMITS.category)) return 'name';
  return isStamp(record.lastUsedAt) ? null : 'lastUsedAt';
}

// Upper case joins i and ı; lower case then turns İ into i and a dot, which is dropped.
const matchKey = (name) =>
  cleanLine(name.replace(/[\u200B\uFE0F]/g, ''))
    .toUpperCase()
    .toLowerCase()
    .replace(/i\u0307/g, 'i');

export function categoryNamed(categories, name) {
  const key = matchKey(name);
  return categories.find((category) => matchKey(category.name) === key);
}

/** Categories that contain the typed text, most recently used first. */
export function suggestCategories(categories, typed) {
  const key = matchKey(typed);
  return categories
    .filter((category) => matchKey(category.name).includes(key))
    .sort((a, b) => Date.parse(b.lastUsedAt) - Date.parse(a.lastUsedAt));
}

export function renameProblem(categories, id, typed) {
  const name = cleanLine(typed);
  if (name === '') return { key: 'problem.nameMissing' };
  const others = categories.filter((category) => category.id !== id);
  if (categoryNamed(others, name)) return { key: 'problem.nameTaken' };
  return lengthProblem(name, LIMITS.category);
}
