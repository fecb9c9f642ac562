import { getDoseBandLabel } from './doseBands';

const ALL_BANDS = {
  doseUnit: 'mg',
  threshold: 10,
  lightMin: 20,
  commonMin: 50,
  strongMin: 150,
  heavy: 500,
  lastBandMax: null,
};
const LOWER_BANDS = { ...ALL_BANDS, strongMin: null, heavy: null, lastBandMax: 150 };

test.each([
  [9, 'Below threshold'],
  [10, 'Threshold'],
  [20, 'Light'],
  [149, 'Common'],
  [150, 'Strong'],
  [5000, 'Heavy'],
])('labels %d mg "%s"', (dose, expectedLabel) => {
  expect(getDoseBandLabel({ dose, unit: 'mg' }, ALL_BANDS)).toBe(expectedLabel);
});

test.each([
  [150, 'Common'],
  [151, 'Above listed range'],
])('labels %d mg "%s" when the upper bands are missing', (dose, expectedLabel) => {
  expect(getDoseBandLabel({ dose, unit: 'mg' }, LOWER_BANDS)).toBe(expectedLabel);
});

test('has no label below the first band when the threshold is unknown', () => {
  expect(getDoseBandLabel({ dose: 5, unit: 'mg' }, { ...ALL_BANDS, threshold: null })).toBeNull();
});

test('has no label when the units differ', () => {
  expect(getDoseBandLabel({ dose: 100, unit: 'µg' }, ALL_BANDS)).toBeNull();
});

test('has no label for an unknown dose', () => {
  expect(getDoseBandLabel({ dose: null, unit: 'mg' }, ALL_BANDS)).toBeNull();
});
