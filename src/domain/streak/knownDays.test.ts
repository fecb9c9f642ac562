import fc from 'fast-check';
import { buildHistory } from '../../../test/builders';
import { buildMoods, buildUnloggedGap, buildUses } from '../../../test/statisticsBuilders';
import { listDatesInRange } from '../time/dateRange';
import { addDays } from '../time/localDate';
import { createKnownDayPredicate } from './knownDays';
import { getSoberStreak } from './soberStreak';
import { getSoberRange } from './streak';

/** Returns the known days of January 2027, of which today is the 8th. */
function listKnownDays(journal, substanceKey = 'reference:alcohol') {
  const isKnownDay = createKnownDayPredicate(buildHistory(journal), (key) => key === substanceKey);
  return listDatesInRange({ startDate: '2027-01-01', endDate: '2027-01-31' })
    .filter(isKnownDay)
    .map((date) => Number(date.slice(8)));
}

test('a journal with only moods knows no day', () => {
  expect(listKnownDays({ moodEntries: buildMoods({ '2027-01-02': 3 }) })).toEqual([]);
});

test('knows the days from the first ingestion of any substance to today', () => {
  expect(listKnownDays({ experiences: buildUses('Caffeine', ['2027-01-06']) })).toEqual([6, 7, 8]);
});

test('knows the days from a start date', () => {
  expect(listKnownDays({ settings: { soberSince: '2027-01-07' } })).toEqual([7, 8]);
});

test('a start date says nothing about an excluded substance', () => {
  const settings = { soberSince: '2027-01-07', streakExcluded: ['reference:caffeine'] };
  expect(listKnownDays({ settings }, 'reference:caffeine')).toEqual([]);
});

test('does not know the days between the last use and a start date', () => {
  const experiences = buildUses('Alcohol', ['2027-01-02']);
  expect(listKnownDays({ experiences, settings: { soberSince: '2027-01-07' } })).toEqual([2, 7, 8]);
});

describe('in a gap that is marked as not logged', () => {
  const journal = {
    experiences: [
      ...buildUses('Alcohol', ['2027-01-02']),
      ...buildUses('Caffeine', ['2027-01-04']),
    ],
    settings: {
      streakExcluded: ['reference:caffeine'],
      markedGaps: [buildUnloggedGap('2027-01-03', '2027-01-06')],
    },
  };

  test('no day without the substance is known', () => {
    expect(listKnownDays(journal)).toEqual([2, 7, 8]);
  });

  test('a day with the substance is known', () => {
    expect(listKnownDays(journal, 'reference:caffeine')).toEqual([2, 4, 7, 8]);
  });
});

test('every day of a past streak is known and without use, whatever the dates and gaps', () => {
  const date = fc.integer({ min: 10, max: 60 }).map((age) => addDays('2027-01-08', -age));
  const range = fc
    .tuple(date, fc.integer({ min: 1, max: 9 }))
    .map(([startDate, dayCount]) => ({ startDate, endDate: addDays(startDate, dayCount) }));
  const settingsArbitrary = fc.record({
    soberSince: fc.option(date),
    earlierSoberStarts: fc.array(range, { maxLength: 2 }),
    markedGaps: fc.array(
      range.map((gap) => ({ ...gap, status: 'notLogged' })),
      { maxLength: 3 },
    ),
  });
  fc.assert(
    fc.property(fc.array(date), settingsArbitrary, (useDates, settings) => {
      const history = buildHistory({ experiences: buildUses('Alcohol', useDates), settings });
      const isKnownDay = createKnownDayPredicate(history, () => true);
      const pastStreaks = getSoberStreak(history).summary?.pastStreaks ?? [];
      const soberDates = pastStreaks.map(getSoberRange).flatMap(listDatesInRange);
      expect(soberDates.filter((day) => useDates.includes(day) || !isKnownDay(day))).toEqual([]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
