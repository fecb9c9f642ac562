import type { FilesService } from '../../src/services/services';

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
  async pickFile(maxByteCount) {
    const file = await chooseFile();
    if (file === undefined) {
      return { status: 'canceled' };
    }
    if (file.size > maxByteCount) {
      return { status: 'tooLarge', byteCount: file.size };
    }
    return { status: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  async saveFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'saved';
  },

  deleteTemporaryFiles: () => Promise.resolve(),
};
