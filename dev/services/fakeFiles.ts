import { createByteSource } from '../../src/lib/byteSource';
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
    async pickFile(readFile) {
      const file = queuedFiles.shift();
      if (file === undefined) {
        return null;
      }
      return readFile({
        name: file.name,
        reportedByteCount: file.bytes.length,
        openSource: async () => createByteSource(file.bytes),
      });
    },
    async saveFile(file) {
      savedFiles.push(file);
      return 'saved';
    },
    deleteTemporaryFiles: () => Promise.resolve(),
  };
}
