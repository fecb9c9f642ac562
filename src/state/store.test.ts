import { failWrites } from '../../dev/services/fakeStorage';
import { buildDraft, buildExperience, buildTimedNote } from '../../test/builders';
import { openTestStore, readStoredJournal } from '../../test/storeServices';
import { REFERENCE } from '../domain/substances/reference';
import { saveDraft } from './draftActions';
import { saveExperience, updateExperience } from './experienceActions';
import { updateSettings } from './settingsActions';

test('publishes nothing when the write fails', async () => {
  const { store, services } = await openTestStore();
  services.storage.setInterceptor(failWrites);
  await expect(saveExperience(store, buildDraft())).rejects.toThrow('Injected failure');
  expect(store.getState().journal.experiences).toEqual([]);
});

test('reads the clock again on a save', async () => {
  const { store, services } = await openTestStore();
  services.clock.advanceTime(30_000);
  await saveExperience(store, buildDraft());
  expect(store.getState().nowMs).toBe(Date.parse('2027-01-08T21:41:30+01:00'));
});

test('keeps the snapshot when only a draft is saved', async () => {
  const { store } = await openTestStore({ experiences: [buildExperience()] });
  const { journal } = store.getState();
  await saveDraft(store, buildDraft());
  expect(store.getState().journal).toBe(journal);
});

test('keeps all of several overlapping saves', async () => {
  const { store, services } = await openTestStore();
  await Promise.all(
    ['a', 'b', 'c'].map((id) => saveExperience(store, buildDraft(buildExperience({ id })))),
  );
  const { experiences } = await readStoredJournal(services);
  expect(experiences.map(({ id }) => id).sort()).toEqual(['a', 'b', 'c']);
});

test('keeps all of several overlapping updates to one experience', async () => {
  const { store, services } = await openTestStore({ experiences: [buildExperience({ id: 'e1' })] });
  const addNote = (text) =>
    updateExperience(store, 'e1', ({ timedNotes }) => ({
      timedNotes: [...timedNotes, buildTimedNote({ text })],
    }));
  await Promise.all([addNote('first'), addNote('second')]);
  const { experiences } = await readStoredJournal(services);
  expect(experiences[0].timedNotes.map(({ text }) => text)).toEqual(['first', 'second']);
});

test('gives the first ten substances different colors', async () => {
  const { store } = await openTestStore();
  for (const substance of REFERENCE.substances.slice(0, 10)) {
    await saveExperience(store, buildDraft(buildExperience({ ingestions: [{ substance }] })));
  }
  expect(
    new Set(store.getState().journal.substancePreferences.map(({ color }) => color)).size,
  ).toBe(10);
});

test('a zone change moves today and keeps the snapshot', async () => {
  const { store, services } = await openTestStore({ experiences: [buildExperience()] });
  const { journal } = store.getState();
  services.clock.setTimeZone('Asia/Tokyo');
  store.refreshDeviceState();
  expect(store.getState().today).toBe('2027-01-09');
  expect(store.getState().journal).toBe(journal);
});

test('a day start of 22:00 moves 21:41 to the previous date, for today and the journal', async () => {
  const { store } = await openTestStore({ experiences: [buildExperience()] });
  await updateSettings(store, { dayStartHour: 22 });
  expect(store.getState()).toMatchObject({
    today: '2027-01-07',
    journal: { ingestions: [{ date: '2027-01-07' }] },
  });
});
