// A change takes a task and the moment, and gives the same object back when nothing differs.
import { joinDayTime, shiftDay, splitDayTime } from './days';
import { isOverdue } from './task';
import { instantAt } from './wallClock';

export function withFields(task, fields, moment) {
  const differs = Object.keys(fields).some((field) => task[field] !== fields[field]);
  return differs ? { ...task, ...fields, updatedAt: moment.stamp } : task;
}

export function withStatus(task, status, moment) {
  if (task.status === status) return task;
  return withFields(task, { status, completedAt: status === 'done' ? moment.stamp : null }, moment);
}

export const isAhead = (wallClock, moment) => instantAt(wallClock, moment.zone) > moment.instant;

/** A one-time reminder follows its task if it was on the old date and is still ahead. */
export const reminderFollows = (reminder, from, to, moment) =>
  reminder.day === from && isAhead({ day: to, time: reminder.time }, moment);

function carriedReminder(task, day, moment) {
  if (task.reminderType !== 'once') return task.reminderAt;
  const reminder = splitDayTime(task.reminderAt);
  const follows = reminderFollows(reminder, task.date, day, moment);
  return follows ? joinDayTime(day, reminder.time) : task.reminderAt;
}

export function movedTo(task, day, moment) {
  if (task.date === day) return task;
  const fields = {
    date: day,
    status: 'pending',
    completedAt: null,
    movedCount: task.movedCount + 1,
    reminderAt: carriedReminder(task, day, moment),
  };
  return withFields(task, fields, moment);
}

export const tomorrowFor = (task, today) => shiftDay(isOverdue(task, today) ? today : task.date, 1);

/** Takes back the step from `before` to `after`, keeping every field that has changed since. */
export function reverted(task, before, after) {
  const restored = Object.keys(after)
    .filter((field) => before[field] !== after[field] && task[field] === after[field])
    .map((field) => [field, before[field]]);
  return restored.length > 0 ? { ...task, ...Object.fromEntries(restored) } : task;
}

/** The status mark finishes a task or reopens it. In the evening it also takes back "Not done". */
export function statusAfterMarkTap(task, mode) {
  const answered = mode === 'evening' ? task.status !== 'pending' : task.status === 'done';
  return answered ? 'pending' : 'done';
}
