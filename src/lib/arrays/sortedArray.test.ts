import fc from 'fast-check';
import { findPartitionIndex, updateSortedArray } from './sortedArray';

const compareValues = (first, second) => first.value - second.value;

test('counts the items before the first one that does not match', () => {
  expect(findPartitionIndex([1, 2, 2, 5, 8], (value) => value <= 2)).toBe(3);
});

test('returns the same array for an empty change', () => {
  const items = [{ value: 1 }];
  expect(updateSortedArray(items, { removedItems: [], insertedItems: [] }, compareValues)).toBe(
    items,
  );
});

test('gives the result of filtering and sorting the whole array', () => {
  const value = fc.integer({ min: 0, max: 9 });
  const storedItems = fc.array(fc.record({ value, isRemoved: fc.boolean() }));
  fc.assert(
    fc.property(storedItems, fc.array(fc.record({ value })), (unsortedItems, insertedItems) => {
      const items = unsortedItems.toSorted(compareValues);
      const removedItems = items.filter(({ isRemoved }) => isRemoved);
      const keptItems = items.filter(({ isRemoved }) => !isRemoved);
      expect(updateSortedArray(items, { removedItems, insertedItems }, compareValues)).toEqual(
        [...insertedItems, ...keptItems].sort(compareValues),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('inserts into 25,000 items with fewer than 50 comparisons', () => {
  const items = Array.from({ length: 25_000 }, (_, value) => ({ value }));
  const compareItems = jest.fn(compareValues);
  updateSortedArray(items, { removedItems: [], insertedItems: [{ value: 9_000 }] }, compareItems);
  expect(compareItems.mock.calls.length).toBeLessThan(50);
});
