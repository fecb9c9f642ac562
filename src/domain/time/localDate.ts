import { memoize } from '../../lib/memoize';
import { DAY_MS, DAYS_PER_WEEK } from './durations';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type LocalDate = string;

/** Returns the number of days since 1970-01-01. */
export const toEpochDay = memoize((date: LocalDate): number => Date.parse(date) / DAY_MS);

export const fromEpochDay = memoize((epochDay: number): LocalDate =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, 10),
);

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

export function getEarlierDate(firstDate: LocalDate, secondDate: LocalDate): LocalDate {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate: LocalDate, secondDate: LocalDate): LocalDate {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** Returns `dayCount` consecutive dates that end with `endDate`, oldest first. */
export function listDatesEndingOn(endDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(endDate, index + 1 - dayCount));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export const getWeekday = memoize((date: LocalDate): number => new Date(date).getUTCDay());

export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the first day of the month that is `monthCount` months after the month of `date`. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const monthStart = new Date(getMonthStart(date));
  return fromEpochDay(monthStart.setUTCMonth(monthStart.getUTCMonth() + monthCount) / DAY_MS);
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}
