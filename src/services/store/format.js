// Stored format 1, described in docs/architecture.md.
import { FRESH_SETTINGS } from '../../rules/settings';

export const PAGE_SIZE = 100;

export const pageKey = (number) => `tasks/${number}`;

// `skipped` holds a list's invalid records, so that they are written back with it.
export const EMPTY_LIST = { records: [], skipped: [] };

export const storedFormOf = (list) => [...list.records, ...list.skipped];

export const ERASED_STATE = {
  settings: FRESH_SETTINGS,
  device: {},
  categories: EMPTY_LIST,
  pages: [],
};
