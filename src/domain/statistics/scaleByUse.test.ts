import { buildExperience, buildMoodEntry } from '../../../test/builders';
import {
  buildMoods,
  buildStatistics,
  buildUnloggedGap,
  buildUses,
} from '../../../test/statisticsBuilders';
import { listDatesEndingOn } from '../time/localDate';

function getAverages(useDates, moodsByDate, settings) {
  const experiences = buildUses('Alcohol', useDates);
  return buildStatistics({ experiences, moodEntries: buildMoods(moodsByDate), settings }).mood
    .byUse;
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
    unknownDayCount: 0,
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

test('a day with only filtered-out use is a non-use day', () => {
  const journal = {
    experiences: [
      ...buildUses('Alcohol', ['2026-12-20']),
      ...buildUses('Caffeine', ['2027-01-04']),
    ],
    moodEntries: buildMoods({ '2027-01-04': 4 }),
  };
  const { mood } = buildStatistics(journal, { filter: 'reference:alcohol' });
  expect(mood.byUse.nonUseDays).toEqual({ average: 4, dayCount: 1 });
});

describe('use after midnight', () => {
  function getNightAverages(times, settings) {
    return buildStatistics({
      experiences: [buildExperience({ ingestions: times.map((time) => ({ time })) })],
      moodEntries: buildMoods({ '2027-01-01': 5, '2027-01-02': 1, '2027-01-03': 2 }),
      settings,
    }).mood.byUse;
  }

  test('a drink at 00:30 does not turn the next day into a use day', () => {
    const times = ['2027-01-01T22:00:00+01:00', '2027-01-02T00:30:00+01:00'];
    const { useDays, daysAfterUse } = getNightAverages(times);
    expect([useDays.average, daysAfterUse[0].average]).toEqual([5, 1]);
  });

  test.each([
    ['05:59', 0, 5],
    ['06:00', 0, 1],
    ['05:59', 4, 5],
    ['11:00', 12, 5],
  ])('at %s, with a day that starts at hour %i, goes with the mood %i', (clock, hour, mood) => {
    const { useDays } = getNightAverages([`2027-01-02T${clock}:00+01:00`], { dayStartHour: hour });
    expect(useDays).toEqual({ average: mood, dayCount: 1 });
  });
});

describe('unknown days', () => {
  test('300 moods from before use was tracked are not non-use days', () => {
    const importedMoods = listDatesEndingOn('2026-12-31', 300).map((date) =>
      buildMoodEntry({ date, mood: 5 }),
    );
    const journal = {
      experiences: buildUses('Alcohol', ['2027-01-01']),
      moodEntries: [...importedMoods, ...buildMoods({ '2027-01-02': 2 })],
    };
    expect(buildStatistics(journal, { period: 365 }).mood.byUse).toMatchObject({
      nonUseDays: { average: 2, dayCount: 1 },
      unknownDayCount: 300,
    });
  });

  test('a mood in a gap that is marked as not logged is not a non-use day', () => {
    const settings = { markedGaps: [buildUnloggedGap('2026-12-21', '2026-12-31')] };
    const { nonUseDays } = getAverages(['2026-12-20', '2027-01-01'], { '2026-12-25': 4 }, settings);
    expect(nonUseDays.dayCount).toBe(0);
  });

  test('the first sober day after unknown days is a non-use day, at no known distance', () => {
    const settings = { soberSince: '2027-01-01' };
    expect(getAverages(['2026-11-01'], { '2027-01-01': 1 }, settings)).toMatchObject({
      nonUseDays: { dayCount: 1 },
      otherDays: { dayCount: 0 },
    });
  });

  test('a journal without use has no non-use day', () => {
    expect(getAverages([], { '2027-01-04': 4 }).nonUseDays.dayCount).toBe(0);
  });
});
