import { buildFormatter } from '../../test/builders';
import { describeAverage } from './averageLabels';

test('an average is rounded half up', () => {
  expect(describeAverage({ average: 61 / 20, dayCount: 20 }, buildFormatter())).toBe(
    '3.1 from 20 entries',
  );
});

test('an average follows the decimal separator of the device', () => {
  const commaFormatter = buildFormatter({ decimalSeparator: ',' });
  expect(describeAverage({ average: 11 / 3, dayCount: 3 }, commaFormatter)).toBe(
    '3,7 from 3 entries',
  );
});
