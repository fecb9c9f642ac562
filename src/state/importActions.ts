import type { ImportedFile } from '../domain/import/importedJournal';
import type { ImportPlan } from '../domain/import/importPlan';
import { planImport } from '../domain/import/planImport';
import type { ImportAnswers } from '../domain/import/questions';
import type { JournalSnapshot } from '../domain/journal/snapshot';
import { splitProgress, type ProgressListener } from '../lib/progress';
import type { Store } from './store';

interface ImportRequest {
  file: ImportedFile;
  answers: ImportAnswers;
}

export interface ImportPreview extends ImportRequest {
  plan: ImportPlan;
  /** The only journal for which `plan` is valid. */
  baseJournal: JournalSnapshot;
}

export async function createImportPreview(
  store: Store,
  { file, answers }: ImportRequest,
  onProgress: ProgressListener,
): Promise<ImportPreview> {
  const { journal, nowMs, timeZone } = store.getState();
  const options = { nowMs, timeZone, createId: store.createId, answers, onProgress };
  const plan = await planImport(file, journal, options);
  return { file, answers, plan, baseJournal: journal };
}

/**
 * Resolves to the plan that was written. If the journal has changed since `preview`, the file is
 * planned again inside the write queue, where no other write can invalidate the new plan.
 */
export async function commitImport(
  store: Store,
  preview: ImportPreview,
  onProgress: ProgressListener,
): Promise<ImportPlan> {
  const [onPlanProgress, onWriteProgress] = splitProgress(onProgress, 1, 4);
  let currentPreview = preview;
  await store.commitChange(async (journal) => {
    if (journal !== preview.baseJournal) {
      currentPreview = await createImportPreview(store, preview, onPlanProgress);
    }
    return currentPreview.plan.change;
  }, onWriteProgress);
  return currentPreview.plan;
}
