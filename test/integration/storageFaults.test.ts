import { createSeededRandom } from '../../dev/sample/seededRandom';
import { seedStorage } from '../../dev/seedStorage';
import { EMPTY_JOURNAL } from '../../src/domain/journal/journal';
import { deleteExperience, saveExperience } from '../../src/state/experienceActions';
import { saveMoodEntry } from '../../src/state/moodActions';
import { openStore } from '../../src/state/store';
import { mergeCustomSubstance } from '../../src/state/substanceActions';
import {
  buildCustomSubstance,
  buildDraft,
  buildExperience,
  buildJournal,
  buildMoodEntry,
  getReferenceSubstance,
} from '../builders';
import { buildBackupFile } from '../fixtures/backupFiles';
import { buildJournalFile } from '../fixtures/importFiles';
import { importFile } from '../mergeActions';
import {
  createStoreServices,
  openTestStore,
  readStoredExperiences,
  readStoredJournal,
  runWithStorageFault,
} from '../storeServices';

/** More than fit into one storage call. */
const MULTI_CALL_RECORD_COUNT = 520;

function buildMultiCallRecords(buildRecord) {
  return Array.from({ length: MULTI_CALL_RECORD_COUNT }, (_, index) => buildRecord(index));
}

const JOURNAL = buildJournal({
  experiences: [buildExperience({ id: 'e1' }), buildExperience({ id: 'e2' })],
  moodEntries: [buildMoodEntry({ id: 'm1' })],
});
const NEW_DRAFT = buildDraft(buildExperience({ id: 'e3', ingestions: [{ substance: 'Alcohol' }] }));
const IMPORT_FILE = buildJournalFile(
  buildMultiCallRecords((index) => ({
    ingestions: [{ substanceName: 'Rooibos', dose: index + 1 }],
  })),
);
const BACKUP_FILE = buildBackupFile({
  experiences: buildMultiCallRecords(() => buildExperience()),
  moodEntries: [buildMoodEntry({ date: '2026-06-01' })],
  settings: { defaultUnit: 'g' },
});

/** Each takes the index of the current storage call and the index of the fault. */
const FAULTS = {
  'one call fails': (callIndex, faultIndex) => callIndex === faultIndex,
  'the process stops': (callIndex, faultIndex) => callIndex >= faultIndex,
};

/** Runs `operation` on a new store, failing the storage calls that `shouldFail` selects. */
async function runOperation(journal, operation, shouldFail = () => false) {
  const services = createStoreServices({ random: createSeededRandom(1) });
  await seedStorage(services.storage, journal);
  const store = await openStore(services);
  const result = await runWithStorageFault(services.storage, shouldFail, () => operation(store));
  return { ...result, services, storedJournal: await readStoredJournal(services) };
}

/** Returns one result for each storage call that `operation` makes. */
async function runWithFaultAtEachCall(journal, operation, fault) {
  const { callCount } = await runOperation(journal, operation);
  expect(callCount).toBeGreaterThan(0);
  return Promise.all(
    Array.from({ length: callCount }, (_, faultIndex) =>
      runOperation(journal, operation, (callIndex) => fault(callIndex, faultIndex)),
    ),
  );
}

describe.each(Object.entries(FAULTS))('when %s', (_faultName, fault) => {
  test.each([
    ['a new experience', (store) => saveExperience(store, NEW_DRAFT)],
    ['an edit', (store) => saveExperience(store, { ...NEW_DRAFT, id: 'e1' })],
    ['a deletion', (store) => deleteExperience(store, 'e1')],
    [
      'a mood replacement',
      (store) =>
        saveMoodEntry(store, {
          edited: buildMoodEntry({ id: 'm2', mood: 5 }),
          replacedEntryId: 'm1',
        }),
    ],
    ['an import', (store) => importFile(store, IMPORT_FILE)],
    ['a restore', (store) => importFile(store, BACKUP_FILE)],
  ])(
    '%s is stored whole if it resolves, and not at all if it rejects',
    async (_name, operation) => {
      const expectedJournals = {
        rejected: (await runOperation(JOURNAL, () => {})).storedJournal,
        fulfilled: (await runOperation(JOURNAL, operation)).storedJournal,
      };
      const results = await runWithFaultAtEachCall(JOURNAL, operation, fault);
      for (const { status, storedJournal } of results) {
        expect(storedJournal).toEqual(expectedJournals[status]);
      }
    },
  );

  test('a restore into an empty journal stores its settings only with its records', async () => {
    const restoreBackup = (store) => importFile(store, BACKUP_FILE);
    for (const { storedJournal } of await runWithFaultAtEachCall(
      buildJournal(),
      restoreBackup,
      fault,
    )) {
      expect(storedJournal).toMatchObject({ experiences: [], settings: { defaultUnit: 'mg' } });
    }
  });

  describe('a merge that replaces more records than fit into one call', () => {
    const source = buildCustomSubstance({ name: 'Espresso' });
    const journal = buildJournal({
      customSubstances: [source],
      experiences: buildMultiCallRecords(() =>
        buildExperience({ ingestions: [{ substance: source }] }),
      ),
    });
    const runMerge = (store) =>
      mergeCustomSubstance(store, { source, target: getReferenceSubstance('Caffeine') });

    function countUnmergedDoses({ experiences }) {
      return experiences.filter(({ ingestions }) => ingestions[0].substanceRef.id === source.id)
        .length;
    }

    test('is stored whole if it resolves, and not at all if it rejects', async () => {
      const expectedCounts = { fulfilled: 0, rejected: MULTI_CALL_RECORD_COUNT };
      const results = await runWithFaultAtEachCall(journal, runMerge, fault);
      for (const { status, storedJournal } of results) {
        expect(countUnmergedDoses(storedJournal)).toBe(expectedCounts[status]);
      }
    });

    test('never undoes a later save', async () => {
      const mergeAndEdit = async (store) => {
        await runMerge(store);
        await store.commitChange(({ experiences }) => ({
          savedRecords: {
            experiences: [experiences[0], experiences.at(-1)].map(({ record }) => ({
              ...record,
              rating: 5,
            })),
          },
        }));
      };
      const expectedCounts = { fulfilled: 2, rejected: 0 };
      const results = await runWithFaultAtEachCall(journal, mergeAndEdit, fault);
      for (const { status, storedJournal } of results) {
        expect(storedJournal.experiences.filter(({ rating }) => rating === 5)).toHaveLength(
          expectedCounts[status],
        );
      }
    });
  });

  describe('deleting all data', () => {
    let results;

    beforeAll(async () => {
      results = await runWithFaultAtEachCall(JOURNAL, (store) => store.deleteAllData(), fault);
    });

    test('leaves the whole journal or none of it', async () => {
      const { storedJournal: journalBefore } = await runOperation(JOURNAL, () => {});
      for (const { storedJournal } of results) {
        expect([journalBefore, EMPTY_JOURNAL]).toContainEqual(storedJournal);
      }
    });

    test('can be run again', async () => {
      for (const { services } of results) {
        await (await openStore(services)).deleteAllData();
        expect(await readStoredJournal(services)).toEqual(EMPTY_JOURNAL);
      }
    });
  });
});

test('a launch on a full disk reads the records that a change has staged and committed', async () => {
  const experiences = buildMultiCallRecords(() => buildExperience());
  const { store, services } = await openTestStore({ experiences });
  const { setMany } = services.storage;
  jest
    .spyOn(services.storage, 'setMany')
    .mockImplementationOnce(setMany)
    .mockImplementationOnce(setMany)
    .mockRejectedValue(new Error('Disk full'));
  const editedExperiences = experiences.map((record) => ({ ...record, rating: 5 }));
  await store.commitChange(() => ({ savedRecords: { experiences: editedExperiences } }));
  expect((await readStoredExperiences(services)).filter(({ rating }) => rating !== 5)).toEqual([]);
});
