import { StyleSheet } from 'react-native';
import { MODE_ICONS } from '../../constants/icons';
import { SPACE } from '../../constants/metrics';
import { usePlanner, useWatch } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { useRoom } from '../../hooks/useRoom';
import { MODES } from '../../rules/settings';
import { LabelButton } from '../common/LabelButton';
import { Segments } from '../common/Segments';
import { Wrap } from '../common/Wrap';

export function ModeBar() {
  const { t } = useWording();
  const { dayView } = usePlanner();
  const mode = useWatch('dayView', (view) => view.mode);
  const onToday = useWatch('dayView', (view) => view.day === view.today);
  const { narrow } = useRoom();

  return (
    <Wrap style={styles.bar}>
      <Segments
        label={t('mode.label')}
        words="mode"
        choices={MODES}
        icons={narrow ? null : MODE_ICONS}
        value={mode}
        onChange={(choice) => dayView.show({ mode: choice })}
        style={styles.toggle}
      />
      {/* Lit on any other day, so that it cannot be mistaken for today. */}
      <LabelButton
        look="outlined"
        label={t('day.today')}
        selected={onToday}
        fill={onToday ? 'card' : 'primary'}
        tone={onToday ? 'onSurfaceVariant' : 'onPrimary'}
        onPress={dayView.showToday}
      />
    </Wrap>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'stretch', marginBottom: SPACE.sm },
  toggle: { flexGrow: 1 },
});
