import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CORNER, SPACE, TARGET } from '../../constants/metrics';
import { useWording } from '../../contexts/WordingContext';
import { isDay, isTime } from '../../rules/days';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { PickerControl } from './PickerControl';

/** A day or a time in the app's language, chosen with the platform's picker. */
export function PickerField({ mode, label, value, onChange }) {
  const { colors } = useTheme();
  const { shortDay, clockTime } = useWording();
  const [isValid, write] = mode === 'date' ? [isDay, shortDay] : [isTime, clockTime];
  const text = isValid(value) ? write(value) : '–';

  return (
    <View style={[styles.field, { borderColor: colors.outline }]}>
      <PickerControl mode={mode} label={label} text={text} value={value} onChange={onChange}>
        <View aria-hidden style={styles.face}>
          <Glyph name={mode === 'date' ? 'calendar-outline' : 'clock-outline'} tone="primary" />
          <View style={styles.words}>
            <Label variant="bodySmall" tone="onSurfaceVariant">
              {label}
            </Label>
            <Label variant="titleSmall">{text}</Label>
          </View>
        </View>
      </PickerControl>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: '100%', borderWidth: 1, borderRadius: CORNER.control },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    minHeight: TARGET,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.xs,
  },
  words: { flexShrink: 1 },
});
