const { manyTasks, MORNING, TODAY, TOMORROW, YESTERDAY } = require('../support/records');
const { expect, test } = require('./fixtures');
const { PHONE } = require('./openApp');
const { centreOf, doubleTap, drag } = require('./touch');

const rowTops = (page) =>
  page
    .locator('[data-testid$="-row"]')
    .evaluateAll((rows) =>
      Object.fromEntries(
        rows.map((row) => [row.textContent.match(/Task \d+/)[0], row.getBoundingClientRect().top]),
      ),
    );

const CHECK_INS = [
  {
    width: 390,
    locale: 'en',
    answers: ['Tomorrow', 'Did it', 'Not done'],
    closing: '2 done, 3 not done. Tomorrow: 4',
  },
  {
    width: 320,
    locale: 'es',
    answers: ['Mañana', 'Hecha', 'Sin hacer'],
    closing: '2 hechas, 3 sin hacer. Mañana: 4',
  },
];

for (const { width, locale, answers, closing } of CHECK_INS) {
  test(`ten tasks take ten taps at ${width} wide, and no other row moves`, async ({ open }) => {
    const tasks = manyTasks(10, (n) => ({
      date: n < 2 ? YESTERDAY : TODAY,
      note: n % 4 ? '' : 'Note',
    }));
    const { page, button, id } = await open({
      tasks,
      device: { locale, viewport: { ...PHONE, width } },
    });
    await expect(id('task-row')).toHaveCount(8);
    for (const [n, { title }] of tasks.entries()) {
      const answer = button(`${answers[n % 3]}, ${title}`);
      await answer.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      const before = await rowTops(page);
      await answer.tap();
      await expect(id('toast')).toContainText(title);
      expect(before).toMatchObject(await rowTops(page));
    }
    await expect(page.getByText(closing)).toBeInViewport();
  });
}

const untouchedIn = (stored, tasks) =>
  stored.filter((task, n) => task.updatedAt === tasks[n]?.updatedAt).length;

test('case 8: a double tap on Tomorrow moves one task, even where Undo appears', async ({
  open,
}) => {
  const tasks = manyTasks(8);
  const { page, button, storedTasks } = await open({
    tasks,
    device: { viewport: { ...PHONE, height: 810 } },
  });
  await doubleTap(page, button('Tomorrow, Task 1'));
  const [undo, below] = [
    await button('Undo').boundingBox(),
    await centreOf(button('Tomorrow, Task 5')),
  ];
  expect(Math.abs(below.y - undo.y - undo.height / 2)).toBeLessThan(undo.height / 2);
  await page.clock.runFor(5000);
  await doubleTap(page, button('Tomorrow, Task 5'), undo.x + 10);
  const stored = await storedTasks();
  expect([stored[0], stored[4]]).toMatchObject(Array(2).fill({ date: TOMORROW, movedCount: 1 }));
  expect(untouchedIn(stored, tasks)).toBe(6);
});

test('a double tap on +, Save, Undo or a bulk move does that one thing', async ({ open }) => {
  const tasks = manyTasks(9, (n) => ({ date: n === 0 ? YESTERDAY : TODAY }));
  const { page, button, field, storedTasks } = await open({ tasks });
  await doubleTap(page, button('Add task'));
  await expect(field('Title')).toBeFocused();
  await expect(page.getByRole('alert')).toBeHidden();
  await page.keyboard.type('New');
  for (const label of ['Save', 'Move all to today', 'Undo']) {
    await doubleTap(page, button(label));
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  expect(await storedTasks()).toMatchObject([...tasks, { title: 'New' }]);
});

test('case 9: only a long, sideways swipe from inside the row finishes a task', async ({
  open,
}) => {
  const tasks = manyTasks(20);
  const { page, id, storedTasks } = await open({ tasks, at: MORNING });
  const row = id('task-row').nth(4);
  const { y } = await centreOf(row);
  await drag(page, { x: 20, y }, 250, 0);
  await drag(page, { x: 372, y }, -250, 0);
  await drag(page, { x: 120, y }, 70, 0);
  expect(await storedTasks()).toEqual(tasks);

  await drag(page, { x: 120, y }, 150, 6);
  await expect(row.getByRole('checkbox')).toBeChecked();

  await drag(page, { x: 120, y: y + 130 }, 130, -220);
  await expect.poll(async () => (await centreOf(row)).y).toBeLessThan(y - 100);
  expect(untouchedIn(await storedTasks(), tasks)).toBe(19);
  await expect(id('task-editor')).toBeHidden();
});

test('a swipe with a mouse does not also open the editor, and a click does', async ({ open }) => {
  const device = { hasTouch: false, isMobile: false };
  const { page, id } = await open({ tasks: manyTasks(1), at: MORNING, device });
  const { x, y } = await centreOf(id('task-row'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 140, y, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('checkbox')).toBeChecked();
  await id('task-row').click();
  await expect(id('task-editor')).toBeVisible();
});

test('tasks start in the top third, and four evening rows or six morning rows fit', async ({
  open,
}) => {
  const { id, button } = await open({
    tasks: manyTasks(8, () => ({ note: 'A note' })),
    permission: 'default',
  });
  const statusBar = 59;
  expect((await id('task-row').first().boundingBox()).y + statusBar).toBeLessThan(PHONE.height / 3);
  await expect(id('task-row').nth(3)).toBeInViewport({ ratio: 1 });
  await button('Morning').tap();
  await expect(id('task-row').nth(5)).toBeInViewport({ ratio: 1 });
});
