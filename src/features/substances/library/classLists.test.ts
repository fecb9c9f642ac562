import { buildCustomSubstance } from '../../../../test/builders';
import { createCatalog } from '../../../domain/substances/catalog';
import { countClassEntries, createAlphabeticalList, createClassList } from './classLists';

const catalog = createCatalog([buildCustomSubstance({ name: 'Quiet blend' })]);
const listNames = (items) => items.map(({ name }) => name);

test('a class opens on its best-known entries', () => {
  const { items } = createClassList(catalog, 'Depressant');
  expect(listNames(items.slice(0, 3))).toEqual(['Alcohol', 'Alprazolam', 'Diazepam']);
});

test('the largest subclass comes first', () => {
  const [firstName] = createClassList(catalog, 'Depressant').sublists.keys();
  expect(firstName).toBe('Benzodiazepine');
});

test('the count of a tile is the length of its A to Z section', () => {
  const { items } = createClassList(catalog, 'Opioid');
  expect(items.filter(({ sectionTitle }) => sectionTitle === 'A–Z')).toHaveLength(
    countClassEntries('Opioid'),
  );
});

test('a letter also lists custom substances', () => {
  expect(listNames(createAlphabeticalList(catalog).sublists.get('Q'))).toContain('Quiet blend');
});
