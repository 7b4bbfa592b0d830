// Typical and awkward days, shared by the layout tests and the screenshots.
const { aCategory, aTask, daily, daysFromToday, manyTasks, once } = require('./records');

const categories = ['Home', 'Work', 'Health'].map((name) => aCategory(name));

const day = [
  aTask('Send the quarterly report', {
    priority: 'high',
    categoryId: 'id-Work',
    ...once('2026-03-10T16:30'),
  }),
  aTask('Call the dentist', {
    categoryId: 'id-Health',
    movedCount: 3,
    note: 'Ask for a Friday slot',
  }),
  aTask('Buy bread', { categoryId: 'id-Home', status: 'done' }),
  aTask('Take vitamin D', { categoryId: 'id-Health', ...daily('09:00') }),
  aTask('Water the plants', { priority: 'low', categoryId: 'id-Home' }),
  aTask('Read ten pages', { priority: 'low' }),
];

const week = [
  aTask('Pay the rent', { date: daysFromToday(-1), status: 'done', categoryId: 'id-Home' }),
  aTask('Book train tickets', { date: daysFromToday(1) }),
  aTask('Team lunch', { date: daysFromToday(3), categoryId: 'id-Work' }),
];

const longName = 'A category whose name uses all the room';
const longTitle = 'Çekoslovakyalılaştıramadıklarımızdan mısınız diye sor ve not al. '
  .repeat(4)
  .slice(0, 200);
const crowded = {
  categoryId: `id-${longName}`,
  movedCount: 12,
  note: longTitle,
  ...once('2027-09-30T21:30'),
};

const SCENES = {
  empty: {},
  usual: { categories, tasks: [...day, ...week] },
  leftover: {
    categories,
    tasks: [...day, ...week, aTask('Return the parcel', { date: daysFromToday(-2) })],
  },
  overdue: {
    categories,
    tasks: [...day, ...manyTasks(25, (n) => ({ date: daysFromToday(-1 - (n % 14)) }), 'Errand')],
  },
  long: {
    categories: [aCategory(longName)],
    tasks: [aTask(longTitle, crowded), aTask('W'.repeat(60), { ...crowded, date: '2025-09-30' })],
  },
  done: {
    categories,
    tasks: [...day.slice(0, 3).map((task) => ({ ...task, status: 'done' })), ...week],
  },
};

module.exports = { SCENES };
