import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { buildCustomSubstance, buildMoodEntry } from '../../../test/builders';
import { buildCount } from '../../../test/ingestionBuilders';
import { buildUses } from '../../../test/statisticsBuilders';
import { test } from '../fixtures';
import { testScreen } from '../testScreen';

const KAKKONTO = buildCustomSubstance({ name: '葛根湯エキス顆粒（ツムラ1番）医療用漢方製剤' });

const JOURNAL = {
  customSubstances: [KAKKONTO],
  substancePreferences: [
    { id: 'reference:sertraline', name: 'ジェイゾロフト', color: 'indigo', customUnits: [] },
  ],
  experiences: [
    ...['Alcohol', 'Alprazolam', 'Sertraline'].flatMap((name) =>
      buildUses(name, ['2026-12-01', '2027-01-02']),
    ),
    ...buildUses('Cannabis', ['2026-03-14']),
    ...buildUses(KAKKONTO, ['2027-01-05'], buildCount(2, '包')),
  ],
  moodEntries: [buildMoodEntry({ note: 'Calm 😀' })],
};

async function openSummary(app) {
  await app.openTab('Stats');
  await app.pressButton('Summary as a PDF');
}

testScreen('summary', async (app) => {
  await app.openSample();
  await app.openTab('Settings');
  await app.pressButton(/^Back up and export/);
  await app.pressButton('Summary, PDF');
  return app.getText('Levothyroxine and Sertraline');
});

testScreen('summary-substance-omitted', async (app) => {
  await app.openJournal(JOURNAL);
  await openSummary(app);
  await app.pressButton('Substances, All');
  await app.pressControl('checkbox', KAKKONTO.name);
  await app.pressButton('Done');
  await app.pressControl('switch', 'Titles and notes');
  return app.getText(/^4 entries\. Can mention/);
});

testScreen('summary-unprintable-text', async (app) => {
  await app.openJournal(JOURNAL);
  await openSummary(app);
  await app.pressControl('switch', 'Titles and notes');
  await app.pressButton('Save unencrypted PDF');
  return app.getText(/^The PDF can print/);
});

testScreen('summary-empty', async (app) => {
  await app.openJournal();
  await openSummary(app);
  return app.getText('Nothing to export');
});

test('saving a summary downloads a PDF', async ({ app, page }) => {
  await app.openJournal({ moodEntries: [buildMoodEntry()] });
  await openSummary(app);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Save unencrypted PDF'),
  ]);
  expect(readFileSync(await download.path(), 'latin1')).toMatch(/^%PDF-[^]*%%EOF\s*$/);
});

test('the PDF library is not loaded before a summary is saved', async ({ app, page }) => {
  const scripts = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') {
      scripts.push(response.text());
    }
  });
  await app.openJournal({ moodEntries: [buildMoodEntry()] });
  await openSummary(app);
  await expect(app.getText('1 entry')).toBeVisible();
  const hasLibrary = async () =>
    (await Promise.all(scripts)).some((text) => text.includes('CIDFontType2'));
  expect(await hasLibrary()).toBe(false);
  await app.pressButton('Save unencrypted PDF');
  await expect.poll(hasLibrary).toBe(true);
});
