import { buildFormatter, buildIngestion, getReferenceSubstance } from '../../test/builders';
import { formatDose } from './doseLabels';

test.each([
  ['~95 mg', 'Caffeine', { dose: 95, isEstimate: true }],
  ['Unknown dose', 'Caffeine', { dose: null }],
  ['100 µg', 'LSD', { dose: 100, unit: 'µg' }],
  ['1 drop', 'LSD', { dose: 1, unit: 'drops' }],
  ['5 mg THC', 'Cannabis', { dose: 5, unit: 'mg' }],
  ['0.5 g', 'Cannabis', { dose: 0.5, unit: 'g' }],
  ['14 g ethanol', 'Alcohol', { dose: 14, unit: 'g' }],
  [
    '1.5 × pill (30 mg)',
    'Caffeine',
    { dose: 30, customUnit: { name: 'pill', amountPerUnit: 20, count: 1.5 } },
  ],
  [
    '2 × puff',
    'Cannabis',
    { dose: null, customUnit: { name: 'puff', amountPerUnit: null, count: 2 } },
  ],
])('formats "%s" of %s', (expectedText, substanceName, fields) => {
  const substance = getReferenceSubstance(substanceName);
  expect(formatDose(buildIngestion(fields), substance, buildFormatter())).toBe(expectedText);
});
