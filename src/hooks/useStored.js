import { useWatch } from '../contexts/PlannerContext';

export const usePages = () => useWatch('store', (state) => state.pages);

export const useSettings = () => useWatch('store', (state) => state.settings);

export const useCategories = () => useWatch('store', (state) => state.categories.records);

/** Empty for a task with no category, or with one that is missing. */
export const useCategoryName = (id) =>
  useWatch('store', (state) => state.categories.records.find((each) => each.id === id)?.name ?? '');

export const useHasTasks = () =>
  useWatch('store', (state) => state.pages.some((page) => page.records.length > 0));
