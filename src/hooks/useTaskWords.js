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
  const fields = {
    status: t(`status.${task.status}`),
    priority: t(`priority.${task.priority}`),
    category: useCategoryName(task.categoryId) || null,
    reminder: reminderWords(task, wording),
    note: firstLine(task.note) || null,
  };
  const moved = task.movedCount >= 2 ? t('task.moved', { times: task.movedCount }) : null;
  const named = Object.entries(fields).map(
    ([name, text]) => text && `${t(`field.${name}`)}: ${text}`,
  );
  return { ...fields, moved, spoken: [task.title, ...named, moved].filter(Boolean).join(', ') };
}
