/** A value that tells its listeners when it is replaced; the shape useSyncExternalStore reads. */
export function createObservable(value) {
  const listeners = new Set();
  return {
    get: () => value,
    set(next) {
      if (next === value) return;
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Sets some fields of an observable object, staying silent if none of them differs. */
export function patch(observable, fields) {
  const current = observable.get();
  if (Object.keys(fields).some((field) => fields[field] !== current[field])) {
    observable.set({ ...current, ...fields });
  }
}
