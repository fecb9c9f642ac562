import type { Journal } from '../domain/journal/journal';
import { toJournal } from '../domain/journal/snapshot';
import { UserFacingError } from '../lib/userFacingError';
import type { FileSaveStatus } from '../services/services';
import { updateSettings } from './settingsActions';
import type { Store } from './store';

/**
 * Passes the journal to `saveJournal`, and stores `lastBackupAt` only if it was saved. The backup
 * holds the same `lastBackupAt`, so a restored journal knows when it was backed up.
 */
export async function backUpJournal(
  store: Store,
  saveJournal: (journal: Journal) => Promise<FileSaveStatus>,
): Promise<FileSaveStatus> {
  const lastBackupAt = store.createTimestamp();
  const journal = toJournal(store.getState().journal);
  const status = await saveJournal({ ...journal, settings: { ...journal.settings, lastBackupAt } });
  if (status === 'saved') {
    await updateSettings(store, { lastBackupAt }).catch((cause: unknown) => {
      throw new UserFacingError('The backup was saved, but the app couldn’t record its date.', {
        cause,
      });
    });
  }
  return status;
}
