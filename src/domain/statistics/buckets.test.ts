import { buildStatistics, buildUnloggedGap, buildUses } from '../../../test/statisticsBuilders';

function getSeries(dates, { settings, ...options } = {}) {
  const journal = { experiences: buildUses('Alcohol', dates), settings };
  return buildStatistics(journal, { period: 'all', ...options }).usage.useDaysOverTime;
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

test('marks a first bucket that the period cuts, and a last one that is unfinished', () => {
  expect(getSeries(['2023-06-15']).buckets).toMatchObject([
    { startDate: '2023-06-15', endDate: '2023-12-31', coverage: 'partial' },
    { startDate: '2024-01-01', endDate: '2024-12-31', coverage: 'complete' },
    { startDate: '2025-01-01', endDate: '2025-12-31', coverage: 'complete' },
    { startDate: '2026-01-01', endDate: '2026-12-31', coverage: 'complete' },
    { startDate: '2027-01-01', endDate: '2027-01-08', coverage: 'unfinished' },
  ]);
});

test('a week is unfinished on its last day', () => {
  const { buckets } = getSeries(['2026-01-01'], { period: 90, firstWeekday: 6 });
  expect(buckets.at(-1)).toMatchObject({ startDate: '2027-01-02', coverage: 'unfinished' });
});

test('a week in a gap is unknown, and one that the gap touches is partial', () => {
  const settings = { markedGaps: [buildUnloggedGap('2026-12-02', '2026-12-20')] };
  const { buckets } = getSeries(['2026-11-23', '2026-12-01', '2026-12-21'], { settings });
  expect(buckets.slice(0, 5).map(({ coverage }) => coverage)).toEqual([
    'complete',
    'partial',
    'unknown',
    'unknown',
    'complete',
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
  expect(buckets[0]).toMatchObject({ endDate: '2024-02-29', value: 2 });
});
