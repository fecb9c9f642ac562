import type { FilesService } from '../../src/services/services';
import { createBlobSource } from './blobSource';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Picks with the browser's file dialog, and saves as a download. */
export const browserFiles: FilesService = {
  async pickFile(readFile) {
    const file = await chooseFile();
    if (file === undefined) {
      return null;
    }
    return readFile({
      name: file.name,
      reportedByteCount: file.size,
      openSource: async () => createBlobSource(file),
    });
  },

  async saveFile({ name, mimeType, content }) {
    const blobPart = typeof content === 'string' ? content : new Uint8Array(content);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([blobPart], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'saved';
  },

  deleteTemporaryFiles: () => Promise.resolve(),
};
