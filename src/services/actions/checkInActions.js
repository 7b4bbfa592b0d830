// The one-tap actions. Each shows a toast with Undo.
import { positionOf } from '../../rules/dayList';
import { isOverdue } from '../../rules/task';
import { movedTo, tomorrowFor, withStatus } from '../../rules/taskChanges';
import { outcomesOf } from '../store/createStore';
import { changeTask, changeTasksWhere, takeBack } from '../store/taskWrites';
import { allSaved, reportUnsaved } from './saving';

const countSteps = (receipts) =>
  receipts.reduce((sum, receipt) => sum + (receipt.write?.steps.length ?? 0), 0);

export function createCheckInActions({ store, timekeeper, toasts, dayView }) {
  function undo(receipts, subject) {
    const takenBack = store.commit(...receipts.map(takeBack));
    return allSaved(takenBack, toasts, subject);
  }

  /** `spot` is the section and height of a row that this action takes out of its list. */
  async function settle(task, transform, message, spot) {
    const position = spot && positionOf(task, spot.section, store.get().pages, dayView.get());
    const gap = { ...spot, position, taskId: task.id, message };
    const receipts = store.commit(changeTask(task.id, transform));
    if (countSteps(receipts) > 0) {
      if (spot) dayView.leaveGap(gap);
      toasts.show({
        message,
        subject: task.title,
        undo() {
          dayView.closeGap(gap);
          undo(receipts, task.title);
        },
      });
    }
    if (!(await allSaved(receipts, toasts, task.title))) dayView.closeGap(gap);
  }

  function setStatus(task, status, spot) {
    const moment = timekeeper.now();
    const finished = status === 'done';
    const key = finished && task.reminderType === 'daily' ? 'doneDaily' : status;
    const leaves = finished && spot?.section === 'overdue';
    const transform = (current) => withStatus(current, status, moment);
    return settle(task, transform, { key: `toast.${key}` }, leaves ? spot : null);
  }

  // The day comes from the task as it was shown, so a second tap asks for the same move again.
  const moveOne = (dayFor) => (task, spot) => {
    const moment = timekeeper.now();
    const day = dayFor(task, moment.day);
    const transform = (current) => movedTo(current, day, moment);
    return settle(task, transform, { key: 'toast.moved', day }, spot);
  };

  async function moveMany(matches, day, moment) {
    const transform = (task) => movedTo(task, day, moment);
    const receipts = store.commit(...changeTasksWhere(store.get().pages, matches, transform));
    const count = countSteps(receipts);
    if (count === 0) return;
    const undoable = (message) => ({ message, undo: () => undo(receipts) });
    dayView.closeGaps();
    toasts.show(undoable({ key: 'toast.movedMany', day, values: { count } }));

    if (!(await outcomesOf(receipts)).includes('failed')) return;
    const moved = countSteps(receipts);
    const partly = undoable({ key: 'toast.movedSome', values: { moved, total: count } });
    if (moved === 0) reportUnsaved(toasts);
    else toasts.show({ ...partly, failed: true });
  }

  return {
    setStatus,
    moveToTomorrow: moveOne(tomorrowFor),
    moveToToday: moveOne((_, today) => today),
    moveOverdueToToday() {
      const moment = timekeeper.now();
      return moveMany((task) => isOverdue(task, moment.day), moment.day, moment);
    },
    moveRestToTomorrow() {
      const moment = timekeeper.now();
      const rest = { date: dayView.get().day, status: 'pending' };
      const matches = (task) => task.date === rest.date && task.status === rest.status;
      return moveMany(matches, tomorrowFor(rest, moment.day), moment);
    },
  };
}
