import { buildDailyLog, buildExperience, buildHistory } from '../../../test/builders';
import {
  buildMoods,
  buildStatistics,
  buildUnloggedGap,
  buildUses,
} from '../../../test/statisticsBuilders';
import { listDatesEndingOn } from '../time/localDate';
import { getUsageStatistics } from './usageStatistics';

function getUsage(dates, { settings, ...options } = {}) {
  return buildStatistics({ experiences: buildUses('Alcohol', dates), settings }, options).usage;
}

describe('totals', () => {
  test('an experience that passes midnight counts once, with two days with use', () => {
    const ingestions = [
      { time: '2026-12-31T22:00:00+01:00' },
      { time: '2026-12-31T23:00:00+01:00' },
      { time: '2027-01-01T00:30:00+01:00' },
    ];
    const { usage } = buildStatistics({ experiences: [buildExperience({ ingestions })] });
    expect(usage.totals).toMatchObject({ experienceCount: 1, useDayCount: 2 });
  });

  test('a daily log is no experience, but its day has use', () => {
    const { usage } = buildStatistics({ experiences: [buildDailyLog([{}, {}])] });
    expect(usage.totals).toMatchObject({ experienceCount: 0, useDayCount: 1 });
  });

  test('a journal of ten days has use on 10 of 10 days, not of 365', () => {
    const { totals } = getUsage(listDatesEndingOn('2027-01-08', 10), { period: 365 });
    expect(totals).toMatchObject({ useDayCount: 10, knownDayCount: 10 });
  });

  test('the days of a gap that is marked as not logged are unknown', () => {
    const settings = { markedGaps: [buildUnloggedGap('2026-12-02', '2026-12-29')] };
    const { totals } = getUsage(['2026-12-01', '2026-12-30'], { settings });
    expect(totals).toMatchObject({ useDayCount: 1, knownDayCount: 10 });
  });

  test('the days from a "sober since" date on are known, and have no use', () => {
    const { totals } = getUsage([], { settings: { soberSince: '2027-01-01' } });
    expect(totals).toMatchObject({ useDayCount: 0, knownDayCount: 8 });
  });

  test('cover any dates and any set of substances', () => {
    const experiences = [
      ...buildUses('Alcohol', ['2026-02-28', '2026-03-01', '2026-04-01']),
      ...buildUses('Cannabis', ['2026-03-31']),
      ...buildUses('Caffeine', ['2026-03-15']),
    ];
    const { totals } = getUsageStatistics(buildHistory({ experiences }), {
      range: { startDate: '2026-03-01', endDate: '2026-03-31' },
      isIncluded: (key) => ['reference:alcohol', 'reference:cannabis'].includes(key),
      firstWeekday: 1,
    });
    expect(totals).toMatchObject({ useDayCount: 2, knownDayCount: 31 });
  });
});

describe('the previous period', () => {
  test('counts the 30 days before the period', () => {
    const dates = ['2026-11-09', '2026-11-10', '2026-12-09', '2026-12-09', '2026-12-10'];
    expect(getUsage(dates).previousTotals).toEqual({
      experienceCount: 3,
      useDayCount: 2,
      knownDayCount: 30,
    });
  });

  test('stands beside a sober month, which has use on 0 of 30 days', () => {
    expect(getUsage(['2026-11-01', '2026-11-20', '2026-12-05'])).toMatchObject({
      totals: { useDayCount: 0, knownDayCount: 30 },
      previousTotals: { useDayCount: 2, knownDayCount: 30 },
    });
  });

  test('has only its days since the first ingestion', () => {
    expect(getUsage(['2026-11-30']).previousTotals.knownDayCount).toBe(10);
  });

  test('is not known through an older mood', () => {
    const journal = {
      experiences: buildUses('Alcohol', ['2027-01-01']),
      moodEntries: buildMoods({ '2025-01-01': 3 }),
    };
    expect(buildStatistics(journal).usage.previousTotals).toBeNull();
  });

  test('is known through an older ingestion that the filter hides', () => {
    const { previousTotals } = getUsage(['2026-11-10'], { filter: 'reference:cannabis' });
    expect(previousTotals).toMatchObject({ useDayCount: 0, knownDayCount: 30 });
  });

  test('is absent for all time', () => {
    expect(getUsage(['2020-01-01', '2027-01-01'], { period: 'all' }).previousTotals).toBeNull();
  });
});

test('the weekly average leaves out the cut first week and the unfinished last one', () => {
  const dates = ['2026-12-10', '2026-12-14', '2026-12-15', '2027-01-03', '2027-01-04'];
  expect(getUsage(dates).weeklyAverage).toEqual({ useDayCount: 1, weekCount: 3 });
});

test('counts the days with use on each weekday', () => {
  const dates = ['2026-12-04', '2026-12-25', '2027-01-01', '2027-01-01', '2027-01-03'];
  expect(getUsage(dates).useDaysByWeekday).toEqual([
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
  const { useDaysByWeekday } = getUsage([], { firstWeekday: 6 });
  expect(useDaysByWeekday.map(({ weekday }) => weekday)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});
