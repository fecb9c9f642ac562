import { previewImport, readImportFixture } from '../../test/fixtures/importFiles';

async function importItem(item) {
  const items = [{ date: '2026-08-09', rating: 'good', ...item }];
  return (await previewImport({ items, settings: {} })).moodEntries[0];
}

test('merges the items of a day in the order of their times', async () => {
  expect((await previewImport(readImportFixture('pixy.json'))).moodEntries).toMatchObject([
    { date: '2026-08-09', mood: 4, tags: ['Garden', 'cheerful'], note: 'Morning\n\nEvening' },
  ]);
});

test.each([
  ['extremely_bad', 1],
  ['very_bad', 1],
  ['bad', 2],
  ['neutral', 3],
  ['good', 4],
  ['very_good', 5],
  ['extremely_good', 5],
])('maps %s to level %d', async (rating, level) => {
  expect((await importItem({ rating })).mood).toBe(level);
});

test('keeps date when dateTime falls on the next day', async () => {
  expect((await importItem({ dateTime: '2026-08-10T03:00:00.000Z' })).date).toBe('2026-08-09');
});

test('uses dateTime when it is more than a day from date', async () => {
  expect((await importItem({ dateTime: '2026-08-01T10:00:00.000Z' })).date).toBe('2026-08-01');
});

test('ignores a dateTime in the future', async () => {
  expect((await importItem({ dateTime: '9999-12-31T23:59:59Z' })).date).toBe('2026-08-09');
});

test('reads an older file with keyed items and tags in the settings', async () => {
  const plan = await previewImport({
    items: {
      '2022-03-01': {
        date: '2022-03-01',
        rating: 'bad',
        tags: [{ id: 'a' }, { id: 'b', name: 'Rain' }],
      },
    },
    settings: { tags: [{ id: 'a', name: 'Work' }] },
  });
  expect(plan.moodEntries).toMatchObject([{ date: '2022-03-01', tags: ['Work', 'Rain'] }]);
});

test('reports photos as skipped', async () => {
  const items = [{ date: '2026-08-09', rating: 'good', photos: [{ id: 'a' }] }];
  const { skipped } = await previewImport({ items, settings: {} });
  expect(skipped).toMatchObject([{ reason: 'attachment', count: 1 }]);
});

test('counts what the journal has no field for', async () => {
  const item = { date: '2026-01-05', rating: 'good' };
  const items = [
    { ...item, people: [{ id: 'a' }, { id: 'b' }] },
    { ...item, location: { name: 'Home' } },
  ];
  expect((await previewImport({ items, settings: {} })).skipped).toMatchObject([
    { reason: 'person', count: 2 },
    { reason: 'location', count: 1 },
  ]);
});

describe('sleep', () => {
  function previewQualities(...qualities) {
    const items = qualities.map((quality) => ({
      date: '2026-01-05',
      rating: 'good',
      sleep: { quality },
    }));
    return previewImport({ items, settings: {} });
  }

  test.each([
    ['very_bad', 1],
    ['bad', 2],
    ['neutral', 3],
    ['good', 4],
    ['very_good', 5],
    [null, undefined],
  ])('imports the quality %s as %s', async (quality, sleep) => {
    expect(await previewQualities(quality)).toMatchObject({
      moodEntries: [{ sleep }],
      skipped: [],
    });
  });

  test('is the mean of a day’s rated items', async () => {
    const { moodEntries } = await previewQualities('neutral', null, 'very_good');
    expect(moodEntries).toMatchObject([{ sleep: 4 }]);
  });

  test('counts an unknown quality as skipped', async () => {
    expect((await previewQualities('deep')).skipped).toMatchObject([
      { reason: 'scaleValue', count: 1 },
    ]);
  });
});
