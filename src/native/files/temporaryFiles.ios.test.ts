import { choosePath, listFiles, writeFile } from '../../../test/nativeModules/files';
import { pickFile } from './pickFile';
import { saveFile } from './saveFile';
import { deleteTemporaryFiles } from './temporaryFiles';

const INBOX_DIRECTORY = 'tmp/app.experiencejournal-Inbox';

test('deletes the leftover copy of an import', async () => {
  writeFile('Caches/3F2504E0-4F89-41D3-9A0C-0305E82C3301/import', '{}');

  await deleteTemporaryFiles();

  expect(listFiles('Caches')).toEqual([]);
});

test('deletes a leftover in the Inbox', async () => {
  writeFile(`${INBOX_DIRECTORY}/history.json`, '{}');

  await deleteTemporaryFiles();

  expect(listFiles(INBOX_DIRECTORY)).toEqual([]);
});

test('deletes the Inbox copy of a picked file that is never opened', async () => {
  writeFile('Download/history.json', '{}');
  choosePath.mockResolvedValue('Download/history.json');

  await pickFile(async (file) => file.name);

  expect(listFiles(INBOX_DIRECTORY)).toEqual([]);
});

test('deletes the source file of a save that never finished', async () => {
  await new Promise((onPickerOpen) => {
    choosePath.mockImplementation(() => new Promise(() => onPickerOpen()));
    saveFile({ name: 'backup.json', mimeType: 'application/json', content: '{}' });
  });

  await deleteTemporaryFiles();

  expect(listFiles('Caches')).toEqual([]);
});

test('keeps cache entries that belong to the system', async () => {
  writeFile('Caches/com.apple.metal/shaders', '');

  await deleteTemporaryFiles();

  expect(listFiles('Caches')).toEqual(['com.apple.metal']);
});
