import { useState } from 'react';
import type { ProgressListener } from '../../lib/progress';
import { UserFacingError } from '../../lib/userFacingError';
import { useStackNavigation } from '../../navigation/routes';
import type { FileSaveStatus, OutputFile } from '../../services/services';
import { useServices } from '../../services/ServicesContext';
import { saveExport } from '../../state/exportActions';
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
      // The picker would open above another screen.
      if (!navigation.isFocused()) {
        throw new UserFacingError('No file was saved, because you left before it was ready.');
      }
      return saveExport(store, files, { ...file, content });
    },
  };
}
