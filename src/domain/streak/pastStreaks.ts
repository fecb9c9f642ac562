import type { Streak } from './streak';

/** Uses on consecutive days are 1 day apart, with no day without use between them. */
export const MIN_PAST_STREAK_DAY_COUNT = 2;

/** Returns the ended streaks, newest first. `streaks` ends with the current one. */
export function listPastStreaks(streaks: readonly Streak[]): Streak[] {
  return streaks
    .slice(0, -1)
    .filter(({ dayCount }) => dayCount >= MIN_PAST_STREAK_DAY_COUNT)
    .reverse();
}
