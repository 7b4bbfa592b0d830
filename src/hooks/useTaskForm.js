import { useState } from 'react';
import { usePlanner } from '../contexts/PlannerContext';
import { draftOf, draftOnDate, draftProblems, editsIn } from '../rules/draft';
import { blankTask } from '../rules/task';
import { useCategoryName } from './useStored';

/** The editor's state, for an existing `task` or a new one on `day`. */
export function useTaskForm(task, day) {
  const { timekeeper, actions } = usePlanner();
  const categoryName = useCategoryName(task?.categoryId);
  const [opened] = useState(() => {
    const moment = timekeeper.now();
    return draftOf(task ?? blankTask(null, day, moment), categoryName, moment);
  });
  const [draft, setDraft] = useState(opened);
  const [refusedAt, setRefusedAt] = useState(null);

  async function save() {
    const moment = timekeeper.now();
    if (Object.values(draftProblems(draft, opened, moment)).some(Boolean)) {
      setRefusedAt(moment);
      return false;
    }
    const edits = editsIn(draft, opened);
    return task ? actions.editTask(task, edits) : actions.addTask(day, edits);
  }

  return {
    draft,
    problems: refusedAt ? draftProblems(draft, opened, refusedAt) : {},
    hasEdits: () => Object.keys(editsIn(draft, opened)).length > 0,
    setter: (field) => (value) => setDraft((current) => ({ ...current, [field]: value })),
    setDate: (date) => setDraft((current) => draftOnDate(current, date, timekeeper.now())),
    save,
  };
}
