import * as fc from 'fast-check';
import { isDay, shiftDay, weekOf } from '../../src/rules/days';
import { instantAt, wallClockAt } from '../../src/rules/wallClock';
import { anyMoment, SEED } from '../support/arbitraries';

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-12-31', 1, '2027-01-01'],
  ['2026-03-01', -1, '2026-02-28'],
])('%s shifted by %i is %s', (day, days, shifted) => {
  expect(shiftDay(day, days)).toBe(shifted);
});

test.each(['2026-02-29', '2026-04-31', '2026-13-01', '2026-3-1', '', null, 20260310])(
  '%p is not a day',
  (value) => {
    expect(isDay(value)).toBe(false);
  },
);

test('a Sunday ends a week that starts on Monday, and is second in one that starts on Saturday', () => {
  expect(weekOf('2026-03-15', 1)[6]).toBe('2026-03-15');
  expect(weekOf('2026-03-15', 6)[1]).toBe('2026-03-15');
});

test.each([
  ['a skipped time', 'Europe/Madrid', '2026-03-29', '02:30', '2026-03-29T03:30+02:00'],
  ['a repeated time', 'Europe/Madrid', '2026-10-25', '02:30', '2026-10-25T02:30+02:00'],
  ['a skipped midnight', 'America/Santiago', '2026-09-06', '00:00', '2026-09-06T01:00-03:00'],
  ['an odd offset', 'Asia/Kathmandu', '2026-03-10', '00:00', '2026-03-10T00:00+05:45'],
])('%s has one instant', (_, zone, day, time, instant) => {
  expect(instantAt({ day, time }, zone)).toBe(Date.parse(instant));
});

test('every wall-clock time leads back to its first instant', () => {
  const roundTrip = fc.property(anyMoment, ({ day, time, zone, instant }) => {
    const found = instantAt({ day, time }, zone);
    expect(wallClockAt(found, zone)).toEqual({ day, time });
    expect([0, 3_600_000]).toContain(instant - found);
  });
  fc.assert(roundTrip, { seed: SEED, numRuns: 2000 });
});
