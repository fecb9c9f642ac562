import type { JournalHistory } from '../journal/history';
import { hasUseOnDate } from '../journal/loggedDays';
import { listDatesEndingOn } from '../time/localDate';
import { createKnownDayPredicate } from './knownDays';
import { createStreakPredicate } from './soberStreak';

export const RECENT_DAY_COUNT = 30;

export type DayStatus = 'use' | 'sober' | 'unknown';

/** Returns the status of today and the days before it, oldest first. */
export function listRecentDayStatuses(history: JournalHistory): DayStatus[] {
  const isIncluded = createStreakPredicate(history.settings.streakExcluded);
  const isKnownDay = createKnownDayPredicate(history, isIncluded);
  return listDatesEndingOn(history.today, RECENT_DAY_COUNT).map((date) => {
    if (!isKnownDay(date)) {
      return 'unknown';
    }
    return hasUseOnDate(history.pastDays, date, isIncluded) ? 'use' : 'sober';
  });
}
