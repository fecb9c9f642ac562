import { buildSnapshot } from '../../../test/builders';
import { buildCount } from '../../../test/ingestionBuilders';
import { buildUses } from '../../../test/statisticsBuilders';
import { getAmountHistory } from './amountHistory';

const OPTIONS = {
  measure: { kind: 'countedUnit', name: 'cigarette' },
  range: { startDate: '2026-12-12', endDate: '2027-01-08' },
  firstWeekday: 1,
};
const FALLING_COUNTS = {
  '2027-01-04': 20,
  '2027-01-05': 15,
  '2027-01-06': 10,
  '2027-01-07': 5,
  '2027-01-08': 2,
};

/** The range has 28 days. A null count is unknown. */
function getHistory(countsByDate) {
  const experiences = Object.entries(countsByDate).flatMap(([date, count]) =>
    buildUses('Nicotine', [date], buildCount(count, 'cigarette')),
  );
  const journal = buildSnapshot({ experiences });
  return getAmountHistory(journal.ingestions, journal, OPTIONS);
}

test('adds up cigarettes of unknown strength', () => {
  expect(getHistory(FALLING_COUNTS).total.value).toBe(52);
});

test('has the count of each day', () => {
  const { buckets } = getHistory(FALLING_COUNTS).amountsOverTime;
  expect(buckets.slice(-6).map(({ value }) => value.value)).toEqual([0, 20, 15, 10, 5, 2]);
});

test('leaves out doses before the range', () => {
  expect(getHistory({ '2026-12-11': 20, '2026-12-12': 3 }).total.value).toBe(3);
});

test('counts the doses that the measure cannot express', () => {
  expect(getHistory({ '2027-01-07': 3, '2027-01-08': null }).total.unmeasuredCount).toBe(1);
});

describe('the average', () => {
  test('is daily, from the first ingestion on, if most days have use', () => {
    expect(getHistory(FALLING_COUNTS).average).toEqual({
      value: 10.4,
      interval: 'day',
      dayCount: 5,
    });
  });

  test('is weekly if few days have use', () => {
    expect(getHistory({ '2026-11-01': 9, '2027-01-01': 14 }).average).toEqual({
      value: 3.5,
      interval: 'week',
      dayCount: 28,
    });
  });

  test('does not extend four days to a week', () => {
    expect(getHistory({ '2027-01-05': 2 }).average).toEqual({
      value: 0.5,
      interval: 'day',
      dayCount: 4,
    });
  });

  test('is absent for a single day', () => {
    expect(getHistory({ '2027-01-08': 2 }).average).toBeNull();
  });

  test('is absent if every dose is unknown', () => {
    expect(getHistory({ '2027-01-01': null }).average).toBeNull();
  });
});
