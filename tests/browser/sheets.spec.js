const { aTask, daysFromToday, manyTasks } = require('../support/records');
const { expect, test } = require('./fixtures');

test('case 17: with the keyboard up, Save and the focused field are in view', async ({ open }) => {
  const viewport = { width: 360, height: 640 };
  const { page, button, field } = await open({ device: { viewport } });
  await button('Add task').tap();
  for (const name of ['Title', 'Category', 'Note']) {
    await page.setViewportSize(viewport);
    await field(name).tap();
    await page.setViewportSize({ ...viewport, height: 340 });
    await expect(field(name)).toBeInViewport({ ratio: 1 });
    await expect(button('Save')).toBeInViewport({ ratio: 1 });
  }
  await button('Save').tap();
  await expect(page.getByText('Enter a title')).toBeInViewport();
});

test('Escape and Back close one layer at a time, and give the focus back', async ({ open }) => {
  const { page, button, field, id, goTo } = await open({ tasks: [aTask('Run')] });
  await button('Note').tap();
  await page.keyboard.type('Rain');
  await page.keyboard.press('Escape');
  await expect(id('confirm-dialog')).toBeFocused();
  await page.goBack();
  await expect(field('Note').and(page.getByRole('textbox'))).toBeFocused();
  await page.keyboard.press('Escape');
  await button('Discard').tap();
  await expect(button('Note')).toBeFocused();

  await goTo('All tasks');
  await goTo('Settings');
  await page.goBack();
  await expect(id('day-title')).toBeVisible();
});

test('typing continues an existing note, and the caret can still be moved', async ({ open }) => {
  const { page, button, storedTasks } = await open({ tasks: [aTask('Run', { note: 'Rain' })] });
  await button('Note').tap();
  await page.keyboard.type(' again');
  await page.keyboard.press('Home');
  await page.keyboard.type('1. ');
  await button('Save').tap();
  expect(await storedTasks()).toMatchObject([{ note: '1. Rain again' }]);
});

test('the browser’s date and time inputs set a task’s day and reminder', async ({ open }) => {
  const { page, button, field, storedTasks } = await open({ device: { locale: 'en-US' } });
  await button('Add task').tap();
  await page.keyboard.insertText('Pasted\nlines');
  await field('Date').fill('2026-04-01');
  await button('One-time').tap();
  await field('Reminder time').fill('18:30');
  await expect(page.getByText('6:30 PM')).toBeVisible();
  await button('Save').tap();
  expect(await storedTasks()).toMatchObject([
    { title: 'Pasted lines', date: '2026-04-01', reminderAt: '2026-04-01T18:30' },
  ]);
});

test('All tasks opens at today in the middle of years', async ({ open }) => {
  const tasks = manyTasks(3000, (n) => ({ date: daysFromToday(n - 2500), status: 'done' }));
  const { page, goTo } = await open({ tasks });
  await goTo('All tasks');
  await expect(page.getByText('Today · Tuesday 10 March')).toBeInViewport({ ratio: 1 });
  await page.getByText('Monday 9 March', { exact: true }).scrollIntoViewIfNeeded();
  await expect(page.getByText('Task 2500')).toBeInViewport();
});

test('a second tab says so and writes nothing, then takes over', async ({ open }) => {
  const { page, context } = await open({ tasks: [aTask('Run')] });
  await page.evaluate(() => localStorage.removeItem('settings'));
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByText('The planner is open in another tab')).toBeVisible();
  expect(await second.evaluate(() => Object.keys(localStorage))).toEqual(['tasks/0']);
  await page.close();
  await expect(second.getByTestId('task-row')).toContainText('Run');
});
