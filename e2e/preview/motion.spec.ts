import { expect } from '@playwright/test';
import { buildExperience } from '../../test/builders';
import { buildPin } from '../../test/pinBuilders';
import { test } from './fixtures';

const JOURNAL = {
  experiences: [buildExperience({ ingestions: [{ time: '2027-01-02T08:00:00+01:00' }] })],
  pins: [buildPin()],
};
const PULSE_MS = 220;
const TOAST_MS = 300;
const HIGHLIGHT_MS = 900;

/** Runs in the page. It skips the loading spinner, the only infinite animation. */
function recordAnimations() {
  window.animationDurations = [];
  document.addEventListener('animationstart', ({ target }) => {
    const { animationDuration, animationIterationCount } = getComputedStyle(target);
    if (animationIterationCount !== 'infinite') {
      window.animationDurations.push(parseFloat(animationDuration) * 1000);
    }
  });
}

function expectAnimations(page, expectedDurationsMs) {
  return expect
    .poll(() => page.evaluate(() => window.animationDurations.toSorted()))
    .toEqual(expectedDurationsMs);
}

test.use({ expectedWarning: /^\[Reanimated\] Reduced motion setting is enabled/ });
test.beforeEach(({ page }) => page.addInitScript(recordAnimations));

test('logging a pin animates its badge, the toast and the new row', async ({ app, page }) => {
  await app.openJournal(JOURNAL);
  await app.pressButton(/^Log Caffeine/);
  await expectAnimations(page, [PULSE_MS, TOAST_MS, HIGHLIGHT_MS]);
});

test('a selection pulses', async ({ app, page }) => {
  await app.openJournal(JOURNAL);
  await app.pressButton('Show only favorites');
  await expectAnimations(page, [PULSE_MS]);
});

test('nothing animates under Reduce Motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openJournal(JOURNAL);
  await app.pressButton(/^Log Caffeine/);
  await app.pressButton('Undo');
  await expectAnimations(page, []);
});
