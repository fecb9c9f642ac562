import {
  buildExperience,
  buildHistory,
  buildMoodEntry,
  buildSnapshot,
} from '../../../../test/builders';
import { getCalendarYear, listSelectableYears } from './calendarYear';

function listYearDays(journal, year) {
  return getCalendarYear(buildHistory(journal), year, 0).flatMap(({ days }) => days);
}

test.each([
  [2024, 366],
  [2026, 365],
])('%i has %i days', (year, expectedDayCount) => {
  expect(listYearDays({}, year)).toHaveLength(expectedDayCount);
});

test('includes the moods of the first and last day of the year', () => {
  const moodEntries = [
    buildMoodEntry({ date: '2026-01-01', mood: 1 }),
    buildMoodEntry({ date: '2026-12-31', mood: 5 }),
  ];
  const days = listYearDays({ moodEntries }, 2026);
  expect([days[0].mood, days[1].mood, days[364].mood]).toEqual([1, null, 5]);
});

test('use after midnight counts on its own date, also in a new year', () => {
  const ingestions = [{ time: '2026-12-31T22:00:00+01:00' }, { time: '2027-01-01T00:10:00+01:00' }];
  const [firstDay] = listYearDays({ experiences: [buildExperience({ ingestions })] }, 2027);
  expect(firstDay.substanceKeys).toEqual(['reference:caffeine']);
});

test('lists the required years and each year with an entry once, newest first', () => {
  const journal = buildSnapshot({
    moodEntries: ['2019-05-01', '2019-06-01', '2027-01-02'].map((date) => buildMoodEntry({ date })),
    experiences: [buildExperience({ ingestions: [{ time: '2023-07-01T12:00:00+02:00' }] })],
  });
  expect(listSelectableYears(journal, [2027, 2025])).toEqual([2027, 2025, 2023, 2019]);
});
