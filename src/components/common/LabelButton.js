import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE, TARGET } from '../../constants/metrics';
import { Glyph } from './Glyph';
import { Label } from './Label';
import { Tap } from './Tap';

/** A text, outlined or filled button. Paper's own cuts a long label short; this one wraps it. */
export function LabelButton({ label, icon, look = 'text', tone = 'primary', style, ...rest }) {
  const { colors } = useTheme();
  const ink = look === 'filled' ? 'onPrimary' : tone;
  return (
    <Tap
      aria-label={label}
      fill={look === 'filled' ? tone : null}
      style={[styles.button, styles[look], { borderColor: colors.outlineVariant }, style]}
      {...rest}
    >
      {icon && <Glyph name={icon} size={18} tone={ink} />}
      <Label variant="labelLarge" tone={ink} style={styles.label}>
        {label}
      </Label>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: 6,
    paddingVertical: SPACE.xs,
    borderRadius: TARGET / 2,
  },
  text: { paddingHorizontal: SPACE.gutter },
  outlined: { paddingHorizontal: SPACE.md, borderWidth: 1 },
  filled: { paddingHorizontal: SPACE.lg },
  label: { textAlign: 'center' },
});
