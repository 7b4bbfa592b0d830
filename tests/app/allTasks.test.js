import { screen } from '@testing-library/react-native';
import {
  aCategory,
  aTask,
  daysFromToday,
  manyTasks,
  TOMORROW,
  YESTERDAY,
} from '../support/records';
import { goTo, launch, tap, titles, type } from '../support/renderApp';

async function openList() {
  const home = { categoryId: 'id-Home' };
  const tasks = [
    aTask('Paint', { ...home, date: TOMORROW, priority: 'high' }),
    aTask('Sweep', home),
    aTask('Cook', { ...home, date: YESTERDAY, status: 'done' }),
    aTask('Orphan', { categoryId: 'id-Gone' }),
  ];
  await launch({ tasks, categories: [aCategory('Home')] });
  await goTo('All tasks');
}

async function filter(name, choice) {
  await tap(name);
  await tap(choice);
  return titles();
}

test('tasks are grouped by date, and a tap edits one', async () => {
  await openList();
  expect(screen.getByText('Today · Tuesday 10 March')).toBeOnTheScreen();
  await tap('Sweep');
  await type('Title', 'Mop');
  await tap('Save');
  expect(titles()).toEqual(['Cook', 'Mop', 'Orphan', 'Paint']);
});

test('filters combine, and an empty result offers to clear them', async () => {
  await openList();
  expect(await filter('Category', 'Home')).toEqual(['Cook', 'Sweep', 'Paint']);
  expect(await filter('Status', 'Pending')).toEqual(['Sweep', 'Paint']);
  expect(await filter('Priority', 'High')).toEqual(['Paint']);
  expect(await filter('Priority: High', 'Low')).toEqual([]);
  await tap('Clear filters');
  expect(await filter('Category', 'No category')).toEqual(['Orphan']);
});

test('ten years of history open at today', async () => {
  await launch({ tasks: manyTasks(3700, (n) => ({ date: daysFromToday(n - 3650) })) });
  await goTo('All tasks');
  expect(titles()[0]).toBe('Task 3651');
  expect(titles().length).toBeLessThan(20);
});
