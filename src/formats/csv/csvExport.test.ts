import fc from 'fast-check';
import {
  buildDailyLog,
  buildExperience,
  buildMoodEntry,
  buildSnapshot,
} from '../../../test/builders';
import { previewImport } from '../../../test/fixtures/importFiles';
import { journalArbitrary } from '../../../test/fixtures/journalArbitrary';
import { serializeIngestionCsv } from './ingestionCsvExport';
import { serializeMoodCsv } from './moodCsvExport';

const DEFAULT_OPTIONS = { includesPrivateText: false, usesDecimalComma: false, onProgress() {} };
const PRIVATE_OPTIONS = { ...DEFAULT_OPTIONS, includesPrivateText: true };

function exportExperience(experience, options = DEFAULT_OPTIONS) {
  const snapshot = buildSnapshot({ experiences: [experience] });
  return serializeIngestionCsv(snapshot.ingestions, snapshot, options);
}

function exportIngestion(ingestion, options) {
  return exportExperience(buildExperience({ id: 'e1', ingestions: [ingestion] }), options);
}

describe('ingestions', () => {
  test('writes a byte order mark, and no title or note by default', async () => {
    expect(
      await exportIngestion({ substance: 'LSD', dose: 12.5, unit: 'µg', note: 'Secret' }),
    ).toBe(
      '\uFEFF"Date","Time","Substance","Dose","Unit","Route","Estimate","Custom unit","Custom unit count","Custom unit amount","Time zone","Experience ID"\n' +
        '"2027-01-08","21:41","LSD","12.5","µg","oral","no","","","","UTC+01:00","e1"\n',
    );
  });

  test('writes the date, time and offset at which an ingestion was logged', async () => {
    const text = await exportIngestion({ time: '2027-01-01T21:00:00-05:00' });
    expect(text).toMatch(/^"2027-01-01","21:00",.*"UTC-05:00"/m);
  });

  test('starts with the journal date when the day starts at 05:00', async () => {
    const snapshot = buildSnapshot({
      experiences: [buildExperience({ ingestions: [{ time: '2027-01-02T01:00:00+01:00' }] })],
      settings: { dayStartHour: 5 },
    });
    expect(await serializeIngestionCsv(snapshot.ingestions, snapshot, DEFAULT_OPTIONS)).toMatch(
      /"Journal date","Date","Time",.*\n"2027-01-01","2027-01-02","01:00"/,
    );
  });

  describe('of an entry with an own name', () => {
    const journal = {
      experiences: [buildExperience({ ingestions: [{ substance: 'Lisdexamfetamine' }] })],
      substancePreferences: [
        { id: 'reference:lisdexamfetamine', name: 'Morning pill', color: 'red', customUnits: [] },
      ],
    };
    const snapshot = buildSnapshot(journal);

    test('have the generic name beside it', async () => {
      expect(await serializeIngestionCsv(snapshot.ingestions, snapshot, DEFAULT_OPTIONS)).toMatch(
        /"Substance","Own name",.*\n.*"Lisdexamfetamine","Morning pill"/,
      );
    });

    test('import into another journal as that entry', async () => {
      const text = await serializeIngestionCsv(snapshot.ingestions, snapshot, DEFAULT_OPTIONS);
      expect((await previewImport(text)).ingestions).toMatchObject([
        { substanceRef: { id: 'lisdexamfetamine' }, note: '' },
      ]);
    });
  });

  test('uses semicolons with a decimal comma', async () => {
    const text = await exportIngestion(
      { dose: 2.5 },
      { ...DEFAULT_OPTIONS, usesDecimalComma: true },
    );
    expect(text).toContain('"Caffeine";"2,5";"mg"');
  });

  test('names the ingredient that a dose measures', async () => {
    const ingestion = { substance: 'Alcohol', unit: 'g', doseBasis: 'ethanol' };
    expect(await exportIngestion(ingestion)).toContain('"g ethanol"');
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tA', '\rA', '=1+\n1', ' =1'])(
    'keeps the note %j as text',
    async (note) => {
      expect(await exportIngestion({ note }, PRIVATE_OPTIONS)).toContain(`"'${note}"`);
    },
  );

  test('imports back with the same text, doses and times', async () => {
    // A cell that holds only whitespace is an empty cell.
    const clearBlank = (text) => (text.trim() === '' ? '' : text);
    const getExportedFields = ({ title, notes, ingestions }) => ({
      title: clearBlank(title),
      notes: clearBlank(notes),
      ingestions: ingestions
        .map(({ id, substanceRef, time, ...fields }) => ({
          ...fields,
          note: clearBlank(fields.note),
          timeMs: Date.parse(time),
        }))
        .sort((first, second) => first.timeMs - second.timeMs),
    });
    const experienceArbitrary = journalArbitrary
      .map(({ experiences }) => experiences.find(({ kind }) => kind !== 'dailyLog'))
      .filter(Boolean);
    const property = fc.asyncProperty(
      experienceArbitrary,
      fc.boolean(),
      async (experience, usesDecimalComma) => {
        const text = await exportExperience(experience, { ...PRIVATE_OPTIONS, usesDecimalComma });
        const { experiences } = await previewImport(text);
        expect(experiences.map(getExportedFields)).toEqual([getExportedFields(experience)]);
      },
    );
    await fc.assert(property, { seed: 20270108, numRuns: 100 });
  });
});

describe('a daily log', () => {
  const log = buildDailyLog([{ substance: 'Sertraline', time: '2027-01-07T08:00:00+01:00' }, {}]);

  test('is identified by its date', async () => {
    expect((await exportExperience(log)).match(/daily-log[^"]*/g)).toEqual([
      'daily-log-2027-01-07',
      'daily-log-2027-01-08',
    ]);
  });

  test('imports back as logs, which are not counted as experiences', async () => {
    const plan = await previewImport(await exportExperience(log));
    expect(plan.newCounts).toMatchObject({ experiences: 0, ingestions: 2 });
  });

  test('excludes its medication from the streak when it is imported', async () => {
    const plan = await previewImport(await exportExperience(log));
    expect(plan.change.settings.streakExcluded).toEqual(['reference:sertraline']);
  });
});

describe('moods', () => {
  const entries = [
    buildMoodEntry({ date: '2027-01-08', mood: 5, tags: ['rested', 'walk'], note: '=good' }),
    buildMoodEntry({ date: '2027-01-07', mood: 2, sleep: 2, craving: 1 }),
  ];

  test('writes the oldest first, with no tags or note by default', async () => {
    expect(await serializeMoodCsv(entries, DEFAULT_OPTIONS)).toBe(
      '\uFEFF"Date","Mood (1 to 5)","Mood","Sleep (1 to 5)","Sleep","Craving (1 to 5)","Craving"\n' +
        '"2027-01-07","2","Low","2","Poor","1","None"\n' +
        '"2027-01-08","5","Great","","","",""\n',
    );
  });

  test('adds tags and notes on request', async () => {
    expect(await serializeMoodCsv(entries, PRIVATE_OPTIONS)).toContain(
      `"Great","rested | walk","'=good"`,
    );
  });

  test('imports back with the same levels, tags and notes', async () => {
    const { moodEntries } = await previewImport(await serializeMoodCsv(entries, PRIVATE_OPTIONS));
    expect(moodEntries).toMatchObject([
      { date: '2027-01-07', mood: 2, sleep: 2, craving: 1, tags: [], note: '' },
      { date: '2027-01-08', mood: 5, sleep: undefined, tags: ['rested', 'walk'], note: '=good' },
    ]);
  });

  test('imports an added column into the note', async () => {
    const { moodEntries } = await previewImport('Date,Mood (1 to 5),Sleep\n2027-01-07,2,5 h\n');
    expect(moodEntries).toMatchObject([{ note: 'Sleep: 5 h' }]);
  });

  test('lists a level above 5 as unreadable', async () => {
    const { openQuestions } = await previewImport('Date,Mood (1 to 5)\n2027-01-07,7\n');
    expect(openQuestions).toMatchObject([
      { rows: [{ problem: 'The mood “7” isn’t a whole number from 1 to 5.' }] },
    ]);
  });
});
