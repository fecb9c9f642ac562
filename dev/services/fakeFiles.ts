import type { FilesService, OutputFile } from '../../src/services/services';

interface InputFile {
  name: string;
  bytes: Uint8Array;
}

interface FakeFiles extends FilesService {
  /** Sets the result of the next pick. Without one, the pick is canceled. */
  queueFile(file: InputFile): void;
  savedFiles: OutputFile[];
}

export function createFakeFiles(): FakeFiles {
  const queuedFiles: InputFile[] = [];
  const savedFiles: OutputFile[] = [];
  return {
    savedFiles,
    queueFile: (file) => queuedFiles.push(file),
    async pickFile(maxByteCount) {
      const file = queuedFiles.shift();
      if (file === undefined) {
        return { status: 'canceled' };
      }
      const byteCount = file.bytes.length;
      return byteCount > maxByteCount
        ? { status: 'tooLarge', byteCount }
        : { status: 'picked', ...file };
    },
    async saveFile(file) {
      savedFiles.push(file);
      return 'saved';
    },
    deleteTemporaryFiles: () => Promise.resolve(),
  };
}
