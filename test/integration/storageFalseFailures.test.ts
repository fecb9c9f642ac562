import { failReads } from '../../dev/services/fakeStorage';
import { StorageError } from '../../src/lib/storageError';
import { setPin } from '../../src/state/appLockActions';
import { deleteExperience } from '../../src/state/experienceActions';
import { buildExperience, buildIngestion } from '../builders';
import {
  addIngestion,
  openTestStore,
  readStoredExperiences,
  readStoredJournal,
} from '../storeServices';

const JOURNAL = { experiences: [buildExperience({ id: 'e1' })] };

/** The next commit is stored, then rejects. `nextInterceptor` applies to the calls after it. */
function failAfterNextCommit(storage, nextInterceptor = null) {
  const { setMany } = storage;
  const spy = jest.spyOn(storage, 'setMany').mockImplementation(async (entries) => {
    await setMany(entries);
    // New shards are written before the commit.
    if (Object.keys(entries).every((key) => key.startsWith('revisionShards:'))) {
      return;
    }
    spy.mockRestore();
    storage.setInterceptor(nextInterceptor);
    throw new Error('Injected failure after the commit');
  });
}

describe('a write that commits but reports failure', () => {
  test('counts as a deletion', async () => {
    const { store, services } = await openTestStore(JOURNAL);
    failAfterNextCommit(services.storage);
    await deleteExperience(store, 'e1');
    expect(store.getState().journal.experiences).toEqual([]);
  });

  test('counts as a new PIN, which the next launch asks for', async () => {
    const { store, services } = await openTestStore();
    failAfterNextCommit(services.storage);
    await setPin(store, '482916', services.random);
    expect(store.getState().appLock).not.toBeNull();
  });
});

describe('after a deletion that commits, reports failure and cannot be read back', () => {
  async function openStoreAfterDeletion() {
    const { store, services } = await openTestStore(JOURNAL);
    failAfterNextCommit(services.storage, failReads);
    await expect(deleteExperience(store, 'e1')).rejects.toThrow(StorageError);
    return { store, services };
  }

  test('a save to that experience is refused, not lost at the next launch', async () => {
    const { store, services } = await openStoreAfterDeletion();
    services.storage.setInterceptor(null);
    await expect(addIngestion(store, 'e1', buildIngestion())).rejects.toThrow('has been deleted');
  });

  test('the experience can be stored again', async () => {
    const { store, services } = await openStoreAfterDeletion();
    services.storage.setInterceptor(null);
    await store.commitChange(() => ({ savedRecords: JOURNAL }));
    expect(await readStoredExperiences(services)).toEqual(JOURNAL.experiences);
  });

  test('nothing is written while reads fail', async () => {
    const { store } = await openStoreAfterDeletion();
    await expect(addIngestion(store, 'e1', buildIngestion())).rejects.toThrow(StorageError);
  });
});

test('a later change does not commit the records that a failed one has staged', async () => {
  const experiences = Array.from({ length: 1000 }, () => buildExperience());
  const { store, services } = await openTestStore({ experiences });
  const { setMany } = services.storage;
  jest
    .spyOn(services.storage, 'setMany')
    .mockImplementationOnce(setMany)
    .mockRejectedValueOnce(new Error('Injected failure'));
  const favorites = experiences.map((experience) => ({ ...experience, isFavorite: true }));
  await Promise.allSettled([
    store.commitChange(() => ({ savedRecords: { experiences: favorites } })),
  ]);

  await store.commitChange(() => ({ savedRecords: { experiences: experiences.slice(0, 600) } }));

  const journal = await readStoredJournal(services);
  expect(journal.experiences.filter(({ isFavorite }) => isFavorite)).toEqual([]);
});
