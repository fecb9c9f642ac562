import { saveDocuments } from '@react-native-documents/picker';
import { base64 } from '@scure/base';
import { FileSystem } from 'react-native-file-access';
import type { FileSaveStatus, OutputFile } from '../../services/services';
import { runFilePicker } from './filePicker';
import { createTemporaryDirectory } from './temporaryFiles';

function writeFile(path: string, content: OutputFile['content']): Promise<void> {
  return typeof content === 'string'
    ? FileSystem.writeFile(path, content, 'utf8')
    : FileSystem.writeFile(path, base64.encode(content), 'base64');
}

export async function saveFile({ name, mimeType, content }: OutputFile): Promise<FileSaveStatus> {
  const directory = await createTemporaryDirectory();
  try {
    // iOS ignores `fileName` and proposes the name of the source file.
    await writeFile(`${directory}/${name}`, content);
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
