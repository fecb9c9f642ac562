import { getRemainingDelayMs, NO_FAILED_ATTEMPTS } from './retryDelay';

const FIVE_FAILED_ATTEMPTS = { failedAttemptCount: 5, lastFailedAttemptMs: 100_000 };

test('has no delay without a failed attempt', () => {
  expect(getRemainingDelayMs(NO_FAILED_ATTEMPTS, 0)).toBe(0);
});

test.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [7, 300_000],
  [8, 900_000],
  [1000, 900_000],
])('after %i failed attempts, the delay is %i ms', (failedAttemptCount, expectedDelayMs) => {
  expect(getRemainingDelayMs({ failedAttemptCount, lastFailedAttemptMs: 0 }, 0)).toBe(
    expectedDelayMs,
  );
});

test('counts down from the last failed attempt', () => {
  expect(getRemainingDelayMs(FIVE_FAILED_ATTEMPTS, 110_000)).toBe(20_000);
});

test('stays at 0 after the delay', () => {
  expect(getRemainingDelayMs(FIVE_FAILED_ATTEMPTS, 200_000)).toBe(0);
});

test('allows an attempt after the clock was set back', () => {
  expect(getRemainingDelayMs(FIVE_FAILED_ATTEMPTS, 50_000)).toBe(0);
});
