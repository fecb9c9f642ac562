import { isDifferenceQuestion } from '../src/domain/import/questions';
import { backUpJournal } from '../src/state/backupActions';
import { updateExperience } from '../src/state/experienceActions';
import { commitImport, createImportPreview } from '../src/state/importActions';
import { deleteIngestion, updateIngestion } from '../src/state/ingestionActions';
import { createBackupText } from './fixtures/backupFiles';
import { previewInStore } from './fixtures/importFiles';
import { openTestStore } from './storeServices';

const ignoreProgress = () => {};

/** Returns the text of a backup. */
export async function createBackup(store, passphrase = null) {
  let text;
  await backUpJournal(store, async (journal) => {
    text = await createBackupText(journal, passphrase);
    return 'saved';
  });
  return text;
}

/** Imports or restores `content`, and returns the plan. `choices` has one for each kind of difference. */
export async function importFile(store, content, choices = {}) {
  const { file, plan } = await previewInStore(store, content);
  const answers = Object.fromEntries(
    plan.questions
      .filter(({ kind }) => kind in choices)
      .map(({ kind, differences }) => [
        kind,
        new Map(differences.map(({ id }) => [id, choices[kind]])),
      ]),
  );
  const preview = await createImportPreview(store, { file, answers }, ignoreProgress);
  return commitImport(store, preview, ignoreProgress);
}

export async function restoreFrom(store, otherStore, choices) {
  return importFile(store, await createBackup(otherStore), choices);
}

/** Returns two stores with `journal`, which holds the arguments of `buildJournal`. */
export async function openTwoStores(journal = {}) {
  return [(await openTestStore(journal)).store, (await openTestStore(journal)).store];
}

/** Returns each difference as its kind and the kinds of its items: `removals: ingestion title`. */
export function listDifferences(plan) {
  return plan.questions
    .filter(isDifferenceQuestion)
    .flatMap(({ differences }) => differences)
    .map(
      ({ kind, comparisons }) => `${kind}: ${comparisons.map(({ item }) => item.kind).join(' ')}`,
    );
}

/** Returns the experience records, newest first. */
export function listExperiences(store) {
  return store.getState().journal.experiences.map(({ record }) => record);
}

export function listDoses(store) {
  return store
    .getState()
    .journal.ingestions.map(({ record }) => record.dose)
    .sort((first, second) => first - second);
}

export function findDose(store, dose) {
  return store.getState().journal.ingestions.find(({ record }) => record.dose === dose);
}

export function editDose(store, dose, changedFields) {
  const { experienceId, record } = findDose(store, dose);
  return updateIngestion(store, experienceId, {
    original: record,
    edited: { ...record, ...changedFields },
  });
}

export function deleteDose(store, dose) {
  const { experienceId, record } = findDose(store, dose);
  return deleteIngestion(store, experienceId, record.id);
}

/** Edits the newest experience. */
export function editExperience(store, changedFields) {
  return updateExperience(store, listExperiences(store)[0].id, () => changedFields);
}
