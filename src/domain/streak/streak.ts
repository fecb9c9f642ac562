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
  /** Oldest first. The last one is `current`. */
  streaks: Streak[];
  current: Streak;
  /** The latest of the longest streaks. It can be `current`. */
  longest: Streak;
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

/** Returns null if `streaks` is empty. */
export function summarizeStreaks(
  streaks: Streak[],
  lastUseMs: number | null,
): StreakSummary | null {
  const current = streaks.at(-1);
  if (current === undefined) {
    return null;
  }
  const longest = streaks.reduce((earlier, later) =>
    later.dayCount >= earlier.dayCount ? later : earlier,
  );
  return { streaks, current, longest, lastUseMs };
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
  const lastUse = ingestions.find(
    ({ timeMs, substanceKey }) => timeMs <= nowMs && isIncluded(substanceKey),
  );
  return summarizeStreaks(listStreaks(useDates, today), lastUse?.timeMs ?? null);
}
