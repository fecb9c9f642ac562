import { buildExperience, buildMoodEntry, buildSnapshot, NOW } from '../../../test/builders';
import { getMoodTrend } from './moodTrend';

const getTrend = (journal) => getMoodTrend(buildSnapshot(journal), Date.parse(NOW));

function listTrendUseDates(times) {
  const experiences = [buildExperience({ ingestions: times.map((time) => ({ time })) })];
  return getTrend({ experiences })
    .filter(({ hasUse }) => hasUse)
    .map(({ date }) => date);
}

test('covers today and the 13 days before', () => {
  const days = getTrend({});
  expect([days.length, days[0].date, days[13].date]).toEqual([14, '2026-12-26', '2027-01-08']);
});

test('a day between two entries has no mood', () => {
  const moodEntries = [
    buildMoodEntry({ date: '2026-12-26', mood: 2 }),
    buildMoodEntry({ date: '2026-12-28', mood: 5 }),
  ];
  const moods = getTrend({ moodEntries }).map(({ mood }) => mood);
  expect(moods.slice(0, 3)).toEqual([2, null, 5]);
});

test('marks use from the first minute of the period', () => {
  expect(listTrendUseDates(['2026-12-25T23:59:00+01:00', '2026-12-26T00:00:00+01:00'])).toEqual([
    '2026-12-26',
  ]);
});

test('a future ingestion is not use', () => {
  expect(listTrendUseDates(['2027-01-07T20:00:00+01:00', '2027-01-08T23:00:00+01:00'])).toEqual([
    '2027-01-07',
  ]);
});
