import { ascending, openTasks, pendingCount } from './agenda';
import { joinDayTime, shiftDay, splitDayTime } from './days';
import { MODES } from './settings';
import { instantAt } from './wallClock';

const DAYS_AHEAD = 7;
// iOS keeps 64 notifications, and the summaries may need 14 of them.
const TASK_REMINDER_ROOM = 64 - DAYS_AHEAD * MODES.length;
// Android may deliver an inexact alarm this late.
const DELIVERY_DELAY_MS = 3_600_000;

const isoOf = (instant) => new Date(instant).toISOString();

function summaryOn(day, kind, { pages, settings, moment, t }) {
  const instant = instantAt({ day, time: settings[`${kind}Time`] }, moment.zone);
  const count = pendingCount(pages, day);
  if (instant <= moment.instant || (count === 0 && kind === 'evening')) return [];
  const isLastDay = day === shiftDay(moment.day, DAYS_AHEAD - 1);
  return {
    id: `${kind}/${day}`,
    kind,
    taskId: null,
    title: t(isLastDay ? 'notification.lastDay' : `notification.${kind}Title`),
    body: count === 0 ? t('today.empty') : t(`notification.${kind}`, { count }),
    fireAt: isoOf(instant),
    repeat: 'none',
    time: null,
  };
}

function summaries(input) {
  const kinds = MODES.filter((kind) => input.settings[`${kind}Enabled`]);
  const days = Array.from({ length: DAYS_AHEAD }, (_, ahead) => shiftDay(input.moment.day, ahead));
  return days.flatMap((day) => kinds.flatMap((kind) => summaryOn(day, kind, input)));
}

/** A reminder's day-times from yesterday on. A daily one needs none past tomorrow. */
function ringsOf(task, nearDays) {
  if (task.reminderType === 'daily') {
    return nearDays.map((day) => joinDayTime(day, task.reminderTime));
  }
  return task.reminderType === 'once' && task.reminderAt >= nearDays[0] ? [task.reminderAt] : [];
}

const taskItem = ({ task, instant }, t) => ({
  id: `task/${task.id}`,
  kind: 'task',
  taskId: task.id,
  title: task.title,
  body: t(`notification.${task.reminderType}`),
  fireAt: isoOf(instant),
  repeat: task.reminderType === 'daily' ? 'daily' : 'none',
  time: task.reminderType === 'daily' ? task.reminderTime : null,
});

/**
 * `items` should be scheduled. `justDue` are task reminders that the phone may be about to show.
 * `waiting` counts the task reminders for which the phone has no room yet.
 */
export function planReminders(input) {
  const { pages, moment, t } = input;
  const nearDays = [-1, 0, 1].map((ahead) => shiftDay(moment.day, ahead));
  const coming = [];
  const justDue = [];
  for (const task of openTasks(pages)) {
    for (const ring of ringsOf(task, nearDays)) {
      const instant = instantAt(splitDayTime(ring), moment.zone);
      if (instant > moment.instant) {
        coming.push({ task, instant });
        break;
      }
      if (instant > moment.instant - DELIVERY_DELAY_MS) justDue.push({ task, instant });
    }
  }
  const soonest = coming
    .sort((a, b) => ascending(a.instant, b.instant))
    .slice(0, TASK_REMINDER_ROOM);
  return {
    items: [...summaries(input), ...soonest.map((ring) => taskItem(ring, t))],
    justDue: justDue.map((ring) => taskItem(ring, t)),
    waiting: coming.length - soonest.length,
  };
}

const isSameRing = (held, due) =>
  held.id === due.id &&
  held.title === due.title &&
  held.time === due.time &&
  (due.repeat === 'daily' ? held.fireAt <= due.fireAt : held.fireAt === due.fireAt);

/** Everything held is cancelled, except reminders that are due and may not have shown yet. */
export function rebuildSteps(held, plan) {
  const spared = held.filter((item) => plan.justDue.some((due) => isSameRing(item, due)));
  const notSpared = (item) => !spared.some(({ id }) => id === item.id);
  const summaryCount = plan.items.filter((item) => item.kind !== 'task').length;
  const wanted = plan.items.filter(notSpared);
  const toSchedule = wanted.slice(0, summaryCount + TASK_REMINDER_ROOM - spared.length);
  return {
    toCancel: held.filter(notSpared),
    toSchedule,
    waiting: plan.waiting + wanted.length - toSchedule.length,
  };
}
