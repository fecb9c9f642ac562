import { expect } from '@playwright/test';
import { buildExperience, NOW } from '../../../test/builders';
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

test('a tap on the message dismisses the toast before its timeout', async ({ app, page }) => {
  await removeEditorRow(app);
  await app.getText('Ingestion removed').hover();
  await page.clock.pauseAt(NOW);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(1000);
  await expect(page.getByText('Ingestion removed')).toHaveCount(0);
});
