import { EMPTY_JOURNAL } from '../../src/domain/journal/journal';
import { toJournal } from '../../src/domain/journal/snapshot';
import { setPin } from '../../src/state/appLockActions';
import { acceptDisclaimer } from '../../src/state/settingsActions';
import { openStore } from '../../src/state/store';
import { buildExperience } from '../builders';
import completeDump from '../fixtures/storage/version-1-complete.json';
import {
  createStoreServices,
  dumpStorage,
  openTestStore,
  readStoredJournal,
  runWithStorageFault,
} from '../storeServices';

/** Returns a function that counts the 1 MB values written since this call. */
function spyOnFillers(storage) {
  const setMany = jest.spyOn(storage, 'setMany');
  return () =>
    setMany.mock.calls
      .flatMap(([entries]) => Object.values(entries))
      .filter((value) => value.length === 1_000_000).length;
}

/** Deletes a journal with drafts and a PIN. Storage fails from the call with `stopIndex` on. */
async function interruptDeletion(stopIndex) {
  const services = createStoreServices();
  await services.storage.setMany(completeDump);
  const store = await openStore(services);
  const { callCount } = await runWithStorageFault(
    services.storage,
    (index) => index >= stopIndex,
    store.deleteAllData,
  );
  return { services, store, callCount };
}

/** Returns one interrupted deletion for each storage call after the commit. */
async function interruptAtEachCall() {
  const { callCount } = await interruptDeletion(Infinity);
  const results = await Promise.all(
    Array.from({ length: callCount }, (_, stopIndex) => interruptDeletion(stopIndex)),
  );
  const committedResults = results.filter(({ store }) => store.getState().appLock === null);
  expect(committedResults.length).toBeGreaterThan(7);
  return committedResults;
}

test.each([
  ['10 kB', 1, 7],
  ['2.6 MB', 250, 9],
])(
  'overwrites a journal of %s with 6 MB more filler',
  async (_size, experienceCount, fillerCount) => {
    const notes = 'a'.repeat(10_000);
    const experiences = Array.from({ length: experienceCount }, () => buildExperience({ notes }));
    const { store, services } = await openTestStore({ experiences });
    const countFillers = spyOnFillers(services.storage);
    await store.deleteAllData();
    expect(countFillers()).toBe(fillerCount);
  },
);

test('a finished deletion leaves the storage of a first launch', async () => {
  const firstLaunch = createStoreServices();
  await openStore(firstLaunch);
  const { services } = await interruptDeletion(Infinity);
  expect(await dumpStorage(services.storage)).toEqual(await dumpStorage(firstLaunch.storage));
});

describe('the launch after an interrupted deletion', () => {
  test('has no journal, draft or PIN', async () => {
    for (const { services } of await interruptAtEachCall()) {
      const state = (await openStore(services)).getState();
      expect(toJournal(state.journal)).toEqual(EMPTY_JOURNAL);
      expect(state).toMatchObject({ drafts: [], appLock: null, unreadableRecordCount: 0 });
    }
  });

  test('leaves no deleted text and no filler in storage', async () => {
    for (const { services } of await interruptAtEachCall()) {
      await openStore(services);
      expect(JSON.stringify(await dumpStorage(services.storage))).not.toMatch(
        /caffeine|Unfinished|Headache|pinHashHex|filler/,
      );
    }
  });

  test('runs the whole overwrite, which a later launch does not repeat', async () => {
    for (const { services } of await interruptAtEachCall()) {
      const countFillers = spyOnFillers(services.storage);
      await openStore(services);
      await openStore(services);
      expect(countFillers()).toBe(7);
    }
  });

  test('keeps the records and settings that were saved since', async () => {
    const experiences = [buildExperience({ id: 'experience-routes' })];
    for (const { services, store } of await interruptAtEachCall()) {
      await acceptDisclaimer(store);
      await store.commitChange(() => ({ savedRecords: { experiences } }));
      await openStore(services);
      expect(await readStoredJournal(services)).toMatchObject({
        experiences,
        settings: { ageConfirmed: true },
      });
    }
  });

  test('keeps a PIN that was set since', async () => {
    const [{ services, store }] = await interruptAtEachCall();
    await setPin(store, '482916', services.random);
    await openStore(services);
    expect((await openStore(services)).getState().isLocked).toBe(true);
  });
});
