import { useEffect, useEffectEvent } from 'react';

const handlers = [];

// One spare history entry lets the browser's Back reach the app before it leaves the page.
function keepSpareEntry() {
  if (!window.history.state?.spare) window.history.pushState({ spare: true }, '');
}

window.addEventListener('popstate', () => {
  if (window.history.state?.spare) return;
  if (handlers.length === 0) return window.history.back();
  keepSpareEntry();
  handlers.at(-1)();
});

// In the capture phase, because text fields stop their key events from bubbling.
window.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape' && !event.isComposing) handlers.at(-1)?.();
  },
  { capture: true },
);

/** The latest mounted caller takes Escape and the browser's Back. */
export function useBack(handler) {
  const onBack = useEffectEvent(handler);
  useEffect(() => {
    const entry = () => onBack();
    handlers.push(entry);
    keepSpareEntry();
    return () => void handlers.splice(handlers.indexOf(entry), 1);
  }, []);
}
