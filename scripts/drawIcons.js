// Draws the images in assets/: a tick over the horizon, inside a rising or setting sun.
const { chromium } = require('@playwright/test');
const { launchOptions } = require('./chromium');

const mark = (scale) => `
  <mask id="tick">
    <rect width="100" height="100" fill="#fff"/>
    <path d="M38 52l9 9 16-18" fill="none" stroke="#000" stroke-width="7"
      stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -47)">
    <path d="M27.5 70a28 28 0 1 1 45 0z" fill="#fff" mask="url(#tick)"/>
    <path d="M16 79h68M50 10v7M19.5 22.5l5 5M80.5 22.5l-5 5M7 53h7M86 53h7"
      stroke="#fff" stroke-width="6" stroke-linecap="round"/>
  </g>`;

const ground = (corner) => `<rect width="100" height="100" rx="${corner}" fill="#1769C2"/>`;

const IMAGES = {
  icon: [1024, ground(0) + mark(0.76)],
  'icon-foreground': [1024, mark(0.54)],
  splash: [512, ground(50) + mark(0.7)],
  notification: [96, mark(1)],
};

async function drawIcons() {
  const browser = await chromium.launch(launchOptions);
  for (const [name, [size, drawing]] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

drawIcons();
