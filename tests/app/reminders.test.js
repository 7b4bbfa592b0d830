import { screen } from '@testing-library/react-native';
import { aTask, daily, manyTasks, MORNING, once, TOMORROW } from '../support/records';
import {
  addTask,
  button,
  byId,
  goTo,
  happen,
  hasButton,
  launch,
  pick,
  press,
  restart,
  resume,
  tap,
  titles,
} from '../support/renderApp';
import { refuse } from '../support/standIns';

const unasked = { permission: 'undetermined' };

test('the offer follows the first task, and accepting it schedules reminders', async () => {
  const { notifier } = await launch(unasked);
  expect(hasButton('Turn on reminders')).toBe(false);
  await addTask('Run');
  expect([notifier.timesAsked, byId('reminders-banner')]).toEqual([0, null]);
  await tap('Turn on reminders');
  expect(notifier.held('morning')).toHaveLength(6);
  expect(hasButton('Turn on reminders')).toBe(false);
});

test('a dismissed offer stays away after a restart', async () => {
  const device = await launch({ ...unasked, tasks: [aTask('Run')] });
  await tap('Dismiss');
  await restart(device);
  expect(hasButton('Turn on reminders')).toBe(false);
});

const inSettings = (action) => () => goTo('Settings').then(action);

test.each([
  ['Allow', inSettings(() => tap('Allow'))],
  ['a time', inSettings(() => pick('Morning time', '07:00'))],
  ['a switch', inSettings(() => press(screen.getByRole('switch', { checked: false })))],
  [
    'a task’s reminder',
    async () => {
      for (const label of ['Run', 'Daily', 'Save']) await tap(label);
    },
  ],
])('%s asks for permission', async (_, action) => {
  const { notifier } = await launch({
    ...unasked,
    tasks: [aTask('Run')],
    settings: { eveningEnabled: false },
  });
  await action();
  expect(notifier.timesAsked).toBe(1);
  expect(notifier.held()).not.toEqual([]);
});

test('a refusal that Android forgets keeps the banner, until the system settings allow it', async () => {
  const device = await launch({ ...unasked, tasks: [aTask('Run')] });
  const { notifier } = device;
  notifier.requestPermission = async () => 'denied';
  await tap('Turn on reminders');
  await restart(device);
  expect(byId('reminders-banner')).toContainElement(button('Settings'));
  await tap('Settings');
  await tap('Open system settings');
  expect(notifier.openSettings).toHaveBeenCalled();
  notifier.permission = 'granted';
  await resume();
  expect(screen.getByText('Notifications are allowed.')).toBeOnTheScreen();
  expect(notifier.held()).not.toEqual([]);
});

test('case 10: Did it ends a daily reminder and says so; Undo brings back exactly one', async () => {
  const { notifier } = await launch({ tasks: [aTask('Pills', daily('09:00'))] });
  await tap('Did it');
  expect(byId('toast')).toHaveTextContent(/Daily reminder ended/);
  expect(notifier.held('task')).toHaveLength(0);
  await tap('Undo');
  expect(notifier.held('task')).toHaveLength(1);
  await tap('Not done');
  expect(notifier.held('task')).toHaveLength(1);
});

test('if scheduling throws, the change is kept, and so is its Undo', async () => {
  const { notifier, storage } = await launch();
  notifier.beforeCall = refuse;
  await addTask('Run');
  expect(byId('toast')).toHaveTextContent(/Could not schedule reminders/);
  await tap('Did it');
  expect(byId('toast')).toHaveTextContent(/Could not schedule reminders/);
  await tap('Undo');
  expect(storage.tasks()).toMatchObject([{ title: 'Run', status: 'pending' }]);
});

test('a scheduling error does not hide a failed write', async () => {
  const { notifier, storage } = await launch({ tasks: [aTask('Run')] });
  notifier.beforeCall = storage.beforeWrite = refuse;
  await tap('Did it');
  expect(byId('toast')).toHaveTextContent(/Could not save/);
});

test('a scheduling error is not hidden by the toast of a slow save', async () => {
  const { notifier, storage } = await launch();
  let finishWrite;
  storage.beforeWrite = () => new Promise((resolve) => (finishWrite = resolve));
  notifier.beforeCall = refuse;
  await addTask('Run');
  await happen(finishWrite);
  expect(byId('toast')).toHaveTextContent(/Could not schedule reminders/);
});

test('tapping a summary opens Today in its mode, and a task’s reminder opens its day', async () => {
  const tasks = [aTask('Run'), aTask('Fly', { date: TOMORROW, ...once(`${TOMORROW}T09:00`) })];
  const { notifier } = await launch({ tasks, at: MORNING });
  await goTo('Settings');
  await tap('Open menu');
  await happen(() => notifier.tap(notifier.held('task')[0]));
  expect(titles()).toEqual(['Fly']);
  await happen(() => notifier.tap(notifier.held('evening')[0]));
  expect(hasButton('Did it, Run')).toBe(true);
});

test('Today says when reminders are waiting for room', async () => {
  await launch({ tasks: manyTasks(52, () => ({ date: TOMORROW, ...daily('09:00') })) });
  expect(screen.getByText(/^2 later reminders are waiting/)).toBeOnTheScreen();
});
