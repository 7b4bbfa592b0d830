// Stored data in format 1, written out here so that tests do not take the app's word for it.

/** Tuesday 10 March 2026, 22:00 in Istanbul: where every test starts unless it says otherwise. */
const EVENING = '2026-03-10T22:00:00+03:00';
const MORNING = '2026-03-10T07:00:00+03:00';
const ISTANBUL = 'Europe/Istanbul';
const [YESTERDAY, TODAY, TOMORROW] = ['2026-03-09', '2026-03-10', '2026-03-11'];

const STAMP = '2026-03-01T09:00:00.000Z';

const aTask = (title, fields = {}) => ({
  id: `id-${title}`,
  title,
  date: TODAY,
  priority: 'medium',
  categoryId: null,
  status: 'pending',
  note: '',
  reminderType: 'none',
  reminderAt: null,
  reminderTime: null,
  movedCount: 0,
  completedAt: fields.status === 'done' ? STAMP : null,
  createdAt: STAMP,
  updatedAt: STAMP,
  ...fields,
});

const manyTasks = (count, fieldsOf = () => ({}), name = 'Task') =>
  Array.from({ length: count }, (_, index) => aTask(`${name} ${index + 1}`, fieldsOf(index)));

const aCategory = (name, lastUsedAt = STAMP) => ({ id: `id-${name}`, name, lastUsedAt });

const daily = (reminderTime) => ({ reminderType: 'daily', reminderTime });
const once = (reminderAt) => ({ reminderType: 'once', reminderAt });

const daysFromToday = (days) =>
  new Date(Date.parse(TODAY) + days * 86_400_000).toISOString().slice(0, 10);

const USUAL_SETTINGS = {
  morningEnabled: true,
  morningTime: '08:00',
  eveningEnabled: true,
  eveningTime: '20:00',
  language: 'system',
  theme: 'system',
  schemaVersion: 1,
};

/** Storage's keys and texts. With nothing given, a fresh install. `raw` texts go in as they are. */
function storedEntries({ tasks = [], categories, settings, raw } = {}) {
  const values = {};
  if (settings || tasks.length > 0) values.settings = { ...USUAL_SETTINGS, ...settings };
  if (categories) values.categories = categories;
  for (let start = 0; start < tasks.length; start += 100) {
    values[`tasks/${start / 100}`] = tasks.slice(start, start + 100);
  }
  const texts = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  return { ...Object.fromEntries(texts), ...raw };
}

function tasksIn(entries) {
  const tasks = [];
  for (let page = 0; `tasks/${page}` in entries; page++) {
    tasks.push(...JSON.parse(entries[`tasks/${page}`]));
  }
  return tasks;
}

module.exports = {
  EVENING,
  MORNING,
  ISTANBUL,
  YESTERDAY,
  TODAY,
  TOMORROW,
  USUAL_SETTINGS,
  aTask,
  manyTasks,
  aCategory,
  daily,
  once,
  daysFromToday,
  storedEntries,
  tasksIn,
};
