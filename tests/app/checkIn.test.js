import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { useTaskWords } from '../../src/hooks/useTaskWords';
import {
  aCategory,
  aTask,
  daily,
  manyTasks,
  MORNING,
  TOMORROW,
  YESTERDAY,
} from '../support/records';
import {
  button,
  byId,
  goTo,
  happen,
  hasButton,
  launch,
  press,
  pressBack,
  resume,
  tap,
  titles,
  type,
  wait,
} from '../support/renderApp';

// Every row calls this hook once for each render.
jest.mock('../../src/hooks/useTaskWords', () => ({
  useTaskWords: jest.fn(jest.requireActual('../../src/hooks/useTaskWords').useTaskWords),
}));

const gapCount = () => screen.queryAllByText('Moved to Wed 11 Mar').length;

test('rows sort by priority, then age, and no status re-sorts them', async () => {
  await launch({
    tasks: [
      aTask('Low', { priority: 'low' }),
      aTask('Newer', { createdAt: '2026-03-05T00:00:00.000Z' }),
      aTask('Older'),
      aTask('Urgent', { priority: 'high' }),
    ],
  });
  await tap('Did it, Urgent');
  await tap('Not done, Older');
  expect(titles()).toEqual(['Urgent', 'Older', 'Newer', 'Low']);
  expect(byId('pending-count')).toHaveTextContent('2 pending · 1 not done');
});

test('a row shows and says all its marks', async () => {
  const marks = { categoryId: 'id-Home', note: 'One\nTwo', movedCount: 3, ...daily('09:00') };
  await launch({ categories: [aCategory('Home')], tasks: [aTask('Run', marks)], at: MORNING });
  expect(byId('task-row')).toHaveTextContent(/Run.Medium.?Home.Daily 09:00.Moved 3×.One$/u);
  expect(button('Run')).toHaveAccessibleName(
    'Run, Medium, Home, Daily 09:00, Moved 3×, One, Status: Pending',
  );
  expect(hasButton('Did it')).toBe(false);
});

test('the status mark finishes a task and reopens it', async () => {
  const { storage } = await launch({ tasks: [aTask('Run')], at: MORNING });
  await press(screen.getByRole('checkbox', { checked: false }));
  expect(storage.task('Run').status).toBe('done');
  await press(screen.getByRole('checkbox', { checked: true }));
  expect(storage.task('Run')).toMatchObject({ status: 'pending', completedAt: null });
});

test('repeating an answer writes nothing and keeps the first Undo', async () => {
  const { storage } = await launch({ tasks: [aTask('Run')] });
  await tap('Did it');
  await tap('Did it');
  expect(storage.writes).toEqual(['tasks/0']);
  await tap('Undo');
  expect(storage.tasks()).toEqual([aTask('Run')]);
});

test('case 8: a double tap on Tomorrow moves one task once', async () => {
  const { storage } = await launch({ tasks: manyTasks(2) });
  const tomorrow = button('Tomorrow, Task 1');
  await happen(() => [fireEvent.press(tomorrow), fireEvent.press(tomorrow)]);
  expect(storage.tasks()).toMatchObject([{ date: TOMORROW, movedCount: 1 }, aTask('Task 2')]);
});

test('a toast is announced, and its Undo lasts five seconds from the latest action', async () => {
  await launch({ tasks: manyTasks(2) });
  await tap('Did it, Task 1');
  await wait(3000);
  await tap('Not done, Task 2');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Not done, Task 2');
  await wait(4999);
  expect(hasButton('Undo')).toBe(true);
  await wait(1);
  expect(byId('toast')).toBeNull();
});

test('Undo keeps a note typed since the action', async () => {
  const { storage } = await launch({ tasks: [aTask('Run')] });
  await tap('Not done');
  await tap('Note');
  await type('Note', ' Rain\r\nall day ');
  await tap('Save');
  await tap('Undo');
  expect(storage.task('Run')).toMatchObject({ status: 'pending', note: 'Rain\nall day' });
});

test.each([
  ['the day changes', () => tap('Next day').then(() => tap('Today'))],
  ['the mode changes', () => tap('Morning')],
  ['the screen changes', () => goTo('Settings').then(pressBack)],
  ['the app resumes', resume],
  ['nothing is pending and the toast has gone', () => tap('Did it').then(() => wait(5000))],
])('a moved row leaves a line until %s', async (_, event) => {
  await launch({ tasks: manyTasks(2) });
  await tap('Tomorrow, Task 1');
  await wait(5000);
  expect(gapCount()).toBe(1);
  await event();
  expect(gapCount()).toBe(0);
});

test('Move the rest takes only that day’s pending tasks, and the closing line follows', async () => {
  const kept = [
    aTask('Did', { status: 'done' }),
    aTask('Skipped', { status: 'notDone' }),
    aTask('Old', { date: YESTERDAY }),
  ];
  const { storage } = await launch({ tasks: [...kept, ...manyTasks(2)] });
  await tap('Move the rest to tomorrow');
  const moved = { date: TOMORROW, movedCount: 1, status: 'pending' };
  expect(storage.tasks()).toMatchObject([...kept, moved, moved]);
  expect(screen.getByText('1 done, 1 not done. Tomorrow: 2')).toBeOnTheScreen();
  expect(gapCount()).toBe(0);
  await tap('Undo');
  expect(storage.tasks()).toEqual([...kept, ...manyTasks(2)]);
});

test('with 10,000 tasks, an evening action draws no other row and writes one page', async () => {
  const history = manyTasks(9994, () => ({ date: '2020-01-01', status: 'done' }), 'Past');
  const tasks = [...history, ...manyTasks(2, () => ({ date: YESTERDAY }), 'Old'), ...manyTasks(4)];
  const { storage } = await launch({ tasks });
  const redrawnBy = {
    'Did it, Task 1': ['Task 1'],
    'Not done, Task 2': ['Task 2'],
    'Tomorrow, Task 3': [],
    'Did it, Old 1': [],
    'Move to today, Old 2': ['Old 2'],
  };
  for (const [action, redrawn] of Object.entries(redrawnBy)) {
    useTaskWords.mockClear();
    await tap(action);
    expect(useTaskWords.mock.calls.map(([task]) => task.title)).toEqual(redrawn);
    expect(storage.writes.splice(0)).toEqual(['tasks/99']);
  }
});

test('launch draws each row once', async () => {
  useTaskWords.mockClear();
  await launch({ tasks: manyTasks(3) });
  expect(useTaskWords).toHaveBeenCalledTimes(3);
});

test.each([
  ['a long sideways swipe', 'done', 100, 260, 0, State.END],
  ['a swipe from the edge', 'pending', 30, 260, 0, State.END],
  ['a slanted drag', 'pending', 100, 260, 90, State.END],
  ['a swipe that the system takes over', 'pending', 100, 260, 0, State.CANCELLED],
])('%s leaves a morning task %s', async (_, status, fromX, absoluteX, absoluteY, state) => {
  const { storage } = await launch({ tasks: [aTask('Run')], at: MORNING });
  const { gesture } = byId('task-row').findByType(GestureDetector).props;
  await happen(() =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN, absoluteX: fromX, absoluteY: 0 },
      { state: State.ACTIVE, absoluteX, absoluteY },
      { state, absoluteX, absoluteY },
    ]),
  );
  expect(storage.task('Run').status).toBe(status);
});
