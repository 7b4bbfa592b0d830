import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

/** Text in one of the palette's tones. It wraps in a row rather than run past it. */
export function Label({ variant = 'bodyMedium', tone = 'onSurface', bold, style, ...rest }) {
  const color = useTheme().colors[tone];
  return (
    <Text
      variant={variant}
      style={[styles.text, bold && styles.bold, { color }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', letterSpacing: 0 },
  bold: { fontWeight: '700' },
});
