import { screen } from '@testing-library/react-native';
import {
  aTask,
  daysFromToday,
  manyTasks,
  MORNING,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../support/records';
import { button, byId, hasButton, launch, tap, titles } from '../support/renderApp';
import { refuse } from '../support/standIns';

const backlog = (count) =>
  manyTasks(count, (n) => ({
    date: daysFromToday(-1 - n),
    status: n % 2 ? 'notDone' : 'pending',
    movedCount: n % 3,
  }));

test('Overdue shows the three newest, opens in full, and collapses', async () => {
  await launch({
    tasks: [...backlog(5).reverse(), aTask('Paid', { date: YESTERDAY, status: 'done' })],
  });
  expect(titles('overdue-row')).toEqual(['Task 1', 'Task 2', 'Task 3']);
  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
  await tap('Show all 5');
  expect(titles('overdue-row')).toHaveLength(5);
  await tap('Overdue');
  expect(button('Overdue')).toBeCollapsed();
  expect(titles('overdue-row')).toEqual([]);
});

test('evening actions on overdue rows', async () => {
  const { storage } = await launch({ tasks: backlog(3) });
  await tap('Not done, Task 1');
  expect(byId('pending-count')).toHaveTextContent('3 pending');
  await tap('Did it, Task 2');
  await tap('Tomorrow, Task 3');
  expect(titles('overdue-row')).toEqual(['Task 1']);
  expect(storage.task('Task 3')).toMatchObject({ date: TOMORROW, movedCount: 3 });
});

test('a row’s date moves it to today in the morning too, with Undo', async () => {
  const { storage } = await launch({ tasks: backlog(1), at: MORNING });
  await tap('Move to today');
  expect(titles()).toEqual(['Task 1']);
  expect(hasButton('Move all to today')).toBe(false);
  await tap('Undo');
  expect(storage.tasks()).toEqual(backlog(1));
});

test('case 7: 25 overdue tasks move with one tap, and each comes back as it was', async () => {
  const { storage } = await launch({ tasks: backlog(25) });
  await tap('Move all to today');
  expect(storage.tasks()).toMatchObject(
    backlog(25).map((task) => ({
      date: TODAY,
      status: 'pending',
      movedCount: task.movedCount + 1,
    })),
  );
  expect(byId('overdue-header')).toBeNull();
  await tap('Undo');
  expect(storage.tasks()).toEqual(backlog(25));
});

test('when one page of a bulk move fails, the toast counts the rest and Undo covers them', async () => {
  const tasks = backlog(25);
  const raw = {
    'tasks/0': JSON.stringify(tasks.slice(0, 7)),
    'tasks/1': JSON.stringify(tasks.slice(7)),
  };
  const { storage } = await launch({ raw });
  storage.beforeWrite = (key) => key === 'tasks/0' && refuse();
  await tap('Move all to today');
  expect(byId('toast')).toHaveTextContent(/Moved 18 of 25/);
  expect(hasButton('Overdue, 7')).toBe(true);
  await tap('Undo');
  expect(storage.tasks()).toEqual(tasks);
  expect(byId('toast')).toBeNull();
});
