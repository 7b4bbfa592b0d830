const { execSync } = require('node:child_process');

/** Playwright's launch options for the system's Chromium: CHROMIUM_PATH, or the one on PATH. */
exports.launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
};
