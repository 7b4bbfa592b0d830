import { categoryFault } from '../../rules/categories';
import { FRESH_SETTINGS, SCHEMA_VERSION, settingsFrom } from '../../rules/settings';
import { taskFault } from '../../rules/task';
import { EMPTY_LIST, pageKey } from './format';

const PAGES_PER_READ = 8;

export class NewerFormatError extends Error {}

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Each page's text: null where there is none, undefined where it could not be read. */
async function readPageTexts(storage) {
  const texts = [];
  let batch;
  do {
    const keys = Array.from({ length: PAGES_PER_READ }, (_, n) => pageKey(texts.length + n));
    batch = await Promise.allSettled(keys.map((key) => storage.getItem(key)));
    if (batch.every((read) => read.status === 'rejected')) throw batch[0].reason;
    texts.push(...batch.map((read) => read.value));
  } while (batch.some((read) => read.value !== null));
  return texts.slice(0, texts.findLastIndex((text) => text !== null) + 1);
}

/** Gives a reader of lists that share one set of ids. It notes faults without the user's text. */
function listReader(faultOf, faults) {
  const seenIds = new Set();
  return (key, text) => {
    const stored = text === null ? [] : parsed(text);
    if (!Array.isArray(stored)) {
      faults.push(`${key}: unreadable`);
      return null;
    }
    const list = { records: [], skipped: [] };
    for (const record of stored) {
      const fault = faultOf(record) ?? (seenIds.has(record.id) ? 'repeated id' : null);
      if (fault) {
        faults.push(`${key}: ${fault}`);
        list.skipped.push(record);
      } else {
        seenIds.add(record.id);
        list.records.push(record);
      }
    }
    return list;
  };
}

export async function readStored(storage) {
  const [pageTexts, settingsText, categoriesText, deviceText] = await Promise.all([
    readPageTexts(storage),
    ...['settings', 'categories', 'device'].map((key) => storage.getItem(key)),
  ]);

  const storedSettings = settingsText === null ? FRESH_SETTINGS : parsed(settingsText);
  if (storedSettings?.schemaVersion > SCHEMA_VERSION) throw new NewerFormatError();
  const { settings, faults: faultyFields } = settingsFrom(storedSettings);
  const faults = faultyFields.map((field) => `settings: ${field}`);

  const readPage = listReader(taskFault, faults);
  const pages = pageTexts.map(
    (text, number) => readPage(pageKey(number), text) ?? { ...EMPTY_LIST, unreadable: true },
  );
  const categories = listReader(categoryFault, faults)('categories', categoriesText) ?? {
    records: [],
    skipped: [categoriesText],
  };

  const state = { settings, categories, pages, device: { ...parsed(deviceText) } };
  return { state, faults, hasSettings: settingsText !== null };
}
