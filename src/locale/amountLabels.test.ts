import { buildFormatter } from '../../test/builders';
import { formatAmountAverage, formatAxisValue, formatMeasureValue } from './amountLabels';

const formatter = buildFormatter();
const US_DRINKS = { kind: 'standardDrink', standard: 'us' };
const PUFFS = { kind: 'countedUnit', name: 'puff' };
const MILLIGRAMS_THC = { kind: 'baseUnit', unit: 'mg', doseBasis: 'THC' };

describe('a computed value', () => {
  test.each([
    [1123297.5, 'mg', '1.12 kg'],
    [1704.8, 'g', '1.7 kg'],
    [999.7, 'mg', '1 g'],
    [112.5, 'mg', '113 mg'],
    [0.375, 'mg', '0.375 mg'],
    [0.02142, 'g', '21.4 mg'],
    [12_540, 'mL', '12.5 L'],
    [1234.5, 'drops', '1235 drops'],
    [0, 'mg', '0 mg'],
  ])('of %d %s reads "%s"', (value, unit, expectedText) => {
    expect(formatMeasureValue(value, { kind: 'baseUnit', unit }, formatter)).toBe(expectedText);
  });

  test.each([
    [45, 'puff', '45 puffs'],
    [45, 'puffs', '45 puffs'],
    [1, 'tabs', '1 tab'],
    [0.75, 'tab', '0.75 tabs'],
    [12_345, 'puff', '12,345 puffs'],
    [2, 'Gummy', '2 Gummies'],
    [3, 'small glass of wine', '3 small glasses of wine'],
    [52, 'Zigaretten', '52 × Zigaretten'],
    [3, 'half a pill', '3 × half a pill'],
    [3, '500 mL can', '3 × 500 mL can'],
    [2, '杯', '2 × 杯'],
  ])('of %d in the unit "%s" reads "%s"', (value, name, expectedText) => {
    expect(formatMeasureValue(value, { kind: 'countedUnit', name }, formatter)).toBe(expectedText);
  });

  test.each([
    [0.9286, '0.9 US standard drinks'],
    [1.02, '1 US standard drink'],
    [0.036, '0.04 US standard drinks'],
    [121.77, '122 US standard drinks'],
  ])('of %d drinks reads "%s"', (value, expectedText) => {
    expect(formatMeasureValue(value, US_DRINKS, formatter)).toBe(expectedText);
  });
});

test.each([
  ['1.7 puffs a day', { value: 1.7333, interval: 'day' }, PUFFS],
  ['14.3 drinks a week', { value: 14.28, interval: 'week' }, US_DRINKS],
  ['0.25 mg THC a day', { value: 0.25, interval: 'day' }, MILLIGRAMS_THC],
])('formats the average "%s"', (expectedText, average, measure) => {
  expect(formatAmountAverage({ ...average, measure }, formatter)).toBe(expectedText);
});

test.each([
  ['0', 0, MILLIGRAMS_THC],
  ['500 mg', 500, MILLIGRAMS_THC],
  ['150 g', 150_000, MILLIGRAMS_THC],
  ['2,000', 2000, PUFFS],
])('formats the axis value "%s"', (expectedText, value, measure) => {
  expect(formatAxisValue(value, measure, formatter)).toBe(expectedText);
});
