import fc from 'fast-check';
import { findExperience } from '../../src/domain/journal/snapshot';
import { deleteExperience, saveExperience } from '../../src/state/experienceActions';
import { deleteIngestion } from '../../src/state/ingestionActions';
import { deleteMoodEntry, saveMoodEntry } from '../../src/state/moodActions';
import { updateSettings } from '../../src/state/settingsActions';
import { openStore } from '../../src/state/store';
import { buildDraft, buildExperience, buildIngestion, buildMoodEntry } from '../builders';
import { addIngestion, openTestStore } from '../storeServices';

// The model keeps flat lists. An experience exists while an ingestion names it.
function createModel() {
  return { ingestions: [], moodEntries: [], defaultUnit: 'mg' };
}

const idArbitrary = fc.constantFrom('a', 'b', 'c');
const dateArbitrary = fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-05', '2027-01-08');

/** Each action changes the real store and returns the changed fields of the model. */
const ACTIONS = {
  async logIngestion({ store }, { ingestions }, id, date) {
    const ingestion = buildIngestion({ time: `${date}T12:00:00+01:00` });
    if (findExperience(store.getState().journal, id) === undefined) {
      await saveExperience(store, buildDraft(buildExperience({ id, ingestions: [ingestion] })));
    } else {
      await addIngestion(store, id, ingestion);
    }
    return { ingestions: [...ingestions, { id: ingestion.id, experienceId: id, date }] };
  },
  async deleteIngestion({ store }, { ingestions }, id) {
    const deletedIngestion = ingestions.find(({ experienceId }) => experienceId === id);
    await deleteIngestion(store, id, deletedIngestion?.id);
    return { ingestions: ingestions.filter((ingestion) => ingestion !== deletedIngestion) };
  },
  async deleteExperience({ store }, { ingestions }, id) {
    await deleteExperience(store, id);
    return { ingestions: ingestions.filter(({ experienceId }) => experienceId !== id) };
  },
  async saveMoodEntry({ store }, { moodEntries }, id, date) {
    const replacedEntry = moodEntries.find((entry) => entry.date === date);
    await saveMoodEntry(store, {
      original: store.getState().journal.moodEntries.find((entry) => entry.id === id),
      edited: buildMoodEntry({ id, date }),
      replacedEntryId: replacedEntry?.id,
    });
    return {
      moodEntries: [
        ...moodEntries.filter((entry) => entry.id !== id && entry.date !== date),
        { id, date },
      ],
    };
  },
  async deleteMoodEntry({ store }, { moodEntries }, id) {
    await deleteMoodEntry(store, id);
    return { moodEntries: moodEntries.filter((entry) => entry.id !== id) };
  },
  async changeDefaultUnit({ store }) {
    await updateSettings(store, { defaultUnit: 'g' });
    return { defaultUnit: 'g' };
  },
  async reloadStore(systemUnderTest) {
    systemUnderTest.store = await openStore(systemUnderTest.services);
    return {};
  },
};

function expectJournalToMatch(journal, model) {
  const ingestions = journal.ingestions.map(({ record, experienceId, date }) => ({
    id: record.id,
    experienceId,
    date,
  }));
  const moodEntries = journal.moodEntries.map(({ id, date }) => ({ id, date }));
  const listDates = (records) => records.map(({ date }) => date);

  expect(new Set(ingestions)).toEqual(new Set(model.ingestions));
  expect(listDates(ingestions)).toEqual(listDates(model.ingestions).sort().reverse());
  expect(new Set(moodEntries)).toEqual(new Set(model.moodEntries));
  expect(listDates(moodEntries)).toEqual(listDates(model.moodEntries).sort().reverse());
  expect(journal.experiences).toHaveLength(
    new Set(model.ingestions.map(({ experienceId }) => experienceId)).size,
  );
  expect(journal.settings.defaultUnit).toBe(model.defaultUnit);
}

test('random sequences of actions and reloads agree with a simple model', async () => {
  expect.hasAssertions();
  const stepArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS)),
    idArbitrary,
    dateArbitrary,
  );
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), async (steps) => {
      const systemUnderTest = await openTestStore();
      const model = createModel();
      for (const [actionName, id, date] of steps) {
        Object.assign(model, await ACTIONS[actionName](systemUnderTest, model, id, date));
        expectJournalToMatch(systemUnderTest.store.getState().journal, model);
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});
