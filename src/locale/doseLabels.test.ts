import { buildFormatter, buildIngestion } from '../../test/builders';
import { buildCount, buildDoses, buildEthanol } from '../../test/ingestionBuilders';
import { sumDoses } from '../domain/dose/doseTotal';
import { describeDoseTotal, formatCompactTotal, formatDose } from './doseLabels';

const formatter = buildFormatter();

test.each([
  ['~95 mg', { dose: 95, isEstimate: true }],
  ['Unknown dose', { dose: null }],
  ['1125.5 µg', { dose: 1125.5, unit: 'µg' }],
  ['1 drop', { dose: 1, unit: 'drops' }],
  ['5 mg THC', { dose: 5, doseBasis: 'THC' }],
  ['200 mg', { substance: 'Psilocybin mushrooms', dose: 200 }],
  ['1 g of Tobacco', { dose: 1, unit: 'g', doseBasis: 'Tobacco' }],
  ['1.5 pills (30 mg)', buildCount(1.5, 'pill', 20)],
  ['12.25 puffs', buildCount(12.25, 'puff')],
  ['2 × Kippe', buildCount(2, 'Kippe')],
  ['Unknown dose (beer)', buildCount(null, 'beer')],
])('formats the dose "%s"', (expectedText, fields) => {
  expect(formatDose(buildIngestion(fields), formatter)).toBe(expectedText);
});

test.each([
  ['Cannabis', '5 mg THC', [{ dose: 5, doseBasis: 'THC' }]],
  ['Nicotine', '45 puffs', [buildCount(40, 'puff'), buildCount(5, 'puff')]],
  ['Alcohol', '5 drinks', [buildEthanol(42), buildEthanol(28)]],
  ['Alcohol', '1 drink + 1 other dose', [buildEthanol(14), { dose: null }]],
  ['MDMA', '0.5 pills + 60 mg', [buildCount(0.5, 'pill'), { dose: 60 }]],
  ['Cocaine', '2 doses', [{ dose: null }, { dose: null }]],
])('the compact total of %s reads "%s"', (substance, expectedText, doses) => {
  const { ingestions, journal } = buildDoses(substance, doses);
  expect(formatCompactTotal(ingestions, journal, formatter)).toBe(expectedText);
});

test.each([
  ['2 US standard drinks', '28 g ethanol', [buildEthanol(28)]],
  ['2 US standard drinks (28 g ethanol) + 1 unknown', null, [buildEthanol(28), { dose: null }]],
])('the total "%s" has the second line %j', (text, equivalentText, doses) => {
  const { ingestions, journal } = buildDoses('Alcohol', doses);
  expect(describeDoseTotal(sumDoses(ingestions, journal), formatter)).toEqual({
    text,
    equivalentText,
  });
});
