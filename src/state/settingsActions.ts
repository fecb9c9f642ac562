import type { JournalChange } from '../domain/journal/journal';
import type { JournalSnapshot } from '../domain/journal/snapshot';
import type { Settings } from '../domain/schemas/settings';
import type { SubstanceKey } from '../domain/schemas/substanceRef';
import type { UsageType } from '../domain/schemas/usageType';
import { applyStreakExclusion, planUsageType } from '../domain/substances/usageType';
import type { ProgressListener } from '../lib/progress';
import { UserFacingError } from '../lib/userFacingError';
import type { FilesService } from '../services/services';
import type { Store } from './store';
import { commitUndoableChange, type Undo } from './undo';

export function updateSettings(store: Store, changedSettings: Partial<Settings>): Promise<void> {
  return store.commitChange(({ settings }) => ({ settings: { ...settings, ...changedSettings } }));
}

export function acceptDisclaimer(store: Store): Promise<void> {
  return updateSettings(store, {
    ageConfirmed: true,
    disclaimerAcceptedAt: store.createTimestamp(),
  });
}

export function setStreakExclusion(
  store: Store,
  substanceKey: SubstanceKey,
  isExcluded: boolean,
): Promise<void> {
  return store.commitChange(({ settings }) => ({
    settings: applyStreakExclusion(settings, substanceKey, isExcluded),
  }));
}

export function setUsageType(
  store: Store,
  substanceKey: SubstanceKey,
  usageType: UsageType,
): Promise<void> {
  return store.commitChange((journal) => planUsageType(journal, substanceKey, usageType));
}

/** Records `promptId` as answered, in one commit with the change that the answer makes. */
export function answerPrompt(
  store: Store,
  promptId: string,
  planChange: (journal: JournalSnapshot) => JournalChange = () => ({}),
): Promise<Undo> {
  return commitUndoableChange(store, (journal) => {
    const { settings = journal.settings, ...change } = planChange(journal);
    const answeredPrompts = [...settings.answeredPrompts, promptId];
    return { ...change, settings: { ...settings, answeredPrompts } };
  });
}

export async function deleteAllDataAndFiles(
  store: Store,
  files: FilesService,
  onProgress: ProgressListener,
): Promise<void> {
  // A temporary file that cannot be deleted must not prevent the deletion of the journal.
  const [fileDeletion] = await Promise.allSettled([files.deleteTemporaryFiles()]);
  await store.deleteAllData(onProgress);
  if (fileDeletion.status === 'rejected') {
    throw new UserFacingError(
      'Your journal is deleted, but temporary files may remain. The app tries again when it starts.',
      { cause: fileDeletion.reason },
    );
  }
}
