import { StorageError } from '../lib/storageError';
import { UserFacingError } from '../lib/userFacingError';
import type { FileSaveStatus, FilesService, OutputFile } from '../services/services';
import { ignoreStorageError } from '../storage/checkedStorage';
import type { Store } from './store';

/** A failure is ignored, because failing storage must not prevent a backup. */
function writePendingExportName(store: Store, fileName: string | null): Promise<void> {
  return store
    .enqueueWrite((repository) => repository.writePendingExportName(fileName))
    .catch(ignoreStorageError);
}

function waitUntilUnlocked(store: Store): Promise<void> {
  if (!store.getState().isLocked) {
    return Promise.resolve();
  }
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(({ isLocked }) => {
      if (!isLocked) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/**
 * Saves `file` unless the app locks first. Its name is stored meanwhile, so that the next launch
 * can report it: Android leaves an empty file if the process ends while the picker is open.
 */
async function saveRecordedFile(
  store: Store,
  files: FilesService,
  file: OutputFile,
): Promise<FileSaveStatus> {
  function assertUnlocked(): void {
    if (store.getState().isLocked) {
      throw new UserFacingError('Nothing was saved, because the app locked. Please try again.');
    }
  }

  assertUnlocked();
  await writePendingExportName(store, file.name);
  try {
    const hasPin = store.getState().appLock !== null;
    return await files.saveFile(file, hasPin ? assertUnlocked : undefined);
  } catch (cause) {
    throw cause instanceof UserFacingError
      ? cause
      : new StorageError('files.saveFile failed', { cause });
  } finally {
    await writePendingExportName(store, store.getState().interruptedExportName);
  }
}

/** Every file leaves the app through this. It rejects only once the user can see the failure. */
export async function saveExport(
  store: Store,
  files: FilesService,
  file: OutputFile,
): Promise<FileSaveStatus> {
  try {
    return await saveRecordedFile(store, files, file);
  } catch (error) {
    await waitUntilUnlocked(store);
    throw error;
  }
}

export function dismissInterruptedExport(store: Store): Promise<void> {
  store.setState({ interruptedExportName: null });
  return writePendingExportName(store, null);
}
