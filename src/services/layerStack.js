import { createObservable } from './observable';

/** The open sheets and dialogs, lowest first. */
export function createLayerStack() {
  const stack = createObservable([]);
  let lastId = 0;

  function open(Component, props) {
    if (stack.get().some((layer) => layer.Component === Component)) return;
    const id = ++lastId;
    const close = () => stack.set(stack.get().filter((layer) => layer.id !== id));
    stack.set([...stack.get(), { id, Component, props: { ...props, close } }]);
  }

  return { get: stack.get, subscribe: stack.subscribe, open };
}
