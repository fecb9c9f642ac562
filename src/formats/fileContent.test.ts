import { strToU8, zipSync } from 'fflate';
import { encodeDaylioPayload, readImportFixture } from '../../test/fixtures/importFiles';
import { createByteSource } from '../lib/byteSource';
import { readFileContent } from './fileContent';

const MEGABYTE = 1024 * 1024;
/** Spans several chunks, each of which ends inside a character or a base64 group. */
const LONG_JSON = { note: 'é🚲a'.repeat(100_000) };

function buildArchive({ json = { dayEntries: [], version: 15 }, level = 6, members = {} } = {}) {
  const payload = encodeDaylioPayload(strToU8(JSON.stringify(json)));
  return zipSync({ ...members, 'backup.daylio': payload }, { level });
}

function readBytes(bytes, onProgress = () => {}) {
  return readFileContent(createByteSource(bytes), onProgress);
}

function setDeclaredSize(archive, byteCount) {
  const bytes = Buffer.from(archive);
  const uncompressedSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(byteCount, uncompressedSizeOffset);
  return bytes;
}

describe('an archive', () => {
  test.each([0, 6])('gives its payload at compression level %i', async (level) => {
    expect(await readBytes(buildArchive({ json: LONG_JSON, level }))).toEqual({
      kind: 'json',
      json: LONG_JSON,
    });
  });

  // Info-ZIP wrote it with `zip -fz`, with a deflated and a stored member before the payload.
  test('in the ZIP64 format gives its payload', async () => {
    expect(await readBytes(readImportFixture('zip64.daylio'))).toEqual(
      await readBytes(readImportFixture('daylio-backup.json')),
    );
  });

  test('with a 51 MB photo is read in under 100 kB', async () => {
    const members = { 'assets/photo.jpg': new Uint8Array(51 * MEGABYTE) };
    const source = createByteSource(buildArchive({ members, level: 0 }));
    const readRange = jest.spyOn(source, 'readRange');
    await readFileContent(source, () => {});
    const readByteCount = readRange.mock.calls.reduce((sum, [start, end]) => sum + end - start, 0);
    expect(readByteCount).toBeLessThan(100_000);
  });

  test('reports progress while its payload is decoded', async () => {
    const onProgress = jest.fn();
    await readBytes(buildArchive({ json: LONG_JSON }), onProgress);
    expect(onProgress.mock.calls.map(([fraction]) => Math.round(fraction * 100))).toEqual([
      50, 69, 87, 100,
    ]);
  });

  test('is rejected by its declared size, before it is expanded', async () => {
    await expect(readBytes(setDeclaredSize(buildArchive(), 50 * MEGABYTE + 1))).rejects.toThrow(
      'unpack to more than 50 MB',
    );
  });

  test('is rejected as damaged if it understates its size', async () => {
    await expect(readBytes(setDeclaredSize(buildArchive(), 10))).rejects.toThrow(
      'cut off or damaged',
    );
  });
});

test.each([
  [50 * MEGABYTE + 1, 'larger than 50 MB'],
  [2048 * MEGABYTE, 'The limit is 2 GB'],
])('rejects a file of %i bytes by its size', async (byteCount, message) => {
  const source = { ...createByteSource(strToU8('Date')), byteCount };
  await expect(readFileContent(source, () => {})).rejects.toThrow(message);
});
