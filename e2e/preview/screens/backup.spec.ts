import { buildCustomSubstance, buildExperience, buildMoodEntry } from '../../../test/builders';
import { testScreen } from '../testScreen';

const LONG_NAME_SUBSTANCE = buildCustomSubstance({
  name: 'Magnesium glycinate with valerian root and lemon balm leaves',
});

const JOURNAL = {
  customSubstances: [LONG_NAME_SUBSTANCE],
  experiences: ['Caffeine', 'Caffeine', 'Alcohol', LONG_NAME_SUBSTANCE].map((substance) =>
    buildExperience({ ingestions: [{ substance, time: '2026-03-14T20:00:00+01:00' }] }),
  ),
  moodEntries: [buildMoodEntry({ date: '2026-06-01' })],
  settings: { lastBackupAt: '2026-12-27T10:00:00+01:00' },
};

async function openBackup(app, journal = JOURNAL) {
  await app.openJournal(journal);
  await app.openTab('Settings');
  await app.pressButton(/^Back up and export/);
}

async function openFromBackup(app, buttonName, journal) {
  await openBackup(app, journal);
  await app.pressButton(buttonName);
}

testScreen('backup', async (app) => {
  await openBackup(app);
  return app.getText('Backed up 12 days ago');
});

testScreen('backup-none', async (app) => {
  await openBackup(app, {});
  return app.getText('No backup yet');
});

testScreen('backup-form', async (app) => {
  await openFromBackup(app, 'Create backup');
  return app.getText('Repeat passphrase');
});

testScreen('backup-form-invalid', async (app) => {
  await openFromBackup(app, 'Create backup');
  await app.page.getByLabel('Passphrase', { exact: true }).fill('too short');
  await app.pressButton('Save backup');
  return app.getText('Use at least 12 characters');
});

testScreen('backup-form-unencrypted', async (app) => {
  await openFromBackup(app, 'Create backup');
  await app.pressControl('switch', 'Encrypt backup');
  return app.getText('Not encrypted');
});

testScreen('backup-interrupted', async (app) => {
  await openBackup(app);
  await app.page.evaluate(() =>
    window.writeStoredValue('pendingExport', '"journal-backup-2027-01-08.json"'),
  );
  await app.page.reload();
  return app.getText('Saving didn’t finish');
});

testScreen('restore-start', async (app) => {
  await openFromBackup(app, 'Restore a backup');
  return app.getText('Choose a backup');
});

testScreen('export-ingestions', async (app) => {
  await openFromBackup(app, /^Export ingestions/);
  return app.getText('Export 4 ingestions');
});

testScreen('export-substances', async (app) => {
  await openFromBackup(app, /^Export ingestions/);
  await app.pressButton('Substances, All');
  await app.pressControl('checkbox', 'Alcohol');
  return app.getText('All substances');
});

testScreen('export-moods-no-result', async (app) => {
  await openFromBackup(app, /^Export moods/);
  await app.pressControl('radio', '30 days');
  return app.getText('No mood entries match these choices.');
});

testScreen('export-empty', async (app) => {
  await openFromBackup(app, /^Export ingestions/, {});
  return app.getText('Nothing to export');
});
