import { buildDailyLog, buildFormatter } from '../../../../test/builders';
import { buildStatistics, buildUnloggedGap, buildUses } from '../../../../test/statisticsBuilders';
import { describeIngestions, describeUsage, describeWeekdays } from './usageSummaries';

const formatter = buildFormatter();

function getStatisticsFor(dates) {
  return buildStatistics({ experiences: buildUses('Alcohol', dates) });
}

test.each([
  [[], '1 in total.'],
  [['2026-10-01'], '1 in total. Before: 0.'],
  [['2026-11-30'], '1 in total.'],
  [['2026-11-10', '2026-11-11'], '1 in total. Before: 2.'],
])('after the earlier uses %j, the ingestions read "%s"', (earlierDates, expectedText) => {
  const { usage, substances } = getStatisticsFor([...earlierDates, '2027-01-01']);
  expect(describeIngestions(usage, substances, formatter)).toBe(expectedText);
});

test.each([
  [['2027-01-01'], '1 experience.'],
  [['2026-11-10', '2026-11-11'], '0 experiences. Before: 2 days.'],
  [['2026-11-30'], '0 experiences. Before: 1 of 10 days.'],
])('the uses %j are summarized as "%s"', (dates, expectedText) => {
  expect(describeUsage(getStatisticsFor(dates).usage, formatter).join(' ')).toBe(expectedText);
});

test('says why days with use have no experience', () => {
  const { usage } = buildStatistics({ experiences: [buildDailyLog()] });
  expect(describeUsage(usage, formatter)).toEqual(['0 experiences, only daily logs.']);
});

test('says how many days of the period were not logged', () => {
  const { usage } = buildStatistics({
    experiences: buildUses('Alcohol', ['2026-12-20', '2027-01-01']),
    settings: { markedGaps: [buildUnloggedGap('2026-12-21', '2026-12-31')] },
  });
  expect(describeUsage(usage, formatter)).toEqual(['2 experiences.', 'Not logged: 11 days.']);
});

test('names the most frequent weekday', () => {
  const { usage } = getStatisticsFor(['2026-12-25', '2027-01-01', '2027-01-02']);
  expect(describeWeekdays(usage, formatter)).toBe('2 of 3 days with use fell on a Friday.');
});

test('names both weekdays in a tie of two', () => {
  const { usage } = getStatisticsFor(['2027-01-01', '2027-01-02']);
  expect(describeWeekdays(usage, formatter)).toBe('All use fell on a Friday or Saturday.');
});

test('names no weekday in a tie of three', () => {
  const { usage } = getStatisticsFor(['2027-01-01', '2027-01-02', '2027-01-03']);
  expect(describeWeekdays(usage, formatter)).toBe('No single weekday has the most use.');
});

test('gives no fraction for a single weekday', () => {
  expect(describeWeekdays(getStatisticsFor(['2027-01-01']).usage, formatter)).toBe(
    'All use fell on a Friday.',
  );
});
