import { test as baseTest, expect } from '@playwright/test';
import { buildJournal, NOW } from '../../test/builders';

function createAppDriver(page) {
  async function openUrl(url) {
    await page.clock.setFixedTime(NOW);
    await page.goto(url);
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
    setStorageFault: (faultName) =>
      page.evaluate((name) => window.setStorageFault(name), faultName),
  };
}

/** Every test fails on a console error or warning, or on a request to anything but the preview server. */
export const test = baseTest.extend({
  app: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(`Console ${message.type()}: ${message.text()}`);
      }
    });
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) {
        problems.push(`Outgoing request: ${request.url()}`);
      }
    });
    await runTest(createAppDriver(page));
    expect(problems).toEqual([]);
  },
});
