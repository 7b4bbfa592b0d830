// The All tasks list as flat items: each day's heading, then its tasks, oldest day first.
import { inListOrder } from './agenda';

export const ANY = 'any';
export const UNCATEGORISED = 'uncategorised';
export const NO_FILTERS = { status: ANY, category: ANY, priority: ANY };

export function historyItems(pages, categories, filters) {
  const known = new Set(categories.map((category) => category.id));
  const allows = (filter, value) => filters[filter] === ANY || filters[filter] === value;
  const passes = (task) =>
    allows('status', task.status) &&
    allows('priority', task.priority) &&
    allows('category', known.has(task.categoryId) ? task.categoryId : UNCATEGORISED);

  const byDay = new Map();
  for (const page of pages) {
    for (const task of page.records.filter(passes)) {
      if (!byDay.has(task.date)) byDay.set(task.date, []);
      byDay.get(task.date).push(task);
    }
  }
  const items = [];
  for (const day of [...byDay.keys()].sort()) {
    items.push(day);
    for (const task of byDay.get(day).sort(inListOrder)) items.push(task);
  }
  return items;
}

export const isHeading = (item) => typeof item === 'string';

/** The index of today's heading, or of the nearest day before it, or of the first. */
export const startingIndex = (items, today) =>
  Math.max(
    0,
    items.findLastIndex((item) => isHeading(item) && item <= today),
  );
