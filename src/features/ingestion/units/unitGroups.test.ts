import { getReferenceSubstance } from '../../../../test/builders';
import { listUnitGroups } from './unitGroups';

test.each([
  ['Caffeine', ['Measure in']],
  ['Cannabis', ['Amount of THC', 'Amount of cannabis']],
  ['Alcohol', ['Amount of ethanol', 'Amount of drink']],
])('%s has the groups %j', (name, expectedTitles) => {
  const groups = listUnitGroups(getReferenceSubstance(name), { unit: 'mg' });
  expect(groups.map(({ title }) => title)).toEqual(expectedTitles);
});

test('offers the unit of a merged material while it is selected', () => {
  const selectedUnit = { unit: 'g', doseBasis: 'Tobacco' };
  expect(listUnitGroups(getReferenceSubstance('Nicotine'), selectedUnit)[0]).toEqual({
    title: 'Amount of Tobacco',
    baseUnits: [selectedUnit],
  });
});
