import { buildIngestion } from '../../../test/builders';
import { buildCount, PILL } from '../../../test/ingestionBuilders';
import { isSameDose } from './sameDose';

const CUSTOM_UNITS = [{ ...PILL, name: 'tablet', formerNames: ['pill'] }];

function compareDoses(first, second) {
  return isSameDose(buildIngestion(first), buildIngestion(second), CUSTOM_UNITS);
}

test.each([
  ['an amount and its estimate', { dose: 95 }, { dose: 95, isEstimate: true }],
  ['0.1 g and 100 mg', { dose: 0.1, unit: 'g' }, { dose: 100 }],
  ['a typed amount and a count of as much', { dose: 20 }, buildCount(1, 'pill', 20)],
  ['counts before and after a rename', buildCount(1, 'pill', 20), buildCount(1, 'tablet', 20)],
  ['counts with and without a strength', buildCount(5, 'puff'), buildCount(5, 'puffs', 0.1)],
  ['two unknown doses', { dose: null }, { dose: null, unit: 'g' }],
])('%s are the same dose', (_title, first, second) => {
  expect(compareDoses(first, second)).toBe(true);
});

test.each([
  ['two routes', { route: 'oral' }, { route: 'smoked' }],
  ['the material and its ingredient', { dose: 5 }, { dose: 5, doseBasis: 'THC' }],
  ['two counts of unknown strength', buildCount(5, 'puff'), buildCount(3, 'puff')],
  ['two units of equal strength', buildCount(1, 'beer', 14), buildCount(1, 'wine', 14)],
  ['two strengths of one unit', buildCount(1, 'cup', 95), buildCount(1, 'cup', 60)],
  ['a count and an unknown dose', buildCount(5, 'puff'), { dose: null }],
  ['an amount and an unknown dose', { dose: 5 }, { dose: null }],
])('%s are different doses', (_title, first, second) => {
  expect(compareDoses(first, second)).toBe(false);
});
