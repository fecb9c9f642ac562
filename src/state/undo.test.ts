import {
  buildExperience,
  buildIngestion,
  buildMoodEntry,
  buildTimedNote,
} from '../../test/builders';
import { findDose } from '../../test/mergeActions';
import {
  addIngestion,
  openTestStore,
  readStoredExperiences,
  readStoredJournal,
  startExperience,
} from '../../test/storeServices';
import { deleteExperience, updateExperience } from './experienceActions';
import { deleteIngestion, updateIngestion } from './ingestionActions';
import { deleteMoodEntry, saveMoodEntry } from './moodActions';
import { moveIngestions } from './organizeActions';
import { updateSettings } from './settingsActions';
import { deleteTimedNote } from './timedNoteActions';
import { commitUndoableChange } from './undo';

const CONFLICT_MESSAGE = 'This was changed again, so it can’t be undone.';

const EVENING = buildExperience({
  id: 'evening',
  ingestions: [{ dose: 60 }, { dose: 95 }],
  timedNotes: [buildTimedNote({ id: 'note' })],
});
const MORNING = buildExperience({
  id: 'morning',
  ingestions: [{ dose: 10, time: '2027-01-08T08:00:00+01:00' }],
});
const [FIRST] = EVENING.ingestions;
const JOURNAL = { experiences: [EVENING, MORNING], moodEntries: [buildMoodEntry({ id: 'mood' })] };

function moveFirstIngestion(store) {
  const target = { kind: 'experience', experienceId: 'morning' };
  return moveIngestions(store, [findDose(store, FIRST.dose)], target);
}

function changeFirstDose(store, experienceId) {
  return updateIngestion(store, experienceId, { original: FIRST, edited: { ...FIRST, dose: 70 } });
}

test.each([
  ['a new experience', (store) => startExperience(store, buildIngestion())],
  ['an added ingestion', (store) => addIngestion(store, 'evening', buildIngestion())],
  ['an edited ingestion', (store) => changeFirstDose(store, 'evening')],
  ['a deleted ingestion', (store) => deleteIngestion(store, 'evening', FIRST.id)],
  ['a deleted timed note', (store) => deleteTimedNote(store, 'evening', 'note')],
  ['a deleted experience', (store) => deleteExperience(store, 'evening')],
  ['a deleted mood entry', (store) => deleteMoodEntry(store, 'mood')],
  [
    'a replaced mood entry',
    (store) => saveMoodEntry(store, { edited: buildMoodEntry(), replacedEntryId: 'mood' }),
  ],
])('reverts %s', async (_change, commitChange) => {
  const { store, services } = await openTestStore(JOURNAL);
  const undoChange = await commitChange(store);
  await undoChange();
  expect(await readStoredJournal(services)).toMatchObject(JOURNAL);
});

test('keeps later changes of the same experience', async () => {
  const { store, services } = await openTestStore(JOURNAL);
  const undoDeletion = await deleteIngestion(store, 'evening', FIRST.id);
  await addIngestion(store, 'evening', buildIngestion({ dose: 5 }));
  await updateExperience(store, 'evening', () => ({ isFavorite: true }));
  await undoDeletion();
  expect((await readStoredExperiences(services))[0]).toMatchObject({
    isFavorite: true,
    ingestions: [{ dose: 60 }, { dose: 95 }, { dose: 5 }],
  });
});

test('reverts only the settings that the change wrote', async () => {
  const { store } = await openTestStore();
  const undoChange = await commitUndoableChange(store, ({ settings }) => ({
    settings: { ...settings, soberSince: '2027-01-01' },
  }));
  await updateSettings(store, { defaultUnit: 'g' });
  await undoChange();
  expect(store.getState().journal.settings).toMatchObject({ soberSince: null, defaultUnit: 'g' });
});

test.each([
  ['edited', (store) => changeFirstDose(store, 'morning')],
  ['deleted', (store) => deleteIngestion(store, 'morning', FIRST.id)],
])('refuses to move back an ingestion that was %s since', async (_change, changeAgain) => {
  const { store } = await openTestStore(JOURNAL);
  const undoMove = await moveFirstIngestion(store);
  await changeAgain(store);
  await expect(undoMove()).rejects.toThrow(CONFLICT_MESSAGE);
});

test('refuses to leave an experience without an ingestion', async () => {
  const { store } = await openTestStore(JOURNAL);
  const undoAddition = await addIngestion(store, 'morning', buildIngestion());
  await deleteIngestion(store, 'morning', MORNING.ingestions[0].id);
  await expect(undoAddition()).rejects.toThrow(CONFLICT_MESSAGE);
});

test('refuses to restore a mood entry on a date that has a new one', async () => {
  const { store } = await openTestStore(JOURNAL);
  const undoDeletion = await deleteMoodEntry(store, 'mood');
  await saveMoodEntry(store, { edited: buildMoodEntry() });
  await expect(undoDeletion()).rejects.toThrow(CONFLICT_MESSAGE);
});
