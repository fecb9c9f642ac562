import {
  choosePath,
  fileAccessModule,
  listFiles,
  PICKER_CANCELLATION,
  pickerModule,
  readFile,
  writeFile,
} from '../../../test/nativeModules/files';
import { readAllBytes } from '../../lib/byteSource';
import { StorageError } from '../../lib/storageError';
import { pickFile } from './pickFile';

// A chunked read yields through a timer.
jest.useRealTimers();

function chooseFile(content) {
  writeFile('Download/history.json', content);
  choosePath.mockResolvedValue('Download/history.json');
}

function readPickedRange(start = 0, end = 10) {
  return pickFile(async (file) => (await file.openSource()).readRange(start, end));
}

test('reads the exact bytes of a range', async () => {
  chooseFile(Uint8Array.of(1, 0, 0xb5, 0xff, 2));

  expect(await readPickedRange(1, 4)).toEqual(Uint8Array.of(0, 0xb5, 0xff));
});

test('leaves out the part of a range that is past the end', async () => {
  chooseFile(Uint8Array.of(1, 2, 3));

  expect(await readPickedRange(2, 10)).toEqual(Uint8Array.of(3));
});

test('reads zero bytes from an empty file', async () => {
  chooseFile('');

  expect(await readPickedRange()).toEqual(new Uint8Array(0));
});

test('reports progress after each 256 KiB of a 1 MiB file', async () => {
  chooseFile(new Uint8Array(1024 * 1024));
  const onProgress = jest.fn();

  await pickFile(async (file) => readAllBytes(await file.openSource(), onProgress));

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test('resolves to null when the picker is canceled', async () => {
  choosePath.mockRejectedValue(PICKER_CANCELLATION);

  expect(await readPickedRange()).toBeNull();
});

test('rejects any other picker error as a storage error', async () => {
  choosePath.mockRejectedValue({ code: 'ASYNC_OP_IN_PROGRESS' });

  await expect(readPickedRange()).rejects.toBeInstanceOf(StorageError);
});

test('reports the size of a file without copying it', async () => {
  chooseFile('1234');

  expect(await pickFile(async (file) => [file.reportedByteCount, listFiles('Caches')])).toEqual([
    4,
    [],
  ]);
});

test("keeps the user's original", async () => {
  chooseFile('{}');

  await readPickedRange();

  expect(readFile('Download/history.json', 'utf8')).toBe('{}');
});

test('deletes the copy after reading it', async () => {
  chooseFile('{}');

  await readPickedRange();

  expect(listFiles('Caches')).toEqual([]);
});

test('rejects a failed copy as a storage error', async () => {
  chooseFile('{}');
  jest
    .spyOn(pickerModule, 'keepLocalCopy')
    .mockResolvedValueOnce([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(readPickedRange()).rejects.toBeInstanceOf(StorageError);
});

test('deletes the copy when reading fails', async () => {
  chooseFile('{}');
  jest.spyOn(fileAccessModule, 'readFileChunk').mockRejectedValueOnce(new Error('EIO'));

  await expect(readPickedRange()).rejects.toBeInstanceOf(StorageError);
  expect(listFiles('Caches')).toEqual([]);
});
