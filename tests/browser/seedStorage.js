/** Fills localStorage from the page that will use it. Playwright's storageState can drop megabytes. */
exports.seedStorage = async (page, origin, entries) => {
  await page.goto(`${origin}/metadata.json`);
  await page.evaluate((texts) => void Object.assign(localStorage, texts), entries);
};
