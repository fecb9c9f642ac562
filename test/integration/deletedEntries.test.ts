import { deleteExperience } from '../../src/state/experienceActions';
import { deleteMoodEntry } from '../../src/state/moodActions';
import { openStore } from '../../src/state/store';
import { buildJournalFile } from '../fixtures/importFiles';
import {
  createBackup,
  editDose,
  editExperience,
  importFile,
  listExperiences,
} from '../mergeActions';
import { createStoreServices, readStoredJournal } from '../storeServices';

// If two stores with the same random bytes end with equal logs after different entries, those logs
// hold nothing of what differed.

async function openSeededStore(seed) {
  let counter = seed;
  const getBytes = (length) => Uint8Array.from({ length }, () => counter++ % 251);
  const services = createStoreServices({ random: { getBytes } });
  return { services, store: await openStore(services) };
}

const TIME_MS = Date.parse('2026-06-05T20:00:00+02:00');

function buildExperienceFile(substanceName, dose, text) {
  return buildJournalFile([
    {
      title: text,
      text,
      ingestions: [{ substanceName, dose, notes: text, time: TIME_MS }],
      timedNotes: [{ note: text, time: TIME_MS }],
    },
  ]);
}

const KETAMINE_FILE = buildExperienceFile('Ketamine', 30, 'Calm');
const COCAINE_FILE = buildExperienceFile('Cocaine', 50, 'Loud');

/** Imports `file`, runs `editJournal`, and returns the stored revision logs. */
async function readLogsAfter(file, editJournal) {
  const { store, services } = await openSeededStore(0);
  await importFile(store, file);
  await editJournal(store);
  const { revisionShards } = await readStoredJournal(services);
  return revisionShards.flatMap(({ logs }) => logs);
}

function deleteOnlyExperience(store) {
  return deleteExperience(store, listExperiences(store)[0].id);
}

describe('the logs of an imported experience', () => {
  test('keep the time of a deleted dose', async () => {
    const logs = await readLogsAfter(KETAMINE_FILE, deleteOnlyExperience);
    expect(logs.find(({ kind }) => kind === 'ingestion').origin).toEqual({
      experienceId: expect.any(String),
      time: '2026-06-05T20:00:00+02:00',
    });
  });

  test.each([
    ['it was deleted', deleteOnlyExperience],
    [
      'it was edited and then deleted',
      async (store) => {
        await editExperience(store, { title: 'Friday', notes: 'Rewritten' });
        await deleteOnlyExperience(store);
      },
    ],
    [
      'a restore deleted it',
      async (store) => {
        const { store: otherStore } = await openSeededStore(1);
        await importFile(otherStore, await createBackup(store));
        await deleteOnlyExperience(otherStore);
        await importFile(store, await createBackup(otherStore));
      },
    ],
  ])('reveal no substance, amount or text after %s', async (_description, editJournal) => {
    expect(await readLogsAfter(KETAMINE_FILE, editJournal)).toEqual(
      await readLogsAfter(COCAINE_FILE, editJournal),
    );
  });

  test('reveal no substance or amount that was corrected', async () => {
    const correctDose = (store) =>
      editDose(store, listExperiences(store)[0].ingestions[0].dose, {
        substanceRef: { kind: 'reference', id: 'mdma' },
        substanceName: 'MDMA',
        dose: 80,
      });
    expect(await readLogsAfter(KETAMINE_FILE, correctDose)).toEqual(
      await readLogsAfter(buildExperienceFile('Cocaine', 50, 'Calm'), correctDose),
    );
  });
});

test('the log of a deleted mood entry reveals no mood or note', async () => {
  const buildMoodFile = (mood, note) => ({
    version: 1,
    moods: [{ date: '2026-06-05', mood, note }],
  });
  const deleteMood = (store) => deleteMoodEntry(store, store.getState().journal.moodEntries[0].id);
  expect(await readLogsAfter(buildMoodFile(1, 'Low'), deleteMood)).toEqual(
    await readLogsAfter(buildMoodFile(5, 'High'), deleteMood),
  );
});
