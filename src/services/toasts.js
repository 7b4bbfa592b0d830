import { createObservable } from './observable';

const TOAST_MS = 5000;

/** One toast at a time: `{ message, subject?, undo?, failed? }`. */
export function createToasts() {
  const current = createObservable(null);
  let timer;

  function dismiss() {
    clearTimeout(timer);
    current.set(null);
  }

  function show(toast) {
    clearTimeout(timer);
    timer = setTimeout(dismiss, TOAST_MS);
    current.set(toast);
  }

  function undo() {
    current.get()?.undo?.();
    dismiss();
  }

  return { get: current.get, subscribe: current.subscribe, show, dismiss, undo };
}
