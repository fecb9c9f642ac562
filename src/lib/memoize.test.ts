import { memoize } from './memoize';

test('returns the value of each key', () => {
  const getLength = memoize((text) => text.length);
  expect(['a', 'abc', 'a'].map(getLength)).toEqual([1, 3, 1]);
});

test('computes a falsy value once', () => {
  const computeLength = jest.fn((text) => text.length);
  ['', ''].forEach(memoize(computeLength));
  expect(computeLength).toHaveBeenCalledTimes(1);
});
