const { expect, test: base } = require('@playwright/test');
const { serveExport } = require('../../scripts/serveExport');
const { openApp } = require('./openApp');

/** `open(options)` starts the app. A console error or an outside request fails the test. */
const test = base.extend({
  async open({ browser }, provide) {
    const origin = await serveExport('dist');
    const opened = [];
    await provide(async (options) => {
      opened.push(await openApp(browser, origin, options));
      return opened.at(-1);
    });
    await Promise.all(opened.map((app) => app.context.close()));
    expect(opened.flatMap((app) => app.complaints)).toEqual([]);
  },
});

module.exports = { test, expect };
