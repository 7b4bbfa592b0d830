async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Two taps on one spot, whatever is there by the second. Time stands still between them. */
async function doubleTap(page, locator, atX) {
  await locator.tap({ trial: true });
  const centre = await centreOf(locator);
  const [x, y] = [atX ?? centre.x, centre.y];
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(200);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

async function drag(page, from, dx, dy) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', from);
  for (let step = 1; step <= 12; step++) {
    await send('touchMove', { x: from.x + (dx * step) / 12, y: from.y + (dy * step) / 12 });
  }
  await send('touchEnd');
}

module.exports = { centreOf, doubleTap, drag };
