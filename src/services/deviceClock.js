import { getCalendars } from 'expo-localization';

export const deviceClock = {
  now: () => Date.now(),
  zone: () => getCalendars()[0].timeZone,
};
