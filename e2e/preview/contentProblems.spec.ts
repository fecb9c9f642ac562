// The check depends on react-native-web's markup. These tests fail if its selectors stop matching.
import { expect } from '@playwright/test';
import { listContentProblems } from './contentProblems';
import { DINNER, getChart, openDetail } from './detailExperiences';
import { test } from './fixtures';

test.beforeEach(({ app }) => openDetail(app, DINNER));

test('a text under a view that takes no touches is reported', async ({ app }) => {
  const title = app.getText('Dinner at home');
  await app.page.locator('main').evaluate((main) => {
    const cover = main.appendChild(document.createElement('div'));
    cover.style = 'position: fixed; inset: 0; background: white; pointer-events: none';
  });
  expect(await title.evaluate(listContentProblems)).toContain('text "Dinner at home" is covered');
});

test('a curve in the color of its card is reported', async ({ app }) => {
  await app.page.addStyleTag({
    content: '[aria-label^="Timeline"] [fill="none"] { stroke: #fff }',
  });
  await expect
    .poll(() => getChart(app).evaluate(listContentProblems))
    .toEqual([expect.stringMatching(/^<path> of "Timeline chart.*" blends into its background$/)]);
});
