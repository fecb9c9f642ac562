import type { Streak } from '../streak/streak';

/** Uses on consecutive days are 1 day apart, with no day without use between them. */
export const MIN_PAST_STREAK_DAY_COUNT = 2;

export interface StreakHistory {
  current: Streak;
  /** The latest of the longest streaks. It can be `current`. */
  longest: Streak;
  /** The ended streaks that include a day without use, newest first. */
  past: Streak[];
  /** Null when only the "sober since" date starts the streak. */
  lastUseMs: number | null;
}

/** `streaks` are sorted oldest first. Returns null if there is none. */
export function getStreakHistory(
  streaks: readonly Streak[],
  lastUseMs: number | null,
): StreakHistory | null {
  const current = streaks.at(-1);
  if (current === undefined) {
    return null;
  }
  return {
    current,
    longest: streaks.reduce((longest, streak) =>
      streak.dayCount >= longest.dayCount ? streak : longest,
    ),
    past: streaks
      .filter((streak) => streak !== current && streak.dayCount >= MIN_PAST_STREAK_DAY_COUNT)
      .reverse(),
    lastUseMs,
  };
}
