import { buildMoods, buildStatistics, buildUses } from '../../../test/statisticsBuilders';

function getAverages(useDates, moodsByDate) {
  const experiences = buildUses('Alcohol', useDates);
  return buildStatistics({ experiences, moodEntries: buildMoods(moodsByDate) }).moodByUse;
}

test('averages the mood by the days since the latest use', () => {
  const averages = getAverages(['2026-12-25', '2027-01-01'], {
    '2026-12-25': 5,
    '2026-12-26': 1,
    '2027-01-01': 4,
    '2027-01-02': 2,
    '2027-01-03': 2,
    '2027-01-04': 3,
    '2027-01-05': 5,
  });
  expect(averages).toEqual({
    useDays: { average: 4.5, dayCount: 2 },
    nonUseDays: { average: 2.6, dayCount: 5 },
    daysAfterUse: [
      { average: 1.5, dayCount: 2 },
      { average: 2, dayCount: 1 },
      { average: 3, dayCount: 1 },
    ],
    otherDays: { average: 5, dayCount: 1 },
  });
});

test('has no average without a sample', () => {
  const { useDays } = getAverages(['2027-01-01'], { '2027-01-02': 2 });
  expect(useDays).toEqual({ average: null, dayCount: 0 });
});

test('a new use restarts the count of days after', () => {
  const { daysAfterUse } = getAverages(['2027-01-01', '2027-01-02'], { '2027-01-03': 2 });
  expect(daysAfterUse.map(({ dayCount }) => dayCount)).toEqual([1, 0, 0]);
});

test('counts the days after a use from before the period', () => {
  const { daysAfterUse } = getAverages(['2026-12-08'], { '2026-12-10': 2 });
  expect(daysAfterUse.map(({ average }) => average)).toEqual([null, 2, null]);
});

test('a day before the first use is a non-use day', () => {
  const { nonUseDays } = getAverages(['2027-01-05'], { '2027-01-04': 4 });
  expect(nonUseDays).toEqual({ average: 4, dayCount: 1 });
});

test('a day with only filtered-out use is a non-use day', () => {
  const journal = {
    experiences: [
      ...buildUses('Alcohol', ['2026-12-20']),
      ...buildUses('Caffeine', ['2027-01-04']),
    ],
    moodEntries: buildMoods({ '2027-01-04': 4 }),
  };
  const { moodByUse } = buildStatistics(journal, { filter: 'reference:alcohol' });
  expect(moodByUse.nonUseDays).toEqual({ average: 4, dayCount: 1 });
});

test('compares nothing in a journal without use', () => {
  expect(getAverages([], { '2027-01-04': 4 })).toBeNull();
});
