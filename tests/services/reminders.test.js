import * as fc from 'fast-check';
import { i18n } from '../../src/i18n';
import { planReminders } from '../../src/rules/reminderPlan';
import { SEED } from '../support/arbitraries';
import { phone } from '../support/phone';
import {
  aTask,
  daily,
  daysFromToday,
  manyTasks,
  MORNING,
  once,
  TODAY,
  TOMORROW,
} from '../support/records';
import { refuse, settle } from '../support/standIns';
import { startPlanner } from '../support/startPlanner';
import { anyChoiceOf, USER_ACTIONS } from '../support/userActions';

const bodies = (items) => items.map((item) => item.body);

function resumeAt(instant) {
  jest.setSystemTime(new Date(instant));
  phone.resume();
  return settle();
}

test('each of seven days carries its own count, and the last asks to open the app', async () => {
  const tasks = [
    aTask('Run', { date: TOMORROW }),
    aTask('Skip', { date: TOMORROW, status: 'notDone' }),
  ];
  const { notifier } = await startPlanner({ tasks, at: MORNING });
  expect(bodies(notifier.held('morning'))).toEqual([
    'Nothing planned',
    '1 task today',
    ...Array(5).fill('2 tasks today'),
  ]);
  expect(notifier.held('evening')).toHaveLength(6);
  const asking = notifier.held().filter((item) => item.title.startsWith('Open the app'));
  expect(asking.map((item) => item.fireAt)).toEqual([
    '2026-03-16T05:00:00.000Z',
    '2026-03-16T17:00:00.000Z',
  ]);
});

test.each([
  ['en', '1 task still pending', '3 tasks still pending'],
  ['es', '1 tarea sigue pendiente', '3 tareas siguen pendientes'],
  ['tr', '1 görev hâlâ bekliyor', '3 görev hâlâ bekliyor'],
])('case 14: plurals in %s need no Intl.PluralRules', async (language, one, three) => {
  const tasks = manyTasks(3, (n) => ({ date: n === 0 ? TODAY : TOMORROW }));
  const { notifier } = await startPlanner({ tasks, at: MORNING, settings: { language } });
  expect(Intl.PluralRules).toBeUndefined();
  expect(bodies(notifier.held('evening')).slice(0, 2)).toEqual([one, three]);
});

test('case 4: a reminder keeps its wall-clock time after travel', async () => {
  const tasks = [aTask('Call', once(`${TOMORROW}T09:00`))];
  const { notifier, clock, shownTasks } = await startPlanner({ tasks });
  clock.zoneName = 'Europe/Madrid';
  await resumeAt(Date.now());
  expect(notifier.held('task')).toMatchObject([{ fireAt: '2026-03-11T08:00:00.000Z' }]);
  expect(shownTasks()).toEqual(tasks);
});

test('case 6: a reminder at a skipped time rings once, an hour on', async () => {
  const tasks = [aTask('Call', once('2026-03-29T02:30'))];
  const { notifier } = await startPlanner({ tasks, zone: 'Europe/Madrid' });
  const fireAt = new Date('2026-03-29T03:30+02:00').toISOString();
  expect(notifier.held('task')).toMatchObject([{ fireAt }]);
});

test('case 11: twenty changes during a slow rebuild merge into one more', async () => {
  const { notifier, actions, shownTasks } = await startPlanner({
    tasks: manyTasks(23),
    at: MORNING,
  });
  let hurry;
  const slow = new Promise((resolve) => (hurry = resolve));
  notifier.beforeCall = jest.fn((call) => call === 'schedule' && slow);
  for (const task of shownTasks().slice(0, 20)) {
    await actions.setStatus(task, 'done');
    await settle();
  }
  hurry();
  await settle();
  expect(bodies(notifier.held('evening'))).toEqual(Array(7).fill('3 tasks still pending'));
  expect(notifier.beforeCall.mock.calls.filter(([call]) => call === 'schedule')).toHaveLength(28);
});

test('case 12: of 80 task reminders the soonest 50 are set, beside every summary', async () => {
  const tasks = manyTasks(80, (n) => once(`${daysFromToday(80 - n)}T09:00`));
  const { notifier, reminders } = await startPlanner({ tasks, at: MORNING });
  expect(notifier.held()).toHaveLength(64);
  expect(notifier.held('task').map((item) => item.taskId)).toEqual(
    tasks
      .slice(30)
      .reverse()
      .map((task) => task.id),
  );
  expect(reminders.get().waiting).toBe(30);
  await resumeAt(`${TOMORROW}T09:10+03:00`);
  expect(notifier.held('task')).toHaveLength(50);
});

describe.each([once(`${TODAY}T09:00`), daily('09:00')])(
  'a $reminderType reminder that has just fallen due',
  (reminder) => {
    async function cancelsAfter(event) {
      const app = await startPlanner({ tasks: [aTask('Call', reminder)], at: MORNING });
      app.notifier.beforeCall = jest.fn();
      await resumeAt(`${TODAY}T09:59+03:00`);
      await event(app.actions, app.shown('Call'));
      await settle();
      return app.notifier.beforeCall.mock.calls.some(([, id]) => id === 'task/id-Call');
    }

    test('is left alone by a rebuild', async () => {
      expect(await cancelsAfter((actions, task) => actions.writeNote(task, 'Soon'))).toBe(false);
    });

    test('is cancelled when its task is done or its time is changed, and after an hour', async () => {
      const later = { reminderAt: null, ...daily('18:00') };
      expect(await cancelsAfter((actions, task) => actions.setStatus(task, 'done'))).toBe(true);
      expect(await cancelsAfter((actions, task) => actions.editTask(task, later))).toBe(true);
      expect(await cancelsAfter(() => resumeAt(`${TODAY}T10:00+03:00`))).toBe(true);
    });
  },
);

test('one reminder that cannot be set costs no other', async () => {
  const { notifier, reminders } = await startPlanner({ tasks: manyTasks(2, () => daily('09:00')) });
  notifier.beforeCall = (call, id) => call === 'schedule' && id === 'task/id-Task 1' && refuse();
  await reminders.rebuild();
  expect(notifier.held('task')).toMatchObject([{ title: 'Task 2' }]);
});

test('after any edits, undos, clock jumps and failures, one good rebuild leaves the plan', async () => {
  const flaky =
    (every, calls = 0) =>
    () =>
      ++calls % every === 0 && refuse();
  const events = {
    ...USER_ACTIONS,
    jump: (_, { index }) => jest.setSystemTime(Date.now() + ((index % 900) - 200) * 60_000),
    passReminder({ notifier }, { index }) {
      const [next] = notifier.held('task');
      if (next) jest.setSystemTime(Date.parse(next.fireAt) + (index % 80) * 60_000);
    },
    travel: ({ clock }, { index }) =>
      (clock.zoneName = ['Europe/Madrid', 'Asia/Kathmandu', 'Europe/Istanbul'][index % 3]),
    breakNotifier: ({ notifier }, { index }) => (notifier.beforeCall = flaky(1 + (index % 9))),
    breakStorage: ({ storage }, { index }) => (storage.beforeWrite = flaky(1 + (index % 4))),
  };
  const names = Object.keys(events).filter((name) => name !== 'erase');
  let timesSpared = 0;

  const property = fc.asyncProperty(
    fc.array(anyChoiceOf(names), { minLength: 12 }),
    async (choices) => {
      const tasks = [aTask('Pills', daily('22:30')), aTask('Call', once(`${TODAY}T23:00`))];
      const app = await startPlanner({ tasks });
      for (const choice of choices) {
        events[choice.name](app, choice);
        if (choice.index % 2) await settle();
      }
      await settle();
      app.notifier.beforeCall = () => {};
      await app.reminders.rebuild();

      const plan = planReminders({ ...app.store.get(), moment: app.timekeeper.now(), t: i18n.t });
      const isSpared = (item) =>
        plan.justDue.some(({ id }) => id === item.id) && Date.parse(item.fireAt) <= Date.now();
      const spared = app.notifier.held().filter(isSpared);
      const byId = (items) => Object.fromEntries(items.map((item) => [item.id, item]));
      expect(byId(app.notifier.held())).toEqual(byId([...plan.items, ...spared]));
      timesSpared += spared.length;
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 150, endOnFailure: true });
  expect(timesSpared).toBeGreaterThan(5);
});
