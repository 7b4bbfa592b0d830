import { categoryNamed, renameProblem } from '../../rules/categories';
import { withFields } from '../../rules/taskChanges';
import { storedFormOf } from './format';
import { changeTasksWhere } from './taskWrites';

function categoriesWrite(state, records) {
  const categories = { ...state.categories, records };
  return { state: { ...state, categories }, key: 'categories', value: storedFormOf(categories) };
}

const replacing = (state, id, fields) =>
  state.categories.records.map((each) => (each.id === id ? { ...each, ...fields } : each));

/** Marks the category of that name as just used, creating it if there is none. */
export const touchCategory = (name, newId, moment) => (state) => {
  const existing = categoryNamed(state.categories.records, name);
  const records = existing
    ? replacing(state, existing.id, { lastUsedAt: moment.stamp })
    : [...state.categories.records, { id: newId, name, lastUsedAt: moment.stamp }];
  return categoriesWrite(state, records);
};

export const nameCategory = (id, name) => (state) =>
  renameProblem(state.categories.records, id, name)
    ? null
    : categoriesWrite(state, replacing(state, id, { name }));

/** The category goes first: a task that names a missing one already shows without it. */
export function dropCategory(pages, id, moment) {
  const isOther = (category) => category.id !== id;
  const detachments = changeTasksWhere(
    pages,
    (task) => task.categoryId === id,
    (task) => withFields(task, { categoryId: null }, moment),
  );
  const onceGone = (detach) => (state) =>
    state.categories.records.every(isOther) ? detach(state) : null;
  return [
    (state) => categoriesWrite(state, state.categories.records.filter(isOther)),
    ...detachments.map(onceGone),
  ];
}
