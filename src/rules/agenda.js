// Questions about days, asked of pages of tasks. Pages are immutable, so each remembers its
// answers and a tap costs one page's work however long the history is.
import { shiftDay } from './days';
import { isOpen, isOverdue, PRIORITIES } from './task';
import { remembered } from './remembered';

export const ascending = (a, b) => Number(a > b) - Number(a < b);

export const inListOrder = (a, b) =>
  PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority) ||
  ascending(a.createdAt, b.createdAt);

const newestDateFirst = (a, b) => ascending(b.date, a.date) || inListOrder(a, b);

const outlineOf = remembered(({ records }) => {
  const outline = { first: '9999', last: '', open: [] };
  for (const task of records) {
    if (task.date < outline.first) outline.first = task.date;
    if (task.date > outline.last) outline.last = task.date;
    if (isOpen(task)) outline.open.push(task);
  }
  // Sorting all open tasks then only merges these runs.
  outline.open.sort(newestDateFirst);
  return outline;
});

export const openTasks = remembered((pages) =>
  pages.flatMap((page) => outlineOf(page).open).sort(newestDateFirst),
);

const datedOn = (pages, day) =>
  pages
    .filter((page) => outlineOf(page).first <= day && day <= outlineOf(page).last)
    .flatMap((page) => page.records.filter((task) => task.date === day));

export const tasksOn = (pages, day) => datedOn(pages, day).sort(inListOrder);

export const overdueTasks = (pages, today) =>
  openTasks(pages).filter((task) => isOverdue(task, today));

const countsFor = (day) => (task) =>
  isOverdue(task, day) || (task.date === day && task.status === 'pending');

const pendingIn = remembered((page) =>
  remembered((day) => outlineOf(page).open.filter(countsFor(day)).length, new Map()),
);

/** The day's pending tasks plus those that are overdue on that day. */
export const pendingCount = (pages, day) =>
  pages.reduce((sum, page) => sum + pendingIn(page)(day), 0);

export const countOn = (pages, day, status) =>
  datedOn(pages, day).filter((task) => task.status === status).length;

export function dayMark(pages, day) {
  const tasks = datedOn(pages, day);
  if (tasks.length === 0) return 'empty';
  return tasks.some(isOpen) ? 'open' : 'done';
}

/** The evening's result once nothing of the day is pending. Null if there is nothing to tell. */
export function closingTally(pages, day) {
  if (countOn(pages, day, 'pending') > 0) return null;
  const done = countOn(pages, day, 'done');
  const notDone = countOn(pages, day, 'notDone');
  const tomorrow = countOn(pages, shiftDay(day, 1), 'pending');
  return done + notDone + tomorrow > 0 ? { done, notDone, tomorrow } : null;
}
