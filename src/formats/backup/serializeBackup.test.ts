import { randomInt, randomLcg } from 'd3-random';
import { buildExperience, buildJournal } from '../../../test/builders';
import { createBackupText } from '../../../test/fixtures/backupFiles';
import { previewImport } from '../../../test/fixtures/importFiles';

const PASSPHRASE = 'twelve letters';

const getRandomCodePoint = randomInt.source(randomLcg(1))(0x4e00, 0x9fff);

/** Each experience takes about 30 kB. */
function buildLongJournal(experienceCount, createNotes = () => '語'.repeat(10_000)) {
  return buildJournal({
    experiences: Array.from({ length: experienceCount }, () =>
      buildExperience({ notes: createNotes() }),
    ),
  });
}

/** Returns text that compresses to about 20 kB. */
function createRandomNotes() {
  return String.fromCharCode(...Array.from({ length: 10_000 }, getRandomCodePoint));
}

describe('an encrypted backup of several chunks', () => {
  const journal = buildLongJournal(30, createRandomNotes);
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

test('a plain backup of over 50 MB opens', async () => {
  const { newCounts } = await previewImport(await createBackupText(buildLongJournal(1750), null));
  expect(newCounts.experiences).toBe(1750);
});

test('3 MB of repeated text take under 100 kB in an encrypted backup', async () => {
  expect((await createBackupText(buildLongJournal(100), PASSPHRASE)).length).toBeLessThan(100_000);
});

test('rejects a journal of over 200 MB, counting bytes, before encryption begins', async () => {
  const onProgress = jest.fn();
  await expect(createBackupText(buildLongJournal(7000), PASSPHRASE, onProgress)).rejects.toThrow(
    'larger than 200 MB',
  );
  expect(onProgress).not.toHaveBeenCalled();
});
