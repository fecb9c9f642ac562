import type { Streak } from '../../../domain/streak/streak';
import { listDatesEndingOn, type LocalDate } from '../../../domain/time/localDate';

const RECENT_DAY_COUNT = 30;

/** `untracked` is a day before the first streak, for which the journal has no data. */
export type DayStatus = 'use' | 'sober' | 'untracked';

/** Returns the status of today and the 29 days before, oldest first. */
export function listRecentDayStatuses(streaks: readonly Streak[], today: LocalDate): DayStatus[] {
  return listDatesEndingOn(today, RECENT_DAY_COUNT).map((date) => {
    const streak = streaks.findLast(({ startDate }) => startDate <= date);
    if (streak === undefined) {
      return 'untracked';
    }
    return streak.startDate === date ? 'use' : 'sober';
  });
}
