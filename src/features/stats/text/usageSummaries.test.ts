import { buildFormatter } from '../../../../test/builders';
import { buildStatistics, buildUses } from '../../../../test/statisticsBuilders';
import { describeChange, describeWeekdays } from './usageSummaries';

const formatter = buildFormatter();

function getStatisticsFor(dates) {
  return buildStatistics({ experiences: buildUses('Alcohol', dates) });
}

test.each([
  [[], '1 ingestion on 1 day.'],
  [['2026-10-01'], '1 ingestion, up 1 from the prior 30 days.'],
  [['2026-11-10'], '1 ingestion, the same as in the prior 30 days.'],
  [['2026-11-10', '2026-11-11'], '1 ingestion, down 1 from the prior 30 days.'],
])('after the earlier uses %j, the change reads "%s"', (earlierDates, expectedText) => {
  expect(describeChange(getStatisticsFor([...earlierDates, '2027-01-01']), formatter)).toBe(
    expectedText,
  );
});

test('names the most frequent weekday', () => {
  const statistics = getStatisticsFor(['2026-12-25', '2027-01-01', '2027-01-02']);
  expect(describeWeekdays(statistics, formatter)).toBe('2 of 3 days with use fell on a Friday.');
});

test('names no weekday in a tie', () => {
  const statistics = getStatisticsFor(['2027-01-01', '2027-01-02']);
  expect(describeWeekdays(statistics, formatter)).toBe(
    '2 days with use, spread over 2 days of the week.',
  );
});

test('gives no fraction for a single weekday', () => {
  expect(describeWeekdays(getStatisticsFor(['2027-01-01']), formatter)).toBe(
    'All use fell on a Friday.',
  );
});
