import { saveDocuments } from '@react-native-documents/picker';
import { base64 } from '@scure/base';
import { AppState, Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { UserFacingError } from '../../lib/userFacingError';
import type { FileSaveStatus, OutputFile } from '../../services/services';
import { runFilePicker } from './filePicker';
import { createTemporaryDirectory } from './temporaryFiles';

/** Returns the URI of the new file. */
async function writeFile(directory: string, { name, content }: OutputFile): Promise<string> {
  const path = `${directory}/${name}`;
  await (typeof content === 'string'
    ? FileSystem.writeFile(path, content, 'utf8')
    : FileSystem.writeFile(path, base64.encode(content), 'base64'));
  return `file://${encodeURI(directory)}/${encodeURIComponent(name)}`;
}

/** The lock's timeout is checked on return, so its state is stale in the background. */
function waitForForeground(): Promise<void> {
  if (AppState.currentState !== 'background') {
    return Promise.resolve();
  }
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/** Both libraries open a document in mode "w", which from Android 10 does not truncate it. */
async function assertNoTrailingBytes(sourceUri: string, documentUri: string): Promise<void> {
  if ((await FileSystem.stat(documentUri)).size > (await FileSystem.stat(sourceUri)).size) {
    throw new UserFacingError('Couldn’t replace that file. Please save again under a new name.');
  }
}

async function saveFromDirectory(
  directory: string,
  file: OutputFile,
  assertUnlocked?: () => void,
): Promise<FileSaveStatus> {
  const isAndroid = Platform.OS === 'android';
  // Android's picker stays open when the user leaves, and the library copies the source before the
  // app can lock. So with a PIN, the source is empty. On iOS, SceneDelegate cancels the picker.
  const isWriteDeferred = isAndroid && assertUnlocked !== undefined;
  // iOS ignores `fileName` and proposes the name of the source file.
  const sourceUri = await writeFile(directory, isWriteDeferred ? { ...file, content: '' } : file);
  const options = { sourceUris: [sourceUri], fileName: file.name, mimeType: file.mimeType };

  await waitForForeground();
  assertUnlocked?.();
  const documents = await runFilePicker(() => saveDocuments({ ...options, copy: true }));
  if (documents === null) {
    return 'canceled';
  }

  const [{ uri: documentUri, error: copyError }] = documents;
  try {
    if (isWriteDeferred) {
      await waitForForeground();
      assertUnlocked();
      await FileSystem.cp(await writeFile(directory, file), documentUri);
    } else if (copyError) {
      throw new Error(`saveDocuments failed: ${copyError}`);
    }
    if (isAndroid) {
      await assertNoTrailingBytes(sourceUri, documentUri);
    }
    return 'saved';
  } catch (error) {
    // The picker has already created the document. Not every provider can delete it.
    await Promise.allSettled([FileSystem.unlink(documentUri)]);
    throw error;
  }
}

export async function saveFile(
  file: OutputFile,
  assertUnlocked?: () => void,
): Promise<FileSaveStatus> {
  const directory = await createTemporaryDirectory();
  try {
    return await saveFromDirectory(directory, file, assertUnlocked);
  } finally {
    await FileSystem.unlink(directory);
  }
}
