import { convertAmount } from './convertAmount';

test.each([
  [250, 'µg', 0.25, 'mg'],
  [2, 'mg', 2000, 'µg'],
  [1.5, 'g', 1500, 'mg'],
  [3, 'drops', 3, 'drops'],
])('%d %s is %d %s', (value, sourceUnit, expectedValue, targetUnit) => {
  expect(convertAmount(value, { unit: sourceUnit }, { unit: targetUnit })).toBe(expectedValue);
});

test('10 mL of ethanol is 7.89 g', () => {
  expect(
    convertAmount(10, { unit: 'mL', doseBasis: 'ethanol' }, { unit: 'g', doseBasis: 'ethanol' }),
  ).toBe(7.89);
});

test('any other volume does not convert to a mass', () => {
  expect(convertAmount(10, { unit: 'mL' }, { unit: 'g' })).toBeNull();
});

test('a material does not convert to its ingredient', () => {
  expect(convertAmount(200, { unit: 'mg' }, { unit: 'mg', doseBasis: 'THC' })).toBeNull();
});
