import { buildFormatter } from '../../../test/builders';
import { createCatalog } from '../../domain/substances/catalog';
import { listExclusionOptions, summarizeExclusions } from './streakExclusions';

const CATALOG = createCatalog([]);

describe('listExclusionOptions', () => {
  test('lists only logged and excluded substances without a query', () => {
    const loggedSubstances = [{ substanceKey: 'reference:nicotine', name: 'Nicotine' }];
    const options = listExclusionOptions(CATALOG, loggedSubstances, ['reference:caffeine'], '');
    expect(options.map(({ name }) => name)).toEqual(['Caffeine', 'Nicotine']);
  });

  test('lists a logged match before the other matches', () => {
    const loggedSubstances = [{ substanceKey: 'reference:nicotine', name: 'Nicotine' }];
    const options = listExclusionOptions(CATALOG, loggedSubstances, [], 'ine');
    expect(options.slice(0, 2)).toMatchObject([{ name: 'Nicotine' }, { isPinned: false }]);
  });

  test('finds a logged substance that is no longer in the reference', () => {
    const loggedSubstances = [{ substanceKey: 'reference:examplamine', name: 'Examplamine' }];
    expect(listExclusionOptions(CATALOG, loggedSubstances, [], 'exampla')).toMatchObject([
      { substanceKey: 'reference:examplamine' },
    ]);
  });
});

test.each([
  [[], 'None'],
  [['reference:caffeine'], 'Caffeine'],
  [['reference:examplamine'], '1 substance'],
  [['reference:caffeine', 'reference:nicotine'], '2 substances'],
])('summarizes the exclusions %j as "%s"', (excludedKeys, expectedSummary) => {
  expect(summarizeExclusions(excludedKeys, CATALOG, buildFormatter())).toBe(expectedSummary);
});
