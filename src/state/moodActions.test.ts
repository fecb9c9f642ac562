import { buildMoodEntry } from '../../test/builders';
import { openTestStore, readStoredJournal } from '../../test/storeServices';
import { deleteMoodEntry, saveMoodEntry } from './moodActions';

const STORED_ENTRY = buildMoodEntry({ id: 'stored', date: '2027-01-08', mood: 2 });
const NEW_FIELDS = { id: 'new', date: '2027-01-08', mood: 4, tags: ['work'], note: 'Calm.' };

async function readMoodEntries(services) {
  return (await readStoredJournal(services)).moodEntries;
}

test('stores a new entry with the current time', async () => {
  const { store, services } = await openTestStore();
  await saveMoodEntry(store, { edited: NEW_FIELDS });
  expect(await readMoodEntries(services)).toEqual([
    { ...NEW_FIELDS, updatedAt: '2027-01-08T21:41:00+01:00' },
  ]);
});

test('updates the entry with the same ID', async () => {
  const { store, services } = await openTestStore({ moodEntries: [STORED_ENTRY] });
  await saveMoodEntry(store, { original: STORED_ENTRY, edited: { ...STORED_ENTRY, mood: 5 } });
  expect(await readMoodEntries(services)).toMatchObject([{ id: 'stored', mood: 5 }]);
});

test('refuses a new entry with a stored ID', async () => {
  const { store } = await openTestStore({ moodEntries: [STORED_ENTRY] });
  await expect(saveMoodEntry(store, { edited: STORED_ENTRY })).rejects.toThrow(
    'This mood entry is already saved.',
  );
});

test('rejects a second entry on a date', async () => {
  const { store } = await openTestStore({ moodEntries: [STORED_ENTRY] });
  await expect(saveMoodEntry(store, { edited: NEW_FIELDS })).rejects.toThrow(
    'That day already has a mood entry',
  );
});

test('replaces the entry that the caller names', async () => {
  const { store, services } = await openTestStore({ moodEntries: [STORED_ENTRY] });
  await saveMoodEntry(store, { edited: NEW_FIELDS, replacedEntryId: 'stored' });
  expect(await readMoodEntries(services)).toMatchObject([{ id: 'new' }]);
});

test('keeps the named entry if it is on another date', async () => {
  const { store, services } = await openTestStore({ moodEntries: [STORED_ENTRY] });
  await saveMoodEntry(store, {
    edited: { ...NEW_FIELDS, date: '2027-01-07' },
    replacedEntryId: 'stored',
  });
  expect(await readMoodEntries(services)).toMatchObject([{ id: 'stored' }, { id: 'new' }]);
});

test('overlapping saves on one date store only the first', async () => {
  const { store, services } = await openTestStore();
  await Promise.allSettled([
    saveMoodEntry(store, { edited: NEW_FIELDS }),
    saveMoodEntry(store, { edited: { ...NEW_FIELDS, id: 'second' } }),
  ]);
  expect(await readMoodEntries(services)).toMatchObject([{ id: 'new' }]);
});

test('deletes an entry', async () => {
  const { store, services } = await openTestStore({ moodEntries: [STORED_ENTRY] });
  await deleteMoodEntry(store, 'stored');
  expect(await readMoodEntries(services)).toEqual([]);
});
