import { buildSnapshot, getReferenceSubstance } from '../../../test/builders';
import { buildUses } from '../../../test/statisticsBuilders';
import { getAmountHistory } from './amountHistory';

const RANGE = { startDate: '2027-01-07', endDate: '2027-01-08' };

function getAmounts(name, doses) {
  const experiences = doses.flatMap(([date, dose, unit]) =>
    buildUses(name, [date], { dose, unit }),
  );
  const { ingestions } = buildSnapshot({ experiences });
  return getAmountHistory(ingestions, getReferenceSubstance(name), RANGE, 1);
}

function listDailyTotals(name, doses) {
  return getAmounts(name, doses).dosesOverTime.buckets.map(({ value }) => value);
}

test('adds up the doses in the range', () => {
  const { doseTotal } = getAmounts('Caffeine', [
    ['2027-01-06', 500, 'mg'],
    ['2027-01-07', 60, 'mg'],
    ['2027-01-08', 95, 'mg'],
  ]);
  expect(doseTotal.amounts).toMatchObject([{ dose: 155, unit: 'mg' }]);
});

test('converts the masses of all buckets to one unit', () => {
  const dailyTotals = listDailyTotals('DMT', [
    ['2027-01-07', 500, 'mg'],
    ['2027-01-08', 2, 'g'],
  ]);
  expect(dailyTotals).toMatchObject([
    { amounts: [{ dose: 0.5, unit: 'g' }] },
    { amounts: [{ dose: 2, unit: 'g' }] },
  ]);
});

test('does not convert an ingredient in mg to a material in g', () => {
  const dailyTotals = listDailyTotals('Cannabis', [
    ['2027-01-07', 10, 'mg'],
    ['2027-01-08', 0.5, 'g'],
  ]);
  expect(dailyTotals).toMatchObject([
    { amounts: [{ dose: 10, unit: 'mg' }] },
    { amounts: [{ dose: 0.5, unit: 'g' }] },
  ]);
});

test('does not add a volume to a mass', () => {
  const { doseTotal } = getAmounts('Caffeine', [
    ['2027-01-07', 250, 'mL'],
    ['2027-01-08', 95, 'mg'],
  ]);
  expect(doseTotal.amounts).toMatchObject([
    { dose: 95, unit: 'mg' },
    { dose: 250, unit: 'mL' },
  ]);
});

test('counts the unknown doses of each bucket', () => {
  expect(listDailyTotals('Caffeine', [['2027-01-08', null, 'mg']])).toMatchObject([
    { amounts: [], unknownCount: 0 },
    { amounts: [], unknownCount: 1 },
  ]);
});
