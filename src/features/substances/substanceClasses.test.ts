import { buildCustomSubstance, getReferenceSubstance } from '../../../test/builders';
import { listLibraryClasses } from './substanceClasses';

test.each([
  ['MDMA', ['Stimulant', 'Entactogen']],
  ['Sertraline', ['Medicine']],
  ['Diazepam', ['Medicine', 'Depressant']],
  ['Magnesium', ['Supplement']],
  ['Poppers', ['Other']],
])('lists %s under %j', (name, expected) => {
  expect(listLibraryClasses(getReferenceSubstance(name))).toEqual(expected);
});

test('lists a custom substance under Custom', () => {
  expect(listLibraryClasses(buildCustomSubstance())).toEqual(['Custom']);
});
