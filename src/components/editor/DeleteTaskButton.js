import { useLayers } from '../../contexts/LayersContext';
import { usePlanner } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { LabelButton } from '../common/LabelButton';
import { ConfirmDialog } from '../layers/ConfirmDialog';

export function DeleteTaskButton({ task, onDeleted }) {
  const { t } = useWording();
  const { actions } = usePlanner();
  const layers = useLayers();

  const ask = () =>
    layers.open(ConfirmDialog, {
      title: t('editor.deleteTitle'),
      subject: task.title,
      async onConfirm() {
        if (await actions.deleteTask(task)) onDeleted();
      },
    });

  return <LabelButton tone="error" label={t('button.delete')} onPress={ask} />;
}
