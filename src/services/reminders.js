import { i18n } from '../i18n';
import { planReminders, rebuildSteps } from '../rules/reminderPlan';
import { languageFor } from '../rules/settings';
import { createObservable, patch } from './observable';
import { ERASED_STATE } from './store/format';
import { mergeDeviceFlags } from './store/settingWrites';

/** Calls made during a run merge into one more run after it. */
function oneAtATime(job) {
  let running = null;
  let wanted = false;
  async function run() {
    while (wanted) {
      wanted = false;
      await job();
    }
    running = null;
  }
  return () => {
    wanted = true;
    return (running ??= run());
  };
}

/** Rejects only once every call has ended, so that one failure costs no other reminder. */
async function tryEvery(items, call) {
  const calls = items.map(async (item) => call(item));
  await Promise.allSettled(calls);
  await Promise.all(calls);
}

/** Keeps the Notifier's schedule equal to the plan, and knows the permission. */
export function createReminders({ store, notifier, timekeeper, toasts, locale }) {
  const status = createObservable({ permission: null, waiting: 0 });
  let asking = false;
  let lastRebuildFailed = false;

  const translator = () =>
    i18n.getFixedT(languageFor(store.get().settings.language, locale.get().language));

  const nameChannels = (t) =>
    notifier.nameChannels({ summary: t('channel.summary'), task: t('channel.task') });

  // An unsaved change is worse news, and stays. A kept change keeps its Undo.
  function reportFailure() {
    if (toasts.get()?.failed) return;
    toasts.show({ ...toasts.get(), message: { key: 'toast.notScheduled' }, failed: true });
  }

  async function readPermission() {
    const reported = await notifier.getPermissionStatus();
    const refused = reported === 'undetermined' && store.get().device.permissionRefused;
    return refused ? 'denied' : reported;
  }

  async function rebuildOnce() {
    const permission = await readPermission();
    patch(status, { permission });
    if (permission !== 'granted' || store.get() === ERASED_STATE) {
      patch(status, { waiting: 0 });
      return notifier.cancelAll();
    }
    const t = translator();
    const [held] = await Promise.all([notifier.listScheduled(), nameChannels(t)]);
    const plan = planReminders({ ...store.get(), moment: timekeeper.now(), t });
    const { toCancel, toSchedule, waiting } = rebuildSteps(held, plan);
    patch(status, { waiting });
    await tryEvery(toCancel, (item) => notifier.cancel(item.id)).finally(() =>
      tryEvery(toSchedule, (item) => notifier.schedule(item)),
    );
  }

  const reportIfFailed = () => lastRebuildFailed && reportFailure();

  const rebuild = oneAtATime(async () => {
    lastRebuildFailed = false;
    await rebuildOnce().catch(() => (lastRebuildFailed = true));
    reportIfFailed();
  });

  async function ask() {
    if ((await readPermission()) !== 'undetermined') return;
    await nameChannels(translator());
    const answer = await notifier.requestPermission();
    // After a first refusal, Android reports the same as before anyone was asked.
    if (answer === 'denied' && (await readPermission()) === 'undetermined') {
      store.commit(mergeDeviceFlags({ permissionRefused: true }));
    }
    rebuild();
  }

  async function askPermission() {
    if (asking) return;
    asking = true;
    await ask().catch(reportFailure);
    asking = false;
  }

  async function openSystemSettings() {
    if (!(await notifier.openSettings())) toasts.show({ message: { key: 'toast.siteSettings' } });
  }

  const { get, subscribe } = status;
  return { get, subscribe, rebuild, reportIfFailed, askPermission, openSystemSettings };
}
