import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

/** Carries the chosen theme to what the system draws: pickers, the keyboard, the window. */
export function useSystemChrome({ themeChoice, background }) {
  useEffect(() => {
    Appearance.setColorScheme(themeChoice === 'system' ? 'unspecified' : themeChoice);
  }, [themeChoice]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);
}
