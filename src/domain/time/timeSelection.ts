import type { TimeSelection } from '../schemas/timeSelection';
import { HOUR_MS, MINUTE_MS } from './durations';
import { getCalendarDate, getJournalDate } from './journalDate';
import { addDays, type LocalDate } from './localDate';
import {
  findLatestOccurrenceMs,
  findOccurrences,
  getEntryZone,
  getTimeOfDay,
  toInstantMs,
  toIsoInstant,
  type DeviceTime,
  type TimeOfDay,
} from './localTime';

/** A picked time this close to the entry's old time or the previous dose can change its date. */
export const MAX_INFERENCE_DISTANCE_MS = 7 * HOUR_MS;

export interface SelectionContext extends DeviceTime {
  dayStartHour: number;
}

export function resolveTimeMs(selection: TimeSelection, nowMs: number): number {
  return selection.kind === 'now' ? nowMs : Date.parse(selection.time);
}

export function toStoredTime(selection: TimeSelection, { nowMs, timeZone }: DeviceTime): string {
  return selection.kind === 'now' ? toIsoInstant(nowMs, timeZone) : selection.time;
}

export function selectMinutesAgo(
  minutesAgo: number,
  { nowMs, timeZone }: DeviceTime,
): TimeSelection {
  const time = toIsoInstant(nowMs - minutesAgo * MINUTE_MS, timeZone);
  return minutesAgo === 0 ? { kind: 'now' } : { kind: 'shortcut', time, minutesAgo };
}

/** Moves `selection` to `journalDate`. It keeps its time of day and its zone. */
export function selectDate(
  selection: TimeSelection,
  journalDate: LocalDate,
  context: SelectionContext,
): TimeSelection {
  const oldTime = toStoredTime(selection, context);
  const entryZone = getEntryZone(oldTime, context.timeZone);
  const timeOfDay = getTimeOfDay(Date.parse(oldTime), entryZone);
  const date = getCalendarDate(journalDate, timeOfDay, context.dayStartHour);
  return { kind: 'date', time: toIsoInstant(toInstantMs(date, timeOfDay, entryZone), entryZone) };
}

/**
 * Returns the times near which a picked time is expected, in order of precedence. After the user
 * chose only a date, the old time of day is arbitrary, and doses on other dates are irrelevant.
 */
function listReferenceTimes(
  { kind, time }: Exclude<TimeSelection, { kind: 'now' }>,
  doseTimes: readonly string[],
  dayStartHour: number,
): string[] {
  if (kind === 'date') {
    const date = getJournalDate(time, dayStartHour);
    return doseTimes
      .filter((doseTime) => getJournalDate(doseTime, dayStartHour) === date)
      .slice(-1);
  }
  const earlierTimes = doseTimes.filter((doseTime) => Date.parse(doseTime) <= Date.parse(time));
  return [time, ...earlierTimes.slice(-1)];
}

/** Returns the candidate nearest to `referenceMs`, if it is within the inference distance. */
function findNearbyMs(candidatesMs: readonly number[], referenceMs: number): number | undefined {
  const getDistanceMs = (timeMs: number): number => Math.abs(timeMs - referenceMs);
  return candidatesMs
    .filter((timeMs) => getDistanceMs(timeMs) <= MAX_INFERENCE_DISTANCE_MS)
    .sort((firstMs, secondMs) => getDistanceMs(firstMs) - getDistanceMs(secondMs))[0];
}

/**
 * Sets the time of day. A selection without a chosen date takes its latest past occurrence. Any
 * other keeps its journal date, unless an adjacent date gives a past instant near a reference time.
 * `doseTimes` are the stored times of the experience's other doses, oldest first.
 */
export function selectTimeOfDay(
  selection: TimeSelection,
  timeOfDay: TimeOfDay,
  doseTimes: readonly string[],
  { nowMs, timeZone, dayStartHour }: SelectionContext,
): TimeSelection {
  if (selection.kind !== 'date' && selection.kind !== 'dateTime') {
    const timeMs = findLatestOccurrenceMs(timeOfDay, nowMs, timeZone);
    return { kind: 'timeOfDay', time: toIsoInstant(timeMs, timeZone) };
  }
  const entryZone = getEntryZone(selection.time, timeZone);
  const journalDate = getJournalDate(selection.time, dayStartHour);
  const date = getCalendarDate(journalDate, timeOfDay, dayStartHour);
  const sameDateTimesMs = findOccurrences(date, timeOfDay, entryZone);
  const adjacentTimesMs = [addDays(date, -1), addDays(date, 1)]
    .flatMap((adjacentDate) => findOccurrences(adjacentDate, timeOfDay, entryZone))
    .filter((timeMs) => timeMs <= nowMs);
  const [timeMs = sameDateTimesMs[0]] = listReferenceTimes(
    selection,
    doseTimes,
    dayStartHour,
  ).flatMap(
    (time) => findNearbyMs([...sameDateTimesMs, ...adjacentTimesMs], Date.parse(time)) ?? [],
  );
  return { kind: 'dateTime', time: toIsoInstant(timeMs, entryZone) };
}
