import { buildExperience, buildHistory, buildMoodEntry } from '../../../test/builders';
import { listDaySummaries } from './daySummaries';

const RANGE = { startDate: '2027-01-06', endDate: '2027-01-08' };

function listDays(journal) {
  return listDaySummaries(buildHistory(journal), RANGE);
}

function listUseDates(times) {
  const experiences = [buildExperience({ ingestions: times.map((time) => ({ time })) })];
  return listDays({ experiences })
    .filter(({ substanceKeys }) => substanceKeys.length > 0)
    .map(({ date }) => date);
}

test('a day between two entries has no mood', () => {
  const moodEntries = [
    buildMoodEntry({ date: '2027-01-06', mood: 2 }),
    buildMoodEntry({ date: '2027-01-08', mood: 5 }),
  ];
  expect(listDays({ moodEntries }).map(({ mood }) => mood)).toEqual([2, null, 5]);
});

test('use from midnight on counts, also if its experience starts before the range', () => {
  expect(listUseDates(['2027-01-05T23:59:00+01:00', '2027-01-06T00:00:00+01:00'])).toEqual([
    '2027-01-06',
  ]);
});

test('a future ingestion is not use', () => {
  expect(listUseDates(['2027-01-07T20:00:00+01:00', '2027-01-08T23:00:00+01:00'])).toEqual([
    '2027-01-07',
  ]);
});

test('lists each substance of a day once, in the order of last use', () => {
  const ingestions = [
    { substance: 'Caffeine', time: '2027-01-06T08:00:00+01:00' },
    { substance: 'Alcohol', time: '2027-01-06T20:00:00+01:00' },
    { substance: 'Alcohol', time: '2027-01-06T21:00:00+01:00' },
  ];
  const [day] = listDays({ experiences: [buildExperience({ ingestions })] });
  expect(day.substanceKeys).toEqual(['reference:caffeine', 'reference:alcohol']);
});
