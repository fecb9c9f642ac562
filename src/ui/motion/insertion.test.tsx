import { renderHook } from '@testing-library/react-native';
import { useInsertionPredicate } from './insertion';

/** Renders `initialItems`, then `items`. Returns a function that lists the inserted ones. */
async function renderChange(initialItems, items) {
  const { result, rerender } = await renderHook((list) => useInsertionPredicate(list, String), {
    initialProps: initialItems,
  });
  await rerender(items);
  return () => items.filter((_item, index) => result.current(index));
}

test.each([
  [['new', 'a', 'b'], ['new']],
  [['a', 'new', 'b'], ['new']],
  [['a', 'b', 'new'], ['new']],
  [['b', 'a'], []],
  [['x', 'y', 'z'], []],
  [['a', 'b', 'c', 'd'], []],
])('after a and b become %j, the inserted items are %j', async (items, expectedItems) => {
  const listInserted = await renderChange(['a', 'b'], items);
  expect(listInserted()).toEqual(expectedItems);
});

test('an item stops counting as inserted after 900 ms', async () => {
  const listInserted = await renderChange(['a'], ['new', 'a']);
  jest.advanceTimersByTime(900);
  expect(listInserted()).toEqual([]);
});
