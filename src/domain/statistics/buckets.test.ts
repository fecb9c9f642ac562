import { buildStatistics, buildUses } from '../../../test/statisticsBuilders';

function getSeries(dates, options = {}) {
  const experiences = buildUses('Alcohol', dates);
  return buildStatistics({ experiences }, { period: 'all', ...options }).ingestionsOverTime;
}

test.each([
  [30, 30, 'day'],
  [90, 14, 'week'],
  [365, 13, 'month'],
  ['all', 18, 'year'],
])('in 17 years of history, the period %s has %i buckets of a %s', (period, length, interval) => {
  const series = getSeries(['2010-01-08'], { period });
  expect([series.buckets.length, series.interval]).toEqual([length, interval]);
});

test('clips the first and the last bucket to the period', () => {
  const { buckets } = getSeries(['2023-06-15']);
  expect(buckets).toMatchObject([
    { startDate: '2023-06-15', endDate: '2023-12-31', isPartial: true },
    { startDate: '2024-01-01', endDate: '2024-12-31', isPartial: false },
    { startDate: '2025-01-01', endDate: '2025-12-31', isPartial: false },
    { startDate: '2026-01-01', endDate: '2026-12-31', isPartial: false },
    { startDate: '2027-01-01', endDate: '2027-01-08', isPartial: true },
  ]);
});

test.each([
  [0, '2027-01-03'],
  [1, '2027-01-04'],
  [6, '2027-01-02'],
])('with the first weekday %i, the last week starts on %s', (firstWeekday, expectedDate) => {
  const { buckets } = getSeries([], { period: 90, firstWeekday });
  expect(buckets.at(-1).startDate).toBe(expectedDate);
});

test('February of a leap year includes its 29th day', () => {
  const { buckets } = getSeries(['2024-02-01', '2024-02-29', '2024-03-01']);
  expect(buckets[0]).toMatchObject({ endDate: '2024-02-29', value: [{ count: 2 }] });
});

test('counts each substance in each bucket, and keeps empty buckets', () => {
  const experiences = [
    ...buildUses('Alcohol', ['2027-01-06', '2027-01-06', '2027-01-08']),
    ...buildUses('Cannabis', ['2027-01-06']),
  ];
  const { buckets } = buildStatistics({ experiences }, { period: 'all' }).ingestionsOverTime;
  expect(buckets.map(({ value }) => value)).toMatchObject([
    [
      { name: 'Cannabis', count: 1 },
      { name: 'Alcohol', count: 2 },
    ],
    [],
    [{ name: 'Alcohol', count: 1 }],
  ]);
});
