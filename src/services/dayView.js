import { countOn, pendingCount } from '../rules/agenda';
import { modeAt } from '../rules/settings';
import { createObservable, patch } from './observable';

const NO_GAPS = [];

const openingView = (today, clockMode) => ({
  today,
  day: today,
  clockMode,
  mode: clockMode,
  gaps: NO_GAPS,
  overdueOpen: true,
  overdueInFull: false,
});

/** What the Today screen is looking at: the day, the mode, and the gaps that rows have left. */
export function createDayView({ store, timekeeper }) {
  const clockMode = () => modeAt(timekeeper.get(), store.get().settings);
  const view = createObservable(openingView(timekeeper.get().day, clockMode()));

  function show({ day = view.get().day, mode = view.get().mode }) {
    if (day !== view.get().day || mode !== view.get().mode) {
      patch(view, { day, mode, gaps: NO_GAPS });
    }
  }

  function followClock() {
    const today = timekeeper.get().day;
    const mode = clockMode();
    if (today !== view.get().today) {
      view.set(openingView(today, mode));
    } else if (mode !== view.get().clockMode) {
      patch(view, { clockMode: mode });
      show({ mode });
    }
  }

  const closeGaps = () => patch(view, { gaps: NO_GAPS });

  function closeGapsIfSettled() {
    const { day, today } = view.get();
    const { pages } = store.get();
    const pending = day === today ? pendingCount(pages, today) : countOn(pages, day, 'pending');
    if (pending === 0) closeGaps();
  }

  return {
    get: view.get,
    subscribe: view.subscribe,
    show,
    showToday: () => show({ day: view.get().today }),
    followClock,
    toggleOverdue: () =>
      patch(view, { overdueOpen: !view.get().overdueOpen, overdueInFull: false }),
    showAllOverdue: () => patch(view, { overdueInFull: true }),
    leaveGap: (gap) => patch(view, { gaps: [...view.get().gaps, gap] }),
    closeGap: (gap) => patch(view, { gaps: view.get().gaps.filter((other) => other !== gap) }),
    closeGaps,
    closeGapsIfSettled,
  };
}
