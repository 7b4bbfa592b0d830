import { useWording } from '../../contexts/WordingContext';
import { useTaskForm } from '../../hooks/useTaskForm';
import { PRIORITIES } from '../../rules/task';
import { LIMITS } from '../../rules/text';
import { Segments } from '../common/Segments';
import { FormRow } from '../forms/FormRow';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { CategoryField } from './CategoryField';
import { DateRow } from './DateRow';
import { DeleteTaskButton } from './DeleteTaskButton';
import { ReminderRow } from './ReminderRow';

/** Edits `task`, or adds a task on `day`. */
export function TaskEditor({ task, day, close }) {
  const { t } = useWording();
  const { draft, problems, hasEdits, setter, setDate, save } = useTaskForm(task, day);

  const textProps = (field) => ({
    label: t(`field.${field}`),
    value: draft[field],
    limit: LIMITS[field],
    problem: problems[field],
    onChangeText: setter(field),
  });

  return (
    <FormSheet
      title={t(task ? 'editor.edit' : 'editor.new')}
      testID="task-editor"
      hasEdits={hasEdits}
      onSave={save}
      extraButton={task && <DeleteTaskButton task={task} onDeleted={close} />}
      close={close}
    >
      <TextField {...textProps('title')} autoFocus={!task} />
      <DateRow value={draft.date} problem={problems.date} onChange={setDate} />
      <FormRow caption={t('field.priority')}>
        <Segments
          label={t('field.priority')}
          words="priority"
          choices={PRIORITIES}
          value={draft.priority}
          onChange={setter('priority')}
        />
      </FormRow>
      <CategoryField {...textProps('category')} />
      <ReminderRow draft={draft} problem={problems.reminder} setter={setter} />
      <TextField {...textProps('note')} multiline />
    </FormSheet>
  );
}
