import { hasChanges } from '../../src/domain/import/importPlan';
import { buildCustomSubstance, buildExperience, buildMoodEntry } from '../builders';
import { buildBackupFile } from '../fixtures/backupFiles';
import { buildSheet } from '../fixtures/importFiles';
import { editExperience, importFile, listDifferences, listDoses } from '../mergeActions';
import { listEntryDoses, openTestStore } from '../storeServices';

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

describe('a spreadsheet that version 1 imported', () => {
  const IMPORT_TIME = '2026-06-05T22:00:00+02:00';
  const EDIT_TIME = '2026-07-01T12:00:00+02:00';
  const customSertraline = buildCustomSubstance({ name: 'Sertraline' });

  async function importRows(rows, ingestion, experienceFields = {}) {
    const experience = buildExperience({
      title: '',
      importedFrom: 'Spreadsheet',
      createdAt: IMPORT_TIME,
      ingestions: [
        { substance: 'Ketamine', dose: 5, time: '2026-06-05T20:00:00+02:00', ...ingestion },
      ],
      ...experienceFields,
    });
    const { store } = await openTestStore({
      experiences: [experience],
      customSubstances: [customSertraline],
    });
    return { store, plan: await importFile(store, buildSheet(...rows)) };
  }

  test.each([
    ['Percocet', { substance: 'Oxycodone' }],
    ['Weed', { substance: 'Cannabis', doseBasis: 'THC' }],
    ['Cannabis', { substance: 'Cannabis', doseBasis: 'THC' }],
    ['Sertraline', { substance: customSertraline }],
    ['Sertraline', { substance: 'Sertraline' }],
  ])('changes nothing for %s', async (name, ingestion) => {
    const { plan } = await importRows([`2026-06-05,20:00,${name},5 mg`], ingestion);
    expect([hasChanges(plan), listDifferences(plan)]).toEqual([false, []]);
  });

  test('changes nothing for a stated offset that version 1 converted', async () => {
    const { plan } = await importRows(['2026-06-05 14:00-04:00,,Ketamine,5 mg'], {});
    expect(hasChanges(plan)).toBe(false);
  });

  test.each([
    ['corrected an amount', ['2026-06-05,20:00,Ketamine,50 mg']],
    ['corrected a time', ['2026-06-05,08:00,Ketamine,5 mg']],
    ['deleted a dose', ['2026-06-05,20:00,Ketamine,5 mg', '2026-06-05,21:00,Ketamine,6 mg']],
  ])('changes nothing where version 1 %s', async (_description, rows) => {
    const { plan } = await importRows(rows, {}, { version1UpdatedAt: EDIT_TIME });
    expect(hasChanges(plan)).toBe(false);
  });

  test('adds a dose from after the import to an experience that version 1 edited', async () => {
    const rows = ['2026-06-05,20:00,Ketamine,5 mg', '2026-06-05,23:00,Ketamine,6 mg'];
    const { store } = await importRows(rows, {}, { version1UpdatedAt: EDIT_TIME });
    expect(listEntryDoses(store)).toEqual(['experience 2026-06-05: 5 6']);
  });
});
