import { deleteExperience } from '../../src/state/experienceActions';
import { deleteMoodEntry, saveMoodEntry } from '../../src/state/moodActions';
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
import {
  deleteDose,
  editDose,
  editExperience,
  importFile,
  listDifferences,
  listDoses,
  listExperiences,
  openTwoStores,
  restoreFrom,
} from '../mergeActions';
import { addIngestion, openTestStore } from '../storeServices';

const JOURNAL = {
  experiences: [buildExperience({ id: 'evening', ingestions: [{ dose: 1 }, { dose: 2 }] })],
};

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
      expect(store.getState().journal.moodEntries).toMatchObject([{ mood: 1 }]);
    });

    test('adds it to the other phone', async () => {
      const [store, otherStore] = await openStoresWithMoods();
      await restoreFrom(otherStore, store);
      expect(otherStore.getState().journal.moodEntries).toMatchObject([{ mood: 1 }]);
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
    expect(store.getState().journal.moodEntries).toMatchObject([{ mood }]);
  });

  test('keeps both dates to which one mood entry was moved', async () => {
    const original = buildMoodEntry();
    const [store, otherStore] = await openTwoStores({ moodEntries: [original] });
    await saveMoodEntry(store, { original, edited: { ...original, date: '2027-01-02' } });
    await saveMoodEntry(otherStore, { original, edited: { ...original, date: '2027-01-01' } });
    await restoreFrom(store, otherStore);
    expect(store.getState().journal.moodEntries).toMatchObject([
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
      expect(store.getState().journal.customSubstances).toEqual([blend]);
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
      expect(store.getState().journal.customSubstances).toMatchObject([
        tea,
        { name: 'Night tea 2' },
      ]);
    });
  });
});
