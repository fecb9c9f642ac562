import type { JournalHistory } from '../journal/history';
import { hasUseOnDate, type SubstancePredicate } from '../journal/loggedDays';
import { isDateInRange } from '../time/dateRange';
import type { LocalDate } from '../time/localDate';
import { getSoberStartDates, getSoberStreak } from './soberStreak';
import { listStartDates } from './streak';

/**
 * The predicate is true if the journal knows whether an included substance was used on a date. It
 * does not before tracking began, in a gap or in the future. A day with such a use is always known.
 */
export function createKnownDayPredicate(
  history: JournalHistory,
  isIncluded: SubstancePredicate,
): (date: LocalDate) => boolean {
  const { pastDays, settings, endDate } = history;
  const { gaps } = getSoberStreak(history);
  // A start date says nothing about a substance that the streak excludes.
  const trackingStartDates = [
    ...pastDays.slice(0, 1).map(({ date }) => date),
    ...(settings.streakExcluded.some(isIncluded)
      ? []
      : listStartDates(getSoberStartDates(settings))),
  ];
  return (date) =>
    date <= endDate &&
    trackingStartDates.some((startDate) => startDate <= date) &&
    (!gaps.some((gap) => isDateInRange(date, gap)) || hasUseOnDate(pastDays, date, isIncluded));
}
