import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { phone } from '../support/phone';
import { aCategory, aTask, daily, manyTasks, USUAL_SETTINGS } from '../support/records';
import {
  addTask,
  button,
  byId,
  goTo,
  launch,
  pick,
  pressBack,
  resume,
  tap,
} from '../support/renderApp';
import { refuse } from '../support/standIns';

test('screens do not pile up: Back closes the drawer, then leads to Today, then leaves', async () => {
  await launch();
  for (const name of ['Settings', 'All tasks', 'Settings', 'Settings']) await goTo(name);
  await tap('Open menu');
  await pressBack();
  expect(screen.getByText('Language')).toBeOnTheScreen();
  await pressBack();
  expect(byId('day-title')).toBeOnTheScreen();
  expect(phone.pressBack()).toBe(false);
});

test.each([
  ['tr', '10 Mart Salı'],
  ['es', 'Martes, 10 de marzo'],
  ['de', 'Tuesday 10 March'],
])('a device that changes to %s is followed on resume', async (languageCode, title) => {
  await launch();
  phone.locale = { languageCode };
  await resume();
  expect(byId('day-title')).toHaveTextContent(title);
});

test('the evening time moves the mode, and shows in the device’s hour cycle', async () => {
  phone.calendar.uses24hourClock = false;
  await launch();
  await goTo('Settings');
  await pick('Evening time', '22:30');
  expect(button('Evening time')).toHaveAccessibleName('Evening time, 10:30 PM');
  await goTo('Today');
  expect(button('Morning')).toBeSelected();
});

test('the theme reaches the system’s own pickers', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launch({ settings: { theme: 'dark' } });
  expect(setColorScheme.mock.calls).toEqual([['dark']]);
});

test('a setting that cannot be written rolls back and says so', async () => {
  const { storage } = await launch();
  await goTo('Settings');
  storage.beforeWrite = refuse;
  await tap('Türkçe');
  expect(button('Türkçe')).not.toBeSelected();
  expect(byId('toast')).toHaveTextContent(/Could not save/);
});

test('Delete all data asks, removes the last page first, and cancels every reminder', async () => {
  const { storage, notifier } = await launch({
    tasks: [aTask('Pills', daily('09:00')), ...manyTasks(200)],
    categories: [aCategory('Home')],
    settings: { theme: 'dark' },
  });
  await goTo('Settings');
  await tap('Delete all data');
  expect(storage.writes).toEqual([]);
  await tap('Delete');
  expect(storage.writes.slice(0, 3)).toEqual(['tasks/2', 'tasks/1', 'tasks/0']);
  expect(storage.entries).toEqual({ settings: JSON.stringify(USUAL_SETTINGS) });
  expect(notifier.held()).toEqual([]);
  await goTo('Today');
  await addTask('Start again');
  expect(notifier.held('morning')[0].body).toBe('1 task today');
});
