import * as fc from 'fast-check';
import { pendingCount } from '../../src/rules/agenda';
import { dayListItems } from '../../src/rules/dayList';
import { historyItems, isHeading, NO_FILTERS } from '../../src/rules/history';
import { taskFault } from '../../src/rules/task';
import { movedTo, reverted, tomorrowFor, withStatus } from '../../src/rules/taskChanges';
import { anyDayOfTasks, anyStatus, SEED } from '../support/arbitraries';

const always = (...property) => fc.assert(fc.property(...property), { seed: SEED, numRuns: 200 });
const pagesOf = (tasks) => [
  { records: tasks.slice(0, 7) },
  { records: [] },
  { records: tasks.slice(7) },
];
const idsOf = (tasks) => tasks.map((task) => task.id).sort();

const isLeftOver = (task, today) =>
  Date.parse(task.date) < Date.parse(today) && ['pending', 'notDone'].includes(task.status);

test('no task is lost or shown twice', () => {
  always(anyDayOfTasks, ({ tasks, moment: { day: today } }) => {
    const pages = pagesOf(tasks);
    for (const day of new Set([today, ...tasks.map((task) => task.date)])) {
      const view = { day, today, gaps: [], overdueOpen: true, overdueInFull: true };
      const shown = dayListItems(pages, view).flatMap((item) => item.task ?? []);
      const due = tasks.filter(
        (task) => task.date === day || (day === today && isLeftOver(task, today)),
      );
      expect(idsOf(shown)).toEqual(idsOf(due));
    }
    const listed = historyItems(pages, [], NO_FILTERS).filter((item) => !isHeading(item));
    expect(idsOf(listed)).toEqual(idsOf(tasks));
  });
});

test('the count is today’s pending tasks plus the overdue ones', () => {
  always(anyDayOfTasks, ({ tasks, moment: { day } }) => {
    const pending = tasks.filter((task) => task.date === day && task.status === 'pending');
    const overdue = tasks.filter((task) => isLeftOver(task, day));
    expect(pendingCount(pagesOf(tasks), day)).toBe(pending.length + overdue.length);
  });
});

test('Tomorrow is one calendar day after the task’s day, or after today if it is overdue', () => {
  always(anyDayOfTasks, ({ tasks: [task], moment }) => {
    const today = new Date(moment.instant).toLocaleDateString('sv', { timeZone: moment.zone });
    const from = isLeftOver(task, today) ? today : task.date;
    expect(Date.parse(tomorrowFor(task, moment.day)) - Date.parse(from)).toBe(86_400_000);
  });
});

test('any action gives a valid task, and Undo restores all but a later note', () => {
  always(anyDayOfTasks, anyStatus, ({ tasks, moment }, status) => {
    for (const task of tasks) {
      const results = [
        withStatus(task, status, moment),
        movedTo(task, tomorrowFor(task, moment.day), moment),
        movedTo(task, moment.day, moment),
      ];
      for (const after of results) {
        expect(taskFault(after)).toBeNull();
        expect(reverted({ ...after, note: 'Later' }, task, after)).toEqual({
          ...task,
          note: 'Later',
        });
      }
    }
  });
});
