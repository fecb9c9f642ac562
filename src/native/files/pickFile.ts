import {
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { base64 } from '@scure/base';
import { FileSystem } from 'react-native-file-access';
import type { FilePickResult } from '../../services/services';
import { runFilePicker } from './filePicker';
import { deleteTemporaryFiles } from './temporaryFiles';

/** On Android, `keepLocalCopy` fails for an empty file, with this message and no error code. */
const EMPTY_FILE_COPY_ERROR = 'No data was copied to the destination file';

async function readPickedFile(
  { uri, name, size }: DocumentPickerResponse,
  maxByteCount: number,
): Promise<FilePickResult> {
  if (size !== null && size > maxByteCount) {
    return { status: 'tooLarge', byteCount: size };
  }

  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    if (copy.copyError === EMPTY_FILE_COPY_ERROR) {
      return { status: 'picked', name, bytes: new Uint8Array(0) };
    }
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }

  // An Android document provider can omit or understate `size`.
  const { size: byteCount } = await FileSystem.stat(copy.localUri);
  if (byteCount > maxByteCount) {
    return { status: 'tooLarge', byteCount };
  }
  const bytes = base64.decode(await FileSystem.readFile(copy.localUri, 'base64'));
  return { status: 'picked', name, bytes };
}

export async function pickFile(maxByteCount: number): Promise<FilePickResult> {
  // No type filter: Android providers mislabel JSON and CSV, and `.daylio` has no system type.
  const pickedFiles = await runFilePicker(() => pick({ mode: 'import', type: types.allFiles }));
  if (pickedFiles === null) {
    return { status: 'canceled' };
  }
  try {
    return await readPickedFile(pickedFiles[0], maxByteCount);
  } finally {
    // Never unlink the picked URI instead: on Android it is the user's original.
    await deleteTemporaryFiles();
  }
}
