// Stand-ins for the native side of a phone.
import { AppState, BackHandler, Dimensions, View } from 'react-native';
import { phone } from './phone';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-localization', () => {
  const { phone } = require('./phone');
  return { getLocales: () => [phone.locale], getCalendars: () => [phone.calendar] };
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({ isLoaded: () => true }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The stack navigator draws a deprecation notice from React Native in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// Hermes lacks it.
delete Intl.PluralRules;

const listenIn = (listeners) => (_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  phone.reset();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  View.prototype.getBoundingClientRect = () => ({ top: 0, bottom: 120, height: 120 });
  AppState.addEventListener = listenIn(phone.appStateListeners);
  BackHandler.addEventListener = listenIn(phone.backListeners);
  global.fetch = jest.fn();
  global.XMLHttpRequest = jest.fn();
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(global.fetch).not.toHaveBeenCalled();
  expect(global.XMLHttpRequest).not.toHaveBeenCalled();
});
