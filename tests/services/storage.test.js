import format1 from '../fixtures/format-1.json';
import { aTask, manyTasks, TODAY, USUAL_SETTINGS } from '../support/records';
import { aDevice, refuse, settle } from '../support/standIns';
import { startPlanner, startPlannerOn } from '../support/startPlanner';

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('a format 1 store opens whole', async () => {
  const raw = Object.fromEntries(
    Object.entries(format1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const { store, shownTasks, damageNotice } = await startPlanner({ raw });
  expect(shownTasks()).toEqual([...format1['tasks/0'], ...format1['tasks/2']]);
  expect(store.get().categories.records).toEqual(format1.categories);
  expect(store.get()).toMatchObject({ settings: format1.settings, device: format1.device });
  expect(damageNotice.get()).toBe(false);
});

test('case 15: 6,000 tasks load from storage that cannot read over 2 MB', async () => {
  const { actions, device } = await startPlanner({ tasks: manyTasks(5800), permission: 'denied' });
  // JSON spends six bytes on a control character, more than on any other.
  const largest = { title: '\u0001'.repeat(200), note: '\u0001'.repeat(2000) };
  for (let added = 0; added < 200; added++) await actions.addTask(TODAY, largest);
  expect((await startPlannerOn(device)).shownTasks()).toHaveLength(6000);
});

test('queued changes show at once, and a failed one takes only itself and its Undo away', async () => {
  const { actions, storage, toasts, shown, shownTasks } = await startPlanner({
    tasks: manyTasks(2),
  });
  let failFirst;
  storage.beforeWrite = jest
    .fn()
    .mockReturnValueOnce(new Promise((_, reject) => (failFirst = reject)));
  actions.moveToTomorrow(shown('Task 1'));
  expect(storage.beforeWrite).toHaveBeenCalledTimes(1);
  toasts.undo();
  actions.writeNote(shown('Task 1'), 'Kept');
  actions.setStatus(shown('Task 2'), 'done');
  expect(shown('Task 2').status).toBe('done');
  failFirst();
  await settle();
  expect(storage.tasks()).toMatchObject([
    { date: TODAY, movedCount: 0, note: 'Kept' },
    { status: 'done' },
  ]);
  expect(storage.writes).toHaveLength(2);
  expect(shownTasks()).toEqual(storage.tasks());
});

test.each([
  ['is cut short', '[{"id":', () => {}],
  ['is not a list', '{}', () => {}],
  ['cannot be read', '[]', (key) => key === 'tasks/1' && refuse()],
])('a page that %s is never overwritten, and the rest loads', async (_, text, beforeRead) => {
  const device = aDevice({ tasks: [aTask('Run')], raw: { 'tasks/1': text } });
  device.storage.beforeRead = beforeRead;
  const { actions, storage, shownTasks, damageNotice } = await startPlannerOn(device);
  await actions.addTask(TODAY, { title: 'Swim' });
  expect([shownTasks().length, damageNotice.get(), storage.entries['tasks/1']]).toEqual([
    2,
    true,
    text,
  ]);
  expect(storage.read('tasks/2')).toMatchObject([{ title: 'Swim' }]);
  await actions.deleteAllData();
  expect(Object.keys(storage.entries)).toEqual(['settings']);
  expect(damageNotice.get()).toBe(false);
});

test('pages after a missing one load, and a repeated id shows once', async () => {
  const raw = { 'tasks/2': JSON.stringify([aTask('Run'), null, aTask('Swim')]) };
  const { shownTasks } = await startPlanner({ tasks: [aTask('Run')], raw });
  expect(shownTasks()).toEqual([aTask('Run'), aTask('Swim')]);
});

test('damaged settings and categories cost only what is damaged', async () => {
  const settings = { eveningTime: '25:00', theme: 'dark' };
  const { store, actions, storage } = await startPlanner({
    settings,
    raw: { categories: '[{"na' },
  });
  expect(store.get().settings).toEqual({ ...USUAL_SETTINGS, theme: 'dark' });
  await actions.addTask(TODAY, { title: 'Run', category: 'Health' });
  expect(storage.read('categories')).toMatchObject([{ name: 'Health' }, '[{"na']);
});
