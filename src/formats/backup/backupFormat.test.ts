import { FIXTURE_PASSPHRASE, readBackupFixture } from '../../../test/fixtures/backupFiles';
import { previewImport } from '../../../test/fixtures/importFiles';
import { PassphraseRequiredError, WrongPassphraseError } from './backupErrors';

// Every later release must open the version 1 fixtures. Never regenerate them.
const VERSION_1_CHANGE = {
  savedRecords: {
    experiences: [
      {
        id: 'experience-1',
        title: 'Late shift',
        notes: 'Slept badly.\nCafé was closed ☕',
        rating: 4,
        isFavorite: true,
        createdAt: '2026-11-02T21:31:00+01:00',
        updatedAt: '2026-11-03T08:00:00+01:00',
        importedFrom: null,
        ingestions: [
          {
            id: 'ingestion-1',
            substanceRef: { kind: 'reference', id: 'caffeine' },
            substanceName: 'Caffeine',
            route: 'oral',
            dose: 120,
            unit: 'mg',
            customUnit: { name: 'cup', amountPerUnit: 80, count: 1.5 },
            isEstimate: true,
            time: '2026-11-02T21:30:00+01:00',
            note: 'Filter',
          },
          {
            id: 'ingestion-2',
            substanceRef: { kind: 'custom', id: 'substance-1' },
            substanceName: 'Vitamin B12',
            route: 'sublingual',
            dose: null,
            unit: 'µg',
            customUnit: null,
            isEstimate: false,
            time: '2026-11-02T23:45:00+01:00',
            note: '',
          },
        ],
        timedNotes: [
          { id: 'note-1', time: '2026-11-02T22:10:00+01:00', text: 'Alert.', intensity: 2 },
        ],
      },
    ],
    moodEntries: [
      {
        id: 'mood-1',
        date: '2026-12-03',
        mood: 2,
        tags: ['tired'],
        note: 'Short night.',
        updatedAt: '2026-12-03T20:00:00+01:00',
      },
    ],
    customSubstances: [
      {
        id: 'substance-1',
        name: 'Vitamin B12',
        defaultUnit: 'µg',
        group: null,
        totalDuration: { min: 1, max: 2, unit: 'hours' },
        createdAt: '2026-11-02T23:44:00+01:00',
      },
    ],
    substancePreferences: [
      {
        id: 'reference:caffeine',
        color: 'brown',
        customUnits: [{ id: 'unit-1', name: 'cup', amountPerUnit: 80, unit: 'mg' }],
      },
      { id: 'custom:substance-1', color: 'pink', customUnits: [] },
    ],
  },
  settings: {
    disclaimerAcceptedAt: '2026-11-01T09:00:00+01:00',
    streakExcluded: ['custom:substance-1'],
    soberSince: '2026-10-01',
    defaultUnit: 'g',
    appearance: 'system',
    weekStart: 'monday',
    lastBackupAt: '2026-12-27T10:00:00+01:00',
  },
};

describe('version 1', () => {
  test('opens an unencrypted backup', async () => {
    const { change } = await previewImport(readBackupFixture('version-1-plain.json'));
    expect(change).toMatchObject(VERSION_1_CHANGE);
  });

  test('opens an encrypted backup', async () => {
    const file = readBackupFixture('version-1-encrypted.json');
    const { change } = await previewImport(file, { passphrase: FIXTURE_PASSPHRASE });
    expect(change).toMatchObject(VERSION_1_CHANGE);
  });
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
    await expect(previewImport({ format: 'journal-backup', version: 2 })).rejects.toThrow(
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
