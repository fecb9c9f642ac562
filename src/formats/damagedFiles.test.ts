import fc from 'fast-check';
import { z } from 'zod';
import { FIXTURE_PASSPHRASE, readBackupFixture } from '../../test/fixtures/backupFiles';
import {
  buildDaylioArchive,
  encodeDaylioPayload,
  previewImport,
  readImportFixture,
  toFileBytes,
} from '../../test/fixtures/importFiles';
import { customSubstanceSchema } from '../domain/schemas/customSubstance';
import { experienceSchema } from '../domain/schemas/experience';
import { moodEntrySchema } from '../domain/schemas/moodEntry';
import { UserFacingError } from '../lib/userFacingError';

const SAMPLE_OPTIONS = { seed: 20270108, numRuns: 60 };

const JSON_FIXTURE_NAMES = [
  'import-file.json',
  'journal-flat.json',
  'journal-legacy.json',
  'journal-modern.json',
  'daylio-backup.json',
  'pixels.json',
  'pixy.json',
];

const JSON_FILES = [
  ...JSON_FIXTURE_NAMES.map((name) => [name, readImportFixture(name)]),
  ['a backup', toFileBytes(readBackupFixture('version-1-plain.json'))],
  ['an encrypted backup', toFileBytes(readBackupFixture('low-work-factor.json'))],
];

const ALL_FILES = [
  ...JSON_FILES,
  ['daylio.csv', readImportFixture('daylio.csv')],
  ['spreadsheet.csv', readImportFixture('spreadsheet.csv')],
  ['typed-cells.csv', readImportFixture('spreadsheets/typed-cells.csv')],
  ['no-header.csv', readImportFixture('spreadsheets/no-header.csv')],
  ['moods.csv', readImportFixture('moods.csv')],
  ['a Daylio archive', buildDaylioArchive(readImportFixture('daylio-backup.json'))],
  ['a Daylio payload', encodeDaylioPayload(readImportFixture('daylio-backup.json'))],
];

const REPLACEMENT_VALUES = [
  ...[undefined, null, true, [], [null], {}],
  ...[0, 1, -1, 0.5, 1e-320, 9e15, -9e15, 1e308],
  ...['', ' ', '__proto__', '0000-00-00', '9999-12-31T23:59:59-12:00', '<b '.repeat(20_000)],
];

const recordsSchema = z.object({
  experiences: z.array(experienceSchema),
  moodEntries: z.array(moodEntrySchema),
  customSubstances: z.array(customSubstanceSchema),
});

/** Returns the errors of the files that give neither valid records nor a `UserFacingError`. */
async function collectUnexpectedErrors(fileArbitrary) {
  const results = await Promise.allSettled(
    fc
      .sample(fileArbitrary, SAMPLE_OPTIONS)
      .map(async (content) =>
        recordsSchema.parse(await previewImport(content, { passphrase: FIXTURE_PASSPHRASE })),
      ),
  );
  return results.filter(
    ({ status, reason }) => status === 'rejected' && !(reason instanceof UserFacingError),
  );
}

/** Returns an arbitrary of `json` in which about one value in twenty is replaced. */
function createMutationArbitrary(json) {
  if (typeof json !== 'object' || json === null) {
    return fc.constant(json);
  }
  const mutateChild = (child) =>
    fc.oneof(
      { weight: 19, arbitrary: createMutationArbitrary(child) },
      { weight: 1, arbitrary: fc.constantFrom(...REPLACEMENT_VALUES) },
    );
  return Array.isArray(json)
    ? fc.tuple(...json.map(mutateChild))
    : fc.record(
        Object.fromEntries(Object.entries(json).map(([key, child]) => [key, mutateChild(child)])),
      );
}

describe('gives valid records or a UserFacingError', () => {
  test.each(ALL_FILES)('for %s, truncated', async (_name, bytes) => {
    const files = fc.nat(bytes.length).map((length) => bytes.slice(0, length));
    expect(await collectUnexpectedErrors(files)).toEqual([]);
  });

  test.each(ALL_FILES)('for %s with a changed byte', async (_name, bytes) => {
    const files = fc
      .tuple(fc.nat(bytes.length - 1), fc.nat(255))
      .map(([index, byte]) => bytes.with(index, byte));
    expect(await collectUnexpectedErrors(files)).toEqual([]);
  });

  test.each(JSON_FILES)('for %s with replaced values', async (_name, bytes) => {
    const files = createMutationArbitrary(JSON.parse(new TextDecoder().decode(bytes)));
    expect(await collectUnexpectedErrors(files)).toEqual([]);
  });
});
