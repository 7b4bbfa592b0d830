import { useLayers } from '../../contexts/LayersContext';
import { useWording } from '../../contexts/WordingContext';
import { EmptyState } from '../common/EmptyState';
import { LabelButton } from '../common/LabelButton';
import { TaskEditor } from '../editor/TaskEditor';

export function NoTasks({ title, day }) {
  const { t } = useWording();
  const layers = useLayers();
  return (
    <EmptyState icon="calendar-blank-outline" title={title}>
      <LabelButton
        look="outlined"
        icon="plus"
        label={t('today.addFirst')}
        onPress={() => layers.open(TaskEditor, { day })}
      />
    </EmptyState>
  );
}
