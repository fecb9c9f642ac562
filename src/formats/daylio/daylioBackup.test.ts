import {
  buildDaylioArchive,
  encodeDaylioPayload,
  previewImport,
  readImportFixture,
} from '../../../test/fixtures/importFiles';

const jsonBytes = readImportFixture('daylio-backup.json');

async function importField(field, content = buildDaylioArchive(jsonBytes)) {
  return (await previewImport(content)).moodEntries.map((entry) => entry[field]);
}

test('takes the level from the inverted mood group, also for mood ID 0 named "null"', async () => {
  expect(await importField('mood')).toEqual([5, 2]);
});

test('takes the date from the calendar fields, with months from 0', async () => {
  expect(await importField('date')).toEqual(['2026-01-31', '2026-12-01']);
});

test('resolves tag ID 0 and ignores an unknown tag ID', async () => {
  expect(await importField('tags')).toEqual([['vélo'], ['work']]);
});

test.each([
  ['an archive', buildDaylioArchive(jsonBytes)],
  ['an unpacked payload', encodeDaylioPayload(jsonBytes)],
  ['decoded JSON', jsonBytes],
])('keeps the accents and emoji of %s', async (_form, content) => {
  expect(await importField('note', content)).toEqual(['Très bien 🚲', '']);
});

test('counts an entry whose mood ID is unknown', async () => {
  const plan = await previewImport({
    customMoods: [],
    dayEntries: [{ year: 2026, month: 0, day: 1, mood: 3 }],
  });
  expect(plan.skipped).toMatchObject([{ reason: 'unreadableRecord', count: 1 }]);
});

test('reports photos and recordings as skipped', async () => {
  const plan = await previewImport({
    customMoods: [{ id: 1, mood_group_id: 1 }],
    dayEntries: [{ year: 2026, month: 0, day: 1, mood: 1, assets: [7, 8] }],
  });
  expect(plan.skipped).toMatchObject([{ reason: 'attachment', count: 2 }]);
});

test('reports scale values and goal check-ins as skipped', async () => {
  const plan = await previewImport({
    customMoods: [{ id: 1, mood_group_id: 1 }],
    dayEntries: [{ year: 2026, month: 0, day: 1, mood: 1, scaleValues: [{}] }],
    goalEntries: [{}, {}],
  });
  expect(plan.skipped).toMatchObject([
    { reason: 'scaleValue', count: 1 },
    { reason: 'goalEntry', count: 2 },
  ]);
});
