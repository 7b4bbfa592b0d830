// The Notifier for the browser preview. It rings only while the tab is open.
import { shiftDay } from '../../rules/days';
import { instantAt, wallClockAt } from '../../rules/wallClock';
import { createObservable } from '../observable';

// Timers stand still while a computer sleeps, so the clock is read again this often.
const LONGEST_WAIT_MS = 30_000;

const STATUS_OF = { granted: 'granted', denied: 'denied', default: 'undetermined' };

// Like a phone's native call, this lets a tap be drawn before the rebuild that follows it.
const nextTask = () =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });

export function createNotifier(clock) {
  const items = new Map();
  const opened = createObservable(null);
  let timer;
  // Reading the permission blocks the page, so it is not read again for each item.
  let lastStatus;

  const status = () => (lastStatus = STATUS_OF[window.Notification?.permission ?? 'denied']);

  function nextDailyRing(time) {
    const { day } = wallClockAt(clock.now(), clock.zone());
    const rings = [day, shiftDay(day, 1)].map((day) => instantAt({ day, time }, clock.zone()));
    return new Date(rings.find((instant) => instant > clock.now())).toISOString();
  }

  function ringDue() {
    for (const item of items.values()) {
      if (Date.parse(item.fireAt) > clock.now()) continue;
      if (item.repeat === 'daily')
        items.set(item.id, { ...item, fireAt: nextDailyRing(item.time) });
      else items.delete(item.id);
      new window.Notification(item.title, { body: item.body }).onclick = () => {
        window.focus();
        opened.set({ ...item });
      };
    }
    wait();
  }

  function wait() {
    clearTimeout(timer);
    if (items.size === 0) return;
    const soonest = [...items.values()].reduce((a, b) => (a.fireAt < b.fireAt ? a : b));
    timer = setTimeout(
      ringDue,
      Math.min(LONGEST_WAIT_MS, Date.parse(soonest.fireAt) - clock.now()),
    );
  }

  return {
    getPermissionStatus: () => nextTask().then(status),
    requestPermission: async () => STATUS_OF[await window.Notification.requestPermission()],
    async schedule(item) {
      if (lastStatus !== 'granted' && status() !== 'granted') return false;
      items.set(item.id, item);
      wait();
      return true;
    },
    cancel: async (id) => void items.delete(id),
    cancelAll: async () => items.clear(),
    async listScheduled() {
      ringDue();
      return [...items.values()];
    },
    nameChannels: async () => {},
    openSettings: async () => false,
    onOpened: (listener) => opened.subscribe(() => listener(opened.get())),
  };
}
