import { useWording } from '../contexts/WordingContext';
import { splitDayTime } from '../rules/days';
import { firstLine } from '../rules/text';
import { useCategoryName } from './useStored';

function reminderWords(task, { t, shortDay, clockTime }) {
  if (task.reminderType === 'none') return null;
  if (task.reminderType === 'daily') return t('task.daily', { time: clockTime(task.reminderTime) });
  const { day, time } = splitDayTime(task.reminderAt);
  return day === task.date ? clockTime(time) : `${shortDay(day)}, ${clockTime(time)}`;
}

/** The words of a row's marks, null where it has none, and the row as a screen reader says it. */
export function useTaskWords(task) {
  const wording = useWording();
  const { t } = wording;
  const status = `${t('field.status')}: ${t(`status.${task.status}`)}`;
  // In the order shown, so that voice control finds the row by what is written on it.
  const marks = {
    priority: t(`priority.${task.priority}`),
    category: useCategoryName(task.categoryId) || null,
    reminder: reminderWords(task, wording),
    moved: task.movedCount >= 2 ? t('task.moved', { times: task.movedCount }) : null,
    note: firstLine(task.note) || null,
  };
  const spoken = [task.title, ...Object.values(marks), status].filter(Boolean).join(', ');
  return { ...marks, status, spoken };
}
