import * as fc from 'fast-check';
import { anyEdits, anyStatus, anyTime } from './arbitraries';
import { TODAY } from './records';

const picked = (list, index) => list[index % list.length];

const onTask = (act) => (app, choice) => {
  const task = picked(app.shownTasks(), choice.index);
  return task && act(app.actions, task, choice);
};

const onCategory = (act) => (app, choice) => {
  const category = picked(app.store.get().categories.records, choice.index);
  return category && act(app.actions, category.id, choice);
};

/** Everything that a user can do to the data, as `(app, choice) => result`. */
export const USER_ACTIONS = {
  add: (app, { edits, text, category }) =>
    app.actions.addTask(TODAY, { ...edits, title: text, category }),
  edit: onTask((actions, task, { edits, category }) =>
    actions.editTask(task, { ...edits, category }),
  ),
  note: onTask((actions, task, { text }) => actions.writeNote(task, text)),
  status: onTask((actions, task, { status }) => actions.setStatus(task, status)),
  tomorrow: onTask((actions, task) => actions.moveToTomorrow(task)),
  remove: onTask((actions, task) => actions.deleteTask(task)),
  moveAll: (app) => app.actions.moveOverdueToToday(),
  moveRest: (app) => app.actions.moveRestToTomorrow(),
  undo: (app) => app.toasts.undo(),
  rename: onCategory((actions, id, { text }) => actions.renameCategory(id, text)),
  dropCategory: onCategory((actions, id) => actions.deleteCategory(id)),
  settings: (app, { time, index }) =>
    app.actions.changeSettings({ eveningTime: time, morningEnabled: index % 2 === 0 }),
  erase: (app) => app.actions.deleteAllData(),
};

export const anyChoiceOf = (names) =>
  fc.noBias(
    fc.record({
      name: fc.constantFrom(...names),
      index: fc.nat(9999),
      text: fc.uuid(),
      edits: anyEdits(TODAY),
      category: fc.constantFrom('', 'Home', 'HOME', 'Work', 'İş'),
      status: anyStatus,
      time: anyTime,
    }),
  );
