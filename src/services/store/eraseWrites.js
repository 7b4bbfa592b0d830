import { EMPTY_LIST, ERASED_STATE, pageKey } from './format';

const removePage = (number) => (state) =>
  state.pages.length === number + 1
    ? { state: { ...state, pages: state.pages.slice(0, number) }, key: pageKey(number) }
    : null;

const removeKey = (state, key) => ({ state: { ...state, [key]: ERASED_STATE[key] }, key });

const tasksGone = (state) => state.pages.length === 0;
const categoriesGone = (state) => tasksGone(state) && state.categories === EMPTY_LIST;
const flagsGone = (state) => categoriesGone(state) && state.device === ERASED_STATE.device;

const RESET = { state: ERASED_STATE, key: 'settings', value: ERASED_STATE.settings };

/** The last page goes first, and each step needs the one before it, so a stop leaves no gap. */
export const eraseEverything = (pages) => [
  ...pages.map((_, number) => removePage(number)).reverse(),
  (state) => (tasksGone(state) ? removeKey(state, 'categories') : null),
  (state) => (categoriesGone(state) ? removeKey(state, 'device') : null),
  (state) => (flagsGone(state) ? RESET : null),
];
