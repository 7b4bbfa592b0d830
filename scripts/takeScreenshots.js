// Makes docs/screens.png from the web export.
const { chromium } = require('@playwright/test');
const { openApp } = require('../tests/browser/openApp');
const { MORNING } = require('../tests/support/records');
const { SCENES } = require('../tests/support/scenes');
const { launchOptions } = require('./chromium');
const { serveExport } = require('./serveExport');

const SHOTS = [
  { ...SCENES.leftover, at: MORNING, colorScheme: 'light' },
  { ...SCENES.usual, colorScheme: 'dark', tap: 'Did it, Send the quarterly report' },
  { ...SCENES.usual, colorScheme: 'light', tap: 'Call the dentist' },
];

async function takeScreenshots() {
  const browser = await chromium.launch(launchOptions);
  const origin = await serveExport('dist');
  const images = [];
  for (const { colorScheme, tap, ...scene } of SHOTS) {
    const device = { colorScheme, deviceScaleFactor: 2 };
    const { page, button } = await openApp(browser, origin, { ...scene, device });
    if (tap) await button(tap).tap();
    await page.waitForTimeout(600);
    const png = (await page.screenshot()).toString('base64');
    images.push(`<img width="520" style="border-radius:24px" src="data:image/png;base64,${png}">`);
  }
  const sheet = await browser.newPage({ viewport: { width: 1700, height: 1200 } });
  await sheet.setContent(`<div style="display:inline-flex;gap:24px">${images.join('')}</div>`);
  await sheet.locator('div').screenshot({ path: 'docs/screens.png', omitBackground: true });
  await browser.close();
}

takeScreenshots();
