import { buildMoodEntry } from '../../../test/builders';
import { buildStatistics } from '../../../test/statisticsBuilders';
import { roundToMoodLevel } from './moodStatistics';

const moodEntries = [
  buildMoodEntry({ date: '2026-12-09', mood: 1, tags: ['work'] }),
  buildMoodEntry({ date: '2027-01-04', mood: 2, tags: ['work'] }),
  buildMoodEntry({ date: '2027-01-05', mood: 2 }),
  buildMoodEntry({ date: '2027-01-06', mood: 5, tags: ['friends', 'work'] }),
];

test('averages the moods of the period', () => {
  expect(buildStatistics({ moodEntries }).overallMood).toEqual({ average: 3, dayCount: 3 });
});

test('counts the days of each mood', () => {
  expect(buildStatistics({ moodEntries }).moodDistribution).toEqual([
    { mood: 1, count: 0 },
    { mood: 2, count: 2 },
    { mood: 3, count: 0 },
    { mood: 4, count: 0 },
    { mood: 5, count: 1 },
  ]);
});

test('averages the mood of each tag, largest sample first', () => {
  expect(buildStatistics({ moodEntries }).moodByTag).toEqual([
    { tag: 'work', average: 3.5, dayCount: 2 },
    { tag: 'friends', average: 5, dayCount: 1 },
  ]);
});

test('tags that differ in case count as one, in the latest spelling', () => {
  const importedEntry = buildMoodEntry({ date: '2027-01-01', mood: 2, tags: ['Work'] });
  const { moodByTag } = buildStatistics({ moodEntries: [...moodEntries, importedEntry] });
  expect(moodByTag[0]).toEqual({ tag: 'work', average: 3, dayCount: 3 });
});

test.each([
  [3.44, 3],
  [3.46, 4],
  [3.54, 4],
])('the average %d has the level %i', (average, expectedLevel) => {
  expect(roundToMoodLevel(average)).toBe(expectedLevel);
});
