import path from 'node:path';
import { expect } from '@playwright/test';
import { listContentProblems } from './contentProblems';
import { test } from './fixtures';

// A state opens in the first variant. A theme change is slow, and this order needs only one.
const VARIANTS = [
  { name: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { name: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'small', colorScheme: 'light', viewport: { width: 320, height: 568 } },
];

// The first one is tall enough for a list to render the rows that a test presses.
const LARGE_TEXT_VARIANTS = [
  { name: 'large-text-tall', colorScheme: 'light', viewport: { width: 390, height: 2000 } },
  { name: 'large-text', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'large-text-small', colorScheme: 'light', viewport: { width: 320, height: 568 } },
];

// Reanimated runs its animations in JavaScript, where Playwright cannot wait for them.
const ANIMATION_TIMEOUT_MS = 600;

const { SCREENSHOT_DIRECTORY } = process.env;

// A problem in one variant must not cost the screenshots of the others.
const expectContent = expect.configure({ soft: SCREENSHOT_DIRECTORY !== undefined });

async function applyVariant(page, { colorScheme, viewport }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
}

async function saveScreenshot(locator, fileName) {
  await locator.page().waitForTimeout(ANIMATION_TIMEOUT_MS);
  await locator.scrollIntoViewIfNeeded();
  await locator.page().screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) });
}

/** Retries, since content is hidden during an animation. */
function expectVisibleContent(locator, variantName) {
  return expectContent(async () => {
    // This also waits for a frame, in which the page renders the variant.
    await locator.scrollIntoViewIfNeeded();
    expect(await locator.evaluate(listContentProblems), `Variant ${variantName}`).toEqual([]);
  }).toPass();
}

/**
 * Checks that the content of one state of a screen can be seen in each variant, and saves
 * screenshots if SCREENSHOT_DIRECTORY is set. `openState` returns a locator that identifies the
 * state; it is scrolled into view. `afterResize` enters a state that a resize ends, such as a drag.
 */
export function testScreen(stateName, openState, afterResize) {
  test(stateName, async ({ app, page, hasLargeText }) => {
    const variants = hasLargeText ? LARGE_TEXT_VARIANTS : VARIANTS;
    await applyVariant(page, variants[0]);
    const locator = await openState(app);
    for (const variant of variants) {
      await applyVariant(page, variant);
      await afterResize?.(app);
      await expect(locator).toBeVisible();
      if (SCREENSHOT_DIRECTORY !== undefined) {
        await saveScreenshot(locator, `${stateName}.${variant.name}.png`);
      }
      await expectVisibleContent(locator, variant.name);
    }
  });
}
