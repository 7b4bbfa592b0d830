// The Today list as flat items. A gap stands where a row has left, so that no other row moves.
import { closingTally, overdueTasks, tasksOn } from './agenda';
import { cardPart } from './cardParts';

const OVERDUE_PREVIEW = 3;

function tasksIn(section, pages, { day, today }) {
  if (section === 'day') return tasksOn(pages, day);
  return day === today ? overdueTasks(pages, today) : [];
}

/** A section's tasks, with each of its gaps at the position that the row had. */
function withGaps(section, tasks, gaps) {
  const slots = [...tasks];
  gaps
    .filter((gap) => gap.section === section && !tasks.some((task) => task.id === gap.taskId))
    .sort((a, b) => a.position - b.position)
    .forEach((gap) => slots.splice(gap.position, 0, gap));
  return slots;
}

export const positionOf = (task, section, pages, view) =>
  withGaps(section, tasksIn(section, pages, view), view.gaps).findIndex(({ id }) => id === task.id);

const item = (type, details) => ({ type, id: type, ...details });

const rowItem = (section) => (slot) =>
  slot.id
    ? { type: 'task', id: `${section}/${slot.id}`, section, task: slot }
    : { type: 'gap', id: `${section}/${slot.taskId}`, gap: slot };

const asCard = (items) =>
  items.map((each, index) =>
    Object.assign(each, { part: cardPart(index === 0, index === items.length - 1) }),
  );

function overdueItems(tasks, { gaps, overdueOpen, overdueInFull }) {
  const slots = withGaps('overdue', tasks, gaps);
  if (slots.length === 0) return [];
  const count = tasks.length;
  const rows = (overdueInFull ? slots : slots.slice(0, OVERDUE_PREVIEW)).map(rowItem('overdue'));
  if (rows.length < slots.length) rows.push(item('showAll', { count }));
  const header = item('overdueHeader', { count, open: overdueOpen });
  return [...asCard(overdueOpen ? [header, ...rows] : [header]), item('dayHeading')];
}

function dayItems(tasks, { day, gaps }) {
  const rows = withGaps('day', tasks, gaps).map(rowItem('day'));
  return rows.length === 0 ? [item('empty', { day })] : asCard(rows);
}

function eveningEnding(pages, tasks, { day, today }) {
  if (tasks.some((task) => task.status === 'pending')) return [item('moveRest')];
  const tally = day === today && closingTally(pages, day);
  return tally ? [item('closing', { tally })] : [];
}

export function dayListItems(pages, view) {
  const tasks = tasksIn('day', pages, view);
  return [
    ...overdueItems(tasksIn('overdue', pages, view), view),
    ...dayItems(tasks, view),
    ...(view.mode === 'evening' ? eveningEnding(pages, tasks, view) : []),
  ];
}
