import { hasLockTimeoutExpired } from './lockTimeout';

test('has not expired 1 ms before the timeout', () => {
  expect(hasLockTimeoutExpired(60_000, 59_999)).toBe(false);
});

test('expires at the timeout', () => {
  expect(hasLockTimeoutExpired(60_000, 60_000)).toBe(true);
});

test('a timeout of 0 expires immediately', () => {
  expect(hasLockTimeoutExpired(0, 0)).toBe(true);
});

test('expires when the clock was set back', () => {
  expect(hasLockTimeoutExpired(60_000, -1)).toBe(true);
});
