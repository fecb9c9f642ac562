import { getIndexLetter, sortByName } from './sortByName';

test('sorts names that start with a digit last', () => {
  const items = [{ name: '2C-B' }, { name: 'Zolpidem' }, { name: 'alcohol' }];
  expect(sortByName(items).map(({ name }) => name)).toEqual(['alcohol', 'Zolpidem', '2C-B']);
});

test.each([
  ['caffeine', 'C'],
  ['ΑMT', 'A'],
  ['2C-B', '#'],
])('lists %s under %s', (name, expected) => {
  expect(getIndexLetter(name)).toBe(expected);
});
