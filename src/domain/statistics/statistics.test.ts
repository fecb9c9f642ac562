import { buildExperience } from '../../../test/builders';
import { buildMoods, buildStatistics, buildUses } from '../../../test/statisticsBuilders';

describe('period', () => {
  test.each([
    [30, '2026-12-10'],
    [90, '2026-10-11'],
    [365, '2026-01-09'],
    ['all', '2020-02-29'],
  ])('the period %s runs from %s to today', (period, startDate) => {
    const experiences = buildUses('Alcohol', ['2020-02-29']);
    expect(buildStatistics({ experiences }, { period }).range).toEqual({
      startDate,
      endDate: '2027-01-08',
    });
  });

  test.each([
    ['2026-12-09T23:59:00+01:00', 0],
    ['2026-12-10T00:00:00+01:00', 1],
    ['2027-01-08T21:41:00+01:00', 1],
    ['2027-01-08T21:42:00+01:00', 0],
  ])('at 21:41, 30 days count an ingestion at %s as %i', (time, expectedCount) => {
    const experiences = [buildExperience({ ingestions: [{ time }] })];
    expect(buildStatistics({ experiences }).totals.ingestionCount).toBe(expectedCount);
  });

  test('includes an ingestion by its own date, not by the date in the current zone', () => {
    const experiences = [buildExperience({ ingestions: [{ time: '2026-12-10T01:00:00+01:00' }] })];
    const { totals } = buildStatistics({ experiences, timeZone: 'America/New_York' });
    expect(totals.ingestionCount).toBe(1);
  });

  test('ends on the date of a past ingestion that is dated after today', () => {
    const experiences = [buildExperience({ ingestions: [{ time: '2027-01-09T01:00:00+09:00' }] })];
    expect(buildStatistics({ experiences })).toMatchObject({
      range: { startDate: '2026-12-11', endDate: '2027-01-09' },
      totals: { useDayCount: 1 },
    });
  });

  test('does not limit the longest streak', () => {
    const experiences = buildUses('Alcohol', ['2026-10-01', '2026-12-30']);
    expect(buildStatistics({ experiences }).streakSummary.longest.dayCount).toBe(90);
  });

  test('all time includes the moods from before the first ingestion', () => {
    const journal = {
      experiences: buildUses('Alcohol', ['2027-01-01']),
      moodEntries: buildMoods({ '2019-05-01': 4 }),
    };
    expect(buildStatistics(journal, { period: 'all' }).overallMood.dayCount).toBe(1);
  });
});

describe('filter', () => {
  const journal = {
    experiences: [
      ...buildUses('Caffeine', ['2027-01-05', '2027-01-06', '2027-01-07']),
      ...buildUses('Alcohol', ['2027-01-01', '2027-01-02']),
      ...buildUses('Cannabis', ['2027-01-03']),
    ],
    settings: { streakExcluded: ['reference:caffeine'] },
  };

  test.each([
    ['all', 6],
    ['allButExcluded', 3],
    ['reference:alcohol', 2],
  ])('%s has %i days with use', (filter, expectedCount) => {
    expect(buildStatistics(journal, { filter }).totals.useDayCount).toBe(expectedCount);
  });

  test('does not change the sober streak', () => {
    const { streakSummary } = buildStatistics(journal, { filter: 'reference:alcohol' });
    expect(streakSummary.current.dayCount).toBe(5);
  });
});

describe('previous period', () => {
  test('counts the 30 days before the period', () => {
    const dates = ['2026-11-09', '2026-11-10', '2026-12-09', '2026-12-09', '2026-12-10'];
    expect(buildStatistics({ experiences: buildUses('Alcohol', dates) }).previousTotals).toEqual({
      experienceCount: 3,
      ingestionCount: 3,
      useDayCount: 2,
    });
  });

  test('is absent when the first ingestion is after its start', () => {
    const experiences = buildUses('Alcohol', ['2026-11-11', '2027-01-01']);
    expect(buildStatistics({ experiences }).previousTotals).toBeNull();
  });

  test('is not covered by an older mood', () => {
    const journal = {
      experiences: buildUses('Alcohol', ['2027-01-01']),
      moodEntries: buildMoods({ '2025-01-01': 3 }),
    };
    expect(buildStatistics(journal).previousTotals).toBeNull();
  });

  test('is covered by an older ingestion that the filter hides', () => {
    const experiences = [
      ...buildUses('Caffeine', ['2026-11-10']),
      ...buildUses('Alcohol', ['2027-01-01']),
    ];
    const { previousTotals } = buildStatistics({ experiences }, { filter: 'reference:alcohol' });
    expect(previousTotals.ingestionCount).toBe(0);
  });

  test('is absent for all time', () => {
    const experiences = buildUses('Alcohol', ['2020-01-01', '2027-01-01']);
    expect(buildStatistics({ experiences }, { period: 'all' }).previousTotals).toBeNull();
  });
});
