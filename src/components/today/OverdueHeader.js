import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE } from '../../constants/metrics';
import { usePlanner } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { LabelButton } from '../common/LabelButton';
import { Tap } from '../common/Tap';
import { Wrap } from '../common/Wrap';

export function OverdueHeader({ count, open }) {
  const { t } = useWording();
  const { colors } = useTheme();
  const { actions, dayView } = usePlanner();
  // With only gaps left, the button keeps its room, so that the header keeps its height.
  const emptied = count === 0;

  return (
    <Wrap style={[styles.header, { backgroundColor: colors.warningContainer }]}>
      <Tap
        testID="overdue-header"
        aria-label={`${t('overdue.title')}, ${count}`}
        aria-expanded={open}
        onPress={dayView.toggleOverdue}
        style={styles.toggle}
      >
        <Glyph name={open ? 'chevron-down' : 'chevron-right'} size={24} tone="warning" />
        <Label variant="titleSmall" tone="warning" bold>
          {`${t('overdue.title')} `}
        </Label>
        <Label variant="titleSmall" tone="warning" style={styles.count}>
          {count}
        </Label>
      </Tap>
      <View aria-hidden={emptied} inert={emptied} style={[styles.move, emptied && styles.unseen]}>
        <LabelButton shielded label={t('overdue.moveAll')} onPress={actions.moveOverdueToToday} />
      </View>
    </Wrap>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0, paddingRight: SPACE.xs },
  toggle: {
    flexDirection: 'row',
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: SPACE.xs,
    paddingLeft: SPACE.md,
  },
  count: { minWidth: 34 },
  move: { marginLeft: 'auto', maxWidth: '100%' },
  unseen: { opacity: 0, pointerEvents: 'none' },
});
