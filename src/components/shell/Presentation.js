import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { DefaultTheme, ThemeProvider } from 'react-native-paper';
import { PALETTES } from '../../constants/palettes';
import { WordingProvider } from '../../contexts/WordingContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useSystemChrome } from '../../hooks/useSystemChrome';
import { languageFor } from '../../rules/settings';

// Importing MD3DarkTheme would bundle all of Paper, so each palette sets every role in use.
const paperTheme = (scheme, reducedMotion) => ({
  ...DefaultTheme,
  dark: scheme === 'dark',
  colors: { ...DefaultTheme.colors, ...PALETTES[scheme] },
  animation: { scale: reducedMotion ? 0 : 1 },
});

/** Applies the chosen theme and language to everything inside. */
export function Presentation({ settings, locale, year, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = settings.theme === 'system' ? systemScheme : settings.theme;
  const reducedMotion = useReducedMotion();
  const theme = useMemo(() => paperTheme(scheme, reducedMotion), [scheme, reducedMotion]);
  const language = languageFor(settings.language, locale.language);
  useSystemChrome({ themeChoice: settings.theme, background: theme.colors.background, language });

  // Not PaperProvider: it sets a given theme's animation scale back to 1.
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <WordingProvider language={language} uses24Hours={locale.uses24Hours} year={year}>
        {children}
      </WordingProvider>
    </ThemeProvider>
  );
}
