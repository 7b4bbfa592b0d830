import { screen } from '@testing-library/react-native';
import { useTaskWords } from '../../src/hooks/useTaskWords';
import { aTask, manyTasks } from '../support/records';
import { byId, launch, launchOn, restart, tap, titles } from '../support/renderApp';
import { aDevice, refuse } from '../support/standIns';

jest.mock('../../src/hooks/useTaskWords');

const mendRows = () =>
  useTaskWords.mockImplementation(jest.requireActual('../../src/hooks/useTaskWords').useTaskWords);

beforeEach(() => void mendRows());

test('a failed tap rolls back, says so, and leaves the others alone', async () => {
  const { storage } = await launch({ tasks: manyTasks(2) });
  await tap('Did it, Task 1');
  storage.beforeWrite = refuse;
  await tap('Tomorrow, Task 2');
  expect(byId('toast')).toHaveTextContent(/^Could not save.*Task 2$/);
  expect(titles()).toEqual(['Task 1', 'Task 2']);
  expect(byId('pending-count')).toHaveTextContent('1 pending');
});

test('case 16: an invalid record is skipped, told once, logged without its text, and kept', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const invalid = aTask('Secret', { date: '2026-02-30' });
  const device = await launch({ tasks: [aTask('Run'), invalid, aTask('Swim')] });
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  await tap('Did it, Run');
  await restart(device);
  expect(titles()).toEqual(['Run', 'Swim']);
  expect(screen.queryByText(/could not be read/)).toBeNull();
  expect(device.storage.tasks()).toContainEqual(invalid);
  expect(device.storage.read('device').log).toBe('tasks/0: date');
  expect(warn.mock.calls).toEqual([['Skipped stored data:\ntasks/0: date']]);
});

test('storage that cannot be read offers Retry, and nothing is written', async () => {
  const device = aDevice({ tasks: [aTask('Run')] });
  device.storage.beforeRead = refuse;
  await launchOn(device);
  await tap('Retry');
  expect(screen.getByText('Your tasks could not be read')).toBeOnTheScreen();
  device.storage.beforeRead = () => {};
  await tap('Retry');
  expect(titles()).toEqual(['Run']);
  expect(device.storage.writes).toEqual([]);
});

test('data from a newer version is left alone', async () => {
  const { storage } = await launch({ settings: { schemaVersion: 2 } });
  expect(screen.getByText('Your tasks were saved by a newer version')).toBeOnTheScreen();
  expect(storage.writes).toEqual([]);
});

test('a crash in rendering shows a way back, and the last change is kept', async () => {
  await launch({ tasks: [aTask('Run')] });
  console.error.mockImplementationOnce(() => {});
  useTaskWords.mockImplementation(() => {
    throw new Error('Broken row');
  });
  await tap('Did it');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  console.error.mockClear();
  mendRows();
  await tap('Retry');
  expect(screen.getByRole('checkbox')).toBeChecked();
});
