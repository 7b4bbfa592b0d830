const { SCENES } = require('../support/scenes');
const { expect, test } = require('./fixtures');
const { doubleText, layoutFaults } = require('./inspect');

/** Calls `check` on Today in both modes, with a toast, and on each of its sheets. */
async function tourToday({ page, button, id }, words, check) {
  const tapFirst = (label) => button(label).first().tap();
  const escape = () => page.keyboard.press('Escape');
  await tapFirst(words.task.notDone);
  await check('evening');
  await tapFirst(words.field.note);
  await check('note sheet');
  await escape();
  await tapFirst(words.mode.morning);
  await check('morning');
  await id('task-row').getByRole('button').first().tap();
  await tapFirst(words.reminderType.once);
  await check('editor');
  await tapFirst(words.button.delete);
  await check('confirmation');
  await escape();
  await escape();
  await tapFirst(words.menu.open);
  await check('drawer');
  await id('drawer').getByRole('button', { name: words.screen.Settings }).tap();
  await check('settings');
}

const wordsOf = (language) => require(`../../src/i18n/${language}.json`);

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious in the ${colorScheme} theme`, async ({ open }) => {
    const app = await open({
      ...SCENES.leftover,
      permission: 'denied',
      device: { colorScheme, reducedMotion: 'reduce' },
    });
    await app.page.addScriptTag({ path: require.resolve('axe-core') });
    async function check(place) {
      const { violations } = await app.page.evaluate(() => window.axe.run());
      const serious = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(serious, place).toEqual([]);
    }
    await tourToday(app, wordsOf('en'), check);
    await app.goTo('All tasks');
    await check('all tasks');
  });
}

for (const language of ['en', 'tr', 'es']) {
  for (const percent of [100, 200]) {
    test(`nothing is cut or small at 320 wide in ${language} at ${percent}%`, async ({ open }) => {
      const device = { locale: language, viewport: { width: 320, height: 568 } };
      const app = await open({ ...SCENES.long, permission: 'default', device });
      if (percent === 200) await app.page.evaluate(doubleText);
      await tourToday(app, wordsOf(language), async (place) =>
        expect.soft(await app.page.evaluate(layoutFaults), place).toEqual([]),
      );
    });
  }
}

test('case 18: four whole Turkish labels at 200% under a 200-character title', async ({ open }) => {
  const { page, id } = await open({ ...SCENES.long, device: { locale: 'tr' } });
  await page.evaluate(doubleText);
  for (const label of ['Yaptım', 'Yapmadım', 'Yarın', 'Not']) {
    const text = id('task-row').getByText(label, { exact: true });
    await expect(text).toHaveCSS('font-size', '24px');
    await expect(text, 'on one line').toHaveCSS('height', '32px');
  }
  expect(await page.evaluate(layoutFaults)).toEqual([]);
});

test('a toast is in a live region, clear of the + and of the list’s end', async ({ open }) => {
  for (const width of [320, 390]) {
    const { page, button } = await open({
      ...SCENES.usual,
      device: { viewport: { width, height: 700 } },
    });
    await button('Did it').first().tap();
    const end = button('Move the rest to tomorrow');
    await end.evaluate((element) => element.scrollIntoView());
    const [toast, add, last] = await Promise.all(
      [page.getByRole('status').getByTestId('toast'), button('Add task'), end].map((each) =>
        each.boundingBox(),
      ),
    );
    expect(toast.x + toast.width < add.x || toast.y + toast.height < add.y).toBe(true);
    expect(last.y + last.height).toBeLessThan(toast.y);
  }
});

test('a backdrop fades in, unless motion is reduced', async ({ open }) => {
  async function opacitySoonAfterTap(reducedMotion) {
    const { page, button } = await open({ device: { reducedMotion } });
    await page.clock.pauseAt('2026-03-10T22:05+03:00');
    await button('Open menu').tap();
    await page.clock.runFor(40);
    const backdrop = page.locator('[style*="rgba(0, 0, 0, 0.4)"]');
    return backdrop.evaluate((element) => Number(element.style.opacity));
  }
  expect(await opacitySoonAfterTap('no-preference')).toBeLessThan(1);
  expect(await opacitySoonAfterTap('reduce')).toBe(1);
});
