import { test as baseTest, expect } from '@playwright/test';
import { buildJournal, NOW } from '../../test/builders';

/** Longer than a sheet's animation, so the second tap meets whatever replaces the sheet. */
const TAP_INTERVAL_MS = 300;

/** Taps twice at the pointer. The page's timers stand still, so the interval is exact. */
async function tapTwice(page, waitForFirstResult) {
  await page.clock.pauseAt(NOW);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(TAP_INTERVAL_MS);
  await waitForFirstResult?.();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(1000);
  await page.clock.resume();
}

function createAppDriver(page, baseURL, hasLargeText) {
  async function openUrl(relativeUrl) {
    const url = new URL(relativeUrl, baseURL);
    if (hasLargeText) {
      url.searchParams.set('largeText', '');
    }
    await page.clock.setFixedTime(NOW);
    await page.goto(url.href);
  }

  /** A string `name` must match in full. Of several matches, the topmost layer's is the last. */
  function getControl(role, name) {
    return page.getByRole(role, { name, exact: true }).last();
  }

  return {
    page,
    openUrl,
    getControl,
    openSample: () => openUrl('/?sample'),
    /** `journal` holds the arguments of `buildJournal`. */
    async openJournal(journal = {}) {
      await page.addInitScript(
        (initialJournal) => Object.assign(window, { initialJournal }),
        buildJournal(journal),
      );
      await openUrl('/');
    },
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
    pressControl: (role, name) => getControl(role, name).click(),
    pressButton: (name) => getControl('button', name).click(),
    openTab: (title) => page.getByLabel(`${title} tab`).click(),
    enterText: (label, text) => getControl('textbox', label).fill(text),
    /** `content` is bytes or text. */
    async chooseFile(name, content) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        getControl('button', 'Choose file').click(),
      ]);
      await fileChooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
    },
    tapTwice: (waitForFirstResult) => tapTwice(page, waitForFirstResult),
    /** Reloads once a stored draft holds `text`. An earlier reload would abort the write. */
    async reloadWithDraft(text) {
      await expect
        .poll(() => page.evaluate(() => window.readStoredValue('drafts')))
        .toContain(text);
      await page.reload();
    },
    setStorageFault: (faultName) =>
      page.evaluate((name) => window.setStorageFault(name), faultName),
  };
}

/** Every test fails on a console error or warning, or on a request to anything but the preview server. */
export const test = baseTest.extend({
  hasLargeText: [false, { option: true }],
  /** A RegExp for a console message that does not fail the test. */
  expectedWarning: [null, { option: true }],
  app: async ({ page, baseURL, hasLargeText, expectedWarning }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !expectedWarning?.test(message.text())) {
        problems.push(`Console ${message.type()}: ${message.text()}`);
      }
    });
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) {
        problems.push(`Outgoing request: ${request.url()}`);
      }
    });
    await runTest(createAppDriver(page, baseURL, hasLargeText));
    expect(problems).toEqual([]);
  },
});
