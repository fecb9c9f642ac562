import type { DatedIngestion } from '../journal/datedRecords';
import type { JournalSnapshot } from '../journal/snapshot';
import type { SubstanceKey } from '../schemas/substanceRef';
import { countDaysBetween, type LocalDate } from '../time/localDate';
import { getLocalDate } from '../time/localTime';

export type SubstancePredicate = (substanceKey: SubstanceKey) => boolean;

/** The gap from one day with use to the next, or to today. */
export interface Streak {
  startDate: LocalDate;
  endDate: LocalDate;
  dayCount: number;
}

export interface StreakSummary {
  /** Oldest first. The last one is the current streak. */
  streaks: Streak[];
  currentDayCount: number;
  longestDayCount: number;
  /** Null when only the "sober since" date starts the streak. */
  lastUseMs: number | null;
}

/** The predicate is true for a substance that counts toward the streak. */
export function createStreakPredicate(streakExcluded: readonly SubstanceKey[]): SubstancePredicate {
  const excludedKeys = new Set(streakExcluded);
  return (substanceKey) => !excludedKeys.has(substanceKey);
}

/**
 * Returns the dates with a past ingestion of an included substance, oldest first. `ingestions` are
 * sorted newest first.
 */
export function listUseDates(
  ingestions: readonly DatedIngestion[],
  nowMs: number,
  isIncluded: SubstancePredicate,
): LocalDate[] {
  const useDates: LocalDate[] = [];
  let previousDate: LocalDate | null = null;
  ingestions.forEach((ingestion) => {
    const { date } = ingestion;
    if (date !== previousDate && ingestion.timeMs <= nowMs && isIncluded(ingestion.substanceKey)) {
      useDates.push(date);
      previousDate = date;
    }
  });
  return useDates.reverse();
}

export function listStreaks(sortedUseDates: readonly LocalDate[], today: LocalDate): Streak[] {
  return sortedUseDates.map((startDate, index) => {
    const endDate = sortedUseDates[index + 1] ?? today;
    return { startDate, endDate, dayCount: countDaysBetween(startDate, endDate) };
  });
}

function getLongestDayCount(streaks: readonly Streak[]): number {
  return streaks.reduce((longest, { dayCount }) => Math.max(longest, dayCount), 0);
}

/** Returns null if no ingestion qualifies and no "sober since" date is set. */
export function getStreakSummary(
  { ingestions, settings, timeZone }: JournalSnapshot,
  nowMs: number,
): StreakSummary | null {
  const { soberSince, streakExcluded } = settings;
  const today = getLocalDate(nowMs, timeZone);
  const isIncluded = createStreakPredicate(streakExcluded);

  const useDates = listUseDates(ingestions, nowMs, isIncluded);
  if (soberSince !== null && soberSince <= today && !useDates.includes(soberSince)) {
    useDates.push(soberSince);
    useDates.sort();
  }
  const streaks = listStreaks(useDates, today);
  const currentStreak = streaks.at(-1);
  if (currentStreak === undefined) {
    return null;
  }
  const lastUse = ingestions.find(
    ({ timeMs, substanceKey }) => timeMs <= nowMs && isIncluded(substanceKey),
  );
  return {
    streaks,
    currentDayCount: currentStreak.dayCount,
    longestDayCount: getLongestDayCount(streaks),
    lastUseMs: lastUse?.timeMs ?? null,
  };
}
