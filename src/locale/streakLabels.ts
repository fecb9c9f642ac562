import type { JournalSnapshot } from '../domain/journal/snapshot';
import { resolveSubstanceName } from '../domain/journal/substanceIdentity';
import type { GapStatus } from '../domain/schemas/settings';
import type { Streak } from '../domain/streak/streak';
import { countDaysInRange, type DateRange } from '../domain/time/dateRange';
import { HOUR_MS } from '../domain/time/durations';
import { addDays, type LocalDate } from '../domain/time/localDate';
import { pluralize } from '../lib/text/transformText';
import type { Quantity } from './amountLabels';
import type { Formatter } from './formatter';

const ELAPSED_TIME_LIMIT_MS = 48 * HOUR_MS;
/** Beside a count of so few days, a date needs no year. */
const MAX_DAYS_WITHOUT_YEAR = 180;

export const START_PROMPT = 'Log an experience to start tracking';

export function splitDayCount(dayCount: number, formatter: Formatter): Quantity {
  return { value: formatter.formatInteger(dayCount), unit: pluralize(dayCount, 'day') };
}

export function describeLongest({ dayCount }: Streak, formatter: Formatter): string {
  return `Longest ${formatter.formatCount(dayCount, 'day')}`;
}

/** Returns text such as `Last use Jan 2` or `Since today`. */
export function describeStreakStart(
  { origin, startDate, dayCount }: Streak,
  today: LocalDate,
  formatter: Formatter,
): string {
  const style = dayCount <= MAX_DAYS_WITHOUT_YEAR ? 'monthDay' : 'noBreakMonthDayYear';
  const dateText = startDate === today ? 'today' : formatter.formatDate(startDate, style);
  return `${origin === 'use' ? 'Last use' : 'Since'} ${dateText}`;
}

/** A streak of "1 day" can be minutes old. Returns the elapsed time, or null from 48 hours on. */
export function describeRecentUse(
  lastUseTime: string | null,
  nowMs: number,
  formatter: Formatter,
): string | null {
  return lastUseTime !== null && nowMs - Date.parse(lastUseTime) < ELAPSED_TIME_LIMIT_MS
    ? `Last use ${formatter.formatTimeAgo(lastUseTime, nowMs)}`
    : null;
}

/** Names the substances that do not count toward the streak. Returns null if there is none. */
export function formatExclusions(journal: JournalSnapshot): string | null {
  const names = journal.settings.streakExcluded.map((key) => resolveSubstanceName(journal, key));
  return names.length === 0 ? null : names.join(', ');
}

/** Returns text such as `Not counting Nicotine and 3 more`, or null without an exclusion. */
export function describeExclusions(journal: JournalSnapshot): string | null {
  const [firstKey, ...otherKeys] = journal.settings.streakExcluded;
  if (firstKey === undefined) {
    return null;
  }
  const text = `Not counting ${resolveSubstanceName(journal, firstKey)}`;
  return otherKeys.length === 0 ? text : `${text} and ${otherKeys.length} more`;
}

export const GAP_QUESTION = 'Sober, or not logged?';

export const GAP_STATUS_MESSAGES: Record<GapStatus, string> = {
  notLogged: 'Marked as not logged',
  sober: 'Counted as sober',
};

export function describeImportGap(gap: DateRange, formatter: Formatter): string {
  const lastDate = formatter.formatDate(addDays(gap.startDate, -1), 'monthDayYear');
  const dayCount = formatter.formatCount(countDaysInRange(gap), 'day');
  return `Your imported history ends on ${lastDate}. The ${dayCount} after it have no entries.`;
}
