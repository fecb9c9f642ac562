import { hasChanges } from '../../src/domain/import/importPlan';
import { deleteExperience } from '../../src/state/experienceActions';
import { splitExperience } from '../../src/state/organizeActions';
import { setStreakExclusion, updateSettings } from '../../src/state/settingsActions';
import { buildExperience, buildIngestion, buildMoodEntry } from '../builders';
import { buildBackupFile } from '../fixtures/backupFiles';
import { buildJournalFile } from '../fixtures/importFiles';
import { buildLimitGoal } from '../goalBuilders';
import {
  createBackup,
  deleteDose,
  editDose,
  importFile,
  listDifferences,
  listDoses,
  listExperiences,
  openTwoStores,
  restoreFrom,
} from '../mergeActions';
import { buildPin } from '../pinBuilders';
import { addIngestion, listEntryDoses, openTestStore } from '../storeServices';

const EVENING = buildExperience({ id: 'evening', ingestions: [{ dose: 1 }, { dose: 2 }] });
const JOURNAL = { experiences: [EVENING] };

describe('on a new phone with one mood entry, a restore', () => {
  const settings = {
    soberSince: '2026-01-08',
    streakExcluded: ['reference:caffeine'],
    dayStartHour: 4,
  };
  const backup = { settings, goals: [buildLimitGoal()], pins: [buildPin()] };

  async function restoreAfter(editJournal = () => {}, choices = {}) {
    const { store } = await openTestStore({ moodEntries: [buildMoodEntry()] });
    await editJournal(store);
    const plan = await importFile(store, buildBackupFile(backup), choices);
    return { plan, ...store.getState().journal };
  }

  test('brings the settings, goals and pins', async () => {
    expect(await restoreAfter()).toMatchObject(backup);
  });

  test('keeps a setting that only this phone has changed', async () => {
    const result = await restoreAfter((store) => updateSettings(store, { appearance: 'dark' }));
    expect(result.settings.appearance).toBe('dark');
  });

  test('unites the streak exclusions', async () => {
    const result = await restoreAfter((store) =>
      setStreakExclusion(store, 'reference:nicotine', true),
    );
    expect(result.settings.streakExcluded).toEqual(['reference:caffeine', 'reference:nicotine']);
  });

  test.each([
    ['keeps this phone’s sober date', {}, '2026-12-01'],
    ['takes the backup’s sober date on request', { conflicts: 'incoming' }, '2026-01-08'],
  ])('%s', async (_description, choices, expected) => {
    const result = await restoreAfter(
      (store) => updateSettings(store, { soberSince: '2026-12-01' }),
      choices,
    );
    expect(result.settings.soberSince).toBe(expected);
  });
});

test('an exclusion stays although another phone once made and removed the same one', async () => {
  const [store, otherStore] = await openTwoStores();
  await setStreakExclusion(store, 'reference:nicotine', true);
  await setStreakExclusion(otherStore, 'reference:nicotine', true);
  await setStreakExclusion(otherStore, 'reference:nicotine', false);
  await restoreFrom(store, otherStore);
  expect(store.getState().journal.settings.streakExcluded).toEqual(['reference:nicotine']);
});

describe('a newer backup', () => {
  test.each([
    [
      'adds a new dose',
      (store) => addIngestion(store, 'evening', buildIngestion({ dose: 3 })),
      [1, 2, 3],
      [],
    ],
    [
      'changes a corrected dose',
      (store) => editDose(store, 2, { dose: 20 }),
      [1, 20],
      ['changes: ingestion'],
    ],
    ['removes a deleted dose', (store) => deleteDose(store, 2), [1], ['removals: ingestion']],
    [
      'removes a deleted experience',
      (store) => deleteExperience(store, 'evening'),
      [],
      ['removals: ingestion ingestion title'],
    ],
  ])('%s', async (_description, editJournal, expectedDoses, expectedDifferences) => {
    const [store, otherStore] = await openTwoStores(JOURNAL);
    await editJournal(otherStore);
    expect(listDifferences(await restoreFrom(store, otherStore))).toEqual(expectedDifferences);
    expect(listDoses(store)).toEqual(expectedDoses);
  });

  test('offers a declined removal again', async () => {
    const [store, otherStore] = await openTwoStores(JOURNAL);
    await deleteDose(otherStore, 2);
    await restoreFrom(store, otherStore, { removals: 'stored' });
    expect(listDifferences(await restoreFrom(store, otherStore))).toEqual(['removals: ingestion']);
  });
});

describe('an older backup', () => {
  async function restoreAfter(editJournal, choices = {}, journal = JOURNAL) {
    const { store } = await openTestStore(journal);
    const backup = await createBackup(store);
    await editJournal(store);
    return { store, plan: await importFile(store, backup, choices) };
  }

  test('brings back no deleted dose', async () => {
    const { store } = await restoreAfter((edited) => deleteDose(edited, 2));
    expect(listDoses(store)).toEqual([1]);
  });

  test('brings back a deleted experience on request', async () => {
    const { store } = await restoreAfter((edited) => deleteExperience(edited, 'evening'), {
      deletions: 'incoming',
    });
    expect(listExperiences(store)).toEqual([EVENING]);
  });

  test('neither undoes nor offers a split', async () => {
    const chain = buildExperience({
      title: '',
      ingestions: [{ time: '2027-01-06T08:00:00+01:00' }, {}],
    });
    const { plan } = await restoreAfter(
      (edited) => splitExperience(edited, chain.id),
      {},
      { experiences: [chain] },
    );
    expect([hasChanges(plan), listDifferences(plan)]).toEqual([false, []]);
  });
});

describe('an export that both phones imported', () => {
  const ingestions = [{ dose: 1 }, { substanceName: 'Blend', dose: 2 }];
  const file = buildJournalFile([{ title: 'Friday', text: 'Calm.', ingestions }]);

  async function openImportedStores() {
    const stores = await openTwoStores();
    await Promise.all(stores.map((store) => importFile(store, file)));
    return stores;
  }

  test.each([
    ['appears once', () => {}, '1 2'],
    [
      'takes a correction from the backup',
      (_store, otherStore) => editDose(otherStore, 2, { dose: 20 }),
      '1 20',
    ],
    ['keeps a correction of this phone', (store) => editDose(store, 2, { dose: 20 }), '1 20'],
    ['keeps a deletion of this phone', (store) => deleteDose(store, 2), '1'],
  ])('%s', async (_description, editJournals, expectedDoses) => {
    const [store, otherStore] = await openImportedStores();
    await editJournals(store, otherStore);
    await restoreFrom(store, otherStore);
    await restoreFrom(store, otherStore);
    expect(listEntryDoses(store)).toEqual([`experience 2026-06-01: ${expectedDoses}`]);
  });

  test('asks about a deletion in the backup, which has only the time of the dose', async () => {
    const [store, otherStore] = await openImportedStores();
    await deleteDose(otherStore, 2);
    expect(listDifferences(await restoreFrom(store, otherStore))).toEqual(['conflicts: ingestion']);
  });

  test('appears once if they read it in different zones', async () => {
    const sheet = 'Date,Time,Substance,Dose\n2026-06-05,21:00,Ketamine,1 mg';
    const { store } = await openTestStore();
    const { store: otherStore, services } = await openTestStore();
    services.clock.setTimeZone('America/New_York');
    otherStore.refreshDeviceState();
    await Promise.all([importFile(store, sheet), importFile(otherStore, sheet)]);
    await restoreFrom(store, otherStore);
    expect(listDoses(store)).toEqual([1]);
  });
});

test('a backup completes the experiences that its CSV export brought', async () => {
  const { store } = await openTestStore();
  await importFile(store, 'Date,Time,Substance,Dose\n2027-01-08,21:41,Caffeine,1 mg');
  await importFile(store, buildBackupFile(JOURNAL));
  expect(listExperiences(store)).toMatchObject([
    { title: 'Evening', ingestions: [{ dose: 1 }, { dose: 2 }] },
  ]);
});
