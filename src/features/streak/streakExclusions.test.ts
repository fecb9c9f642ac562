import { buildSnapshot } from '../../../test/builders';
import { listExclusionOptions } from './streakExclusions';

const JOURNAL = buildSnapshot();

describe('listExclusionOptions', () => {
  test('lists only logged and excluded substances without a query', () => {
    const loggedSubstances = [{ substanceKey: 'reference:nicotine', name: 'Nicotine' }];
    const options = listExclusionOptions(JOURNAL, loggedSubstances, ['reference:caffeine'], '');
    expect(options.map(({ name }) => name)).toEqual(['Caffeine', 'Nicotine']);
  });

  test('lists a logged match before the other matches', () => {
    const loggedSubstances = [{ substanceKey: 'reference:nicotine', name: 'Nicotine' }];
    const options = listExclusionOptions(JOURNAL, loggedSubstances, [], 'ni');
    expect(options.slice(0, 2)).toMatchObject([{ name: 'Nicotine' }, { isPinned: false }]);
  });

  test('finds a logged substance that is no longer in the reference', () => {
    const loggedSubstances = [{ substanceKey: 'reference:examplamine', name: 'Examplamine' }];
    expect(listExclusionOptions(JOURNAL, loggedSubstances, [], 'exampla')).toMatchObject([
      { substanceKey: 'reference:examplamine' },
    ]);
  });
});
