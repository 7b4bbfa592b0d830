import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE, TARGET } from '../../constants/metrics';
import { useWording } from '../../contexts/WordingContext';
import { LabelButton } from './LabelButton';

/** A segmented control that wraps when its labels need the room. `words` is their string group. */
export function Segments({ label, words, choices, icons, value, onChange, style }) {
  const { t } = useWording();
  const { colors } = useTheme();
  const frame = { backgroundColor: colors.card, borderColor: colors.outlineVariant };
  return (
    <View role="group" aria-label={label} style={[styles.group, frame, style]}>
      {choices.map((choice) => (
        <LabelButton
          key={choice}
          label={t(`${words}.${choice}`)}
          icon={icons?.[choice]}
          selected={choice === value}
          fill={choice === value ? 'primaryContainer' : null}
          tone={choice === value ? 'onPrimaryContainer' : 'onSurfaceVariant'}
          onPress={() => onChange(choice)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: TARGET / 2 + 1,
  },
  segment: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
