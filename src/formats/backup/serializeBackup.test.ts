import { buildExperience, buildJournal } from '../../../test/builders';
import { createBackupText } from '../../../test/fixtures/backupFiles';
import { previewImport } from '../../../test/fixtures/importFiles';

const PASSPHRASE = 'twelve letters';

/** Each experience takes about 30 kB, so chunks end inside a character. */
function buildLongJournal(experienceCount) {
  const notes = '語'.repeat(10_000);
  return buildJournal({
    experiences: Array.from({ length: experienceCount }, () => buildExperience({ notes })),
  });
}

describe('an encrypted backup of several chunks', () => {
  const journal = buildLongJournal(20);
  const fractions = [];
  let text;

  beforeAll(async () => {
    text = await createBackupText(journal, PASSPHRASE, (fraction) => fractions.push(fraction));
  });

  test('opens to the same experiences', async () => {
    const { experiences } = await previewImport(text, { passphrase: PASSPHRASE });
    expect(experiences).toEqual(journal.experiences);
  });

  test('holds only key parameters and three chunks', () => {
    const hex = expect.stringMatching(/^[\da-f]+$/);
    const chunk = expect.stringMatching(/^[\w+/]+=*$/);
    expect(JSON.parse(text)).toEqual({
      format: 'journal-backup',
      version: 2,
      encryptedJournal: {
        scrypt: { workFactor: 15, salt: hex, keyCheck: hex, checksum: hex },
        chunks: [chunk, chunk, chunk],
      },
    });
  });

  test('reports progress that only rises', () => {
    expect(fractions.filter((fraction, index) => fraction < fractions[index - 1])).toEqual([]);
    expect(fractions.at(-1)).toBe(1);
  });
});

test('rejects a backup that is too large to restore, counting bytes', async () => {
  await expect(createBackupText(buildLongJournal(1750), null)).rejects.toThrow('larger than 50 MB');
});

test('rejects a backup that only its encryption makes too large, before it begins', async () => {
  const onProgress = jest.fn();
  await expect(createBackupText(buildLongJournal(1300), PASSPHRASE, onProgress)).rejects.toThrow(
    'larger than 50 MB',
  );
  expect(onProgress).not.toHaveBeenCalled();
});
