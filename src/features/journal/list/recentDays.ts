import type { JournalHistory } from '../../../domain/journal/history';
import { hasUseOnDate } from '../../../domain/journal/loggedDays';
import { createKnownDayPredicate } from '../../../domain/streak/knownDays';
import { createStreakPredicate } from '../../../domain/streak/soberStreak';
import { listDatesEndingOn } from '../../../domain/time/localDate';

const RECENT_DAY_COUNT = 30;

export type DayStatus = 'use' | 'sober' | 'untracked';

/** Returns the status of today and the 29 days before, oldest first. */
export function listRecentDayStatuses(history: JournalHistory): DayStatus[] {
  const isIncluded = createStreakPredicate(history.settings.streakExcluded);
  const isKnownDay = createKnownDayPredicate(history, isIncluded);
  return listDatesEndingOn(history.today, RECENT_DAY_COUNT).map((date) => {
    if (!isKnownDay(date)) {
      return 'untracked';
    }
    return hasUseOnDate(history.pastDays, date, isIncluded) ? 'use' : 'sober';
  });
}
