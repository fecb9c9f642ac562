import { NOW, TIME_ZONE } from '../../test/builders';
import { parseContent } from '../../test/fixtures/importFiles';
import { createFakeClock } from '../services/fakeClock';
import { generateSizedExport } from './sizedExport';
import { generateSizedJournal } from './sizedJournal';

const clock = createFakeClock(NOW, TIME_ZONE);

function countRecords({ experiences, moodEntries }) {
  return {
    experiences: experiences.length,
    ingestions: experiences.flatMap(({ ingestions }) => ingestions).length,
    moodEntries: moodEntries.length,
  };
}

test.each([
  ['small', { experiences: 500, ingestions: 2_500, moodEntries: 365 }],
  ['large', { experiences: 5_000, ingestions: 25_000, moodEntries: 3_650 }],
  ['heavy', { experiences: 4_150, ingestions: 90_100, moodEntries: 3_650 }],
])('generates the %s journal with exact counts', (size, expectedCounts) => {
  expect(countRecords(generateSizedJournal(size, clock))).toEqual(expectedCounts);
});

test('generates the same journal each time', () => {
  expect(generateSizedJournal('small', clock)).toEqual(generateSizedJournal('small', clock));
});

test('generates an export that the importer reads in full', async () => {
  const file = await parseContent(generateSizedExport('small', clock), {
    nowMs: clock.getNowMs(),
    timeZone: TIME_ZONE,
    onProgress: jest.fn(),
  });
  expect(countRecords(file)).toEqual({ experiences: 500, ingestions: 2_500, moodEntries: 0 });
});
