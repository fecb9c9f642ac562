import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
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

function mockPickedFile({ content, size = content.length, filePath = ORIGINAL_PATH, copyError }) {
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
    readFile: jest.fn((uri, encoding) => fs.promises.readFile(toPath(uri), encoding)),
    stat: (uri) => fs.promises.stat(toPath(uri)),
    unlink: (uri) => fs.promises.rm(toPath(uri), { recursive: true }),
    writeFile: jest.fn((uri, text, encoding) => fs.promises.writeFile(toPath(uri), text, encoding)),
  });
});

afterEach(() => {
  fs.rmSync(rootDirectory, { recursive: true });
});

describe('pickFile', () => {
  test('returns the exact bytes of a file at the size limit', async () => {
    mockPickedFile({ content: Uint8Array.of(0, 0xb5, 0xff) });

    expect(await pickFile(3)).toEqual({
      status: 'picked',
      name: 'history.json',
      bytes: Uint8Array.of(0, 0xb5, 0xff),
    });
  });

  test.each([
    ['ios', undefined],
    ['android', 'No data was copied to the destination file'],
  ])('returns zero bytes for an empty file on %s', async (platform, copyError) => {
    Platform.OS = platform;
    mockPickedFile({ content: '', copyError });

    expect(await pickFile(10)).toMatchObject({ status: 'picked', bytes: new Uint8Array(0) });
  });

  test('reports a canceled picker', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickFile(10)).toEqual({ status: 'canceled' });
  });

  test('rejects with any other picker error', async () => {
    pick.mockRejectedValue({ code: 'ASYNC_OP_IN_PROGRESS' });

    await expect(pickFile(10)).rejects.toEqual({ code: 'ASYNC_OP_IN_PROGRESS' });
  });

  test('rejects an oversized file without copying it', async () => {
    mockPickedFile({ content: '1234' });

    expect(await pickFile(3)).toEqual({ status: 'tooLarge', byteCount: 4 });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test.each([null, 0])('rejects an oversized file with a reported size of %s', async (size) => {
    mockPickedFile({ content: '1234', size });

    expect(await pickFile(3)).toEqual({ status: 'tooLarge', byteCount: 4 });
    expect(FileSystem.readFile).not.toHaveBeenCalled();
  });

  test("keeps the user's original", async () => {
    mockPickedFile({ content: '{}' });

    await pickFile(10);

    expect(fs.readFileSync(resolvePath(ORIGINAL_PATH), 'utf8')).toBe('{}');
  });

  test('deletes the copy after reading it', async () => {
    mockPickedFile({ content: '{}' });

    await pickFile(10);

    expect(fs.readdirSync(Dirs.CacheDir)).toEqual([]);
  });

  test('deletes the partial copy when copying fails', async () => {
    mockPickedFile({ content: '{', copyError: 'ENOSPC' });

    await expect(pickFile(10)).rejects.toThrow('keepLocalCopy failed: ENOSPC');
    expect(fs.readdirSync(Dirs.CacheDir)).toEqual([]);
  });

  test('deletes the copy when reading fails', async () => {
    mockPickedFile({ content: '{}' });
    FileSystem.readFile.mockRejectedValue(new Error('EIO'));

    await expect(pickFile(10)).rejects.toThrow('EIO');
    expect(fs.readdirSync(Dirs.CacheDir)).toEqual([]);
  });

  test('deletes the iOS Inbox copy of an oversized file', async () => {
    Platform.OS = 'ios';
    mockPickedFile({ content: '1234', filePath: INBOX_PATH });

    await pickFile(3);

    expect(fs.existsSync(resolvePath(INBOX_PATH))).toBe(false);
  });
});

describe('saveFile', () => {
  const file = { name: 'doses #1.csv', mimeType: 'text/csv', text: '\uFEFF100 µg' };

  test('gives the picker a UTF-8 file that has the final name', async () => {
    saveDocuments.mockImplementation(async ({ sourceUris }) => {
      const sourcePath = fileURLToPath(sourceUris[0]);
      fs.copyFileSync(sourcePath, resolvePath(path.basename(sourcePath)));
      return [{ error: null }];
    });

    await saveFile(file);

    expect(fs.readFileSync(resolvePath('doses #1.csv'), 'utf8')).toBe('\uFEFF100 µg');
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
      saveFile({ name: 'backup.json', mimeType: 'application/json', text: '{}' });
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
