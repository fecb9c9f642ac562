import { hasChanges } from '../../src/domain/import/importPlan';
import { deleteExperience } from '../../src/state/experienceActions';
import { deleteMoodEntry, saveMoodEntry } from '../../src/state/moodActions';
import { splitExperience } from '../../src/state/organizeActions';
import { setStreakExclusion, updateSettings } from '../../src/state/settingsActions';
import {
  deleteCustomSubstance,
  mergeCustomSubstance,
  updateCustomSubstance,
} from '../../src/state/substanceActions';
import {
  buildCustomSubstance,
  buildExperience,
  buildIngestion,
  buildMoodEntry,
  getReferenceSubstance,
} from '../builders';
import { buildBackupFile } from '../fixtures/backupFiles';
import { buildJournalFile } from '../fixtures/importFiles';
import { buildLimitGoal } from '../goalBuilders';
import {
  createBackup,
  deleteDose,
  editDose,
  editExperience,
  importFile,
  listDifferences,
  listExperiences,
  openTwoStores,
} from '../mergeActions';
import { buildPin } from '../pinBuilders';
import { addIngestion, listEntryDoses, openTestStore } from '../storeServices';

const EVENING = buildExperience({ id: 'evening', ingestions: [{ dose: 1 }, { dose: 2 }] });
const JOURNAL = { experiences: [EVENING] };

function getJournal(store) {
  return store.getState().journal;
}

function listDoses(store) {
  return getJournal(store)
    .ingestions.map(({ record }) => record.dose)
    .sort((first, second) => first - second);
}

async function restoreFrom(store, otherStore, choices) {
  return importFile(store, await createBackup(otherStore), choices);
}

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
    return { plan, ...getJournal(store) };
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
  expect(getJournal(store).settings.streakExcluded).toEqual(['reference:nicotine']);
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

describe('after edits on both phones, a restore', () => {
  test('keeps edits of different values without a conflict', async () => {
    const [store, otherStore] = await openTwoStores(JOURNAL);
    await editDose(store, 1, { dose: 10 });
    await editExperience(store, { rating: 4 });
    await editDose(otherStore, 2, { dose: 20 });
    await editExperience(otherStore, { notes: 'Calm.' });
    await restoreFrom(store, otherStore);
    expect(listExperiences(store)).toMatchObject([
      { rating: 4, notes: 'Calm.', ingestions: [{ dose: 10 }, { dose: 20 }] },
    ]);
  });

  describe('with two corrections of one dose', () => {
    async function openConflict() {
      const [store, otherStore] = await openTwoStores(JOURNAL);
      await editDose(store, 2, { dose: 20 });
      await editDose(otherStore, 2, { dose: 30 });
      return [store, otherStore];
    }

    test('shows a conflict, and keeps this phone’s', async () => {
      const [store, otherStore] = await openConflict();
      expect(listDifferences(await restoreFrom(store, otherStore))).toEqual([
        'conflicts: ingestion',
      ]);
      expect(listDoses(store)).toEqual([1, 20]);
    });

    test('follows the other phone once its version was chosen', async () => {
      const [store, otherStore] = await openConflict();
      await restoreFrom(store, otherStore, { conflicts: 'incoming' });
      await editDose(otherStore, 30, { dose: 40 });
      await restoreFrom(store, otherStore);
      expect(listDoses(store)).toEqual([1, 40]);
    });
  });

  test('keeps the notes of both', async () => {
    const [store, otherStore] = await openTwoStores(JOURNAL);
    await editExperience(store, { notes: 'Here.' });
    await editExperience(otherStore, { notes: 'There.' });
    await restoreFrom(store, otherStore);
    await restoreFrom(store, otherStore);
    expect(listExperiences(store)[0].notes).toBe('Here.\n\nThere.');
  });

  test.each([
    ['notes', (store) => editExperience(store, { notes: 'Mine.' })],
    ['a corrected dose', (store) => editDose(store, 2, { dose: 20 })],
  ])(
    'keeps an experience with %s whole, although the other phone deleted it',
    async (_description, editJournal) => {
      const [store, otherStore] = await openTwoStores(JOURNAL);
      await editJournal(store);
      const expectedExperiences = listExperiences(store);
      await deleteExperience(otherStore, 'evening');
      const plan = await restoreFrom(store, otherStore);
      expect(plan.questions).toMatchObject([{ kind: 'conflicts', differences: { length: 1 } }]);
      expect(listExperiences(store)).toEqual(expectedExperiences);
    },
  );

  test('keeps its notes although the other phone wrote and cleared others', async () => {
    const [store, otherStore] = await openTwoStores(JOURNAL);
    await editExperience(store, { notes: 'Here.' });
    await editExperience(otherStore, { notes: 'There.' });
    await editExperience(otherStore, { notes: '' });
    await restoreFrom(store, otherStore);
    expect(listExperiences(store)[0].notes).toBe('Here.');
  });

  describe('with a mood on a date on which the other phone logged and deleted one', () => {
    async function openStoresWithMoods() {
      const [store, otherStore] = await openTwoStores();
      await saveMoodEntry(store, { edited: buildMoodEntry({ mood: 1 }) });
      await saveMoodEntry(otherStore, { edited: buildMoodEntry({ id: 'other', mood: 5 }) });
      await deleteMoodEntry(otherStore, 'other');
      return [store, otherStore];
    }

    test('keeps it', async () => {
      const [store, otherStore] = await openStoresWithMoods();
      await restoreFrom(store, otherStore);
      expect(getJournal(store).moodEntries).toMatchObject([{ mood: 1 }]);
    });

    test('adds it to the other phone', async () => {
      const [store, otherStore] = await openStoresWithMoods();
      await restoreFrom(otherStore, store);
      expect(getJournal(otherStore).moodEntries).toMatchObject([{ mood: 1 }]);
    });
  });

  test('never leaves an experience without a dose', async () => {
    const [store, otherStore] = await openTwoStores(JOURNAL);
    await deleteDose(store, 1);
    await deleteDose(otherStore, 2);
    await restoreFrom(store, otherStore);
    expect(listDoses(store)).toEqual([2]);
  });

  test.each([
    [{}, 1],
    [{ conflicts: 'incoming' }, 5],
  ])('with the choices %j keeps mood %i of two on one date', async (choices, mood) => {
    const { store } = await openTestStore({ moodEntries: [buildMoodEntry({ mood: 1 })] });
    await importFile(
      store,
      buildBackupFile({ moodEntries: [buildMoodEntry({ mood: 5 })] }),
      choices,
    );
    expect(getJournal(store).moodEntries).toMatchObject([{ mood }]);
  });

  test('keeps both dates to which one mood entry was moved', async () => {
    const original = buildMoodEntry();
    const [store, otherStore] = await openTwoStores({ moodEntries: [original] });
    await saveMoodEntry(store, { original, edited: { ...original, date: '2027-01-02' } });
    await saveMoodEntry(otherStore, { original, edited: { ...original, date: '2027-01-01' } });
    await restoreFrom(store, otherStore);
    expect(getJournal(store).moodEntries).toMatchObject([
      { date: '2027-01-02' },
      { date: '2027-01-01' },
    ]);
  });

  describe('with a custom substance', () => {
    const blend = buildCustomSubstance({ name: 'Blend' });

    test('keeps it if one phone deleted it and this one logged it', async () => {
      const [store, otherStore] = await openTwoStores({ ...JOURNAL, customSubstances: [blend] });
      await addIngestion(store, 'evening', buildIngestion({ substance: blend }));
      await deleteCustomSubstance(otherStore, blend);
      expect(listDifferences(await restoreFrom(store, otherStore))).toEqual([]);
      expect(getJournal(store).customSubstances).toEqual([blend]);
    });

    test('gives its new dose to the substance into which it was merged here', async () => {
      const experiences = [buildExperience({ id: 'evening', ingestions: [{ substance: blend }] })];
      const [store, otherStore] = await openTwoStores({ experiences, customSubstances: [blend] });
      const target = getReferenceSubstance('Cannabis');
      await mergeCustomSubstance(store, { source: blend, target, doseBases: { mg: 'THC' } });
      await addIngestion(otherStore, 'evening', buildIngestion({ substance: blend }));
      const { change } = await restoreFrom(store, otherStore);
      const expectedDose = { substanceRef: { id: 'cannabis' }, doseBasis: 'THC' };
      expect(change.savedRecords.experiences[0].ingestions).toMatchObject([
        expectedDose,
        expectedDose,
      ]);
    });

    test('numbers a new name that another substance has here', async () => {
      const tea = buildCustomSubstance({ name: 'Night tea' });
      const { store } = await openTestStore({ customSubstances: [blend, tea] });
      const { store: otherStore } = await openTestStore({ customSubstances: [blend] });
      await updateCustomSubstance(otherStore, {
        original: blend,
        edited: { ...blend, name: 'Night tea' },
      });
      await restoreFrom(store, otherStore);
      expect(getJournal(store).customSubstances).toMatchObject([tea, { name: 'Night tea 2' }]);
    });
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

describe('backups of version 1', () => {
  const createdAt = '2026-06-01T20:00:00+02:00';

  /** `dosesById` gives each ingestion's dose. `day` is that of the last edit in June 2026. */
  function buildVersion1Backup(day, dosesById) {
    const ingestions = Object.entries(dosesById).map(([id, dose]) => ({ id, dose }));
    const updatedAt = `2026-06-0${day}T20:00:00+02:00`;
    const experiences = [buildExperience({ id: 'chain', createdAt, updatedAt, ingestions })];
    return { ...buildBackupFile({ experiences }), version: 1 };
  }

  const BACKUPS = {
    unedited: buildVersion1Backup(1, { a: 1, b: 2 }),
    grown: buildVersion1Backup(2, { a: 1, b: 2, c: 3 }),
    corrected: buildVersion1Backup(3, { a: 10, c: 3, d: 4 }),
  };

  async function restoreInOrder(names, choices) {
    const { store } = await openTestStore();
    for (const name of names) {
      await importFile(store, BACKUPS[name], choices);
    }
    return store;
  }

  test.each([
    [
      ['unedited', 'grown'],
      [1, 2, 3],
    ],
    [
      ['unedited', 'corrected'],
      [3, 4, 10],
    ],
    [
      ['corrected', 'grown', 'unedited'],
      [3, 4, 10],
    ],
  ])('restored as %j give the doses %j', async (names, expectedDoses) => {
    expect(listDoses(await restoreInOrder(names))).toEqual(expectedDoses);
  });

  test.each([
    ['only add to an edited copy', {}, [1, 2, 3, 4]],
    ['change an edited copy on request', { conflicts: 'incoming' }, [3, 4, 10]],
  ])('%s', async (_description, choices, expectedDoses) => {
    expect(listDoses(await restoreInOrder(['grown', 'corrected'], choices))).toEqual(expectedDoses);
  });

  test('add a gained dose to a copy that was edited after the upgrade', async () => {
    const store = await restoreInOrder(['unedited']);
    await editExperience(store, { isFavorite: true });
    await importFile(store, BACKUPS.grown);
    expect(listDoses(store)).toEqual([1, 2, 3]);
  });

  test('do not ask about a mood entry that version 1 edited later', async () => {
    const entry = buildMoodEntry({ mood: 1 });
    const { store } = await openTestStore({ moodEntries: [entry] });
    const file = buildBackupFile({ moodEntries: [{ ...entry, mood: 5, updatedAt: createdAt }] });
    expect(listDifferences(await importFile(store, { ...file, version: 1 }))).toEqual([]);
  });

  test('do not ask about a mood entry that only lacks its sleep level', async () => {
    const { store } = await openTestStore({ moodEntries: [buildMoodEntry({ sleep: 2 })] });
    const file = { ...buildBackupFile({ moodEntries: [buildMoodEntry()] }), version: 1 };
    expect(listDifferences(await importFile(store, file))).toEqual([]);
  });

  test('do not undo a merge of substances by version 1', async () => {
    const blend = buildCustomSubstance({ name: 'Blend' });
    const buildCopy = (substance) =>
      buildExperience({
        id: 'evening',
        ingestions: [{ id: 'a', substance, substanceName: 'Blend' }],
      });
    const { store } = await openTestStore({ experiences: [buildCopy('Caffeine')] });
    const file = buildBackupFile({ experiences: [buildCopy(blend)], customSubstances: [blend] });
    const plan = await importFile(store, { ...file, version: 1 });
    expect([hasChanges(plan), listDifferences(plan)]).toEqual([false, []]);
  });
});
