import { toJournal } from '../../../src/domain/journal/snapshot';
import { deleteExperience, updateExperience } from '../../../src/state/experienceActions';
import { saveMoodEntry } from '../../../src/state/moodActions';
import { moveIngestions } from '../../../src/state/organizeActions';
import { updateSettings } from '../../../src/state/settingsActions';
import { buildExperience, buildIngestion, buildMoodEntry } from '../../../test/builders';
import { buildBackupFile } from '../../../test/fixtures/backupFiles';
import { buildStopGoal } from '../../../test/goalBuilders';
import {
  createBackup,
  deleteDose,
  editDose,
  findDose,
  openTwoStores,
} from '../../../test/mergeActions';
import { buildPin } from '../../../test/pinBuilders';
import { startExperience } from '../../../test/storeServices';
import { testScreen } from '../testScreen';

function buildEvening(id, title, date, ingestions) {
  const time = `${date}T20:00:00+01:00`;
  return buildExperience({
    id,
    title,
    createdAt: time,
    updatedAt: time,
    ingestions: ingestions.map((fields) => ({ time, ...fields })),
  });
}

const JOURNAL = {
  experiences: [
    buildEvening(
      'concert',
      'Concert with Mara at the old gasworks, and the long walk home',
      '2026-11-14',
      [{ dose: 80 }, { substance: 'Ketamine', route: 'insufflated', dose: 30 }],
    ),
    buildEvening('exam', 'Exam', '2026-11-20', [{ dose: 95 }, { dose: 60 }, { dose: 45 }]),
    buildEvening('lake', 'At the lake', '2026-11-28', [{ substance: 'LSD', dose: 50, unit: 'µg' }]),
  ],
};

async function restoreFile(app, journal, text) {
  await app.openJournal(journal);
  await app.openTab('Settings');
  await app.pressButton(/^Back up and export/);
  await app.pressButton('Restore a backup');
  await app.chooseFile('journal-backup-2027-01-08.json', text);
}

async function restoreOtherPhone(app) {
  const [store, otherStore] = await openTwoStores(JOURNAL);
  await editDose(store, 30, { dose: 35 });
  await updateExperience(store, 'concert', () => ({ notes: 'Too loud near the stage.' }));
  await saveMoodEntry(store, { edited: buildMoodEntry({ mood: 4, tags: ['rested'] }) });
  await updateSettings(store, { soberSince: '2026-12-01' });
  await deleteExperience(store, 'lake');

  await editDose(otherStore, 30, { dose: 40 });
  await updateExperience(otherStore, 'concert', () => ({ notes: 'Slept badly. '.repeat(20) }));
  await saveMoodEntry(otherStore, { edited: buildMoodEntry({ mood: 2, note: 'Headache' }) });
  await updateSettings(otherStore, { soberSince: '2026-11-29' });
  await editDose(otherStore, 95, { dose: 120 });
  await moveIngestions(otherStore, [findDose(otherStore, 80)], { kind: 'dailyLog' });
  await deleteDose(otherStore, 60);
  await startExperience(otherStore, buildIngestion());
  await restoreFile(app, toJournal(store.getState().journal), await createBackup(otherStore));
}

testScreen('restore-preview', async (app) => {
  const streakExcluded = ['reference:caffeine', 'reference:sertraline', 'reference:levothyroxine'];
  const settings = { soberSince: '2026-11-29', streakExcluded, dayStartHour: 4 };
  const file = buildBackupFile({
    ...JOURNAL,
    goals: [buildStopGoal()],
    pins: [buildPin()],
    settings,
  });
  await restoreFile(app, { moodEntries: [buildMoodEntry()] }, JSON.stringify(file));
  return app.getText('My day starts at');
});

testScreen('restore-differences', async (app) => {
  await restoreOtherPhone(app);
  return app.getText('Will be removed: 1 ingestion');
});

for (const [stateName, title] of [
  ['restore-conflicts', 'Conflicts'],
  ['restore-removals', 'Deleted in the backup'],
  ['restore-changes', 'Changed in the backup'],
  ['restore-deletions', 'Deleted on this phone'],
]) {
  testScreen(stateName, async (app) => {
    await restoreOtherPhone(app);
    await app.pressButton(new RegExp(`^${title}`));
    return app.getControl('heading', title);
  });
}

testScreen('restore-older-backup', async (app) => {
  const [store] = await openTwoStores(JOURNAL);
  const text = await createBackup(store);
  await deleteExperience(store, 'lake');
  await restoreFile(app, toJournal(store.getState().journal), text);
  return app.getText('Deleted on this phone');
});

testScreen('journal-backup-reminder', async (app) => {
  await app.openJournal({ ...JOURNAL, settings: { lastBackupAt: '2026-11-15T10:00:00+01:00' } });
  return app.getText(/^No backup since Nov\s15/);
});
