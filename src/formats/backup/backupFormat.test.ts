import { FIXTURE_PASSPHRASE, readBackupFixture } from '../../../test/fixtures/backupFiles';
import { previewImport } from '../../../test/fixtures/importFiles';
import { indexLogs } from '../../domain/revisions/revisionLogs';
import { PassphraseRequiredError, WrongPassphraseError } from './backupErrors';

// Every later release must open these fixtures. Never regenerate them.
// `toMatchObject` accepts an added field, and fails on a lost or changed value.
describe.each(['version-1', 'version-1-complete', 'version-2'])('%s', (fixtureName) => {
  const { settings, revisionShards, ...records } = readBackupFixture(
    `${fixtureName}-plain.json`,
  ).journal;

  test.each(['plain', 'encrypted'])('restores every value of the %s backup', async (variant) => {
    const file = readBackupFixture(`${fixtureName}-${variant}.json`);
    const { change } = await previewImport(file, { passphrase: FIXTURE_PASSPHRASE });
    expect(change).toMatchObject({
      savedRecords: records,
      settings: { ...settings, referenceVersion: expect.any(String) },
    });
  });
});

test('a backup of version 2 restores every revision log, in any order', async () => {
  const file = readBackupFixture('version-2-plain.json');
  const { change } = await previewImport(file);
  expect(indexLogs(change.savedRecords.revisionShards)).toEqual(
    indexLogs(file.journal.revisionShards),
  );
});

describe('an encrypted backup', () => {
  const file = readBackupFixture('low-work-factor.json');
  const { scrypt, chunks } = file.encryptedJournal;

  test('asks for its passphrase', async () => {
    await expect(previewImport(file)).rejects.toThrow(PassphraseRequiredError);
  });

  test('rejects a wrong passphrase', async () => {
    const plan = previewImport(file, { passphrase: 'cafe lantern river' });
    await expect(plan).rejects.toThrow(WrongPassphraseError);
  });

  test('accepts its passphrase with a combining accent', async () => {
    const plan = await previewImport(file, { passphrase: 'cafe\u0301 lantern river' });
    expect(plan.newCounts.experiences).toBe(1);
  });

  test.each([
    ['a changed salt', { scrypt: { ...scrypt, salt: '0'.repeat(32) } }],
    ['a changed key check', { scrypt: { ...scrypt, keyCheck: '0'.repeat(32) } }],
    ['a changed work factor', { scrypt: { ...scrypt, workFactor: 5 } }],
    ['a changed chunk', { chunks: [`AAAA${chunks[0].slice(4)}`] }],
    ['a chunk that is not base64', { chunks: ['?'] }],
    ['a repeated chunk', { chunks: [chunks[0], chunks[0]] }],
    ['no chunk', { chunks: [] }],
  ])('is reported as damaged with %s', async (_description, changedFields) => {
    const damagedFile = { ...file, encryptedJournal: { scrypt, chunks, ...changedFields } };
    const plan = previewImport(damagedFile, { passphrase: FIXTURE_PASSPHRASE });
    await expect(plan).rejects.toThrow('This backup is damaged');
  });

  test('is rejected with a work factor above 18', async () => {
    const encryptedJournal = { scrypt: { ...scrypt, workFactor: 19 }, chunks };
    await expect(previewImport({ ...file, encryptedJournal })).rejects.toThrow(
      '“encryptedJournal.scrypt.workFactor” can’t be read',
    );
  });
});

describe('rejections', () => {
  const file = readBackupFixture('version-1-plain.json');
  const [experience] = file.journal.experiences;

  test('asks for an update when the version is newer, whatever else the file holds', async () => {
    await expect(previewImport({ format: 'journal-backup', version: 3 })).rejects.toThrow(
      'A newer version of the app made this backup.',
    );
  });

  test.each([
    [
      { experiences: [{ ...experience, rating: 9 }] },
      '“journal.experiences.0.rating” can’t be read',
    ],
    [{ settings: null }, '“journal.settings” can’t be read'],
    [{ experiences: [experience, experience] }, 'two records have the ID “experience-1”'],
  ])('names the first problem of a damaged journal (%#)', async (changedFields, message) => {
    const journal = { ...file.journal, ...changedFields };
    await expect(previewImport({ ...file, journal })).rejects.toThrow(message);
  });
});
