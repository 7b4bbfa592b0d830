const { aCategory, aTask, manyTasks, TODAY, TOMORROW, YESTERDAY } = require('../support/records');
const { expect, test } = require('./fixtures');

test('1 and 2. a first task takes +, type, Enter, and survives a reload', async ({ open }) => {
  const { page, button, id, field, storedTasks } = await open({ permission: 'default' });
  await expect(page.getByText('Nothing planned')).toBeVisible();
  await button('Add task').tap();
  await expect(field('Title')).toBeFocused();
  await page.keyboard.type('Buy bread\n');
  await expect(id('toast')).toContainText('Buy bread');
  await expect(id('task-editor')).toBeHidden();
  await page.reload();
  await expect(id('task-row')).toHaveText(/Buy bread.*Medium/);
  expect(await storedTasks()).toMatchObject([{ date: TODAY, status: 'pending' }]);
});

test('3. category reuse', async ({ open }) => {
  const { button, field, id, entries } = await open({ categories: [aCategory('Work')] });
  for (const typed of ['Home', 'ho']) {
    await button('Add task').tap();
    await field('Title').fill('Sweep');
    await field('Category').fill(typed);
    await expect(button('Work')).toBeHidden();
    if (typed === 'ho') await button('Home').tap();
    await button('Save').tap();
  }
  await expect(id('task-row')).toHaveText([/Home/, /Home/]);
  expect(JSON.parse((await entries()).categories)).toHaveLength(2);
});

test('4. evening actions', async ({ open }) => {
  const { button, id, storedTasks } = await open({ tasks: [aTask('Run')] });
  await button('Did it').tap();
  await expect(id('pending-count')).toHaveText('0 pending');
  await expect(id('toast').getByRole('button', { name: 'Undo' })).toBeVisible();
  expect(await storedTasks()).toMatchObject([{ status: 'done' }]);
});

test('5. move to tomorrow', async ({ open }) => {
  const { button, id, storedTasks } = await open({ tasks: [aTask('Run')] });
  await button('Tomorrow').tap();
  await expect(id('task-row')).toHaveCount(0);
  await button('Next day').tap();
  await expect(id('task-row')).toContainText('Run');
  expect(await storedTasks()).toMatchObject([{ date: TOMORROW, movedCount: 1 }]);
});

test('6. overdue section', async ({ open }) => {
  const { id } = await open({ tasks: [aTask('Run', { date: YESTERDAY })] });
  await expect(id('overdue-row')).toHaveText(/Run.*Mon 9 Mar/);
});

test('11. language and theme', async ({ open }) => {
  const { page, button, goTo, id } = await open();
  const lightInk = 'rgb(232, 232, 232)';
  await goTo('Settings');
  await button('Español').tap();
  await button('Oscuro').tap();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toHaveCSS('color', lightInk);
  await page.reload();
  await expect(id('day-title')).toHaveText('Martes, 10 de marzo');
  await expect(id('day-title')).toHaveCSS('color', lightInk);

  await page.route('**/*.js', (route) => route.fulfill({ body: '' }));
  await page.reload();
  await expect(page.locator('html'), 'before the app runs').toHaveCSS('color-scheme', 'dark');
});

test('20:00 raises "3 tasks still pending", once', async ({ open }) => {
  const { page, button } = await open({ tasks: manyTasks(3), at: '2026-03-10T19:58+03:00' });
  await page.clock.runFor('03:00');
  await button('Did it, Task 1').tap();
  await page.clock.runFor('10:00');
  const shown = await page.evaluate(() => window.shownNotifications.map(({ body }) => body));
  expect(shown).toEqual(['3 tasks still pending']);
});
