import * as fc from 'fast-check';
import { shiftDay } from '../../src/rules/days';
import { momentAt } from '../../src/rules/wallClock';
import { aTask, daily, once } from './records';

export const SEED = 20260310;

// Odd offsets, half-hour and midnight clock changes, and both sides of the date line.
const AWKWARD_DAYS = [
  ['Europe/Madrid', '2026-03-29'],
  ['Europe/Madrid', '2026-10-25'],
  ['America/Santiago', '2026-04-05'],
  ['America/Santiago', '2026-09-06'],
  ['America/St_Johns', '2026-03-08'],
  ['Australia/Lord_Howe', '2026-10-04'],
  ['Pacific/Chatham', '2026-04-05'],
  ['Asia/Kathmandu', '2028-02-29'],
  ['Pacific/Kiritimati', '2026-12-31'],
  ['Pacific/Pago_Pago', '2027-01-01'],
];

export const anyMoment = fc
  .tuple(fc.constantFrom(...AWKWARD_DAYS), fc.integer({ min: -2000, max: 2000 }))
  .map(([[zone, day], minutes]) => momentAt(Date.parse(day) + minutes * 60_000, zone));

export const anyTime = fc
  .nat(95)
  .map((quarter) => new Date(quarter * 900_000).toISOString().slice(11, 16));

const nearDay = (day) => fc.integer({ min: -4, max: 8 }).map((days) => shiftDay(day, days));

const anyReminder = (day) =>
  fc.oneof(
    fc.constant({}),
    anyTime.map(daily),
    fc.tuple(nearDay(day), anyTime).map((parts) => once(parts.join('T'))),
  );

/** The fields that the editor sets, for a task around `day`. */
export const anyEdits = (day) =>
  fc
    .tuple(nearDay(day), fc.constantFrom('low', 'medium', 'high'), anyReminder(day))
    .map(([date, priority, reminder]) => ({
      date,
      priority,
      reminderType: 'none',
      reminderAt: null,
      reminderTime: null,
      ...reminder,
    }));

export const anyStatus = fc.constantFrom('pending', 'done', 'notDone');

export const anyDayOfTasks = anyMoment.chain((moment) =>
  fc
    .array(fc.tuple(anyEdits(moment.day), anyStatus), { minLength: 1, maxLength: 25, size: 'max' })
    .map((drafts) => ({
      moment,
      tasks: drafts.map(([edits, status], index) => aTask(`Task ${index}`, { ...edits, status })),
    })),
);
