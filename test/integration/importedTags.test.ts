import { serializeMoodCsv } from '../../src/formats/csv/moodCsvExport';
import { buildMoodEntry } from '../builders';
import { previewImport } from '../fixtures/importFiles';

const TAGS = ['Schlaf 5,5h', 'work', 'tired'];
const DATE = '2026-03-25';

async function importTags(content) {
  return (await previewImport(content)).moodEntries[0].tags;
}

describe('a tag with a decimal comma stays whole', () => {
  test.each([
    ['a spreadsheet', `Date,Mood,Tags\n${DATE},Good,"Schlaf 5,5h, work, tired"`],
    ['a spreadsheet with semicolons', `Date;Mood;Tags\n${DATE};Good;Schlaf 5,5h, work, tired`],
    ['a Daylio CSV', `full_date,mood,activities\n${DATE},good,"Schlaf 5,5h | work | tired"`],
    [
      'a Daylio backup',
      {
        customMoods: [{ id: 1, mood_group_id: 2 }],
        tags: TAGS.map((name, id) => ({ id, name })),
        dayEntries: [
          { year: 2026, month: 2, day: 25, hour: 20, minute: 0, mood: 1, tags: [0, 1, 2] },
        ],
      },
    ],
    ['a Pixels file', [{ date: DATE, type: 'Mood', scores: [4], tags: [{ entries: TAGS }] }]],
    [
      'a Pixy file',
      {
        items: [{ date: DATE, rating: 'good', tags: TAGS.map((title) => ({ title })) }],
        settings: {},
      },
    ],
    ['the app’s JSON', { version: 1, moods: [{ date: DATE, mood: 4, tags: TAGS }] }],
  ])('in %s', async (_, content) => {
    expect(await importTags(content)).toEqual(TAGS);
  });

  test.each([true, false])(
    'in the app’s CSV with usesDecimalComma %s',
    async (usesDecimalComma) => {
      const options = { includesPrivateText: true, usesDecimalComma, onProgress: () => {} };
      const text = await serializeMoodCsv([buildMoodEntry({ tags: TAGS })], options);
      expect(await importTags(text)).toEqual(TAGS);
    },
  );
});
