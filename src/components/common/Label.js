import { StyleSheet, Text } from 'react-native';
import { DefaultTheme, useTheme } from 'react-native-paper';

/** Text in Paper's type scale and one of the palette's tones. In a row, it wraps to fit. */
export function Label({ variant = 'bodyMedium', tone = 'onSurface', bold, style, ...rest }) {
  const color = useTheme().colors[tone];
  return (
    <Text style={[styles[variant], styles.text, bold && styles.bold, { color }, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  // Compiled once here. Paper's own Text sets them inline, which is slower in a long list.
  ...DefaultTheme.fonts,
  text: { flexShrink: 1, maxWidth: '100%', letterSpacing: 0 },
  bold: { fontWeight: '700' },
});
