const { launchOptions } = require('./scripts/chromium');

module.exports = {
  testDir: 'tests/browser',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'dot',
  use: { launchOptions, actionTimeout: 15_000 },
};
