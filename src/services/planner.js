import { AppState } from 'react-native';
import { createCheckInActions } from './actions/checkInActions';
import { createEditorActions } from './actions/editorActions';
import { createSettingsActions } from './actions/settingsActions';
import { createDayView } from './dayView';
import { readDeviceLocale } from './deviceLocale';
import { createObservable, patch } from './observable';
import { createReminders } from './reminders';
import { openStore } from './store/openStore';
import { createTimekeeper } from './timekeeper';
import { createToasts } from './toasts';

/** Connects the services to each other and to the device. Returns what disconnects them. */
function connect({ store, notifier, timekeeper, toasts, locale, dayView, reminders, lastOpened }) {
  let planned = timekeeper.get();

  function onMinute() {
    dayView.followClock();
    const moment = timekeeper.get();
    const sameDay = moment.day === planned.day && moment.zone === planned.zone;
    if (!sameDay || moment.instant < planned.instant) reminders.rebuild();
    planned = moment;
  }

  function onResume() {
    patch(locale, readDeviceLocale());
    timekeeper.tick();
    dayView.closeGaps();
    reminders.rebuild();
  }

  function onNotificationOpened({ kind, taskId }) {
    timekeeper.tick();
    const { today } = dayView.get();
    const tasks = store.get().pages.flatMap((page) => page.records);
    if (kind === 'task')
      dayView.show({ day: tasks.find(({ id }) => id === taskId)?.date ?? today });
    else dayView.show({ day: today, mode: kind });
    lastOpened.set({ kind, taskId });
  }

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') onResume();
  });
  const stops = [
    () => appState.remove(),
    timekeeper.subscribe(onMinute),
    store.subscribe(dayView.followClock),
    store.subscribe(reminders.rebuild),
    toasts.subscribe(() => !toasts.get() && dayView.closeGapsIfSettled()),
    notifier.onOpened(onNotificationOpened),
    timekeeper.stop,
    toasts.dismiss,
  ];
  onResume();
  return () => stops.forEach((stop) => stop());
}

/** The whole app without its screens. Rejects if the stored data cannot be opened. */
export async function openPlanner({ storage, notifier, clock }) {
  const { store, hasNewFaults } = await openStore(storage);
  const basics = {
    store,
    notifier,
    timekeeper: createTimekeeper(clock),
    toasts: createToasts(),
    locale: createObservable(readDeviceLocale()),
    damageNotice: createObservable(hasNewFaults),
    lastOpened: createObservable(null),
  };
  const services = {
    ...basics,
    dayView: createDayView(basics),
    reminders: createReminders(basics),
  };
  const actions = {
    ...createCheckInActions(services),
    ...createEditorActions(services),
    ...createSettingsActions(services),
  };
  return { ...services, actions, start: () => connect(services) };
}
