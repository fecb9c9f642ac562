import { buildBackupFile } from '../../test/backupFiles';
import { buildCustomSubstance, buildExperience, buildMoodEntry, NOW } from '../../test/builders';
import { previewInStore } from '../../test/importFiles';
import { openTestStore, readStoredJournal } from '../../test/storeServices';
import { commitImport } from './importActions';

const FILE = {
  version: 1,
  experiences: [{ ingestions: [{ substance: 'Chamomile', time: NOW }] }],
  moods: [{ date: '2027-01-08', mood: 5 }],
};

const ignoreProgress = () => {};

describe('when the journal changes after the preview', () => {
  test('keeps a mood whose save is still queued', async () => {
    const { store, services } = await openTestStore();
    const preview = await previewInStore(store, FILE);
    await Promise.all([
      store.commit(() => ({ savedRecords: { moodEntries: [buildMoodEntry({ mood: 1 })] } })),
      commitImport(store, preview, ignoreProgress),
    ]);
    expect((await readStoredJournal(services)).moodEntries).toMatchObject([{ mood: 1 }]);
  });

  test('adds nothing that another import has added', async () => {
    const { store } = await openTestStore();
    const preview = await previewInStore(store, FILE);
    await commitImport(store, await previewInStore(store, FILE), ignoreProgress);
    const { newCounts } = await commitImport(store, preview, ignoreProgress);
    expect(newCounts).toEqual({ experiences: 0, ingestions: 0, moodEntries: 0 });
  });

  test('creates a matched custom substance again if it was deleted', async () => {
    const substance = buildCustomSubstance({ name: 'Chamomile' });
    const { store, services } = await openTestStore({ customSubstances: [substance] });
    const preview = await previewInStore(store, FILE);
    await store.commit(() => ({ deletedIds: { customSubstances: [substance.id] } }));
    await commitImport(store, preview, ignoreProgress);
    const { experiences, customSubstances } = await readStoredJournal(services);
    expect(customSubstances).toMatchObject([{ id: experiences[0].ingestions[0].substanceRef.id }]);
  });
});

describe.each([
  ['an import', FILE],
  [
    'a restore',
    buildBackupFile({ experiences: [buildExperience()], settings: { defaultUnit: 'g' } }),
  ],
])('%s', (_description, content) => {
  test.each([1, 2])(
    'leaves the journal as it was when write %i fails',
    async (failingCallNumber) => {
      const { store, services } = await openTestStore();
      const expectedJournal = await readStoredJournal(services);
      const preview = await previewInStore(store, content);
      let callNumber = 0;
      services.storage.setInterceptor((method) => {
        if (method === 'setMany' && ++callNumber === failingCallNumber) {
          throw new Error('Disk full');
        }
      });
      await expect(commitImport(store, preview, ignoreProgress)).rejects.toThrow('Disk full');
      expect(await readStoredJournal(services)).toEqual(expectedJournal);
    },
  );
});
