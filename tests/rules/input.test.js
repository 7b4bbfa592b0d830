import { categoryNamed } from '../../src/rules/categories';
import { draftOf, draftOnDate, draftProblems } from '../../src/rules/draft';
import { taskFault } from '../../src/rules/task';
import { movedTo } from '../../src/rules/taskChanges';
import { cleanLine } from '../../src/rules/text';
import { momentAt } from '../../src/rules/wallClock';
import {
  aCategory,
  aTask,
  EVENING,
  ISTANBUL,
  once,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../support/records';

const moment = momentAt(Date.parse(EVENING), ISTANBUL);

test.each([
  ['\tBuy\r\n\r\nbread\u00A0', 'Buy bread'],
  ['Cafe\u0301', 'Café'],
  ['👩‍👩‍👧 ❤️', '👩‍👩‍👧 ❤️'],
  ['\u200B\uFEFF ', ''],
])('%j is cleaned to %j', (typed, clean) => {
  expect(cleanLine(typed)).toBe(clean);
});

test.each([
  ['İş', 'ış', true],
  ['İş', 'I\u0307S\u0327', true],
  ['Ev işi', ' EV  İŞİ\n', true],
  ['İş', 'is', false],
  ['Año', 'ano', false],
])('category %j and typed %j match: %p', (name, typed, matches) => {
  expect(Boolean(categoryNamed([aCategory(name)], typed))).toBe(matches);
});

test.each([
  [{ date: '' }, 'date', 'problem.date'],
  [{ date: '0026-03-10' }, 'date', 'problem.date'],
  [{ reminderType: 'daily', dailyTime: '' }, 'reminder', 'problem.time'],
  [{ reminderType: 'once', onceDay: '' }, 'reminder', 'problem.date'],
  [{ reminderType: 'once', onceDay: YESTERDAY }, 'reminder', 'problem.pastTime'],
])('a draft with %j is refused', (typed, field, key) => {
  const opened = draftOf(aTask('Run'), '', moment);
  expect(draftProblems({ ...opened, ...typed }, opened, moment)[field].key).toBe(key);
});

test.each([
  ['follows its task', TODAY, `${TODAY}T09:00`, TOMORROW, TOMORROW],
  ['stays if it was on another day', TODAY, '2026-03-20T09:00', TOMORROW, '2026-03-20'],
  ['stays if the new time has passed', YESTERDAY, `${YESTERDAY}T09:00`, TODAY, YESTERDAY],
])('a one-time reminder %s, in a move and in the editor', (_, date, reminderAt, to, ringDay) => {
  const task = aTask('Run', { date, ...once(reminderAt) });
  expect(movedTo(task, to, moment).reminderAt).toBe(`${ringDay}T09:00`);
  expect(draftOnDate(draftOf(task, '', moment), to, moment).onceDay).toBe(ringDay);
});

test.each(Object.keys(aTask('Run')))(
  'a stored task with a wrong or missing %s is invalid',
  (field) => {
    for (const value of [undefined, -1, {}, ['2026-03-10']]) {
      expect(field).toContain(taskFault(aTask('Run', { [field]: value })));
    }
  },
);
