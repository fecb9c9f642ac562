import type { JournalHistory } from '../journal/history';
import { listUseRanges, sliceLoggedDays, type SubstancePredicate } from '../journal/loggedDays';
import { clipRanges, isDateInRange, subtractRanges, type DateRange } from '../time/dateRange';
import type { LocalDate } from '../time/localDate';
import { getSoberStartDates, getSoberStreak } from './soberStreak';
import { listStartDates } from './streak';

/** Returns the first date with an ingestion of any substance, or an earlier start date. */
export function findTrackingStartDate(
  { pastDays, settings }: JournalHistory,
  isIncluded: SubstancePredicate,
): LocalDate | undefined {
  // A start date says nothing about a substance that the streak excludes.
  const startDates = settings.streakExcluded.some(isIncluded)
    ? []
    : listStartDates(getSoberStartDates(settings));
  return startDates.concat(pastDays[0]?.date ?? []).sort()[0];
}

/**
 * Returns the parts of `range` in which the journal knows whether an included substance was used,
 * oldest first. It does not before tracking began, in a gap or in the future. A day with such a use
 * is always known.
 */
export function listKnownRanges(
  history: JournalHistory,
  isIncluded: SubstancePredicate,
  range?: DateRange,
): DateRange[] {
  const startDate = findTrackingStartDate(history, isIncluded);
  if (startDate === undefined) {
    return [];
  }
  const unknownRanges = getSoberStreak(history).gaps.flatMap((gap) =>
    subtractRanges(gap, listUseRanges(sliceLoggedDays(history.pastDays, gap), isIncluded)),
  );
  const knownRanges = subtractRanges({ startDate, endDate: history.endDate }, unknownRanges);
  return range === undefined ? knownRanges : clipRanges(knownRanges, range);
}

/** The predicate is true for a date in one of the ranges of `listKnownRanges`. */
export function createKnownDayPredicate(
  history: JournalHistory,
  isIncluded: SubstancePredicate,
): (date: LocalDate) => boolean {
  const knownRanges = listKnownRanges(history, isIncluded);
  return (date) => knownRanges.some((range) => isDateInRange(date, range));
}
