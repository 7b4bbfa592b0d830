// The Today list as flat items. A gap stands where a row has left, so that no other row moves.
import { closingTally, overdueTasks, tasksOn } from './agenda';
import { cardPart } from './cardParts';

const OVERDUE_PREVIEW = 3;

function rowsOf(section, tasks, gaps) {
  const slots = tasks.map((task) => ({ type: 'task', id: `${section}/${task.id}`, task }));
  const standing = gaps
    .filter((gap) => gap.section === section && !tasks.some((task) => task.id === gap.taskId))
    .sort((a, b) => a.position - b.position);
  for (const gap of standing) {
    slots.splice(gap.position, 0, { type: 'gap', id: `${section}/${gap.taskId}`, gap });
  }
  return slots.map((slot, position) => Object.assign(slot, { section, position }));
}

const item = (type, details) => ({ type, id: type, ...details });

const asCard = (items) =>
  items.map((each, index) => ({
    ...each,
    part: cardPart(index === 0, index === items.length - 1),
  }));

function overdueItems(tasks, { gaps, overdueOpen, overdueInFull }) {
  const rows = rowsOf('overdue', tasks, gaps);
  if (rows.length === 0) return [];
  const capped = !overdueInFull && rows.length > OVERDUE_PREVIEW;
  const body = capped
    ? [...rows.slice(0, OVERDUE_PREVIEW), item('showAll', { count: tasks.length })]
    : rows;
  const header = item('overdueHeader', { count: tasks.length, open: overdueOpen });
  return asCard(overdueOpen ? [header, ...body] : [header]);
}

function dayItems(tasks, { day, gaps }) {
  const rows = rowsOf('day', tasks, gaps);
  return rows.length === 0 ? [item('empty', { day })] : asCard(rows);
}

function eveningEnding(pages, tasks, { day, today }) {
  if (tasks.some((task) => task.status === 'pending')) return [item('moveRest')];
  const tally = day === today && closingTally(pages, day);
  return tally ? [item('closing', { tally })] : [];
}

export function dayListItems(pages, view) {
  const tasks = tasksOn(pages, view.day);
  return [
    ...(view.day === view.today ? overdueItems(overdueTasks(pages, view.today), view) : []),
    ...dayItems(tasks, view),
    ...(view.mode === 'evening' ? eveningEnding(pages, tasks, view) : []),
  ];
}
