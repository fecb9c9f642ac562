import { buildCustomSubstance, buildExperience } from '../../../test/builders';
import { testScreen } from '../testScreen';

const LONG_NAME = 'Homemade chamomile, valerian root and lemon balm evening tea';
const customSubstance = buildCustomSubstance({ id: 'tea', name: LONG_NAME });

const JOURNAL = {
  customSubstances: [customSubstance],
  experiences: ['Caffeine', 'Alcohol', 'Cannabis', customSubstance].map((substance) =>
    buildExperience({ ingestions: [{ substance }] }),
  ),
  settings: {
    streakExcluded: ['reference:caffeine'],
    soberSince: '2026-09-30',
    lastBackupAt: '2026-12-27T10:00:00+01:00',
  },
};

async function openSettings(app, journal = JOURNAL) {
  await app.openJournal(journal);
  await app.openTab('Settings');
}

async function openSetting(app, name) {
  await openSettings(app);
  await app.pressButton(name);
}

async function startDeletion(app, faultName) {
  await openSetting(app, 'Delete all data');
  await app.enterText('Type DELETE to confirm', 'DELETE');
  await app.setStorageFault(faultName);
  await app.pressButton('Delete everything');
}

testScreen('settings', async (app) => {
  await openSettings(app);
  return app.getText('App lock');
});

testScreen('settings-long-exclusion', async (app) => {
  await openSettings(app, { ...JOURNAL, settings: { streakExcluded: ['custom:tea'] } });
  return app.getText(LONG_NAME);
});

testScreen('settings-unreadable-records', async (app) => {
  await openSettings(app, { experiences: [buildExperience({ id: 'corrupt' })] });
  await app.page.evaluate(() => window.corruptStoredValue('experiences:corrupt'));
  await app.page.reload();
  await app.openTab('Settings');
  return app.getText(/^Damaged records/);
});

for (const [stateName, rowName, expectedText] of [
  ['settings-week-start', /^Week start/, 'Sunday in your region'],
  ['settings-default-units', /^Default units/, 'µg'],
  ['settings-sober-since', /^Sober since/, 'Clear date'],
  ['settings-exclusions', /^Streak exclusions/, 'Your substances'],
  ['settings-disclaimer', 'Disclaimer', 'Stays on this phone'],
  ['settings-privacy-policy', 'Privacy policy', 'The app collects nothing'],
  ['settings-support', 'Support', 'In an emergency'],
  ['settings-about', /^About/, 'App version'],
  ['settings-delete', 'Delete all data', 'This can’t be undone'],
]) {
  testScreen(stateName, async (app) => {
    await openSetting(app, rowName);
    return app.getText(expectedText);
  });
}

testScreen('settings-exclusions-empty', async (app) => {
  await openSettings(app, {});
  await app.pressButton(/^Streak exclusions/);
  return app.getText('No exclusions');
});

testScreen('settings-exclusions-search', async (app) => {
  await openSetting(app, /^Streak exclusions/);
  await app.enterText('Search substances', 'coffee');
  return app.getControl('checkbox', 'Caffeine');
});

testScreen('settings-exclusions-no-result', async (app) => {
  await openSetting(app, /^Streak exclusions/);
  await app.enterText('Search substances', 'rooibos');
  return app.getText('No matches');
});

testScreen('settings-delete-progress', async (app) => {
  await startDeletion(app, 'suspend');
  return app.getControl('progressbar', 'Deleting all data');
});

testScreen('settings-delete-failed', async (app) => {
  await startDeletion(app, 'write');
  return app.page.getByRole('alert');
});
