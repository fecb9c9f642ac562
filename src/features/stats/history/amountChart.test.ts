import { buildHistory } from '../../../../test/builders';
import { buildLimitGoal, PUFFS } from '../../../../test/goalBuilders';
import { buildCount } from '../../../../test/ingestionBuilders';
import { buildMoods, buildUses } from '../../../../test/statisticsBuilders';
import { createAmountChart } from './amountChart';

const MILLIGRAMS = { kind: 'baseUnit', unit: 'mg' };

/** The 30 days have five weeks, of which the third starts on December 21. */
function buildChart(limits, options = {}) {
  const history = buildHistory({
    experiences: buildUses('Nicotine', ['2025-01-01', '2027-01-02'], buildCount(10, 'puff', 0.1)),
    moodEntries: buildMoods({ '2026-12-21': 2, '2026-12-27': 5 }),
    goals: limits.map((limit) => buildLimitGoal(limit)),
  });
  const defaultOptions = { period: 30, firstWeekday: 1, countryCode: 'US' };
  return createAmountChart(history, 'reference:nicotine', { ...defaultOptions, ...options });
}

function listLimitValues(limits, options) {
  return buildChart(limits, options).limits.map((limit) => limit && Math.round(limit.value));
}

test('each week has the limit that was in force in it', () => {
  const limits = [
    { interval: 'week', value: 100, startDate: '2026-12-16', endDate: '2026-12-30' },
    { interval: 'week', value: 80, startDate: '2026-12-30' },
  ];
  expect(listLimitValues(limits)).toEqual([null, 100, 100, 80, 80]);
});

test('the mood has the buckets of the amounts', () => {
  const { buckets } = buildChart([{ interval: 'week' }]).mood.averagesOverTime;
  expect(buckets.map(({ value }) => value.average)).toEqual([null, null, 3.5, null, null]);
});

test('a daily limit starts on its day', () => {
  expect(listLimitValues([{ startDate: '2027-01-07' }]).slice(-3)).toEqual([null, 60, 60]);
});

test('a daily limit of 60 is 420 for a week', () => {
  expect(listLimitValues([{}], { period: 90 }).at(-1)).toBe(420);
});

test('a limit from December 23 is not drawn over December', () => {
  const values = listLimitValues([{ startDate: '2026-12-23', value: 12 }], { period: 365 });
  expect(values.slice(-2)).toEqual([null, 365]);
});

test('a limit in grams is converted for a chart in milligrams', () => {
  const limits = [{ value: 0.02, measure: { kind: 'baseUnit', unit: 'g' } }];
  expect(listLimitValues(limits, { chosenMeasure: MILLIGRAMS }).at(-1)).toBe(20);
});

test('a limit in puffs is not drawn on a chart in milligrams', () => {
  expect(listLimitValues([{}], { chosenMeasure: MILLIGRAMS }).at(-1)).toBeNull();
});

test('the chart opens in the measure of the limit, and offers the others', () => {
  const useDays = { kind: 'useDays' };
  expect(buildChart([{ interval: 'week', value: 2, measure: useDays }])).toMatchObject({
    measure: useDays,
    selectableMeasures: [useDays, PUFFS, MILLIGRAMS],
  });
});
