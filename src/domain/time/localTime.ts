// Converts between instants and local time. The local getters of `Date` cannot do that,
// because Hermes keeps the previous offset after a time zone change.

import { memoize } from '../../lib/memoize';
import { DAY_MS, MINUTE_MS } from './durations';
import { addDays, fromEpochDay, toEpochDay, type LocalDate } from './localDate';
import { getZoneOffsetMs, toOffsetZone } from './zoneOffset';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** A reading of the device's clock. */
export interface DeviceTime {
  nowMs: number;
  timeZone: string;
}

export function toMinuteOfDay({ hour, minute }: TimeOfDay): number {
  return hour * 60 + minute;
}

/** Returns the timestamp whose UTC fields equal the local fields of `timeMs`. */
function toWallClockMs(timeMs: number, timeZone: string): number {
  return timeMs + getZoneOffsetMs(timeMs, timeZone);
}

/** Returns the calendar date. The day of an entry is `getJournalDate`. */
export function getLocalDate(timeMs: number, timeZone: string): LocalDate {
  return fromEpochDay(Math.floor(toWallClockMs(timeMs, timeZone) / DAY_MS));
}

export function getTimeOfDay(timeMs: number, timeZone: string): TimeOfDay {
  const wallClock = new Date(toWallClockMs(timeMs, timeZone));
  return { hour: wallClock.getUTCHours(), minute: wallClock.getUTCMinutes() };
}

/**
 * Returns the first and the last instant of a local time. They differ in the hour that repeats when
 * daylight saving ends. A time that daylight saving skips moves forward by the length of the gap.
 */
export function findOccurrences(
  date: LocalDate,
  timeOfDay: TimeOfDay,
  timeZone: string,
): [firstMs: number, lastMs: number] {
  const wallClockMs = toEpochDay(date) * DAY_MS + toMinuteOfDay(timeOfDay) * MINUTE_MS;
  const withPreviousOffsetMs = wallClockMs - getZoneOffsetMs(wallClockMs - DAY_MS, timeZone);
  const withNextOffsetMs = wallClockMs - getZoneOffsetMs(wallClockMs + DAY_MS, timeZone);
  const [firstMs = withPreviousOffsetMs, lastMs = firstMs] = [
    withPreviousOffsetMs,
    withNextOffsetMs,
  ].filter((timeMs) => toWallClockMs(timeMs, timeZone) === wallClockMs);
  return [firstMs, lastMs];
}

/** Returns the instant of a local time. A repeated time resolves to its first occurrence. */
export function toInstantMs(date: LocalDate, timeOfDay: TimeOfDay, timeZone: string): number {
  const [firstMs] = findOccurrences(date, timeOfDay, timeZone);
  return firstMs;
}

/** Returns the latest instant, not after `nowMs`, at which the clock showed `timeOfDay`. */
export function findLatestOccurrenceMs(
  timeOfDay: TimeOfDay,
  nowMs: number,
  timeZone: string,
): number {
  const today = getLocalDate(nowMs, timeZone);
  const occurrences = [addDays(today, -1), today].flatMap((date) =>
    findOccurrences(date, timeOfDay, timeZone),
  );
  return Math.max(...occurrences.filter((timeMs) => timeMs <= nowMs));
}

/** Memoized, because `toISOString` is slow and an import formats every ingestion's time. */
const formatMinuteOfDay = memoize((minuteOfDay: number): string =>
  new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16),
);

/** Returns the stored form of an instant, in whole seconds: `2027-01-08T21:41:00+01:00`. */
export function toIsoInstant(timeMs: number, timeZone: string): string {
  const offsetMs = Math.round(getZoneOffsetMs(timeMs, timeZone) / MINUTE_MS) * MINUTE_MS;
  const epochDay = Math.floor((timeMs + offsetMs) / DAY_MS);
  const msOfDay = timeMs + offsetMs - epochDay * DAY_MS;
  const clockText = formatMinuteOfDay(Math.floor(msOfDay / MINUTE_MS));
  const secondText = String(Math.floor((msOfDay % MINUTE_MS) / 1000)).padStart(2, '0');
  return `${fromEpochDay(epochDay)}T${clockText}:${secondText}${toOffsetZone(offsetMs)}`;
}

export function isEarlierInstant(time: string, otherTime: string): boolean {
  return Date.parse(time) < Date.parse(otherTime);
}

/** Returns the later of two stored instants, or the one that is present. */
export function getLaterInstant<Time extends string | null | undefined>(
  first: Time,
  second: Time,
): Time {
  return first && second && isEarlierInstant(first, second) ? second : (first ?? second);
}

/** Returns the offset of the stored instant `time`, as a zone: `+01:00`. */
export function getOffsetZone(time: string): string {
  return time.endsWith('Z') ? '+00:00' : time.slice(-6);
}

/**
 * Returns the zone in which an entry at the stored instant `time` is shown and edited. That is
 * `deviceZone` if it had the stored offset at that instant, and otherwise the stored offset.
 */
export function getEntryZone(time: string, deviceZone: string): string {
  const offsetZone = getOffsetZone(time);
  const deviceOffsetZone = getOffsetZone(toIsoInstant(Date.parse(time), deviceZone));
  return offsetZone === deviceOffsetZone ? deviceZone : offsetZone;
}
