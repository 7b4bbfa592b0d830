import { screen } from '@testing-library/react-native';
import { aCategory, aTask } from '../support/records';
import {
  addTask,
  byId,
  field,
  goTo,
  hasButton,
  launch,
  pressBack,
  tap,
  type,
} from '../support/renderApp';
import { refuse } from '../support/standIns';

const stored = {
  categories: [
    aCategory('Home'),
    aCategory('Hobby', '2026-03-09T00:00:00.000Z'),
    aCategory('Work'),
  ],
  tasks: [aTask('Sweep', { categoryId: 'id-Home' })],
};

test('case 13: names that differ only by case or spaces are one category', async () => {
  const { storage } = await launch();
  for (const name of ['İş', 'iş', 'Işık', 'IŞIK', ' Home ', 'home']) await addTask('Task', name);
  expect(storage.read('categories').map(({ name }) => name)).toEqual(['İş', 'Işık', 'Home']);
});

test('suggestions come most recently used first, and a category can be cleared', async () => {
  const { storage } = await launch(stored);
  await tap('Sweep');
  expect(hasButton('Work')).toBe(true);
  await type('Category', 'HO');
  const suggested = screen.getAllByText(/^(Home|Hobby|Work)$/).map((text) => text.props.children);
  expect(suggested).toEqual(['Hobby', 'Home']);
  await type('Category', ' ');
  await tap('Save');
  expect(storage.task('Sweep').categoryId).toBeNull();
});

test('renaming refuses another category’s name and keeps the text', async () => {
  await launch(stored);
  await goTo('Settings');
  await tap('Rename, Home');
  await type('Name', ' WORK');
  await tap('Save');
  expect(screen.getByText('Another category already has this name')).toBeOnTheScreen();
  expect(field('Name').props.value).toBe(' WORK');
  await type('Name', 'HOME');
  await tap('Save');
  await pressBack();
  expect(byId('task-row')).toHaveTextContent(/HOME/);
});

test('deleting a category leaves its tasks without one, or changes nothing if it fails', async () => {
  const { storage } = await launch(stored);
  await goTo('Settings');
  storage.beforeWrite = (key) => key === 'categories' && refuse();
  await tap('Delete, Home');
  await tap('Delete');
  expect(byId('toast')).toHaveTextContent(/Could not save/);
  expect(storage.task('Sweep').categoryId).toBe('id-Home');
  storage.beforeWrite = () => {};
  await tap('Delete, Home');
  await tap('Delete');
  expect(hasButton('Rename, Home')).toBe(false);
  expect(storage.task('Sweep').categoryId).toBeNull();
});
