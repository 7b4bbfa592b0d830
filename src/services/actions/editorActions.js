// What the sheets do. Each resolves to whether the change was saved.
import { randomUUID } from 'expo-crypto';
import { categoryNamed } from '../../rules/categories';
import { edited } from '../../rules/draft';
import { blankTask, isOverdue } from '../../rules/task';
import { withFields } from '../../rules/taskChanges';
import { cleanNote } from '../../rules/text';
import { touchCategory } from '../store/categoryWrites';
import { outcomesOf } from '../store/createStore';
import { appendTask, changeTask } from '../store/taskWrites';
import { allSaved, reportUnsaved } from './saving';

/** The category is written first, and the task only if its category then exists. */
function changesWithCategory({ category: name, ...fields }, changeFor, moment) {
  if (name === undefined) return [changeFor(fields)];
  if (name === '') return [changeFor({ ...fields, categoryId: null })];
  return [
    touchCategory(name, randomUUID(), moment),
    (state) => {
      const category = categoryNamed(state.categories.records, name);
      return category ? changeFor({ ...fields, categoryId: category.id })(state) : null;
    },
  ];
}

export function createEditorActions({ store, timekeeper, toasts, reminders }) {
  async function save(task, edits, changeFor, moment) {
    const receipts = store.commit(...changesWithCategory(edits, changeFor, moment));
    const outcomes = await outcomesOf(receipts);
    if (outcomes.includes('failed') && outcomes.at(-1) !== 'written') {
      reportUnsaved(toasts);
      return false;
    }
    const saved = { ...task, ...edits };
    const key = isOverdue(saved, moment.day) ? 'toast.savedOverdue' : 'toast.saved';
    toasts.show({ message: { key, day: saved.date }, subject: saved.title });
    // The rebuild may have failed before the write ended, and this toast must not hide that.
    reminders.reportIfFailed();
    if (edits.reminderAt || edits.reminderTime) reminders.askPermission();
    return true;
  }

  return {
    addTask(day, edits) {
      const moment = timekeeper.now();
      const task = blankTask(randomUUID(), day, moment);
      return save(task, edits, (fields) => appendTask({ ...task, ...fields }), moment);
    },
    editTask(task, edits) {
      const moment = timekeeper.now();
      const changeFor = (fields) =>
        changeTask(task.id, (current) => edited(current, fields, moment));
      return save(task, edits, changeFor, moment);
    },
    // No toast on success: it would take away the Undo of the action that the note explains.
    writeNote(task, text) {
      const moment = timekeeper.now();
      const transform = (current) => withFields(current, { note: cleanNote(text) }, moment);
      return allSaved(store.commit(changeTask(task.id, transform)), toasts);
    },
    async deleteTask(task) {
      const deleted = await allSaved(store.commit(changeTask(task.id, () => null)), toasts);
      if (deleted) toasts.show({ message: { key: 'toast.deleted' }, subject: task.title });
      return deleted;
    },
  };
}
