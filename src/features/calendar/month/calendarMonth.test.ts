import { buildExperience, buildHistory, buildMoodEntry } from '../../../../test/builders';
import { buildUses } from '../../../../test/statisticsBuilders';
import { listSubstancesByDayCount } from '../../../domain/calendar/daySummaries';
import { getCalendarMonth, hasOnlyUpcomingUse } from './calendarMonth';

const buildExperienceAt = (time, title = 'Evening') =>
  buildExperience({ title, ingestions: [{ time }] });

function listDays(journal, monthStart) {
  return getCalendarMonth(buildHistory(journal), monthStart, 0).days;
}

function listExperienceDates(journal, monthStart) {
  return listDays(journal, monthStart).flatMap(({ date, entries }) => entries.map(() => date));
}

test.each([
  ['2027-01-01', 31],
  ['2027-04-01', 30],
  ['2027-02-01', 28],
  ['2028-02-01', 29],
  ['2100-02-01', 28],
])('the month that starts on %s has %i days', (monthStart, expectedDayCount) => {
  expect(listDays({}, monthStart)).toHaveLength(expectedDayCount);
});

test.each([
  [0, 5],
  [1, 4],
  [5, 0],
  [6, 6],
])(
  'with first weekday %i, a month that starts on Friday starts in column %i',
  (firstWeekday, expectedIndex) => {
    const month = getCalendarMonth(buildHistory(), '2027-01-01', firstWeekday);
    expect(month.firstColumnIndex).toBe(expectedIndex);
  },
);

test('includes the moods of the first and last day, and none of the adjacent months', () => {
  const moodEntries = ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01'].map((date) =>
    buildMoodEntry({ date }),
  );
  const days = listDays({ moodEntries }, '2026-12-01');
  expect(days.flatMap(({ moodEntry }) => moodEntry?.date ?? [])).toEqual([
    '2026-12-01',
    '2026-12-31',
  ]);
});

test('an experience that crosses midnight is on each date with an ingestion', () => {
  const ingestions = [{ time: '2027-01-03T00:30:00+01:00' }, { time: '2027-01-02T23:59:00+01:00' }];
  const experiences = [buildExperience({ ingestions })];
  expect(listExperienceDates({ experiences }, '2027-01-01')).toEqual(['2027-01-02', '2027-01-03']);
});

test('an experience at local midnight belongs to the month that begins', () => {
  const experiences = [buildExperienceAt('2027-01-01T00:00:00+01:00')];
  expect(listExperienceDates({ experiences }, '2027-01-01')).toEqual(['2027-01-01']);
});

test('includes an experience on 29 February', () => {
  const experiences = [buildExperienceAt('2024-02-29T23:30:00+01:00')];
  expect(listExperienceDates({ experiences }, '2024-02-01')).toEqual(['2024-02-29']);
});

test('lists the experiences of a day oldest first', () => {
  const experiences = [
    buildExperienceAt('2027-01-01T20:00:00+01:00', 'Dinner'),
    buildExperienceAt('2027-01-01T08:00:00+01:00', 'Breakfast'),
  ];
  const [day] = listDays({ experiences }, '2027-01-01');
  expect(day.entries.map(({ record }) => record.title)).toEqual(['Breakfast', 'Dinner']);
});

test('a day has only its own substances, also from an experience of the previous month', () => {
  const ingestions = [
    { substance: 'Caffeine', time: '2026-12-31T22:00:00+01:00' },
    { substance: 'Alcohol', time: '2027-01-01T00:10:00+01:00' },
  ];
  const [day] = listDays({ experiences: [buildExperience({ ingestions })] }, '2027-01-01');
  expect(day.substanceKeys).toEqual(['reference:alcohol']);
});

test('an upcoming ingestion is listed, but is not use', () => {
  const days = listDays({ experiences: buildUses('Alcohol', ['2027-01-09']) }, '2027-01-01');
  expect(days.filter(hasOnlyUpcomingUse)).toMatchObject([{ date: '2027-01-09' }]);
});

test.each([
  [{ streakExcluded: ['reference:caffeine'] }],
  [{ substanceFilter: 'reference:alcohol' }],
])('with the settings %j, an experience of caffeine is hidden', (settings) => {
  const experiences = [buildExperienceAt('2027-01-01T08:00:00+01:00', 'Espresso')];
  const [day] = listDays({ experiences, settings }, '2027-01-01');
  expect(day).toMatchObject({
    substanceKeys: [],
    entries: [],
    hiddenEntries: [{ record: { title: 'Espresso' } }],
  });
});

test('the legend starts with the substance that has the most days', () => {
  const experiences = [
    ...buildUses('Alcohol', ['2027-01-01']),
    ...buildUses('Caffeine', ['2027-01-02', '2027-01-03']),
  ];
  expect(listSubstancesByDayCount(listDays({ experiences }, '2027-01-01'))).toEqual([
    'reference:caffeine',
    'reference:alcohol',
  ]);
});
