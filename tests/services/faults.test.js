import * as fc from 'fast-check';
import { SEED } from '../support/arbitraries';
import { aCategory, daysFromToday, manyTasks } from '../support/records';
import { aDevice, memoryStorage, refuse, settle } from '../support/standIns';
import { startPlannerOn } from '../support/startPlanner';
import { anyChoiceOf, USER_ACTIONS } from '../support/userActions';

const STORED = {
  permission: 'denied',
  categories: [aCategory('Home')],
  tasks: manyTasks(297, (n) => ({
    date: daysFromToday((n % 5) - 2),
    categoryId: n % 2 ? 'id-Home' : null,
  })),
};

const never = () => new Promise(() => {});

/** Gives each write the next fate. A write that is the `last` lands, but nobody hears of it. */
function doom(storage, fates) {
  const stalled = [];
  const script = { dead: false, release: () => stalled.splice(0).map((go) => go()).length };
  for (const call of ['setItem', 'removeItem']) {
    const write = storage[call];
    storage[call] = async (...what) => {
      const fate = fates.shift();
      if (fate === 'fail') await refuse();
      if (fate === 'stall') await new Promise((go) => stalled.push(go));
      await write(...what);
      script.dead = fate === 'last';
      if (script.dead) await never();
    };
  }
  return script;
}

const reopened = ({ device }) =>
  startPlannerOn({ ...device, storage: memoryStorage({ ...device.storage.entries }) });

function expectSound(app) {
  const pageKeys = Object.keys(app.storage.entries).filter((key) => key.startsWith('tasks/'));
  expect(pageKeys.sort()).toEqual(pageKeys.map((_, page) => `tasks/${page}`).sort());
  expect(pageKeys.filter((key) => app.storage.read(key).length > 100)).toEqual([]);
  expect(app.damageNotice.get()).toBe(false);
  expect(new Set(app.shownTasks().map((task) => task.title)).size).toBe(app.storage.tasks().length);
}

const dataOf = (app) =>
  JSON.stringify([app.shownTasks(), app.store.get().categories, app.store.get().settings]);

/**
 * The model: for each title, the notes it may have after a restart, with GONE for no such task.
 * Trying a change adds a possibility. Its confirmation rules out every earlier one.
 */
const GONE = null;

function createModel(tasks) {
  const histories = new Map(tasks.map((task) => [task.title, [{ note: task.note }]]));
  function attempt(title, note, result) {
    if (!histories.has(title)) histories.set(title, [{ note: GONE }]);
    const step = { note };
    histories.get(title).push(step);
    result.then((saved) => Object.assign(step, { confirmed: saved }));
  }
  const possible = (steps) =>
    steps
      .slice(
        Math.max(
          0,
          steps.findLastIndex((step) => step.confirmed),
        ),
      )
      .map((step) => step.note);
  function breaches(found) {
    const notes = new Map(found.map((task) => [task.title, task.note]));
    return [...histories].filter(
      ([title, steps]) => !possible(steps).includes(notes.get(title) ?? GONE),
    );
  }
  return { attempt, breaches };
}

function perform(app, model, choice) {
  const tasks = app.shownTasks();
  const title = tasks[choice.index % tasks.length]?.title;
  const result = USER_ACTIONS[choice.name](app, choice);
  if (choice.name === 'add') model.attempt(choice.text, '', result);
  // A note falls with its task, if the task's own first write then fails.
  if (choice.name === 'note' && title)
    model.attempt(
      title,
      choice.text,
      result.then((saved) => saved && Boolean(app.storage.task(title))),
    );
  if (choice.name === 'remove' && title) model.attempt(title, GONE, result);
  if (choice.name === 'erase') tasks.forEach((task) => model.attempt(task.title, GONE, result));
}

test('4,800 random actions on storage that fails, stalls and dies lose nothing confirmed', async () => {
  const everyday = Object.keys(USER_ACTIONS).filter((name) => name !== 'erase');
  const choice = fc.oneof({ arbitrary: anyChoiceOf(everyday), weight: 60 }, anyChoiceOf(['erase']));
  const fate = fc
    .noBias(fc.nat(39))
    .map((roll) => ['last', ...Array(6).fill('fail'), ...Array(6).fill('stall')][roll]);
  const exactly = (length) => ({ minLength: length, maxLength: length });
  const run = fc.tuple(fc.array(choice, exactly(20)), fc.array(fate, exactly(30)));

  const property = fc.asyncProperty(fc.array(run, exactly(3)), async (runs) => {
    let app = await startPlannerOn(aDevice(STORED));
    for (const [choices, fates] of runs) {
      const script = doom(app.storage, [...fates]);
      const model = createModel(app.shownTasks());
      for (const each of choices) {
        perform(app, model, each);
        if (each.index % 3 === 0) script.release();
        await settle();
      }
      while (script.release() > 0) await settle();

      const lastShown = dataOf(app);
      app = await reopened(app);
      expectSound(app);
      expect(model.breaches(app.shownTasks())).toEqual([]);
      if (!script.dead) expect(dataOf(app)).toBe(lastShown);
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: 80, endOnFailure: true });
});

describe.each([
  ['is the last', 'last'],
  ['fails', 'fail'],
])('when any one write of a long job %s', (_, fate) => {
  async function afterEachWrite(writes, job, check) {
    for (let good = 0; good < writes; good++) {
      const app = await startPlannerOn(aDevice(STORED));
      doom(app.storage, [...Array(good), fate]);
      job(app.actions);
      await settle();
      const toast = app.toasts.get();
      const next = await reopened(app);
      expectSound(next);
      check(next, toast);
    }
  }

  test('a bulk move leaves each task moved once or untouched', () =>
    afterEachWrite(
      3,
      (actions) => actions.moveOverdueToToday(),
      (app) => {
        const expected = STORED.tasks.map((task) =>
          app.shown(task.title).movedCount ? { date: daysFromToday(0), movedCount: 1 } : task,
        );
        expect(app.shownTasks()).toMatchObject(expected);
      },
    ));

  test('a category is on all of its tasks or on none', () =>
    afterEachWrite(
      4,
      (actions) => actions.deleteCategory('id-Home'),
      (app) => {
        const isKept = app.store.get().categories.records.length > 0;
        expect(app.shownTasks()).toMatchObject(
          STORED.tasks.map((task) => (isKept ? task : { title: task.title })),
        );
      },
    ));

  test('Delete all data leaves whole earlier pages, and never claims success', () =>
    afterEachWrite(
      6,
      (actions) => actions.deleteAllData(),
      (app, toast) => {
        expect(app.shownTasks()).toEqual(STORED.tasks.slice(0, app.shownTasks().length));
        expect(toast?.message.key).toBe(fate === 'fail' ? 'toast.notErased' : undefined);
      },
    ));
});
