import { buildDailyLog, buildHistory } from '../../../test/builders';
import { buildCount, buildEthanol } from '../../../test/ingestionBuilders';
import { buildStatistics, buildUses } from '../../../test/statisticsBuilders';
import { listDatesEndingOn } from '../time/localDate';
import {
  getSubstanceStatistics,
  listSubstanceStatistics,
  rankByIngestionCount,
} from './substanceStatistics';

const MARCH = { range: { startDate: '2026-03-02', endDate: '2026-03-15' }, firstWeekday: 1 };

function listNames(substances) {
  return substances.map(({ name }) => name);
}

describe('the substances of a period', () => {
  const { substances } = buildStatistics({
    experiences: [
      ...buildUses('Cannabis', ['2027-01-07', '2027-01-07', '2027-01-07']),
      ...buildUses('Alcohol', ['2027-01-01', '2027-01-02']),
      ...buildUses('Ketamine', ['2026-11-10']),
      ...buildUses('MDMA', ['2026-11-09']),
    ],
  });

  test('are sorted by their days with use, and end with those of the period before', () => {
    expect(listNames(substances)).toEqual(['Alcohol', 'Cannabis', 'Ketamine']);
  });

  test('are ranked by their ingestions, if they have any', () => {
    expect(listNames(rankByIngestionCount(substances))).toEqual(['Cannabis', 'Alcohol']);
  });
});

test('the doses of a daily log count', () => {
  const { substances } = buildStatistics({ experiences: [buildDailyLog([{}, {}])] });
  expect(substances[0].total).toMatchObject({ value: 200, ingestionCount: 2 });
});

test('gives the weekly standard drinks of past dates, for the included substances only', () => {
  const experiences = [
    ...buildUses('Alcohol', ['2026-03-02', '2026-03-08', '2026-03-09'], buildEthanol(16)),
    ...buildUses('Cannabis', ['2026-03-05']),
  ];
  const scope = { ...MARCH, interval: 'week', isIncluded: (key) => key === 'reference:alcohol' };
  expect(
    listSubstanceStatistics(buildHistory({ experiences }), { ...scope, countryCode: 'GB' }),
  ).toMatchObject([
    {
      average: { value: 3, interval: 'week' },
      amountsOverTime: { buckets: [{ value: { value: 4 } }, { value: { value: 2 } }] },
    },
  ]);
});

test('in a count of tablets, one stronger tablet in place of two is no dose change', () => {
  const experiences = [
    ...buildUses('Sertraline', listDatesEndingOn('2026-03-08', 7), buildCount(2, 'tablet', 50)),
    ...buildUses('Sertraline', listDatesEndingOn('2026-03-15', 7), buildCount(1, 'tablet', 100)),
  ];
  const options = { ...MARCH, countryCode: 'US', measure: { kind: 'countedUnit', name: 'tablet' } };
  expect(
    getSubstanceStatistics(buildHistory({ experiences }), 'reference:sertraline', options),
  ).toMatchObject({ total: { value: 21 }, dosage: { value: 100, changes: [] } });
});
