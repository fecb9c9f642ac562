import path from 'node:path';
import { expect } from '@playwright/test';
import { test } from './fixtures';

const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { name: 'small', colorScheme: 'light', viewport: { width: 320, height: 568 } },
];

// A state opens in the first variant. Its height lets a list render the rows that the test presses.
const LARGE_TEXT_VARIANTS = [
  { name: 'large-text-tall', colorScheme: 'light', viewport: { width: 390, height: 2000 } },
  { name: 'large-text', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'large-text-small', colorScheme: 'light', viewport: { width: 320, height: 568 } },
];

// Reanimated runs its animations in JavaScript, where Playwright cannot wait for them.
const ANIMATION_TIMEOUT_MS = 600;

/** Runs in the page. Returns the text that passes a side of the screen and cannot be scrolled to. */
function listOverflowingTexts() {
  const isInHorizontalScrollView = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScrollView(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScrollView(element);
    })
    .map((element) => element.textContent);
}

/**
 * Checks one state of a screen in each variant, and saves screenshots if SCREENSHOT_DIRECTORY is
 * set. `openState` returns a locator that identifies the state; it is scrolled into view.
 * `afterResize` enters a state that a resize ends, such as a drag.
 */
export function testScreen(stateName, openState, afterResize) {
  test(stateName, async ({ app, page, hasLargeText }) => {
    const variants = hasLargeText ? LARGE_TEXT_VARIANTS : VARIANTS;
    await page.setViewportSize(variants[0].viewport);
    const locator = await openState(app);
    for (const { name, colorScheme, viewport } of variants) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
      await afterResize?.(app);
      await expect(locator).toBeVisible();
      if (process.env.SCREENSHOT_DIRECTORY !== undefined) {
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        await locator.scrollIntoViewIfNeeded();
        await page.screenshot({
          path: path.join(process.env.SCREENSHOT_DIRECTORY, `${stateName}.${name}.png`),
        });
      }
      await expect.soft.poll(() => page.evaluate(listOverflowingTexts), name).toEqual([]);
    }
  });
}
