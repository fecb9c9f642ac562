import { buildFormatter } from '../../../test/builders';
import { parseDose } from './parseDose';

describe.each(['.', ','])('with "%s" as the decimal separator', (decimalSeparator) => {
  test.each([
    ['0.5', 0.5],
    ['0,5', 0.5],
    ['.5', 0.5],
    [' 0.5 ', 0.5],
    ['0,125', 0.125],
    ['100000', 100_000],
  ])('parses "%s" as %d', (text, value) => {
    expect(parseDose(text, decimalSeparator)).toEqual({ value });
  });

  test.each([
    ['.', 'Enter a plain number, without letters or a unit'],
    ['1e3', 'Enter a plain number, without letters or a unit'],
    ['5mg', 'Enter a plain number, without letters or a unit'],
    ['-1', 'Dose must be greater than 0'],
    ['0', 'Dose must be greater than 0'],
    ['100001', 'Dose must be 100,000 or less'],
  ])('rejects "%s"', (text, error) => {
    expect(parseDose(text, decimalSeparator)).toEqual({ error });
  });

  test.each([1500, 1.125, 0.0000001])('parses %d back from its formatted text', (value) => {
    const text = buildFormatter({ decimalSeparator }).formatNumber(value);
    expect(parseDose(text, decimalSeparator)).toEqual({ value });
  });
});

test.each([
  ['1,000', '.', '“1,000” could mean 1000 or 1. Enter the one you mean.'],
  ['1.500', ',', '“1.500” could mean 1500 or 1,5. Enter the one you mean.'],
])(
  'shows both readings of "%s" when the decimal separator is "%s"',
  (text, decimalSeparator, error) => {
    expect(parseDose(text, decimalSeparator)).toEqual({ error });
  },
);

test('parses "1,000" as 1 when the decimal separator is a comma', () => {
  expect(parseDose('1,000', ',')).toEqual({ value: 1 });
});
