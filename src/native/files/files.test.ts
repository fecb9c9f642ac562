import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { StorageError } from '../../lib/storageError';
import { pickFile } from './pickFile';
import { saveFile } from './saveFile';
import { deleteTemporaryFiles } from './temporaryFiles';

jest.mock('react-native', () => ({
  Platform: { OS: 'android', select: ({ android }) => android },
  TurboModuleRegistry: { getEnforcing: () => ({}) },
}));
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('@react-native-documents/picker'),
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
// Node has its own `crypto.getRandomValues`.
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-file-access', () => ({
  Dirs: {},
  FileSystem: {},
  Util: jest.requireActual('react-native-file-access/util').Util,
}));

const ORIGINAL_PATH = 'Download/history.json';
const INBOX_PATH = 'tmp/app.experiencejournal-Inbox/history.json';
const COPY_PATH = 'Caches/3F2504E0-4F89-41D3-9A0C-0305E82C3301/import';

let rootDirectory;

function resolvePath(relativePath) {
  return path.join(rootDirectory, relativePath);
}

/** Returns the URI of the new file. */
function createFile(relativePath, content) {
  fs.mkdirSync(path.dirname(resolvePath(relativePath)), { recursive: true });
  fs.writeFileSync(resolvePath(relativePath), content);
  return pathToFileURL(resolvePath(relativePath)).href;
}

function mockPickedFile({ content, filePath = ORIGINAL_PATH, copyError }) {
  const size = content.length;
  pick.mockResolvedValue([{ uri: createFile(filePath, content), name: 'history.json', size }]);
  keepLocalCopy.mockImplementation(async () => {
    const localUri = createFile(COPY_PATH, content);
    return [copyError ? { status: 'error', copyError } : { status: 'success', localUri }];
  });
}

// The file library is backed by a real temporary directory.
beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'journal files '));
  fs.mkdirSync(resolvePath('Caches'));
  fs.mkdirSync(resolvePath('tmp'));

  const toPath = (uri) => (uri.startsWith('file://') ? fileURLToPath(uri) : uri);
  Object.assign(Dirs, { CacheDir: resolvePath('Caches'), DocumentDir: resolvePath('Documents') });
  Object.assign(FileSystem, {
    ls: (uri) => fs.promises.readdir(toPath(uri)),
    mkdir: (uri) => fs.promises.mkdir(toPath(uri)),
    // As on Android, the result always has `length` bytes.
    readFileChunk: jest.fn(async (uri, offset, length, encoding) =>
      Buffer.concat([fs.readFileSync(toPath(uri)).subarray(offset)], length).toString(encoding),
    ),
    stat: (uri) => fs.promises.stat(toPath(uri)),
    unlink: (uri) => fs.promises.rm(toPath(uri), { recursive: true }),
    writeFile: jest.fn((uri, text, encoding) => fs.promises.writeFile(toPath(uri), text, encoding)),
  });
});

afterEach(() => {
  fs.rmSync(rootDirectory, { recursive: true });
});

describe('pickFile', () => {
  function readPickedRange(start = 0, end = 10) {
    return pickFile(async (file) => (await file.openSource()).readRange(start, end));
  }

  test('reads the exact bytes of a range', async () => {
    mockPickedFile({ content: Uint8Array.of(1, 0, 0xb5, 0xff, 2) });

    expect(await readPickedRange(1, 4)).toEqual(Uint8Array.of(0, 0xb5, 0xff));
  });

  test('leaves out the part of a range that is past the end', async () => {
    mockPickedFile({ content: Uint8Array.of(1, 2, 3) });

    expect(await readPickedRange(2, 10)).toEqual(Uint8Array.of(3));
  });

  test.each([
    ['ios', undefined],
    ['android', 'No data was copied to the destination file'],
  ])('reads zero bytes from an empty file on %s', async (platform, copyError) => {
    Platform.OS = platform;
    mockPickedFile({ content: '', copyError });

    expect(await readPickedRange()).toEqual(new Uint8Array(0));
  });

  test('resolves to null when the picker is canceled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await readPickedRange()).toBeNull();
  });

  test('rejects any other picker error as a storage error', async () => {
    pick.mockRejectedValue({ code: 'ASYNC_OP_IN_PROGRESS' });

    await expect(readPickedRange()).rejects.toBeInstanceOf(StorageError);
  });

  test('reports the size of a file without copying it', async () => {
    mockPickedFile({ content: '1234' });

    expect(await pickFile(async (file) => file.reportedByteCount)).toBe(4);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test("keeps the user's original", async () => {
    mockPickedFile({ content: '{}' });

    await readPickedRange();

    expect(fs.readFileSync(resolvePath(ORIGINAL_PATH), 'utf8')).toBe('{}');
  });

  test('deletes the copy after reading it', async () => {
    mockPickedFile({ content: '{}' });

    await readPickedRange();

    expect(fs.readdirSync(Dirs.CacheDir)).toEqual([]);
  });

  test('deletes the partial copy when copying fails', async () => {
    mockPickedFile({ content: '{', copyError: 'ENOSPC' });

    await expect(readPickedRange()).rejects.toBeInstanceOf(StorageError);
    expect(fs.readdirSync(Dirs.CacheDir)).toEqual([]);
  });

  test('deletes the copy when reading fails', async () => {
    mockPickedFile({ content: '{}' });
    FileSystem.readFileChunk.mockRejectedValue(new Error('EIO'));

    await expect(readPickedRange()).rejects.toBeInstanceOf(StorageError);
    expect(fs.readdirSync(Dirs.CacheDir)).toEqual([]);
  });

  test('deletes the iOS Inbox copy of a file that is never opened', async () => {
    Platform.OS = 'ios';
    mockPickedFile({ content: '1234', filePath: INBOX_PATH });

    await pickFile(async (file) => file.name);

    expect(fs.existsSync(resolvePath(INBOX_PATH))).toBe(false);
  });
});

describe('saveFile', () => {
  const file = { name: 'doses #1.csv', mimeType: 'text/csv', content: '\uFEFF100 µg' };

  test('gives the picker a UTF-8 file that has the final name', async () => {
    saveDocuments.mockImplementation(async ({ sourceUris }) => {
      const sourcePath = fileURLToPath(sourceUris[0]);
      fs.copyFileSync(sourcePath, resolvePath(path.basename(sourcePath)));
      return [{ error: null }];
    });

    await saveFile(file);

    expect(fs.readFileSync(resolvePath('doses #1.csv'), 'utf8')).toBe('\uFEFF100 µg');
  });

  test('gives the picker the exact bytes', async () => {
    saveDocuments.mockImplementation(async ({ sourceUris }) => {
      fs.copyFileSync(fileURLToPath(sourceUris[0]), resolvePath('saved.pdf'));
      return [{ error: null }];
    });

    await saveFile({ ...file, content: Uint8Array.of(0x25, 0, 0xb5, 0xff) });

    expect([...fs.readFileSync(resolvePath('saved.pdf'))]).toEqual([0x25, 0, 0xb5, 0xff]);
  });

  test('deletes the source file after saving', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);

    expect(await saveFile(file)).toBe('saved');
    expect(fs.readdirSync(Dirs.CacheDir)).toEqual([]);
  });

  test('deletes the source file when the picker is canceled', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await saveFile(file)).toBe('canceled');
    expect(fs.readdirSync(Dirs.CacheDir)).toEqual([]);
  });

  test('rejects when the picker resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);

    await expect(saveFile(file)).rejects.toThrow(
      'saveDocuments failed for doses #1.csv: No output stream',
    );
  });

  test('deletes the temporary directory when writing fails', async () => {
    FileSystem.writeFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(saveFile(file)).rejects.toThrow('ENOSPC');
    expect(fs.readdirSync(Dirs.CacheDir)).toEqual([]);
  });
});

describe('deleteTemporaryFiles', () => {
  test.each([COPY_PATH, INBOX_PATH])('deletes the leftover %s', async (filePath) => {
    Platform.OS = 'ios';
    createFile(filePath, '{}');

    await deleteTemporaryFiles();

    expect(fs.existsSync(resolvePath(filePath))).toBe(false);
  });

  test('deletes the source file of a save that never finished', async () => {
    await new Promise((onPickerOpen) => {
      saveDocuments.mockImplementation(() => new Promise(() => onPickerOpen()));
      saveFile({ name: 'backup.json', mimeType: 'application/json', content: '{}' });
    });

    await deleteTemporaryFiles();

    expect(fs.readdirSync(Dirs.CacheDir)).toEqual([]);
  });

  test('keeps cache entries that belong to the system', async () => {
    createFile('Caches/com.apple.metal/shaders', '');

    await deleteTemporaryFiles();

    expect(fs.readdirSync(Dirs.CacheDir)).toEqual(['com.apple.metal']);
  });
});
