// Changes to the pages of tasks. Each writes one page.
import { reverted } from '../../rules/taskChanges';
import { EMPTY_LIST, PAGE_SIZE, pageKey, storedFormOf } from './format';

function pageWrite(state, number, records) {
  const pages = [...state.pages];
  pages[number] = { ...(pages[number] ?? EMPTY_LIST), records };
  return { state: { ...state, pages }, key: pageKey(number), value: storedFormOf(pages[number]) };
}

const hasRoom = (page) => page && !page.unreadable && storedFormOf(page).length < PAGE_SIZE;

export const appendTask = (task) => (state) => {
  const lastPage = state.pages.at(-1);
  return hasRoom(lastPage)
    ? pageWrite(state, state.pages.length - 1, [...lastPage.records, task])
    : pageWrite(state, state.pages.length, [task]);
};

/** `transform` gives a task's next value, or null to delete it. The write lists the steps taken. */
const changePage = (number, transform) => (state) => {
  const steps = [];
  const records = state.pages[number]?.records.flatMap((before) => {
    const after = transform(before);
    if (after !== before) steps.push({ before, after });
    return after ?? [];
  });
  return steps.length > 0 ? { ...pageWrite(state, number, records), number, steps } : null;
};

export const changeTask = (id, transform) => (state) => {
  const number = state.pages.findLastIndex((page) => page.records.some((task) => task.id === id));
  return changePage(number, (task) => (task.id === id ? transform(task) : task))(state);
};

/** One change for each page that holds a matching task. */
export function changeTasksWhere(pages, matches, transform) {
  const transformMatch = (task) => (matches(task) ? transform(task) : task);
  return pages.flatMap((page, number) =>
    page.records.some(matches) ? changePage(number, transformMatch) : [],
  );
}

/** Walks back a receipt's steps. Does nothing if its write failed. */
export const takeBack = (receipt) => (state) => {
  if (!receipt.write) return null;
  const steps = new Map(receipt.write.steps.map((step) => [step.before.id, step]));
  const transform = (task) => {
    const step = steps.get(task.id);
    return step ? reverted(task, step.before, step.after) : task;
  };
  return changePage(receipt.write.number, transform)(state);
};
