import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { usePlanner } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { Label } from '../common/Label';
import { LabelButton } from '../common/LabelButton';
import { Panel } from '../common/Panel';
import { NoTasks } from '../task/NoTasks';
import { TaskRow } from '../task/TaskRow';
import { ClosingLine } from './ClosingLine';
import { GapLine } from './GapLine';
import { OverdueHeader } from './OverdueHeader';

function ShowAllButton({ count }) {
  const { t } = useWording();
  const { dayView } = usePlanner();
  const label = t('overdue.showAll', { total: count });
  return <LabelButton shielded label={label} onPress={dayView.showAllOverdue} />;
}

function MoveRestButton() {
  const { t } = useWording();
  const { actions } = usePlanner();
  return (
    <LabelButton
      shielded
      look="outlined"
      fill="card"
      icon="arrow-right-thick"
      label={t('today.moveRest')}
      onPress={actions.moveRestToTomorrow}
      style={styles.ending}
    />
  );
}

function DayHeading() {
  const { t } = useWording();
  return (
    <Label role="heading" variant="titleSmall" bold style={styles.heading}>
      {t('today.heading')}
    </Label>
  );
}

function EmptyDay({ day }) {
  const { t } = useWording();
  return <NoTasks title={t('today.empty')} day={day} />;
}

const BY_TYPE = {
  overdueHeader: OverdueHeader,
  task: TaskRow,
  gap: GapLine,
  showAll: ShowAllButton,
  dayHeading: DayHeading,
  empty: EmptyDay,
  moveRest: MoveRestButton,
  closing: ClosingLine,
};

/** Memoised on an item's fields, so a tap draws only the items that it changed. */
export const DayListItem = memo(function DayListItem({ type, part, ...fields }) {
  const Content = BY_TYPE[type];
  const content = <Content {...fields} />;
  return part ? <Panel part={part}>{content}</Panel> : content;
});

const styles = StyleSheet.create({
  heading: { marginBottom: SPACE.sm, paddingHorizontal: SPACE.md },
  ending: { marginBottom: SPACE.gutter },
});
