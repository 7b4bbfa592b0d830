import { useLayoutEffect } from 'react';

/** Carries the chosen theme and language to what the browser draws and reads aloud. */
export function useSystemChrome({ themeChoice, language }) {
  useLayoutEffect(() => {
    const page = document.documentElement;
    page.style.colorScheme = themeChoice === 'system' ? 'light dark' : themeChoice;
    page.lang = language;
  }, [themeChoice, language]);
}
