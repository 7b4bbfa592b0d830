// A draft is the editor's form: a task as typed, before it is cleaned and checked.
import { FIRST_DAY, isDay, isTime, joinDayTime, LAST_DAY, splitDayTime } from './days';
import { isAhead, reminderFollows, withFields } from './taskChanges';
import { cleanLine, cleanNote, lengthProblem, LIMITS } from './text';
import { wallClockAt } from './wallClock';

const HOUR_MS = 3_600_000;
const USUAL_REMINDER_TIME = '09:00';

/** Nine o'clock on the task's day or, once that has passed, the next full hour. */
function suggestedReminder(day, moment) {
  const usual = { day, time: USUAL_REMINDER_TIME };
  if (isAhead(usual, moment)) return usual;
  const later = wallClockAt(moment.instant + HOUR_MS, moment.zone);
  return { day: later.day, time: `${later.time.slice(0, 2)}:00` };
}

export function draftOf(task, categoryName, moment) {
  const once =
    task.reminderType === 'once'
      ? splitDayTime(task.reminderAt)
      : suggestedReminder(task.date, moment);
  return {
    title: task.title,
    date: task.date,
    priority: task.priority,
    category: categoryName,
    note: task.note,
    reminderType: task.reminderType,
    onceDay: once.day,
    onceTime: once.time,
    dailyTime: task.reminderTime ?? USUAL_REMINDER_TIME,
  };
}

const isPlannable = (day) => isDay(day) && day >= FIRST_DAY && day <= LAST_DAY;
const onceOf = (draft) => ({ day: draft.onceDay, time: draft.onceTime });

/** Sets the date, taking a one-time reminder along as a move does. */
export function draftOnDate(draft, date, moment) {
  if (!isPlannable(date)) return { ...draft, date };
  if (draft.reminderType !== 'once') {
    const { day, time } = suggestedReminder(date, moment);
    return { ...draft, date, onceDay: day, onceTime: time };
  }
  const follows =
    isTime(draft.onceTime) && reminderFollows(onceOf(draft), draft.date, date, moment);
  return { ...draft, date, onceDay: follows ? date : draft.onceDay };
}

const cleaned = (draft) => ({
  title: cleanLine(draft.title),
  date: draft.date,
  priority: draft.priority,
  category: cleanLine(draft.category),
  note: cleanNote(draft.note),
  reminderType: draft.reminderType,
  reminderAt: draft.reminderType === 'once' ? joinDayTime(draft.onceDay, draft.onceTime) : null,
  reminderTime: draft.reminderType === 'daily' ? draft.dailyTime : null,
});

/** The task fields that differ from the form as it opened, with the category by name. */
export function editsIn(draft, opened) {
  const before = cleaned(opened);
  const edits = Object.entries(cleaned(draft)).filter(([field, value]) => value !== before[field]);
  return Object.fromEntries(edits);
}

const dayProblem = (day) =>
  isPlannable(day)
    ? null
    : { key: 'problem.date', values: { from: FIRST_DAY.slice(0, 4), to: LAST_DAY.slice(0, 4) } };

const timeProblem = (time) => (isTime(time) ? null : { key: 'problem.time' });

function reminderProblem(draft, opened, moment) {
  if (draft.reminderType === 'daily') return timeProblem(draft.dailyTime);
  if (!editsIn(draft, opened).reminderAt) return null;
  const unreadable = dayProblem(draft.onceDay) ?? timeProblem(draft.onceTime);
  return unreadable ?? (isAhead(onceOf(draft), moment) ? null : { key: 'problem.pastTime' });
}

export const noteProblem = (note) => lengthProblem(cleanNote(note), LIMITS.note);

/** Each field's reason to refuse the draft, or null. */
export function draftProblems(draft, opened, moment) {
  const { title, category } = cleaned(draft);
  return {
    title: title === '' ? { key: 'problem.titleMissing' } : lengthProblem(title, LIMITS.title),
    date: dayProblem(draft.date),
    category: lengthProblem(category, LIMITS.category),
    reminder: reminderProblem(draft, opened, moment),
    note: noteProblem(draft.note),
  };
}

/** "Not done" describes one day, so a task given another date is pending again. */
export function edited(task, fields, moment) {
  const replanned = task.status === 'notDone' && fields.date && fields.date !== task.date;
  return withFields(task, replanned ? { ...fields, status: 'pending' } : fields, moment);
}
