import { expect } from '@playwright/test';
import { test } from './fixtures';

test('the search field keeps its focus when typing scrolls the list to the top', async ({
  app,
}) => {
  await app.openJournal();
  await app.pressButton('Log an experience');
  await app.pressButton('Add ingestion');
  // The last rendered row is below the viewport, so hovering it scrolls the list.
  await app.getControl('button', /^Reference for/).hover();
  const searchField = app.getControl('textbox', 'Search substances');
  await searchField.pressSequentially('mdma', { delay: 100 });
  await expect(searchField).toHaveValue('mdma');
});

test('fast typing shrinks a long list without an error', async ({ app }) => {
  await app.openJournal();
  await app.pressButton('Substance library');
  const searchField = app.getControl('textbox', 'Name, brand or street name');
  for (const query of ['alcohol', 'mdma', '2cb', 'amine', 'caffeine']) {
    await searchField.clear();
    await searchField.pressSequentially(query);
  }
  await expect(app.getText('Caffeine')).toBeVisible();
});

test('a new Journal query returns to the top of the results', async ({ app }) => {
  await app.openSample();
  await app.pressButton('Search');
  await app.enterText('Title, substance or note', 'nicotine');
  await app.getText('January 2027').hover();
  await app.page.mouse.wheel(0, 3000);
  await expect(app.getText(/ daily logs$/)).not.toBeInViewport();
  await app.enterText('Title, substance or note', 'caffeine');
  await expect(app.getText(/ daily logs$/)).toBeInViewport();
});
