import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { Glyph } from './Glyph';
import { Label } from './Label';
import { Tap } from './Tap';

export function MenuRow({ icon, label, selected, onPress }) {
  const tone = selected ? 'onPrimaryContainer' : 'onSurface';
  return (
    <Tap
      aria-label={label}
      selected={selected}
      fill={selected ? 'primaryContainer' : null}
      onPress={onPress}
      style={styles.row}
    >
      <Glyph name={icon} size={24} tone={tone} />
      <Label variant="titleMedium" tone={tone}>
        {label}
      </Label>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: 28,
  },
});
