import { expect } from '@playwright/test';
import { buildExperience, NOW } from '../../../test/builders';
import { readBackupFixture } from '../../../test/fixtures/backupFiles';
import { buildJournalFile, readImportFixture } from '../../../test/fixtures/importFiles';
import { test } from '../fixtures';
import { testScreen } from '../testScreen';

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

const UNITLESS_FILE = [
  'Date,Drug,Dose',
  '2026-03-25,Caffeine,80',
  '2026-03-26,Caffeine,120',
  '2026-03-26,Kratom,2.5',
].join('\n');

async function openImport(app) {
  await app.openJournal({ experiences: [buildExperience()] });
  await app.openTab('Settings');
  await app.pressButton('Import history');
}

async function importFile(app, name, content) {
  await openImport(app);
  await app.chooseFile(name, content);
}

function importSpreadsheet(app, name) {
  return importFile(app, name, readImportFixture(`spreadsheets/${name}`));
}

function importJson(app, json) {
  return importFile(app, 'Journal.json', JSON.stringify(json));
}

testScreen('import-start', async (app) => {
  await openImport(app);
  return app.getText('PsychonautWiki Journal');
});

testScreen('import-invalid-file', async (app) => {
  await importFile(app, 'Journal.json', '{"version": 1, "experiences": [');
  return app.getText('Can’t import this file');
});

testScreen('import-columns', async (app) => {
  await importSpreadsheet(app, 'unknown-headers.csv');
  return app.getText('Which column is which?');
});

testScreen('import-column-fields', async (app) => {
  await importSpreadsheet(app, 'no-header.csv');
  await app.pressButton('Column 3, Dose');
  return app.getControl('radio', 'Dose');
});

testScreen('import-date-order', async (app) => {
  await importSpreadsheet(app, 'ambiguous-order.csv');
  await app.pressControl('radio', 'Friday, January 2, 2026');
  return app.getText('Which date is 1/2/2026?');
});

testScreen('import-first-year', async (app) => {
  await importFile(app, 'My log.csv', 'Date,Drug,Dose\n3-Nov,Kratom,2 g\n14-Feb,Kratom,1 g\n');
  await app.pressControl('radio', /^2025/);
  return app.getText('Nov 3, 2025 – Feb 14, 2026');
});

testScreen('import-split-dose', async (app) => {
  await importFile(app, 'My log.csv', 'Date,Drug,Dose (g),Note\n2026-03-25,Kratom,1,5\n');
  return app.getText('Is “1,5” one dose?');
});

testScreen('import-dose-units', async (app) => {
  await importFile(app, 'My log.csv', UNITLESS_FILE);
  await app.page.getByRole('radio', { name: 'mg' }).first().click();
  return app.getText('Which unit is it?');
});

testScreen('import-unreadable-rows', async (app) => {
  await importSpreadsheet(app, 'typed-cells.csv');
  return app.getText('1 row can’t be read');
});

testScreen('import-names', async (app) => {
  await importSpreadsheet(app, 'everyday-names.csv');
  return app.getText('What do these names mean?');
});

testScreen('import-name-search', async (app) => {
  await importSpreadsheet(app, 'everyday-names.csv');
  await app.pressButton('Continue');
  await app.pressButton(/^Adderall/);
  return app.getText('Import “Adderall” as');
});

testScreen('import-preview', async (app) => {
  await importJson(app, JOURNAL_FILE);
  return app.getText('Will be added');
});

testScreen('import-preview-adjusted', async (app) => {
  await importFile(app, 'My log.csv', readImportFixture('spreadsheet.csv'));
  return app.getText('Substances');
});

testScreen('import-preview-overfull', async (app) => {
  const ingestions = Array.from({ length: 30 }, (_, index) => ({
    substanceName: index === 0 ? 'A blend with a very long name '.repeat(2) : `Blend ${index}`,
  }));
  await importJson(app, buildJournalFile([{ ingestions }]));
  return app.getControl('button', 'Show more (10)');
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
  return app.getText('Updating your journal');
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

test('a double tap on Continue stops at the import preview', async ({ app }) => {
  await importFile(app, 'daylio.csv', DAYLIO_FILE);
  await app.getControl('button', 'Continue').hover();
  await app.tapTwice(() => app.getText('Will be added').waitFor());
  await expect(app.getControl('button', 'Import 1 mood entry')).toBeVisible();
});

test('Back returns to the previous question, with its answer', async ({ app }) => {
  await importFile(app, 'My log.csv', 'Date,Drug,Dose\n1/2/2026,Caffeine,80\n');
  await app.pressControl('radio', 'Friday, January 2, 2026');
  await app.pressButton('Continue');
  await app.getText('Which unit is it?').waitFor();
  await app.page.getByLabel(/back$/).click();
  await expect(app.getControl('radio', 'Friday, January 2, 2026')).toBeChecked();
});
