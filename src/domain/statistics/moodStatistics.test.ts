import { buildHistory, buildMoodEntry } from '../../../test/builders';
import { buildMoods, buildStatistics, buildUses } from '../../../test/statisticsBuilders';
import { countByMood, getMoodByTag, getScaleStatistics } from './moodStatistics';
import { roundToLevel } from './scaleAverage';
import { createScaleScope } from './statistics';

const TAGGED_ENTRIES = [
  buildMoodEntry({ mood: 5, tags: ['friends', 'work'] }),
  buildMoodEntry({ mood: 2 }),
  buildMoodEntry({ mood: 2, tags: ['work'] }),
];

describe('mood over time', () => {
  const moodEntries = buildMoods({
    '2026-11-23': 1,
    '2026-12-14': 2,
    '2026-12-20': 3,
    '2027-01-06': 4,
  });

  test('averages the period and the one before it', () => {
    expect(buildStatistics({ moodEntries }).mood).toMatchObject({
      overall: { average: 3, dayCount: 3 },
      previous: { average: 1, dayCount: 1 },
    });
  });

  test('averages each week from the first entry on, with no average for a week without one', () => {
    const { buckets } = buildStatistics({ moodEntries }, { period: 365 }).mood.averagesOverTime;
    expect(buckets.map(({ value }) => value.average)).toEqual([1, null, null, 2.5, null, null, 4]);
  });
});

describe('the optional scales', () => {
  const history = buildHistory({
    experiences: buildUses('Alcohol', ['2027-01-01']),
    moodEntries: [
      buildMoodEntry({ date: '2020-01-01' }),
      buildMoodEntry({ date: '2027-01-01', craving: 5 }),
      buildMoodEntry({ date: '2027-01-02', sleep: 1, craving: 4 }),
    ],
  });

  function getScale(scale) {
    const options = { period: 'all', filter: 'all', firstWeekday: 1 };
    return getScaleStatistics(history, scale, createScaleScope(history, scale, options));
  }

  test.each([
    ['sleep', 1],
    ['craving', 4],
  ])('%s averages %i on the day after use', (scale, average) => {
    expect(getScale(scale).byUse.daysAfterUse[0]).toEqual({ average, dayCount: 1 });
  });

  test('an entry without a level is no sample', () => {
    expect(getScale('craving').overall).toEqual({ average: 4.5, dayCount: 2 });
  });

  test('all time starts with the first entry that has a level', () => {
    expect(getScale('sleep').averagesOverTime.range.startDate).toBe('2027-01-02');
  });
});

test('counts the days of each mood', () => {
  expect(countByMood(TAGGED_ENTRIES)).toEqual([
    { mood: 1, count: 0 },
    { mood: 2, count: 2 },
    { mood: 3, count: 0 },
    { mood: 4, count: 0 },
    { mood: 5, count: 1 },
  ]);
});

test('averages the mood of each tag, largest sample first', () => {
  expect(getMoodByTag(TAGGED_ENTRIES)).toEqual([
    { tag: 'work', average: 3.5, dayCount: 2 },
    { tag: 'friends', average: 5, dayCount: 1 },
  ]);
});

test('tags that differ in case count as one, in the latest spelling', () => {
  const [tagMood] = getMoodByTag([...TAGGED_ENTRIES, buildMoodEntry({ mood: 2, tags: ['Work'] })]);
  expect(tagMood).toEqual({ tag: 'work', average: 3, dayCount: 3 });
});

test.each([
  [3.44, 3],
  [3.46, 4],
  [3.54, 4],
])('the average %d has the level %i', (average, expectedLevel) => {
  expect(roundToLevel(average)).toBe(expectedLevel);
});
