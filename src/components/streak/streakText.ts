import type { JournalHistory } from '../../domain/journal/history';
import { listRecentDayStatuses, type DayStatus } from '../../domain/streak/recentDays';
import { getSoberStreak } from '../../domain/streak/soberStreak';
import { addDays } from '../../domain/time/localDate';
import type { Quantity } from '../../locale/amountLabels';
import { formatShortDate } from '../../locale/dateLabels';
import type { Formatter } from '../../locale/formatter';
import {
  describeExclusions,
  describeLongest,
  describeStreakStart,
  splitDayCount,
} from '../../locale/streakLabels';

export interface StreakText {
  /** Null while the count depends on an answer about the time after an import. */
  count: Quantity | null;
  start: string;
  /** The one or two facts that Journal's card has room for. */
  footnotes: string[];
  dayStatuses: DayStatus[];
}

/** Returns null if there is no sober streak. `recentUse` is a result of `describeRecentUse`. */
export function getStreakText(
  history: JournalHistory,
  recentUse: string | null,
  formatter: Formatter,
): StreakText | null {
  const { summary, gaps } = getSoberStreak(history);
  if (summary === null) {
    return null;
  }
  const { current, longest } = summary;
  const { today } = history;
  const openGap = gaps.find(
    ({ reason, endDate }) =>
      reason === 'afterImport' && endDate === addDays(today, -1) && current.origin === 'gap',
  );
  const start =
    openGap === undefined
      ? (recentUse ?? describeStreakStart(current, today, formatter))
      : `No use logged since ${formatShortDate(addDays(openGap.startDate, -1), today, formatter)}`;
  const exclusions = describeExclusions(history);
  // "1 day" can be minutes, so the time of a recent use then outranks the longest streak.
  const needsStart = exclusions === null || (recentUse !== null && current.dayCount > 0);
  const footnotes = [
    exclusions,
    needsStart ? start : null,
    longest && describeLongest(longest, formatter),
  ];
  return {
    count: openGap === undefined ? splitDayCount(current.dayCount, formatter) : null,
    start,
    footnotes: footnotes.filter((footnote) => footnote !== null).slice(0, 2),
    dayStatuses: listRecentDayStatuses(history),
  };
}
