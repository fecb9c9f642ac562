import { buildFormatter } from '../../../../test/builders';
import { describeMoodByTag, describeScaleByUse, describeUseComparison } from './moodSummaries';

const formatter = buildFormatter();

test.each([
  [4, 5, 5, 'Too few entries to compare yet.'],
  [5, 4, 4, 'Too few entries to compare yet.'],
  [5, 0, 0, 'No entry is on a non-use day. The filter sets which substances count as use.'],
  [0, 5, 0, 'No entry is on a use day.'],
  [5, 5, 4, '3.8 on use days and 3.0 otherwise.'],
  [5, 9, 5, '3.8 on use days and 2.4 the day after.'],
])(
  '%i use days, %i non-use days and %i days after read "%s"',
  (useCount, nonUseCount, afterCount, expectedText) => {
    const byUse = {
      useDays: { average: 3.8, dayCount: useCount },
      nonUseDays: { average: 3, dayCount: nonUseCount },
      daysAfterUse: [{ average: 2.4, dayCount: afterCount }],
    };
    expect(describeScaleByUse({ byUse }, formatter)).toBe(expectedText);
  },
);

test.each([
  [0, 0, 0, 'No entries in this period.'],
  [9, 0, 0, 'From 9 entries.'],
  [9, 9, 0, 'From 9 entries, only on use days.'],
  [9, 1, 8, '3.8 on 1 use day, 3.0 on 8 other days. Too few entries to compare yet.'],
  [10, 5, 5, '3.8 on use days, 3.0 otherwise.'],
])(
  '%i entries, %i on use days and %i on non-use days, are summarized as "%s"',
  (entryCount, useCount, nonUseCount, expectedText) => {
    const byUse = {
      useDays: { average: 3.8, dayCount: useCount },
      nonUseDays: { average: 3, dayCount: nonUseCount },
    };
    const statistics = { overall: { dayCount: entryCount }, byUse };
    expect(describeUseComparison(statistics, formatter).join(' ')).toBe(expectedText);
  },
);

test('compares only the tags with at least 5 entries', () => {
  const moodByTag = [
    { tag: 'friends', average: 4.2, dayCount: 10 },
    { tag: 'work', average: 3, dayCount: 5 },
    { tag: 'ill', average: 1, dayCount: 4 },
  ];
  expect(describeMoodByTag(moodByTag, formatter)).toBe(
    'Tags with 5 or more entries range from 3.0 (“work”) to 4.2 (“friends”).',
  );
});
