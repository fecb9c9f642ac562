import fc from 'fast-check';
import { hasChanges } from '../../src/domain/import/importPlan';
import { HOUR_MS } from '../../src/domain/time/durations';
import { UserFacingError } from '../../src/lib/userFacingError';
import { buildCustomSubstance } from '../builders';
import { JOURNAL_ACTIONS } from '../fixtures/journalActions';
import { createBackup, importFile } from '../mergeActions';
import { openTestStore, readStoredJournal } from '../storeServices';

const SEED = 20270108;

/** Version 1 could create a custom substance that has a reference entry. */
const FIRST_JOURNAL = { customSubstances: [buildCustomSubstance({ name: 'Sertraline' })] };

const stepArbitrary = fc.record({
  name: fc.oneof(
    { weight: 7, arbitrary: fc.constantFrom(...Object.keys(JOURNAL_ACTIONS)) },
    { weight: 2, arbitrary: fc.constantFrom('logExperience', 'undo') },
  ),
  indexes: fc.noShrink(fc.array(fc.nat(59), { minLength: 12, maxLength: 12 })),
  // The clock can stand still or be set back.
  hourCount: fc.constantFrom(0, -1, 13),
});
const stepsArbitrary = fc.array(fc.noBias(stepArbitrary), { maxLength: 25, size: 'max' });

function createPicker(indexes) {
  let pickCount = 0;
  return (items) => {
    if (items.length === 0) {
      throw new UserFacingError('items is empty');
    }
    return items[indexes[pickCount++ % indexes.length] % items.length];
  };
}

/** A step that has nothing to act on, or that the app refuses, changes nothing. */
async function runSteps({ store, services }, steps, completedNames = new Set()) {
  const undoStack = [];
  for (const { name, indexes, hourCount } of steps) {
    services.clock.advanceTime(hourCount * HOUR_MS);
    store.refreshDeviceState();
    const runAction = name === 'undo' ? undoStack.pop() : JOURNAL_ACTIONS[name];
    try {
      const result = await runAction?.({
        store,
        journal: store.getState().journal,
        pick: createPicker(indexes),
      });
      completedNames.add(name);
      if (typeof result === 'function') {
        undoStack.push(result);
      }
    } catch (error) {
      if (!(error instanceof UserFacingError)) {
        throw error;
      }
    }
  }
}

/** Returns the stored journal without the order of its lists, its revisions and its times of saving. */
async function readContent({ services }) {
  const { revisionShards, moodEntries, ...journal } = await readStoredJournal(services);
  const getSortKey = (value) => value.id ?? JSON.stringify(value);
  const content = { ...journal, moodEntries: moodEntries.map(({ id, ...entry }) => entry) };
  return JSON.parse(JSON.stringify(content), (key, value) => {
    if (Array.isArray(value)) {
      return value.sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
    }
    return ['createdAt', 'updatedAt', 'lastBackupAt'].includes(key) ? undefined : value;
  });
}

test('backups of a growing journal give the latest one, in any order and any number of times', async () => {
  const orderArbitrary = fc
    .array(fc.nat(3), { maxLength: 3 })
    .chain((repeats) =>
      fc.shuffledSubarray([0, 1, 2, 3, ...repeats], { minLength: 4 + repeats.length }),
    );
  const periodsArbitrary = fc.array(stepsArbitrary, { minLength: 4, maxLength: 4 });
  const completedNames = new Set();
  const property = fc.asyncProperty(periodsArbitrary, orderArbitrary, async (periods, order) => {
    const source = await openTestStore(FIRST_JOURNAL);
    const backups = [];
    for (const steps of periods) {
      await runSteps(source, steps, completedNames);
      backups.push(await createBackup(source.store));
    }
    const expectedContent = await readContent(source);

    const target = await openTestStore();
    for (const index of order) {
      const { questions } = await importFile(target.store, backups[index]);
      expect(questions.map(({ kind }) => kind)).not.toContain('conflicts');
      expect(hasChanges(await importFile(source.store, backups[index]))).toBe(false);
    }
    expect(await readContent(target)).toEqual(expectedContent);
    expect(await readContent(source)).toEqual(expectedContent);
  });
  await fc.assert(property, { seed: SEED, numRuns: 40 });
  expect(completedNames).toEqual(new Set([...Object.keys(JOURNAL_ACTIONS), 'undo']));
});

describe('after two phones have edited one journal', () => {
  /** Passes one phone and the other's backup to `checkRestore`. */
  function assertForDivergedPhones(checkRestore) {
    const property = fc.asyncProperty(
      stepsArbitrary,
      stepsArbitrary,
      stepsArbitrary,
      async (sharedSteps, steps, otherSteps) => {
        const [phone, otherPhone] = [await openTestStore(FIRST_JOURNAL), await openTestStore()];
        await runSteps(phone, sharedSteps);
        await importFile(otherPhone.store, await createBackup(phone.store));
        await runSteps(phone, steps);
        await runSteps(otherPhone, otherSteps);
        await checkRestore(phone, await createBackup(otherPhone.store));
      },
    );
    return fc.assert(property, { seed: SEED, numRuns: 15 });
  }

  test('a restore changes no ingestion that its preview does not name', () =>
    assertForDivergedPhones(async ({ store }, backup) => {
      const listDoses = () =>
        store
          .getState()
          .journal.ingestions.map(({ experienceId, record }) => ({ experienceId, ...record }));
      const doses = listDoses();
      const { questions, addedItems } = await importFile(store, backup);
      const namedIds = questions
        .flatMap(({ differences }) => differences.filter(({ choice }) => choice !== 'stored'))
        .flatMap(({ comparisons }) => comparisons.map(({ item }) => item))
        .concat(addedItems)
        .map(({ id }) => id);
      expect(listDoses()).toEqual(
        expect.arrayContaining(doses.filter(({ id }) => !namedIds.includes(id))),
      );
    }));

  test('a second restore changes nothing', () =>
    assertForDivergedPhones(async ({ store }, backup) => {
      await importFile(store, backup);
      expect(hasChanges(await importFile(store, backup))).toBe(false);
    }));

  test('a restore with mixed choices leaves no entry or goal without its substance', () =>
    assertForDivergedPhones(async ({ store }, backup) => {
      await importFile(store, backup, {
        conflicts: 'incoming',
        deletions: 'incoming',
        changes: 'stored',
      });
      const { ingestions, goals, catalog } = store.getState().journal;
      expect(
        [...ingestions, ...goals].filter(({ substanceKey }) => !catalog.has(substanceKey)),
      ).toEqual([]);
    }));
});
