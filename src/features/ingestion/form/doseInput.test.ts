import { buildFormatter } from '../../../../test/builders';
import { decrementCount, incrementCount, parseDoseInput, toDoseInput } from './doseInput';

const PILL = { name: 'pill', amountPerUnit: 20 };
const PUFF = { name: 'puff', amountPerUnit: null };

function parseText(text, customUnit = null) {
  return parseDoseInput({ text, unit: 'mg', customUnit }, '.');
}

test('parses blank text as an unknown count of its custom unit', () => {
  expect(parseText(' ', PILL)).toEqual({
    value: { dose: null, unit: 'mg', customUnit: { ...PILL, count: null } },
  });
});

test('multiplies a count by the strength of its custom unit', () => {
  expect(parseText('1.5', PILL)).toEqual({
    value: { dose: 30, unit: 'mg', customUnit: { name: 'pill', amountPerUnit: 20, count: 1.5 } },
  });
});

test('removes floating-point error from the product', () => {
  expect(parseText('3', { name: 'drop', amountPerUnit: 0.1 }).value.dose).toBe(0.3);
});

test('keeps the count of a unit of unknown strength', () => {
  expect(parseText('2', PUFF)).toEqual({
    value: { dose: null, unit: 'mg', customUnit: { name: 'puff', amountPerUnit: null, count: 2 } },
  });
});

test('rejects a count of 0', () => {
  expect(parseText('0', PUFF)).toEqual({ error: 'Dose must be greater than 0' });
});

test('rejects a product above the dose limit', () => {
  expect(parseText('6000', PILL)).toEqual({ error: 'Dose must be 100,000 or less' });
});

test.each([
  { dose: 1500, unit: 'mg', customUnit: null },
  { dose: null, unit: 'µg', customUnit: null },
  { dose: 5, unit: 'mg', doseBasis: 'THC', customUnit: null },
  { dose: null, unit: 'mg', customUnit: { ...PILL, count: null } },
  { dose: 30, unit: 'mg', customUnit: { ...PILL, count: 1.5 } },
])('parses a logged dose of $dose $unit back from its input', (loggedDose) => {
  const input = toDoseInput(loggedDose, buildFormatter({ decimalSeparator: ',' }));
  expect(parseDoseInput(input, ',')).toEqual({ value: loggedDose });
});

test('edits a known dose without a count as an amount', () => {
  const loggedDose = { dose: 30, unit: 'mg', customUnit: { ...PILL, count: null } };
  expect(toDoseInput(loggedDose, buildFormatter())).toEqual({
    text: '30',
    unit: 'mg',
    customUnit: null,
  });
});

test.each([
  [0, null, 1],
  [0.5, null, 1],
  [1, 0.5, 2],
  [2.5, 2, 3],
])('steps a count of %d down to %s and up to %d', (count, expectedLower, expectedHigher) => {
  expect([decrementCount(count), incrementCount(count)]).toEqual([expectedLower, expectedHigher]);
});
