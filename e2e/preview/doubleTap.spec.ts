import { expect } from '@playwright/test';
import { buildCustomSubstance, buildExperience, buildMoodEntry } from '../../test/builders';
import { test } from './fixtures';

const DINNER = buildExperience({
  title: 'Dinner',
  ingestions: [
    { dose: 40, time: '2027-01-08T18:00:00+01:00' },
    { dose: 50, time: '2027-01-08T19:00:00+01:00' },
    { dose: 60, time: '2027-01-08T20:00:00+01:00' },
  ],
});

/** Hovering waits until the control has stopped moving. */
function hoverButton(app, name) {
  return app.getControl('button', name).hover();
}

/** Points at the row of a sheet's list whose position the next page's primary button takes. */
async function hoverBottomRow(app) {
  await hoverButton(app, 'Cancel');
  await app.page.mouse.move(150, 806);
}

test('a double tap leaves the sheet that it opened open', async ({ app }) => {
  await app.openJournal({ experiences: [DINNER] });
  await app.getControl('button', /^Log Caffeine/).dblclick();
  await app.pressButton('60 mg');
  await expect(app.getControl('textbox', 'Dose')).toHaveValue('60');
});

test('a double tap on a trash icon removes one row', async ({ app, page }) => {
  await app.openJournal({ experiences: [DINNER] });
  await app.pressButton(/^Dinner/);
  await app.pressButton('Edit experience');
  await hoverButton(app, /^Remove Caffeine, .*6:00/);
  await app.tapTwice();
  await expect(page.getByRole('button', { name: /^Remove Caffeine/ })).toHaveCount(2);
});

test('a double tap on a mood entry’s Save opens no row beneath it', async ({ app }) => {
  const moodEntries = [1, 2, 3, 4, 5, 6, 7].map((day) =>
    buildMoodEntry({ date: `2027-01-0${day}` }),
  );
  await app.openJournal({ moodEntries });
  await app.openTab('Mood');
  await app.pressButton('Good');
  await hoverButton(app, 'Save');
  await app.tapTwice(() => app.getText('Saved as Good').waitFor());
  await expect(app.getText('Saved as Good')).toBeVisible();
});

test('a double tap on a picker row does not submit the form that follows', async ({ app }) => {
  const customSubstances = [...'ABCDEFGHIJKLMN'].map((letter) =>
    buildCustomSubstance({ name: `Tea ${letter}` }),
  );
  await app.openJournal({ customSubstances });
  await app.pressButton('Log an experience');
  await app.pressButton('Add ingestion');
  await hoverBottomRow(app);
  await app.tapTwice();
  await expect(app.getControl('textbox', 'Dose')).toBeVisible();
});

test('a double tap on a merge target does not confirm the merge', async ({ app }) => {
  await app.openJournal({ customSubstances: [buildCustomSubstance()] });
  await app.openTab('Settings');
  await app.pressButton(/^Custom substances/);
  await app.pressButton(/^Chamomile/);
  await app.pressButton('Merge into another substance');
  await hoverBottomRow(app);
  await app.tapTwice();
  await expect(app.getControl('button', 'Merge')).toBeEnabled();
});

test('two quick taps on a stepper take two steps', async ({ app }) => {
  await app.openJournal();
  await app.openTab('Calendar');
  await hoverButton(app, 'Previous month');
  await app.tapTwice();
  await expect(app.getText('November 2026')).toBeVisible();
});

test('two quick taps on a key enter two digits', async ({ app }) => {
  await app.openJournal();
  await app.openTab('Settings');
  await app.pressControl('switch', 'App lock');
  await app.pressButton('Set a PIN');
  await hoverButton(app, '5');
  await app.tapTwice();
  await expect(app.getControl('img', '2 of 6 digits entered')).toBeVisible();
});
