import { buildStatistics, buildUses } from '../../../test/statistics';

function getStreaks(useDates) {
  return buildStatistics({ experiences: buildUses('Alcohol', useDates) }).streaks;
}

test('lists the streaks of all time with their dates', () => {
  expect(getStreaks(['2026-10-01', '2026-12-30', '2027-01-05'])).toMatchObject({
    current: { startDate: '2027-01-05', endDate: '2027-01-08', dayCount: 3 },
    longest: { startDate: '2026-10-01', endDate: '2026-12-30', dayCount: 90 },
    past: [
      { startDate: '2026-12-30', endDate: '2027-01-05', dayCount: 6 },
      { startDate: '2026-10-01', endDate: '2026-12-30', dayCount: 90 },
    ],
  });
});

test('uses on consecutive days make no past streak', () => {
  expect(getStreaks(['2027-01-04', '2027-01-05']).past).toEqual([]);
});

test('of equal streaks, the latest is the longest', () => {
  expect(getStreaks(['2027-01-02', '2027-01-05']).longest.startDate).toBe('2027-01-05');
});

test('a "sober since" date alone starts a streak', () => {
  const { streaks } = buildStatistics({ settings: { soberSince: '2026-12-29' } });
  expect(streaks.current.dayCount).toBe(10);
});

test('an empty journal has no streak', () => {
  expect(getStreaks([])).toBeNull();
});
