import { expect } from '@playwright/test';
import { buildExperience, buildMoodEntry, NOW } from '../../../test/builders';
import { buildBackupFile, readBackupFixture } from '../../../test/fixtures/backupFiles';
import { buildJournalFile, readImportFixture } from '../../../test/fixtures/importFiles';
import { test } from '../fixtures';
import { testScreen } from '../testScreen';

const STORED_JOURNAL = { experiences: [buildExperience()] };
const DUPLICATE_EXPERIENCE = { ingestions: [{ time: Date.parse(NOW) }] };

const JOURNAL_FILE = buildJournalFile([
  DUPLICATE_EXPERIENCE,
  { ingestions: [{ time: Date.parse('2021-11-05T20:00:00Z') }, { consumerName: 'Sam' }] },
  { ingestions: [{ substanceName: 'Magnesium' }, { substanceName: 'Chamomile' }] },
]);

const DAYLIO_FILE = [
  'full_date,time,mood,activities,note',
  '2026-12-04,20:00,ok but sleepy,,',
  '2026-12-03,20:00,ok but sleepy,,',
  '2026-12-02,20:00,restless and unable to concentrate,,',
  '2026-11-01,20:00,good,,',
].join('\n');

async function openImport(app, journal = STORED_JOURNAL) {
  await app.openJournal(journal);
  await app.openTab('Settings');
  await app.pressButton('Import history');
}

/** `content` is bytes or text. */
async function importFile(app, name, content, journal) {
  await openImport(app, journal);
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose file');
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

function importJson(app, json, journal) {
  return importFile(app, 'Journal.json', JSON.stringify(json), journal);
}

testScreen('import-start', async (app) => {
  await openImport(app);
  return app.getText('PsychonautWiki Journal');
});

testScreen('import-invalid-file', async (app) => {
  await importFile(app, 'Journal.json', '{"version": 1, "experiences": [');
  return app.getText('Can’t import this file');
});

testScreen('import-invalid-cell', async (app) => {
  await importFile(app, 'My log.csv', 'Date,Substance\n03/04/2026,Caffeine\n');
  return app.getText('Can’t import this file');
});

testScreen('import-preview', async (app) => {
  await importJson(app, JOURNAL_FILE);
  return app.getText('Will be added');
});

testScreen('import-preview-adjusted', async (app) => {
  await importFile(app, 'My log.csv', readImportFixture('spreadsheet.csv'));
  return app.getText('Not in the reference, added as custom');
});

testScreen('import-preview-overfull', async (app) => {
  const ingestions = Array.from({ length: 30 }, (_, index) => ({
    substanceName: index === 0 ? 'A blend with a very long name '.repeat(2) : `Blend ${index}`,
  }));
  await importJson(app, buildJournalFile([{ ingestions }]));
  return app.getControl('button', 'Show more (6)');
});

testScreen('import-nothing-new', async (app) => {
  await importJson(app, buildJournalFile([DUPLICATE_EXPERIENCE]));
  return app.getText('Nothing new to add');
});

testScreen('import-mood-levels', async (app) => {
  await importFile(app, 'daylio_export.csv', DAYLIO_FILE);
  await app.page.getByRole('radio', { name: 'Okay' }).first().click();
  return app.getText('“ok but sleepy”');
});

testScreen('import-preview-moods', async (app) => {
  await importFile(app, 'daylio_export.csv', DAYLIO_FILE);
  await app.pressButton('Continue');
  return app.getText('Mood levels');
});

testScreen('import-progress', async (app) => {
  await importJson(app, JOURNAL_FILE);
  await app.setStorageFault('suspend');
  await app.pressButton('Import 2 experiences');
  return app.getText('Adding to your journal');
});

testScreen('import-failed-save', async (app) => {
  await importJson(app, JOURNAL_FILE);
  await app.setStorageFault('write');
  await app.pressButton('Import 2 experiences');
  return app.page.getByRole('alert').first();
});

testScreen('restore-wrong-passphrase', async (app) => {
  await importJson(app, readBackupFixture('low-work-factor.json'));
  await app.page.getByLabel('Passphrase', { exact: true }).fill('not the right one');
  await app.pressButton('Unlock backup');
  return app.getText(/Wrong passphrase/);
});

testScreen('restore-preview', async (app) => {
  const backup = {
    ...STORED_JOURNAL,
    moodEntries: [buildMoodEntry()],
    settings: { defaultUnit: 'g' },
  };
  await importJson(app, buildBackupFile(backup), {});
  return app.getText('Will be added');
});

test('a double tap on Continue stops at the import preview', async ({ app, page }) => {
  await importFile(app, 'daylio.csv', DAYLIO_FILE);
  await app.pressButton('Continue');
  await app.getText('Will be added').waitFor();
  await page.mouse.down();
  await page.mouse.up();
  await expect(app.getControl('button', 'Import 1 mood entry')).toBeVisible();
});
