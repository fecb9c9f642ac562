import type { DatedIngestion } from '../journal/datedRecords';
import type { JournalHistory } from '../journal/history';
import type { SubstanceKey } from '../schemas/substanceRef';
import { countDaysBetween, getLaterDate, type LocalDate } from '../time/localDate';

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
  lastUseTime: string | null;
}

/** The predicate is true for a substance that counts toward the streak. */
export function createStreakPredicate(streakExcluded: readonly SubstanceKey[]): SubstancePredicate {
  const excludedKeys = new Set(streakExcluded);
  return (substanceKey) => !excludedKeys.has(substanceKey);
}

/** Returns the distinct dates of the included `ingestions`, oldest first. */
export function listUseDates(
  ingestions: readonly DatedIngestion[],
  isIncluded: SubstancePredicate = () => true,
): LocalDate[] {
  const useDates = new Set<LocalDate>();
  let previousDate: LocalDate | null = null;
  ingestions.forEach(({ date, substanceKey }) => {
    // Most ingestions share the date of their neighbor, and need neither set lookup.
    if (date !== previousDate && isIncluded(substanceKey)) {
      useDates.add(date);
      previousDate = date;
    }
  });
  return [...useDates].sort();
}

/** A last use that is dated after `today` gives a current streak of 0 days. */
export function listStreaks(sortedUseDates: readonly LocalDate[], today: LocalDate): Streak[] {
  return sortedUseDates.map((startDate, index) => {
    const endDate = sortedUseDates[index + 1] ?? getLaterDate(startDate, today);
    return { startDate, endDate, dayCount: countDaysBetween(startDate, endDate) };
  });
}

/** Returns null if `streaks` is empty. */
export function summarizeStreaks(
  streaks: Streak[],
  lastUseTime: string | null,
): StreakSummary | null {
  const current = streaks.at(-1);
  if (current === undefined) {
    return null;
  }
  const longest = streaks.reduce((earlier, later) =>
    later.dayCount >= earlier.dayCount ? later : earlier,
  );
  return { streaks, current, longest, lastUseTime };
}

/** Returns null if no ingestion qualifies and no "sober since" date is set. */
export function getStreakSummary({
  pastIngestions,
  settings,
  today,
}: JournalHistory): StreakSummary | null {
  const { soberSince, streakExcluded } = settings;
  const isIncluded = createStreakPredicate(streakExcluded);

  const useDates = listUseDates(pastIngestions, isIncluded);
  if (soberSince !== null && soberSince <= today && !useDates.includes(soberSince)) {
    useDates.push(soberSince);
    useDates.sort();
  }
  const lastUse = pastIngestions.find(({ substanceKey }) => isIncluded(substanceKey));
  return summarizeStreaks(listStreaks(useDates, today), lastUse?.record.time ?? null);
}

/** Uses on consecutive days are 1 day apart, with no day without use between them. */
export const MIN_PAST_STREAK_DAY_COUNT = 2;

/** Returns the ended streaks, newest first. `streaks` ends with the current one. */
export function listPastStreaks(streaks: readonly Streak[]): Streak[] {
  return streaks
    .slice(0, -1)
    .filter(({ dayCount }) => dayCount >= MIN_PAST_STREAK_DAY_COUNT)
    .reverse();
}
