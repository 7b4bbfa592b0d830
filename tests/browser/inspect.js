// These run inside the page.

/** Doubles all text, now and later, as a phone's largest text setting does. */
function doubleText() {
  const doubled = new WeakSet();
  function sweep() {
    for (const text of document.querySelectorAll('#root [dir], #root input')) {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(text);
      if (doubled.has(text) || fontFamily.includes('material') || text.children.length > 0)
        continue;
      doubled.add(text);
      text.style.fontSize = `${parseFloat(fontSize) * 2}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * 2}px`;
    }
  }
  new MutationObserver(sweep).observe(document.body, { childList: true, subtree: true });
  sweep();
}

/** Controls under 48 dp, and text that is cut or runs out of its control or off the screen. */
function layoutFaults() {
  const reachable = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (each) => !each.closest('[inert]') && each.checkVisibility({ opacityProperty: true }),
    );
  const controls = 'button, input, textarea, [role=checkbox], [role=switch]';

  const small = reachable(controls).filter((control) => {
    const { width, height } = control.getBoundingClientRect();
    return Math.min(width, height) < 47.9;
  });

  const cut = reachable('#root [dir]:not(input, textarea, :has(*))').filter((text) => {
    const { textOverflow, fontFamily } = getComputedStyle(text);
    if (textOverflow === 'ellipsis' || fontFamily.includes('material')) return false;
    const box = text.getBoundingClientRect();
    const frame = (text.closest(controls) ?? text.parentElement).getBoundingClientRect();
    const overruns = [
      text.scrollWidth - text.clientWidth,
      frame.left - box.left,
      box.right - frame.right,
      box.bottom - frame.bottom,
      -box.left,
      box.right - innerWidth,
    ];
    return Math.max(...overruns) > 1;
  });

  return [
    ...small.map((control) => `Small: ${control.ariaLabel}`),
    ...cut.map((text) => `Cut: ${text.textContent}`),
  ];
}

module.exports = { doubleText, layoutFaults };
