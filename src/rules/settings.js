import { isTime } from './days';

export const SCHEMA_VERSION = 1;
const LANGUAGES = ['tr', 'en', 'es'];
export const LANGUAGE_CHOICES = ['system', ...LANGUAGES];
export const THEME_CHOICES = ['system', 'light', 'dark'];
export const MODES = ['morning', 'evening'];

export const FRESH_SETTINGS = {
  morningEnabled: true,
  morningTime: '08:00',
  eveningEnabled: true,
  eveningTime: '20:00',
  language: 'system',
  theme: 'system',
  schemaVersion: SCHEMA_VERSION,
};

const isBoolean = (value) => typeof value === 'boolean';

const CHECKS = {
  morningEnabled: isBoolean,
  morningTime: isTime,
  eveningEnabled: isBoolean,
  eveningTime: isTime,
  language: (value) => LANGUAGE_CHOICES.includes(value),
  theme: (value) => THEME_CHOICES.includes(value),
  schemaVersion: (value) => value === SCHEMA_VERSION,
};

/** Keeps every valid stored field, and names the ones that fell back to their default. */
export function settingsFrom(record) {
  const faults = Object.keys(CHECKS).filter((field) => !CHECKS[field](record?.[field]));
  const entries = Object.keys(CHECKS).map((field) => [
    field,
    (faults.includes(field) ? FRESH_SETTINGS : record)[field],
  ]);
  return { settings: Object.fromEntries(entries), faults };
}

export const modeAt = (moment, settings) =>
  moment.time >= settings.eveningTime ? 'evening' : 'morning';

export function languageFor(choice, deviceLanguage) {
  if (choice !== 'system') return choice;
  return LANGUAGES.includes(deviceLanguage) ? deviceLanguage : 'en';
}
