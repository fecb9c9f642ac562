import { buildCustomSubstance, buildSnapshot } from '../../../test/builders';
import { getSubstanceKey } from './substance';
import { getUsageType } from './usageType';

test.each([
  ['lsd', 'occasional'],
  ['caffeine', 'everyday'],
  ['nicotine', 'everyday'],
  ['sertraline', 'medication'],
  ['quetiapine-extended-release', 'medication'],
  ['atomoxetine', 'medication'],
  ['methadone', 'occasional'],
  ['oxycodone-acetaminophen', 'occasional'],
  ['oxazepam', 'occasional'],
  ['zaleplon', 'occasional'],
  ['methylphenidate-extended-release', 'occasional'],
])('the default usage type of %s is %s', (id, expected) => {
  expect(getUsageType(buildSnapshot(), `reference:${id}`)).toBe(expected);
});

test('a custom substance is occasional by default', () => {
  const substance = buildCustomSubstance();
  const journal = buildSnapshot({ customSubstances: [substance] });
  expect(getUsageType(journal, getSubstanceKey(substance))).toBe('occasional');
});

test('the preference overrides the default', () => {
  const id = 'reference:methadone';
  const journal = buildSnapshot({
    substancePreferences: [{ id, color: 'red', customUnits: [], usageType: 'medication' }],
  });
  expect(getUsageType(journal, id)).toBe('medication');
});
