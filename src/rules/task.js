import { isDay, isDayTime, isTime } from './days';
import { fitsLimit, LIMITS } from './text';

export const PRIORITIES = ['low', 'medium', 'high'];
export const STATUSES = ['pending', 'done', 'notDone'];
export const REMINDER_TYPES = ['none', 'once', 'daily'];

const STAMP_SHAPE = /^\d{4}-\d\d-\d\dT\d\d:\d\d/;

export const isId = (value) => typeof value === 'string' && value !== '';
export const isStamp = (value) => typeof value === 'string' && STAMP_SHAPE.test(value);
const isText = (value, limit) => typeof value === 'string' && fitsLimit(value, limit);
export const isName = (value, limit) => isText(value, limit) && value.trim() !== '';

const hasValidReminder = ({ reminderType, reminderAt, reminderTime }) =>
  REMINDER_TYPES.includes(reminderType) &&
  (reminderAt === null ? reminderType !== 'once' : isDayTime(reminderAt)) &&
  (reminderTime === null ? reminderType !== 'daily' : isTime(reminderTime));

/** The name of a stored task's first invalid field, or null for a valid task. */
export function taskFault(record) {
  if (!isId(record?.id)) return 'id';
  if (!isName(record.title, LIMITS.title)) return 'title';
  if (!isDay(record.date)) return 'date';
  if (!PRIORITIES.includes(record.priority)) return 'priority';
  if (record.categoryId !== null && !isId(record.categoryId)) return 'categoryId';
  if (!STATUSES.includes(record.status)) return 'status';
  if (!isText(record.note, LIMITS.note)) return 'note';
  if (!hasValidReminder(record)) return 'reminder';
  if (!Number.isInteger(record.movedCount) || record.movedCount < 0) return 'movedCount';
  if (record.completedAt !== null && !isStamp(record.completedAt)) return 'completedAt';
  if (!isStamp(record.createdAt)) return 'createdAt';
  if (!isStamp(record.updatedAt)) return 'updatedAt';
  return null;
}

export const blankTask = (id, date, moment) => ({
  id,
  title: '',
  date,
  priority: 'medium',
  categoryId: null,
  status: 'pending',
  note: '',
  reminderType: 'none',
  reminderAt: null,
  reminderTime: null,
  movedCount: 0,
  completedAt: null,
  createdAt: moment.stamp,
  updatedAt: moment.stamp,
});

export const isOpen = (task) => task.status !== 'done';

export const isOverdue = (task, today) => task.date < today && isOpen(task);
