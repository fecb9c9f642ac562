import { previewImport, readImportFixture } from '../../test/fixtures/importFiles';

test('reads the records of all three generations', async () => {
  expect((await previewImport(readImportFixture('pixels.json'))).moodEntries).toMatchObject([
    { date: '2019-06-01', mood: 2, tags: ['tired'], note: 'Moving day' },
    { date: '2021-06-01', mood: 5, tags: ['joy'], note: 'Lake' },
    { date: '2026-06-01', mood: 4, tags: ['rain'], note: 'Mixed' },
  ]);
});

test('keeps an unpadded date west of Greenwich', async () => {
  const timeZone = 'America/Los_Angeles';
  const plan = await previewImport([{ date: '2026-1-1', scores: [3] }], { timeZone });
  expect(plan.moodEntries).toMatchObject([{ date: '2026-01-01' }]);
});

test.each([
  ['nonMoodRecord', { type: 'Sleep', scores: [8] }],
  ['unreadableRecord', { scores: [] }],
  ['unreadableRecord', { scores: [6] }],
  ['invalidDate', { date: '2026-2-30', scores: [3] }],
])('counts %s for %j', async (reason, day) => {
  expect(await previewImport([{ date: '2026-1-1', ...day }])).toMatchObject({
    moodEntries: [],
    skipped: [{ reason, count: 1 }],
  });
});
