import { createObservable } from '../observable';

/**
 * The saved state plus a queue of changes.
 *
 * A change is a pure function from a state to a write `{ state, key, value }`, or to null when it
 * has nothing to do. A write with no value removes its key. When a write fails, the changes behind
 * it run again on the saved state, so the failed one leaves no trace.
 */
export function createStore(storage, saved) {
  const shown = createObservable(saved);
  const queue = [];

  function stage(state, receipt) {
    receipt.write = receipt.change(state);
    return receipt.write?.state ?? state;
  }

  async function persist({ state, key, value }) {
    try {
      await (value ? storage.setItem(key, JSON.stringify(value)) : storage.removeItem(key));
      saved = state;
      return 'written';
    } catch {
      return 'failed';
    }
  }

  async function drain() {
    const [receipt] = queue;
    const outcome = await (receipt.write ? persist(receipt.write) : 'unchanged');
    if (outcome === 'failed') {
      receipt.write = null;
      shown.set(queue.slice(1).reduce(stage, saved));
    }
    queue.shift();
    receipt.settle(outcome);
    if (queue.length > 0) drain();
  }

  function receiptFor(change) {
    const receipt = { change, write: null };
    receipt.outcome = new Promise((resolve) => (receipt.settle = resolve));
    return receipt;
  }

  /** Shows the changes at once. Each receipt has the change's `write` and a promised `outcome`. */
  function commit(...changes) {
    const receipts = changes.map(receiptFor);
    const state = receipts.reduce(stage, shown.get());
    const wasIdle = queue.length === 0;
    queue.push(...receipts);
    if (wasIdle && queue.length > 0) drain();
    shown.set(state);
    return receipts;
  }

  return { get: shown.get, subscribe: shown.subscribe, commit };
}

export const outcomesOf = (receipts) => Promise.all(receipts.map((receipt) => receipt.outcome));
