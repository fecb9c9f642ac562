import { saveDocuments } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import type { FileSaveStatus, OutputFile } from '../../services/services';
import { runFilePicker } from './filePicker';
import { createTemporaryDirectory } from './temporaryFiles';

export async function saveFile({ name, mimeType, text }: OutputFile): Promise<FileSaveStatus> {
  const directory = await createTemporaryDirectory();
  try {
    // iOS ignores `fileName` and proposes the name of the source file.
    await FileSystem.writeFile(`${directory}/${name}`, text, 'utf8');
    const sourceUri = `file://${encodeURI(directory)}/${encodeURIComponent(name)}`;
    const savedFiles = await runFilePicker(() =>
      saveDocuments({ sourceUris: [sourceUri], fileName: name, mimeType, copy: true }),
    );
    if (savedFiles === null) {
      return 'canceled';
    }
    const [{ error }] = savedFiles;
    if (error) {
      throw new Error(`saveDocuments failed for ${name}: ${error}`);
    }
    return 'saved';
  } finally {
    await FileSystem.unlink(directory);
  }
}
