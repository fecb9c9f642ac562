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
    expect(buildStatistics({ experiences }, { period }).usage.useDaysOverTime.range).toEqual({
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
    expect(buildStatistics({ experiences }).usage.totals.useDayCount).toBe(expectedCount);
  });

  test('includes an ingestion by its own date, not by the date in the current zone', () => {
    const experiences = [buildExperience({ ingestions: [{ time: '2026-12-10T01:00:00+01:00' }] })];
    const { totals } = buildStatistics({ experiences, timeZone: 'America/New_York' }).usage;
    expect(totals.useDayCount).toBe(1);
  });

  test('ends on the date of a past ingestion that is dated after today', () => {
    const experiences = [buildExperience({ ingestions: [{ time: '2027-01-09T01:00:00+09:00' }] })];
    expect(buildStatistics({ experiences }).usage).toMatchObject({
      useDaysOverTime: { range: { endDate: '2027-01-09' } },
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
    expect(buildStatistics(journal, { period: 'all' }).mood.overall.dayCount).toBe(1);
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
    expect(buildStatistics(journal, { filter }).usage.totals.useDayCount).toBe(expectedCount);
  });

  test('keeps the substances that do not pass it in a list of their own', () => {
    expect(buildStatistics(journal, { filter: 'allButExcluded' })).toMatchObject({
      substances: [{ name: 'Alcohol' }, { name: 'Cannabis' }],
      otherSubstances: [{ name: 'Caffeine' }],
    });
  });

  test('does not change the sober streak', () => {
    const { streakSummary } = buildStatistics(journal, { filter: 'reference:alcohol' });
    expect(streakSummary.current.dayCount).toBe(5);
  });
});
