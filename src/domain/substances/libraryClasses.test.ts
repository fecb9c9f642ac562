import { getReferenceSubstance } from '../../../test/builders';
import { listLibraryClasses } from './libraryClasses';

test.each([
  ['MDMA', ['Stimulant', 'Entactogen']],
  ['Sertraline', ['Medicine']],
  ['Diazepam', ['Medicine', 'Depressant']],
  ['Magnesium', ['Supplement']],
  ['Poppers', ['Other']],
])('lists %s under %j', (name, expected) => {
  expect(listLibraryClasses(getReferenceSubstance(name))).toEqual(expected);
});
