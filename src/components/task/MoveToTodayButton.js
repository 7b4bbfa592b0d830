import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useWording } from '../../contexts/WordingContext';
import { Label } from '../common/Label';
import { Tap } from '../common/Tap';

/** An overdue task's date, which is also the way to bring the task to today. */
export function MoveToTodayButton({ task, onPress }) {
  const { t, shortDay } = useWording();
  const date = shortDay(task.date);
  const toToday = `→ ${t('day.today')}`;
  return (
    <Tap
      aria-label={`${t('overdue.moveOne')}, ${task.title}, ${date} ${toToday}`}
      onPress={onPress}
      style={styles.button}
    >
      <Label variant="labelMedium" tone="warning" bold>
        {date}
      </Label>
      <Label variant="labelMedium" tone="primary">
        {toToday}
      </Label>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end', gap: SPACE.xs, marginLeft: 'auto', paddingLeft: SPACE.sm },
});
