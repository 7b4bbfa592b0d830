// A day is a YYYY-MM-DD string. Arithmetic runs in UTC, where every day has 24 hours.

export const DAY_MS = 86_400_000;
export const FIRST_DAY = '1900-01-01';
export const LAST_DAY = '2100-12-31';

const utcMidnight = (day) => Date.parse(`${day}T00:00:00Z`);

export const shiftDay = (day, days) =>
  new Date(utcMidnight(day) + days * DAY_MS).toISOString().slice(0, 10);

const DAY_SHAPE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME_SHAPE = /^([01]\d|2[0-3]):[0-5]\d$/;

export function isDay(value) {
  if (typeof value !== 'string' || !DAY_SHAPE.test(value)) return false;
  const dayOfMonth = Number(value.slice(8));
  return dayOfMonth <= 28 || shiftDay(`${value.slice(0, 8)}01`, dayOfMonth - 1) === value;
}

export const isTime = (value) => typeof value === 'string' && TIME_SHAPE.test(value);

// A day-time is YYYY-MM-DDTHH:mm on the wall clock, wherever the user then is.
export const joinDayTime = (day, time) => `${day}T${time}`;

export function splitDayTime(dayTime) {
  const [day, time] = dayTime.split('T');
  return { day, time };
}

export const isDayTime = (value) =>
  typeof value === 'string' &&
  value[10] === 'T' &&
  isDay(value.slice(0, 10)) &&
  isTime(value.slice(11));

/** The seven days around `day`. `firstWeekday` is 0 for Sunday, 1 for Monday. */
export function weekOf(day, firstWeekday) {
  const daysIn = (new Date(utcMidnight(day)).getUTCDay() - firstWeekday + 7) % 7;
  return Array.from({ length: 7 }, (_, index) => shiftDay(day, index - daysIn));
}
