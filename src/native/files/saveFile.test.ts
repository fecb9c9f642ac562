import { emitAppState } from '../../../test/nativeModules/appState';
import {
  choosePath,
  fileAccessModule,
  listFiles,
  PICKER_CANCELLATION,
  pickerModule,
  readFile,
} from '../../../test/nativeModules/files';
import { saveFile } from './saveFile';

const FILE = { name: 'doses #1.csv', mimeType: 'text/csv', content: '\uFEFF100 µg' };

describe.each([
  ['without a PIN', undefined],
  ['with a PIN', () => {}],
])('%s', (_, assertUnlocked) => {
  test('saves text as UTF-8 under the name of the file', async () => {
    await saveFile(FILE, assertUnlocked);

    expect(readFile('Download/doses #1.csv', 'utf8')).toBe('\uFEFF100 µg');
  });

  test('saves the exact bytes', async () => {
    await saveFile({ ...FILE, content: Uint8Array.of(0x25, 0, 0xb5, 0xff) }, assertUnlocked);

    expect([...readFile('Download/doses #1.csv')]).toEqual([0x25, 0, 0xb5, 0xff]);
  });

  test('deletes the source file after saving', async () => {
    expect(await saveFile(FILE, assertUnlocked)).toBe('saved');
    expect(listFiles('Caches')).toEqual([]);
  });
});

test('deletes the source file when the picker is canceled', async () => {
  choosePath.mockRejectedValue(PICKER_CANCELLATION);

  expect(await saveFile(FILE)).toBe('canceled');
  expect(listFiles('Caches')).toEqual([]);
});

test('rejects when the picker resolves with an error', async () => {
  jest.spyOn(pickerModule, 'writeDocuments').mockResolvedValueOnce([{ error: 'No output stream' }]);

  await expect(saveFile(FILE)).rejects.toThrow('saveDocuments failed: No output stream');
});

test('deletes the temporary directory when writing fails', async () => {
  jest.spyOn(fileAccessModule, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(saveFile(FILE)).rejects.toThrow('ENOSPC');
  expect(listFiles('Caches')).toEqual([]);
});

test('opens no picker when the app is in the background and locks on return', async () => {
  const assertUnlocked = jest.fn();
  emitAppState('background');
  const result = saveFile(FILE, assertUnlocked);
  await jest.runAllTimersAsync();

  assertUnlocked.mockImplementation(() => {
    throw new Error('Locked');
  });
  emitAppState('active');

  await expect(result).rejects.toThrow('Locked');
  expect(choosePath).not.toHaveBeenCalled();
});
