import { useState } from 'react';
import type { ProgressListener } from '../../lib/progress';
import { StorageError } from '../../lib/storageError';
import { UserFacingError } from '../../lib/userFacingError';
import { useStackNavigation } from '../../navigation/routes';
import type { FileSaveStatus, OutputFile } from '../../services/services';
import { useServices } from '../../services/ServicesContext';
import { useStore } from '../../state/StoreContext';
import { useProgress } from './useProgress';

interface FileExport {
  /** The progress of `createContent`, or null while it is not running. */
  progressFraction: number | null;
  exportFile(
    file: Omit<OutputFile, 'content'>,
    createContent: (onProgress: ProgressListener) => Promise<OutputFile['content']>,
  ): Promise<FileSaveStatus>;
}

/** Creates a file's content with progress, then saves it through the system picker. */
export function useFileExport(): FileExport {
  const store = useStore();
  const navigation = useStackNavigation();
  const { files } = useServices();
  const [progressFraction, setProgress] = useProgress();
  const [isCreating, setIsCreating] = useState(false);

  return {
    progressFraction: isCreating ? progressFraction : null,

    async exportFile(file, createContent) {
      setProgress(0);
      setIsCreating(true);
      const content = await createContent(setProgress).finally(() => setIsCreating(false));
      // The picker would open above another screen, or offer the journal above the lock screen.
      if (!navigation.isFocused() || store.getState().isLocked) {
        throw new UserFacingError('No file was saved, because you left before it was ready.');
      }
      return files.saveFile({ ...file, content }).catch((cause: unknown) => {
        throw new StorageError('files.saveFile failed', { cause });
      });
    },
  };
}
