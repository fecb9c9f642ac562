import type { AppLock } from '../schemas/appLock';
import { MINUTE_MS } from '../time/durations';

type FailedAttempts = Pick<AppLock, 'failedAttemptCount' | 'lastFailedAttemptMs'>;

export const NO_FAILED_ATTEMPTS: FailedAttempts = {
  failedAttemptCount: 0,
  lastFailedAttemptMs: null,
};

/** The maximum is short because a user who mistypes may urgently need to see what they took. */
const RETRY_DELAYS = [
  { minAttemptCount: 5, delayMs: MINUTE_MS / 2 },
  { minAttemptCount: 6, delayMs: MINUTE_MS },
  { minAttemptCount: 7, delayMs: 5 * MINUTE_MS },
  { minAttemptCount: 8, delayMs: 15 * MINUTE_MS },
];

/**
 * Returns the time until the next attempt is allowed. If `nowMs` precedes the last attempt, the
 * clock was set back, possibly by years. One attempt is then allowed, and it restarts the delay.
 */
export function getRemainingDelayMs(
  { failedAttemptCount, lastFailedAttemptMs }: FailedAttempts,
  nowMs: number,
): number {
  const delay = RETRY_DELAYS.findLast(
    ({ minAttemptCount }) => failedAttemptCount >= minAttemptCount,
  );
  if (delay === undefined || lastFailedAttemptMs === null || nowMs < lastFailedAttemptMs) {
    return 0;
  }
  return Math.max(0, lastFailedAttemptMs + delay.delayMs - nowMs);
}
