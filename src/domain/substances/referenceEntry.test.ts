import { buildCustomSubstance } from '../../../test/builders';
import { findReferenceEntry } from './referenceEntry';

test.each([
  ['a name in any case', 'sertraline', 'sertraline'],
  ['a brand', 'Zoloft', 'sertraline'],
  ['another generic name', 'Paracetamol', 'acetaminophen'],
  ['the brand of a combination product', 'Percocet', 'oxycodone-acetaminophen'],
  ['a name before a strength', 'Zoloft 50 mg', 'sertraline'],
  ['another spelling', 'Alkohol', 'alcohol'],
  ['no short spelling', 'Chat', undefined],
  ['no street name', 'Coke', undefined],
  ['no search term', 'Coffee', undefined],
])('a custom substance matches by %s', (_description, name, expectedId) => {
  expect(findReferenceEntry(buildCustomSubstance({ name }))?.id).toBe(expectedId);
});
