import { EVENING, ISTANBUL, storedEntries, tasksIn } from './records';

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

/** Lets every promise that can settle do so. */
export const settle = () => new Promise(setImmediate);

export const refuse = () => Promise.reject(new Error('Refused by the test'));

/** `beforeRead` and `beforeWrite` take the key, and may wait or reject. */
export function memoryStorage(entries = {}) {
  const storage = {
    entries,
    writes: [],
    beforeRead() {},
    beforeWrite() {},
    async getItem(key) {
      await storage.beforeRead(key);
      if (Buffer.byteLength(entries[key] ?? '') > ANDROID_READ_LIMIT) await refuse();
      return entries[key] ?? null;
    },
    async setItem(key, text) {
      await storage.beforeWrite(key);
      storage.writes.push(key);
      entries[key] = text;
    },
    async removeItem(key) {
      await storage.beforeWrite(key);
      storage.writes.push(key);
      delete entries[key];
    },
    read: (key) => JSON.parse(entries[key] ?? null),
    tasks: () => tasksIn(entries),
    task: (title) => storage.tasks().find((task) => task.title === title),
  };
  return storage;
}

/** `beforeCall` takes the name of a schedule or cancel call, and may wait or reject. */
export function memoryNotifier(permission = 'granted', answer = 'granted') {
  const items = new Map();
  const listeners = new Set();
  const notifier = {
    permission,
    timesAsked: 0,
    beforeCall() {},
    getPermissionStatus: async () => notifier.permission,
    async requestPermission() {
      notifier.timesAsked += 1;
      return (notifier.permission = answer);
    },
    async schedule(item) {
      await notifier.beforeCall('schedule', item.id);
      if (notifier.permission !== 'granted') return false;
      items.set(item.id, item);
      return true;
    },
    async cancel(id) {
      await notifier.beforeCall('cancel', id);
      items.delete(id);
    },
    cancelAll: async () => items.clear(),
    listScheduled: async () => notifier.held(),
    nameChannels: async (names) => void (notifier.channels = names),
    openSettings: jest.fn(async () => true),
    onOpened(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    held: (kind) => [...items.values()].filter((item) => !kind || item.kind === kind),
    tap: (item) => listeners.forEach((listener) => listener(item)),
  };
  return notifier;
}

/** A device holding the given data, with Jest's clock set to `at`. */
export function aDevice({ at = EVENING, zone = ISTANBUL, permission, answer, ...stored } = {}) {
  jest.setSystemTime(new Date(at));
  const clock = { zoneName: zone, now: () => Date.now(), zone: () => clock.zoneName };
  const storage = memoryStorage(storedEntries(stored));
  return { storage, notifier: memoryNotifier(permission, answer), clock };
}
