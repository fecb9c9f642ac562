import { buildCustomSubstance } from '../../../test/builders';
import { createCatalog } from './catalog';
import { searchSubstances } from './search';

function runSearch(query, customNames = []) {
  const customSubstances = customNames.map((name) => buildCustomSubstance({ name }));
  return searchSubstances(createCatalog(customSubstances), query);
}

function findNames(query, customNames = []) {
  return runSearch(query, customNames).matches.map(({ substance }) => substance.name);
}

describe('matches', () => {
  test.each([
    ['CAFFEINE', 'caffeine'],
    ['2cb', '2c-b'],
    ['2c b', '2c-b'],
    ['amt', 'amt'],
    ['bk2cb', 'bk-2c-b'],
    ['shrooms', 'psilocybin-mushrooms'],
    ['mushrooms', 'psilocybin-mushrooms'],
    ['beer', 'alcohol'],
    ['concerta', 'methylphenidate-extended-release'],
    ['delta 8', 'delta-8-tetrahydrocannabinol'],
    ['ноопепт', 'omberacetam'],
  ])('for "%s" start with %s', (query, expectedId) => {
    expect(runSearch(query).matches[0].substance.id).toBe(expectedId);
  });

  test('rank exact before prefix before substring', () => {
    expect(findNames('mint', ['Catmint', 'Mint tea', 'Mint'])).toEqual([
      'Mint',
      'Mint tea',
      'Catmint',
    ]);
  });

  test('rank an exact alias before the prefix of a name', () => {
    expect(findNames('meth').slice(0, 2)).toEqual(['Methamphetamine', 'Methadone']);
  });

  test('rank a name before an equal alias', () => {
    expect(findNames('ayahuasca')).toEqual(['Ayahuasca', 'Banisteriopsis caapi']);
  });

  test('include every owner of a shared alias', () => {
    expect(findNames('speed')).toEqual(['Amphetamine', 'Methamphetamine']);
  });

  test('include a substance once when several of its aliases match', () => {
    expect(findNames('lexo')).toEqual(['Bromazepam']);
  });

  test.each([
    ['вале', 'Валериана'],
    ['抹', '抹茶'],
    ['ΚΑΦΕΣ', 'Καφές φίλτρου'],
    ['🍵', '🍵'],
  ])('for "%s" are only the custom substance %s', (query, name) => {
    expect(findNames(query, [name])).toEqual([name]);
  });

  test('are empty for an unknown name', () => {
    expect(findNames('zzzzzz')).toEqual([]);
  });

  test('are the whole catalog for a blank query', () => {
    expect(findNames(' ')).toHaveLength(createCatalog([]).size);
  });

  test('are sorted by folded name for a blank query', () => {
    const expectedNames = ['Alcohol', '\u0391MT', 'Caffeine', 'chamomile', 'Cocaine'];

    const names = findNames('', ['chamomile']).filter((name) => expectedNames.includes(name));

    expect(names).toEqual(expectedNames);
  });
});

describe('matchedTerm', () => {
  test.each([
    ['xana', 'Xanax'],
    ['coff', 'coffee'],
    ['lsd', null],
  ])('for "%s" is %s', (query, expected) => {
    expect(runSearch(query).matches[0].matchedTerm).toBe(expected);
  });
});

describe('hasExactMatch', () => {
  test.each([
    ['a name', '2cb'],
    ['an alias', 'xanax'],
    ['a custom name', 'chamomile'],
  ])('is true for %s', (_description, query) => {
    expect(runSearch(query, ['Chamomile']).hasExactMatch).toBe(true);
  });

  test.each([
    ['a part of a name', 'mazolam'],
    ['a search term', 'tea'],
    ['a blank query', ''],
  ])('is false for %s', (_description, query) => {
    expect(runSearch(query).hasExactMatch).toBe(false);
  });
});
