import { expect } from '@playwright/test';
import { DINNER, getChart, openDetail, toInstant } from './detailExperiences';
import { test } from './fixtures';

test.use({ hasTouch: true, viewport: { width: 390, height: 640 } });

/** Opens an axis from 9 PM to 3 AM, and touches it `offsetX` points to the right of its center. */
async function touchChart(app, offsetX) {
  await openDetail(app, {
    ...DINNER,
    ingestions: [{ substance: 'MDMA', time: toInstant('21:00') }],
  });
  await app.getText('12 AM').waitFor();
  const box = await getChart(app).boundingBox();
  const start = { x: box.x + box.width / 2 + offsetX, y: box.y + box.height / 2 };
  // Playwright's touchscreen can only tap.
  const devTools = await app.page.context().newCDPSession(app.page);
  const sendTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [start]);
  return {
    initialBox: box,
    async moveBy(deltaX, deltaY) {
      for (const fraction of [0.25, 0.5, 0.75, 1]) {
        const point = { x: start.x + deltaX * fraction, y: start.y + deltaY * fraction };
        await sendTouch('touchMove', [point]);
      }
    },
    release: () => sendTouch('touchEnd', []),
  };
}

test('a horizontal drag shows the time under the finger', async ({ app }) => {
  const touch = await touchChart(app, -100);
  await touch.moveBy(100, 0);
  await expect(app.getText('Sat 12:00 AM · 3 h in')).toBeVisible();
});

test('a horizontal drag shows the phase at that time', async ({ app }) => {
  const touch = await touchChart(app, 0);
  await touch.moveBy(120, 0);
  await expect(app.getText('May still be active')).toBeVisible();
});

test('a horizontal drag does not move the chart', async ({ app }) => {
  const touch = await touchChart(app, 0);
  await touch.moveBy(120, -12);
  await app.getText('May still be active').waitFor();
  expect(await getChart(app).boundingBox()).toEqual(touch.initialBox);
});

test('releasing returns to the current phases', async ({ app }) => {
  const touch = await touchChart(app, 0);
  await touch.moveBy(120, 0);
  await app.getText('May still be active').waitFor();
  await touch.release();
  await expect(app.getText('May still be active')).toBeHidden();
});

test('a vertical drag on the chart scrolls the screen', async ({ app }) => {
  const touch = await touchChart(app, 0);
  await touch.moveBy(0, -120);
  await expect
    .poll(async () => (await getChart(app).boundingBox()).y)
    .toBeLessThan(touch.initialBox.y - 50);
});
