// The native modules of the picker and the file library, after their Kotlin and Swift sources. They
// work on a temporary directory.

import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { NativeModules, Platform } from 'react-native';

const EMPTY_COPY_ERROR = 'No data was copied to the destination file';

const isAndroid = Platform.OS === 'android';
const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'journal files '));

/** `location` is a URI, an absolute path, or a path relative to the temporary directory. */
function toPath(location) {
  return location.includes('://')
    ? decodeURIComponent(new URL(location).pathname)
    : path.resolve(rootDirectory, location);
}

function toFileUri(location) {
  return pathToFileURL(toPath(location)).href;
}

function toContentUri(location) {
  return toFileUri(location).replace('file://', 'content://documents');
}

export function writeFile(location, content, encoding) {
  fs.mkdirSync(path.dirname(toPath(location)), { recursive: true });
  // From Android 10, writing to a document does not truncate it.
  const flag = location.startsWith('content:') ? 'r+' : 'w';
  fs.writeFileSync(toPath(location), content, { encoding, flag });
}

export function readFile(location, encoding) {
  return fs.readFileSync(toPath(location), encoding);
}

export function listFiles(location) {
  return fs.readdirSync(toPath(location));
}

/** Stands for the user in a system picker. It resolves to the path of the chosen file. */
export const choosePath = jest.fn();

export const PICKER_CANCELLATION = { code: 'OPERATION_CANCELED' };

export const fileAccessModule = {
  getConstants: () => ({ CacheDir: toPath('Caches'), DocumentDir: toPath('Documents') }),
  cp: async (source, target) => writeFile(target, readFile(source)),
  ls: async (location) => listFiles(location),
  mkdir: async (location) => fs.mkdirSync(toPath(location)),
  async readFileChunk(location, offset, length, encoding) {
    const bytes = readFile(location).subarray(offset, offset + length);
    return (isAndroid ? Buffer.concat([bytes], length) : bytes).toString(encoding);
  },
  stat: async (location) => fs.statSync(toPath(location)),
  unlink: async (location) => fs.rmSync(toPath(location), { recursive: true }),
  writeFile: async (location, content, encoding) => writeFile(location, content, encoding),
};

async function keepLocalCopy({ files: [{ uri, fileName }] }) {
  const localUri = toFileUri(`Caches/3F2504E0-4F89-41D3-9A0C-0305E82C3301/${fileName}`);
  const bytes = readFile(uri);
  writeFile(localUri, bytes);
  return isAndroid && bytes.length === 0
    ? [{ status: 'error', copyError: EMPTY_COPY_ERROR }]
    : [{ status: 'success', localUri }];
}

function describeFile(uri) {
  return { uri, name: path.basename(uri), size: readFile(uri).length };
}

const iosPickerModule = {
  keepLocalCopy,
  async pick() {
    const chosenPath = await choosePath();
    const uri = toFileUri(`tmp/app.experiencejournal-Inbox/${path.basename(chosenPath)}`);
    writeFile(uri, readFile(chosenPath));
    return [describeFile(uri)];
  },
  async writeDocuments({ sourceUris: [sourceUri] }) {
    const uri = toFileUri(await choosePath(path.basename(toPath(sourceUri))));
    writeFile(uri, readFile(sourceUri));
    return [{ uri, error: null }];
  },
};

const androidPickerModule = {
  keepLocalCopy,
  pick: async () => [describeFile(toContentUri(await choosePath()))],
  async saveDocument({ sourceUris: [sourceUri], fileName }) {
    const uri = toContentUri(await choosePath(fileName));
    fs.appendFileSync(toPath(uri), '');
    return { uri, sourceUri };
  },
  async writeDocuments({ uri, sourceUri }) {
    const bytes = readFile(sourceUri);
    writeFile(uri, bytes);
    return [{ uri, error: bytes.length === 0 ? EMPTY_COPY_ERROR : null }];
  },
};

export const pickerModule = isAndroid ? androidPickerModule : iosPickerModule;

NativeModules.FileAccess = fileAccessModule;
NativeModules.RNDocumentPicker = pickerModule;

beforeEach(() => {
  fs.rmSync(rootDirectory, { recursive: true });
  for (const directory of ['Caches', 'Download', 'tmp']) {
    fs.mkdirSync(toPath(directory), { recursive: true });
  }
  choosePath.mockReset().mockImplementation(async (proposedName) => `Download/${proposedName}`);
});

afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));
