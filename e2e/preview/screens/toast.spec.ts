import { expect } from '@playwright/test';
import { buildExperience } from '../../../test/builders';
import { test } from '../fixtures';
import { testScreen } from '../testScreen';

async function removeEditorRow(app) {
  const dinner = buildExperience({ title: 'Dinner', ingestions: [{ dose: 40 }, { dose: 50 }] });
  await app.openJournal({ experiences: [dinner] });
  await app.pressButton(/^Dinner/);
  await app.pressButton('Edit experience');
  await app.pressButton(/^Remove Caffeine/);
}

testScreen('toast-undo', async (app) => {
  await removeEditorRow(app);
  return app.getControl('button', 'Undo');
});

test('a tap reaches Undo through the gestures of the toast', async ({ app, page }) => {
  await removeEditorRow(app);
  await app.pressButton('Undo');
  await expect(page.getByRole('button', { name: /^Remove Caffeine/ })).toHaveCount(2);
});
