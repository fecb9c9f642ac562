import {
  buildCustomSubstance,
  buildMoodEntry,
  getReferenceSubstance,
  NOW,
} from '../../test/builders';
import { previewInStore } from '../../test/fixtures/importFiles';
import { openTestStore, readStoredJournal } from '../../test/storeServices';
import { commitImport } from './importActions';
import { mergeCustomSubstance } from './substanceActions';

const IMPORT_FILE = {
  version: 1,
  experiences: [{ ingestions: [{ substance: 'Chamomile', time: NOW }] }],
  moods: [{ date: '2027-01-08', mood: 5 }],
};

const ignoreProgress = () => {};

describe('when the journal changes after the preview', () => {
  test('keeps a mood whose save is still queued', async () => {
    const { store, services } = await openTestStore();
    const preview = await previewInStore(store, IMPORT_FILE);
    await Promise.all([
      store.commitChange(() => ({ savedRecords: { moodEntries: [buildMoodEntry({ mood: 1 })] } })),
      commitImport(store, preview, ignoreProgress),
    ]);
    expect((await readStoredJournal(services)).moodEntries).toMatchObject([{ mood: 1 }]);
  });

  test('adds nothing that another import has added', async () => {
    const { store } = await openTestStore();
    const preview = await previewInStore(store, IMPORT_FILE);
    await commitImport(store, await previewInStore(store, IMPORT_FILE), ignoreProgress);
    const { newCounts } = await commitImport(store, preview, ignoreProgress);
    expect(newCounts).toEqual({ experiences: 0, ingestions: 0, moodEntries: 0 });
  });

  test('creates a matched custom substance again if it was deleted', async () => {
    const substance = buildCustomSubstance({ name: 'Chamomile' });
    const { store, services } = await openTestStore({ customSubstances: [substance] });
    const preview = await previewInStore(store, IMPORT_FILE);
    await store.commitChange(() => ({ deletedIds: { customSubstances: [substance.id] } }));
    await commitImport(store, preview, ignoreProgress);
    const { experiences, customSubstances } = await readStoredJournal(services);
    expect(customSubstances).toMatchObject([{ id: experiences[0].ingestions[0].substanceRef.id }]);
  });
});

test('a file adds nothing again after its substance was merged into another', async () => {
  const { store } = await openTestStore();
  await commitImport(store, await previewInStore(store, IMPORT_FILE), ignoreProgress);
  const [source] = store.getState().journal.customSubstances;
  await mergeCustomSubstance(store, { source, target: getReferenceSubstance('Caffeine') });
  expect((await previewInStore(store, IMPORT_FILE)).plan.newCounts.ingestions).toBe(0);
});
