import { Dimensions } from 'react-native';
import { aTask } from '../support/records';
import { byId, hasButton, launch } from '../support/renderApp';

test.each([
  [360, 1, true],
  [359, 1, false],
  [390, 1.3, true],
  [390, 2, false],
])('at %i dp and text scale %d the week strip shows: %p', async (width, fontScale, shows) => {
  Dimensions.set({ window: { width, height: 800, scale: 3, fontScale } });
  await launch({ tasks: [aTask('Run')] });
  expect(hasButton('Wed 11 March')).toBe(shows);
  expect(hasButton('Next day')).toBe(true);
  expect(byId('pending-count')).toHaveTextContent('1 pending');
});
