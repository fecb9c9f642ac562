import { buildCount, buildDoses, buildEthanol } from '../../../test/ingestionBuilders';
import { getDefaultMeasure, listMeasures } from './defaultMeasure';

function getMeasure(doses, preference) {
  const { ingestions, journal } = buildDoses('Caffeine', doses, preference);
  return getDefaultMeasure(ingestions, journal, 'US');
}

test('alcohol reads in standard drinks, then in the counted unit, then in grams', () => {
  const { ingestions, journal } = buildDoses('Alcohol', [
    { ...buildCount(2, 'beer', 13), ...buildEthanol(26) },
  ]);
  expect(listMeasures(ingestions, journal, 'GB')).toEqual([
    { kind: 'standardDrink', standard: 'uk' },
    { kind: 'countedUnit', name: 'beer' },
    { kind: 'baseUnit', unit: 'g', doseBasis: 'ethanol' },
  ]);
});

test('the default is the counted unit if every dose has it', () => {
  expect(getMeasure([buildCount(1, 'cup', 95)])).toEqual({ kind: 'countedUnit', name: 'cup' });
});

test('the default is the base unit if it covers more doses', () => {
  expect(getMeasure([buildCount(1, 'cup', 95), { dose: 60 }])).toEqual({
    kind: 'baseUnit',
    unit: 'mg',
  });
});

test('the default for a medication is the base unit', () => {
  expect(getMeasure([buildCount(1, 'tablet', 50)], { usageType: 'medication' })).toEqual({
    kind: 'baseUnit',
    unit: 'mg',
  });
});

test('the default is the number of doses if most are unknown', () => {
  expect(getMeasure([{ dose: 60 }, { dose: null }, { dose: null }])).toEqual({ kind: 'doseCount' });
});
