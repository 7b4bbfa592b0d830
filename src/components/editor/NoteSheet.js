import { usePlanner } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { noteProblem } from '../../rules/draft';
import { LIMITS } from '../../rules/text';
import { OneFieldSheet } from '../forms/OneFieldSheet';

export function NoteSheet({ task, close }) {
  const { t } = useWording();
  const { actions } = usePlanner();
  return (
    <OneFieldSheet
      title={task.title}
      testID="note-sheet"
      field={{ label: t('field.note'), limit: LIMITS.note, multiline: true }}
      initial={task.note}
      problemOf={noteProblem}
      onSave={(text) => actions.writeNote(task, text)}
      close={close}
    />
  );
}
