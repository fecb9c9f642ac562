import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { base64 } from '@scure/base';
import { FileSystem } from 'react-native-file-access';
import { createByteSource, type ByteSource } from '../../lib/byteSource';
import { StorageError } from '../../lib/storageError';
import type { PickedFile } from '../../services/services';
import { runFilePicker } from './filePicker';
import { deleteTemporaryFiles } from './temporaryFiles';

/** On Android, `keepLocalCopy` fails for an empty file, with this message and no error code. */
const EMPTY_FILE_COPY_ERROR = 'No data was copied to the destination file';

function rejectAsStorageError(cause: unknown): never {
  throw new StorageError('files.pickFile failed', { cause });
}

/** An Android provider can serve `uri` through a pipe, in which `readFileChunk` cannot seek. */
async function openLocalCopy(uri: string): Promise<ByteSource> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    if (copy.copyError === EMPTY_FILE_COPY_ERROR) {
      return createByteSource(new Uint8Array(0));
    }
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const { size: byteCount } = await FileSystem.stat(copy.localUri);
  return {
    byteCount,
    async readRange(start, end) {
      // Android fills a range past the end of the file with zeros.
      const length = Math.max(0, Math.min(end, byteCount) - start);
      const chunk = FileSystem.readFileChunk(copy.localUri, start, length, 'base64');
      return base64.decode(await chunk.catch(rejectAsStorageError));
    },
  };
}

export async function pickFile<Result>(
  readFile: (file: PickedFile) => Promise<Result>,
): Promise<Result | null> {
  // No type filter: Android providers mislabel JSON and CSV, and `.daylio` has no system type.
  const pickedFiles = await runFilePicker(() =>
    pick({ mode: 'import', type: types.allFiles }),
  ).catch(rejectAsStorageError);
  if (pickedFiles === null) {
    return null;
  }
  const [{ uri, name, size }] = pickedFiles;
  try {
    return await readFile({
      name,
      reportedByteCount: size,
      openSource: () => openLocalCopy(uri).catch(rejectAsStorageError),
    });
  } finally {
    // Never unlink the picked URI instead: on Android it is the user's original.
    await deleteTemporaryFiles().catch(rejectAsStorageError);
  }
}
