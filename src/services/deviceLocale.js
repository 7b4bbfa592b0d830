import { getCalendars, getLocales } from 'expo-localization';

/** `firstWeekday` is 0 for Sunday, which expo-localization numbers 1. */
export function readDeviceLocale() {
  const [calendar] = getCalendars();
  return {
    language: getLocales()[0].languageCode,
    firstWeekday: calendar.firstWeekday - 1,
    uses24Hours: calendar.uses24hourClock,
  };
}
