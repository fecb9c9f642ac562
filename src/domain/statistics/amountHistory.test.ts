import { buildCount } from '../../../test/ingestionBuilders';
import { buildStatistics, buildUnloggedGap, buildUses } from '../../../test/statisticsBuilders';

const FALLING_COUNTS = {
  '2027-01-04': 20,
  '2027-01-05': 15,
  '2027-01-06': 10,
  '2027-01-07': 5,
  '2027-01-08': 2,
};
/** The Saturdays of the period's three complete weeks. */
const SATURDAY_COUNTS = { '2026-12-19': 4, '2026-12-26': 6, '2027-01-02': 8 };

/** The period runs from Thursday, December 10, to Friday, January 8. A null count is unknown. */
function getHistory(countsByDate, settings) {
  const experiences = Object.entries(countsByDate).flatMap(([date, count]) =>
    buildUses('Nicotine', [date], buildCount(count, 'cigarette')),
  );
  const firstExperiences = buildUses('Alcohol', ['2026-01-01']);
  return buildStatistics({ experiences: [...firstExperiences, ...experiences], settings })
    .substances[0];
}

test('adds up cigarettes of unknown strength', () => {
  expect(getHistory(FALLING_COUNTS).total.value).toBe(52);
});

test('has the count of each day', () => {
  const { buckets } = getHistory(FALLING_COUNTS).amountsOverTime;
  expect(buckets.slice(-6).map(({ value }) => value.value)).toEqual([0, 20, 15, 10, 5, 2]);
});

test('leaves out doses before the range', () => {
  expect(getHistory({ '2026-12-09': 20, '2026-12-10': 3 }).total.value).toBe(3);
});

test('counts the doses that the measure cannot express', () => {
  expect(getHistory({ '2027-01-07': 3, '2027-01-08': null }).total.unmeasuredCount).toBe(1);
});

describe('the average', () => {
  test('is daily if most days have use, from the first use to yesterday', () => {
    expect(getHistory(FALLING_COUNTS).average).toMatchObject({
      value: 12.5,
      interval: 'day',
      intervalCount: 4,
    });
  });

  test('is weekly if fewer days have use', () => {
    expect(getHistory(SATURDAY_COUNTS).average).toMatchObject({
      value: 6,
      interval: 'week',
      intervalCount: 3,
    });
  });

  test('leaves out the unfinished week', () => {
    expect(getHistory({ ...SATURDAY_COUNTS, '2027-01-04': 1 }).average.value).toBe(6);
  });

  test('leaves out a first week that the period cuts', () => {
    expect(getHistory({ ...SATURDAY_COUNTS, '2026-12-12': 30 }).average.value).toBe(6);
  });

  test('counts a known week without use as 0', () => {
    const counts = { '2026-12-18': 4, '2026-12-19': 6, '2026-12-28': 8 };
    expect(getHistory(counts).average).toMatchObject({ value: 6, intervalCount: 3 });
  });

  test('leaves out a week with a day that was not logged', () => {
    const counts = { '2026-12-19': 4, '2026-12-20': 6, '2026-12-28': 8 };
    const settings = { markedGaps: [buildUnloggedGap('2026-12-21', '2026-12-27')] };
    expect(getHistory(counts, settings).average).toMatchObject({ value: 9, intervalCount: 2 });
  });

  test('leaves out the days that were not logged', () => {
    const settings = { markedGaps: [buildUnloggedGap('2026-12-11', '2027-01-03')] };
    expect(getHistory({ '2026-12-10': 10, ...FALLING_COUNTS }, settings).average).toMatchObject({
      value: 12,
      intervalCount: 5,
    });
  });

  test('is absent for a single complete week', () => {
    expect(getHistory({ '2026-12-28': 2, '2026-12-30': 2, '2027-01-01': 2 }).average).toBeNull();
  });

  test('is absent for use on two days', () => {
    expect(getHistory({ '2027-01-06': 2, '2027-01-07': 2 }).average).toBeNull();
  });
});

describe('the previous period', () => {
  test('has an average over the same interval', () => {
    const { previous } = getHistory({ '2026-10-01': 1, '2026-11-21': 9, ...SATURDAY_COUNTS });
    expect(previous.average).toMatchObject({ value: 3, interval: 'week' });
  });

  test('is absent if the substance was first logged after it', () => {
    expect(getHistory(SATURDAY_COUNTS).previous).toBeNull();
  });

  test('is absent if it was not logged', () => {
    const settings = { markedGaps: [buildUnloggedGap('2026-10-02', '2026-12-18')] };
    expect(getHistory({ '2026-10-01': 1, ...SATURDAY_COUNTS }, settings).previous).toBeNull();
  });
});
