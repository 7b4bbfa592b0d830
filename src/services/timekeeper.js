import { momentAt } from '../rules/wallClock';
import { createObservable } from './observable';

const MINUTE_MS = 60_000;

/** Publishes the moment on each minute, which also catches a clock that was set while open. */
export function createTimekeeper(clock) {
  const now = () => momentAt(clock.now(), clock.zone());
  const published = createObservable(now());
  let timer;

  const stop = () => clearTimeout(timer);

  function tick() {
    stop();
    const moment = now();
    timer = setTimeout(tick, MINUTE_MS - (moment.instant % MINUTE_MS));
    published.set(moment);
  }

  return { get: published.get, subscribe: published.subscribe, now, tick, stop };
}
