import { buildIngestion, getReferenceSubstance } from '../../../test/builders';
import { buildDoses } from '../../../test/ingestionBuilders';
import { getDoseBand } from './doseBands';

const ALL_BANDS = {
  route: 'oral',
  doseUnit: 'mg',
  threshold: 10,
  lightMin: 20,
  commonMin: 50,
  strongMin: 150,
  heavy: 500,
  lastBandMax: null,
};
const LOWER_BANDS = { ...ALL_BANDS, strongMin: null, heavy: null, lastBandMax: 150 };

function getBand(fields, routeInfo = ALL_BANDS, usageType = 'occasional') {
  const substance = { ...getReferenceSubstance('Caffeine'), routes: [routeInfo] };
  const journal = {
    catalog: new Map([['reference:caffeine', substance]]),
    substancePreferences: [{ id: 'reference:caffeine', usageType }],
  };
  return getDoseBand(buildIngestion(fields), journal);
}

test.each([
  [9, 'belowThreshold'],
  [10, 'threshold'],
  [20, 'light'],
  [149, 'common'],
  [150, 'strong'],
  [5000, 'heavy'],
])('%d mg is %s', (dose, expectedBand) => {
  expect(getBand({ dose })).toBe(expectedBand);
});

test.each([
  [150, 'common'],
  [151, 'aboveListedRange'],
])('%d mg is %s when the upper bands are missing', (dose, expectedBand) => {
  expect(getBand({ dose }, LOWER_BANDS)).toBe(expectedBand);
});

test('has no band below the first one when the threshold is unknown', () => {
  expect(getBand({ dose: 5 }, { ...ALL_BANDS, threshold: null })).toBeNull();
});

test('has no band when the units differ', () => {
  expect(getBand({ dose: 100, unit: 'µg' })).toBeNull();
});

test('has no band for an unknown dose', () => {
  expect(getBand({ dose: null })).toBeNull();
});

test.each([
  ['Psilocybin mushrooms', 'psilocybin', 'heavy'],
  ['Psilocybin mushrooms', undefined, null],
  ['Caffeine', undefined, 'strong'],
  ['Caffeine', 'Guarana', null],
])('200 mg of %s with the basis %s has the band %s', (substance, doseBasis, expectedBand) => {
  const { ingestions, journal } = buildDoses(substance, [{ dose: 200, doseBasis }]);
  expect(getDoseBand(ingestions[0], journal)).toBe(expectedBand);
});

describe('a medication', () => {
  test.each([9, 100, 499])('has no band at %d mg', (dose) => {
    expect(getBand({ dose }, ALL_BANDS, 'medication')).toBeNull();
  });

  test('is heavy from 500 mg', () => {
    expect(getBand({ dose: 500 }, ALL_BANDS, 'medication')).toBe('heavy');
  });

  test('can be above the listed range, which is not known to be below Heavy', () => {
    expect(getBand({ dose: 151 }, LOWER_BANDS, 'medication')).toBe('aboveListedRange');
  });
});
