import { buildCustomSubstance, buildSnapshot } from '../../../test/builders';
import searchWords from '../../../test/fixtures/reference/searchWords.json';
import topMedicines from '../../../test/fixtures/reference/topMedicines.json';
import { findMatchingKeys, searchSubstanceItems, searchSubstances } from './search';

const CONTEXT = buildSnapshot();
const CATALOG = CONTEXT.catalog;

function buildCustomContext(...names) {
  return buildSnapshot({ customSubstances: names.map((name) => buildCustomSubstance({ name })) });
}

function findNames(query, context = CONTEXT) {
  return searchSubstances(context, query).map(({ name }) => name);
}

function findBestMatch(query) {
  return searchSubstances(CONTEXT, query)[0];
}

// Both tables are model-labelled, and were written independently of the search terms.
test.each(searchWords)('the $kind word "$query" finds its substance first', (row) => {
  const { name, isSuggestion } = findBestMatch(row.query);
  expect(row.expectedNames ?? [row.expectedName]).toContain(name);
  expect(isSuggestion).toBe(row.kind === 'misspelling');
});

test('each of the 100 most prescribed US medicines is a name or an alias', () => {
  expect(topMedicines.filter((query) => findBestMatch(query)?.isExactName)).toHaveLength(100);
});

describe('matches', () => {
  test.each([
    ['CAFFEINE', 'caffeine'],
    ['2cb', '2c-b'],
    ['2c b', '2c-b'],
    ['amt', 'amt'],
    ['bk2cb', 'bk-2c-b'],
    ['delta 8', 'delta-8-tetrahydrocannabinol'],
    ['ноопепт', 'omberacetam'],
    ['gummies', 'cannabis'],
    ['thc-a', 'cannabis'],
    ['G&T', 'alcohol'],
    ['salvia', 'salvinorin-a'],
    ['acetaminophen/codeine', 'codeine-acetaminophen'],
    ['tramadol retard', 'tramadol-extended-release'],
    ['nyquil', 'acetaminophen-dextromethorphan-doxylamine'],
    ['antidep', 'sertraline'],
  ])('for "%s" start with %s', (query, expectedId) => {
    expect(findBestMatch(query)).toMatchObject({
      substance: { id: expectedId },
      isSuggestion: false,
    });
  });

  test('rank exact before prefix before a part of a custom name', () => {
    const context = buildCustomContext('Catmint', 'Mint tea', 'Mint');
    expect(findNames('mint', context)).toEqual(['Mint', 'Mint tea', 'Catmint']);
  });

  test('rank an exact alias before the prefix of a name', () => {
    expect(findNames('meth').slice(0, 2)).toEqual(['Methamphetamine', 'Methadone']);
  });

  test('rank a name before an equal alias', () => {
    expect(findNames('ayahuasca')).toEqual(['Ayahuasca', 'Banisteriopsis caapi']);
  });

  test('rank the brand of a well-known substance before the name of a rare one', () => {
    expect(findNames('xano').slice(0, 2)).toEqual(['Alprazolam', 'Xanomeline']);
  });

  test('rank a logged substance before a well-known one', () => {
    const context = { ...CONTEXT, substancePreferences: [{ id: 'reference:methocarbamol' }] };
    expect(findNames('met', context).slice(0, 2)).toEqual(['Methocarbamol', 'Methamphetamine']);
  });

  test('rank the members of a class before names that start with its word', () => {
    expect(findNames('benzo').slice(-2)).toEqual(['Benzonatate', '6-APB']);
  });

  test('include every owner of a shared alias', () => {
    expect(findNames('speed')).toEqual(['Amphetamine', 'Methamphetamine']);
  });

  test('include a substance once when several of its aliases match', () => {
    expect(findNames('lexo')).toEqual(['Bromazepam']);
  });

  test('leave out a reference name that only contains the query', () => {
    expect(findNames('bromazolam')).toEqual(['Bromazolam']);
  });

  test.each([
    ['вале', 'Валериана'],
    ['抹', '抹茶'],
    ['ΚΑΦΕΣ', 'Καφές φίλτρου'],
    ['🍵', '🍵'],
  ])('for "%s" are only the custom substance %s', (query, name) => {
    expect(findNames(query, buildCustomContext(name))).toEqual([name]);
  });

  test('are the whole catalog for a blank query', () => {
    expect(findNames(' ')).toHaveLength(CATALOG.size);
  });

  test('are sorted by folded name for a blank query', () => {
    const expectedNames = ['Alcohol', '\u0391MT', 'Caffeine', 'chamomile', 'Cocaine'];

    const names = findNames('', buildCustomContext('chamomile'));

    expect(names.filter((name) => expectedNames.includes(name))).toEqual(expectedNames);
  });
});

describe('suggestions', () => {
  test.each([
    ['a wrong initial', 'zanax', 'Alprazolam'],
    ['an unfinished misspelling', 'quetap', 'Quetiapine'],
    ['a name with a strength', 'Zoloft 100 mg', 'Sertraline'],
    ['the middle of a name', 'tazapine', 'Mirtazapine'],
    ['an unknown extended-release brand', 'Xanax SR', 'Alprazolam (extended-release)'],
  ])('are made for %s', (_description, query, name) => {
    expect(findBestMatch(query)).toMatchObject({ name, isSuggestion: true });
  });

  test('are at most 5', () => {
    expect(findNames('zolam')).toHaveLength(5);
  });

  test('are not made for a name that resembles none', () => {
    expect(findNames('chamomile')).toEqual([]);
  });
});

test.each([
  ['xana', 'Xanax'],
  ['coff', 'coffee'],
  ['lsd', undefined],
  ['benzo', undefined],
])('the matchedTerm for "%s" is %s', (query, expected) => {
  expect(findBestMatch(query).matchedTerm).toBe(expected);
});

test.each([
  ['a name', '2cb', true],
  ['an alias', 'xanax', true],
  ['the start of a name', 'caff', false],
  ['a search term', 'tea', false],
])('isExactName for %s, "%s", is %s', (_description, query, expected) => {
  expect(findBestMatch(query).isExactName).toBe(expected);
});

test('searchSubstanceItems suggests among its items where only another substance matches', () => {
  const items = [{ substanceKey: 'reference:clonazepam', name: 'Clonazepam' }];
  expect(searchSubstanceItems(CONTEXT, items, 'clonazolam')).toMatchObject([
    { name: 'Clonazepam', isSuggestion: true },
  ]);
});

test.each([
  ['xans', ['reference:alprazolam']],
  ['zanax', []],
])('findMatchingKeys for "%s" returns %j', (query, expected) => {
  expect([...findMatchingKeys(CATALOG, query)]).toEqual(expected);
});

test.each(['morning', 'lisdex', 'elvanse'])('"%s" finds an entry under its own name', (query) => {
  const substancePreferences = [
    { id: 'reference:lisdexamfetamine', name: 'Morning pill', color: 'red', customUnits: [] },
  ];
  expect(findNames(query, buildSnapshot({ substancePreferences }))[0]).toBe('Morning pill');
});
