import { buildExperience } from '../../../test/builders';
import { buildStatistics, buildUses } from '../../../test/statisticsBuilders';

test('an experience that passes midnight counts once, with two days with use', () => {
  const ingestions = [
    { time: '2026-12-31T22:00:00+01:00' },
    { time: '2026-12-31T23:00:00+01:00' },
    { time: '2027-01-01T00:30:00+01:00' },
  ];
  expect(buildStatistics({ experiences: [buildExperience({ ingestions })] }).totals).toEqual({
    experienceCount: 1,
    ingestionCount: 3,
    useDayCount: 2,
  });
});

test('the "sober since" date is not a day with use', () => {
  expect(buildStatistics({ settings: { soberSince: '2027-01-01' } }).totals.useDayCount).toBe(0);
});

test('counts the ingestions of each substance, largest first', () => {
  const experiences = [
    ...buildUses('Cannabis', ['2027-01-07']),
    ...buildUses('Alcohol', ['2026-12-01', '2027-01-01', '2027-01-02']),
  ];
  expect(buildStatistics({ experiences }).ingestionsBySubstance).toEqual([
    { substanceKey: 'reference:alcohol', name: 'Alcohol', count: 2 },
    { substanceKey: 'reference:cannabis', name: 'Cannabis', count: 1 },
  ]);
});

test('counts the days with use on each weekday', () => {
  const dates = ['2026-12-04', '2026-12-25', '2027-01-01', '2027-01-01', '2027-01-03'];
  expect(buildStatistics({ experiences: buildUses('Alcohol', dates) }).useDaysByWeekday).toEqual([
    { weekday: 1, count: 0 },
    { weekday: 2, count: 0 },
    { weekday: 3, count: 0 },
    { weekday: 4, count: 0 },
    { weekday: 5, count: 2 },
    { weekday: 6, count: 0 },
    { weekday: 0, count: 1 },
  ]);
});

test('orders the weekdays from the first weekday', () => {
  const { useDaysByWeekday } = buildStatistics({}, { firstWeekday: 6 });
  expect(useDaysByWeekday.map(({ weekday }) => weekday)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});
