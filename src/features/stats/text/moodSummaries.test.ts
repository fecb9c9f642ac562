import { buildFormatter } from '../../../../test/builders';
import { describeAverage, describeMoodByTag, describeMoodByUse } from './moodSummaries';

const formatter = buildFormatter();

test.each([
  [4, 5, 5, 'There are too few entries for a comparison.'],
  [5, 4, 4, 'There are too few entries for a comparison.'],
  [5, 0, 0, 'Every entry is on a use day. The filter sets which substances count as use.'],
  [5, 5, 4, 'Mood averaged 3.8 on use days and 3.0 on non-use days.'],
  [5, 9, 5, 'Mood averaged 3.8 on use days, 2.4 the day after, and 3.0 across all non-use days.'],
])(
  '%i use days, %i non-use days and %i days after read "%s"',
  (useCount, nonUseCount, afterCount, expectedText) => {
    const moodByUse = {
      useDays: { average: 3.8, dayCount: useCount },
      nonUseDays: { average: 3, dayCount: nonUseCount },
      daysAfterUse: [{ average: 2.4, dayCount: afterCount }],
    };
    expect(describeMoodByUse(moodByUse, formatter)).toBe(expectedText);
  },
);

test('an average is rounded half up', () => {
  expect(describeAverage({ average: 61 / 20, dayCount: 20 }, formatter)).toBe(
    '3.1 from 20 entries',
  );
});

test('an average follows the decimal separator of the device', () => {
  const commaFormatter = buildFormatter({ decimalSeparator: ',' });
  expect(describeAverage({ average: 11 / 3, dayCount: 3 }, commaFormatter)).toBe(
    '3,7 from 3 entries',
  );
});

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
