import { createInstance } from 'i18next';
import en from './en.json';
import es from './es.json';
import tr from './tr.json';

export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en }, tr: { translation: tr }, es: { translation: es } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
