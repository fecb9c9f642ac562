import { findPartitionIndex } from '../../lib/arrays/sortedArray';
import { isSameValue } from '../../lib/changedFields';
import { memoize } from '../../lib/memoize';
import type { SubstanceKey } from '../schemas/substanceRef';
import type { DateRange } from '../time/dateRange';
import { toEpochDay, type LocalDate } from '../time/localDate';
import type { DatedIngestion } from './datedRecords';
import { listIngestionsOnDates } from './sortedRecords';

export type SubstancePredicate = (substanceKey: SubstanceKey) => boolean;

/** Identifies the log of one day. `listDailyLogIngestions` returns its content. */
export interface DailyLog {
  startDate: LocalDate;
}

/** A date with at least one ingestion. */
export interface LoggedDay {
  date: LocalDate;
  epochDay: number;
  substanceKeys: SubstanceKey[];
  /** Null if all of its ingestions belong to experiences. */
  dailyLog: DailyLog | null;
}

/** Returns the same object for the same date, so that logs compare by identity. */
export const getDailyLog = memoize((startDate: LocalDate): DailyLog => ({ startDate }));

/** Oldest first. */
function listLoggedDays(ingestions: readonly DatedIngestion[]): LoggedDay[] {
  const daysByDate = new Map<LocalDate, LoggedDay>();
  ingestions.forEach(({ date, substanceKey, isInDailyLog }) => {
    let day = daysByDate.get(date);
    if (day === undefined) {
      day = { date, epochDay: toEpochDay(date), substanceKeys: [substanceKey], dailyLog: null };
      daysByDate.set(date, day);
    } else if (!day.substanceKeys.includes(substanceKey)) {
      day.substanceKeys.push(substanceKey);
    }
    if (isInDailyLog) {
      day.dailyLog ??= getDailyLog(date);
    }
  });
  return [...daysByDate.values()].sort((first, second) => first.epochDay - second.epochDay);
}

/**
 * Returns the days of `ingestions`. Outside `changedRange`, they are taken from `days`. Returns
 * `days` itself if they are the same, as after a repeated dose or an edited note.
 */
export function updateLoggedDays(
  days: readonly LoggedDay[],
  ingestions: readonly DatedIngestion[],
  changedRange: DateRange | null,
): readonly LoggedDay[] {
  if (changedRange === null) {
    return days;
  }
  const startIndex = findPartitionIndex(days, ({ date }) => date < changedRange.startDate);
  const endIndex = findPartitionIndex(days, ({ date }) => date <= changedRange.endDate);
  const changedDays = listLoggedDays(listIngestionsOnDates(ingestions, changedRange));
  const isUnchanged =
    changedDays.length === endIndex - startIndex &&
    changedDays.every((day, index) => isSameValue(day, days[startIndex + index]));
  return isUnchanged ? days : days.slice(0, startIndex).concat(changedDays, days.slice(endIndex));
}

export function sliceLoggedDays(
  days: readonly LoggedDay[],
  { startDate, endDate }: DateRange,
): LoggedDay[] {
  return days.slice(
    findPartitionIndex(days, ({ date }) => date < startDate),
    findPartitionIndex(days, ({ date }) => date <= endDate),
  );
}

/** Returns the dates with an included substance, oldest first. */
export function listUseDates(
  days: readonly LoggedDay[],
  isIncluded: SubstancePredicate,
): LocalDate[] {
  return days.filter(({ substanceKeys }) => substanceKeys.some(isIncluded)).map(({ date }) => date);
}

/** Returns the runs of consecutive dates with an included substance, oldest first. */
export function listUseRanges(
  days: readonly LoggedDay[],
  isIncluded: SubstancePredicate,
): DateRange[] {
  const ranges: DateRange[] = [];
  let lastRange: DateRange | undefined;
  let lastEpochDay = 0;
  days.forEach(({ date, epochDay, substanceKeys }) => {
    if (!substanceKeys.some(isIncluded)) {
      return;
    }
    if (lastRange === undefined || epochDay > lastEpochDay + 1) {
      lastRange = { startDate: date, endDate: date };
      ranges.push(lastRange);
    }
    lastRange.endDate = date;
    lastEpochDay = epochDay;
  });
  return ranges;
}

export function hasUseOnDate(
  days: readonly LoggedDay[],
  date: LocalDate,
  isIncluded: SubstancePredicate,
): boolean {
  const day = days[findPartitionIndex(days, (candidate) => candidate.date < date)];
  return day?.date === date && day.substanceKeys.some(isIncluded);
}
