import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useWording } from '../../contexts/WordingContext';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { Tap } from '../common/Tap';
import { Wrap } from '../common/Wrap';

export function EveningButtons({ task, onStatus, onTomorrow, onNote }) {
  const { t } = useWording();
  const settled = task.status !== 'pending';

  // A settled row keeps only its answer lit, so the eye goes to the rows that are left.
  function button(key, icon, tone, onPress, selected) {
    const resting = settled ? null : 'quiet';
    const ink = settled && !selected ? 'onSurfaceVariant' : tone;
    return (
      <Tap
        aria-label={`${t(key)}, ${task.title}`}
        selected={selected}
        fill={selected ? `${tone}Container` : resting}
        onPress={onPress}
        style={styles.button}
      >
        <Glyph name={icon} size={18} tone={ink} />
        <Label variant="labelMedium" tone={settled ? ink : 'onSurface'} style={styles.label}>
          {t(key)}
        </Label>
      </Tap>
    );
  }

  const answer = (key, icon, tone, status) =>
    button(key, icon, tone, () => onStatus(status), task.status === status);

  // In pairs, so that large text gives two rows of two.
  return (
    <Wrap style={styles.buttons}>
      <Wrap style={styles.pair}>
        {answer('task.didIt', 'check-bold', 'good', 'done')}
        {answer('task.notDone', 'close-thick', 'warning', 'notDone')}
      </Wrap>
      <Wrap style={styles.pair}>
        {button('day.tomorrow', 'arrow-right-thick', 'primary', onTomorrow)}
        {button('field.note', 'note-edit-outline', 'onSurfaceVariant', onNote)}
      </Wrap>
    </Wrap>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 6, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
  pair: { flexGrow: 1, gap: 6 },
  button: { flexGrow: 1, padding: 2 },
  // As wide as the longest label, so that the four buttons come out equal.
  label: { minWidth: 59, textAlign: 'center' },
});
