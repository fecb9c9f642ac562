import { PersistentMap } from './persistentMap';

function createMap(entryCount) {
  const entries = Array.from({ length: entryCount }, (_, index) => [index, `value ${index}`]);
  return new PersistentMap().withEntries(new Map(entries));
}

describe.each([2, 200, 1000])('a map of %i entries', (entryCount) => {
  const map = createMap(entryCount);
  const changes = new Map([
    [-1, 'inserted'],
    [0, 'replaced'],
    [1, undefined],
  ]);

  test('inserts, replaces and deletes in its copy', () => {
    const copy = map.withEntries(changes);
    expect([-1, 0, 1].map((key) => copy.get(key))).toEqual(['inserted', 'replaced', undefined]);
  });

  test('keeps its own entries after an update', () => {
    map.withEntries(changes);
    expect([-1, 0, 1].map((key) => map.get(key))).toEqual([undefined, 'value 0', 'value 1']);
  });

  test('keeps an unchanged entry in its copy', () => {
    expect(map.withEntries(new Map([[-1, 'inserted']])).get(1)).toBe('value 1');
  });
});
