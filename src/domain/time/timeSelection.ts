import { MINUTE_MS } from './durations';
import type { LocalDate } from './localDate';
import {
  findLatestOccurrenceMs,
  getLocalDate,
  getTimeOfDay,
  toInstantMs,
  type TimeOfDay,
} from './localTime';

/** The time of an entry. Only in a `dateTime` was the day chosen; otherwise it is inferred. */
export type TimeSelection =
  | { kind: 'now' }
  | { kind: 'shortcut'; timeMs: number; minutesAgo: number }
  | { kind: 'timeOfDay' | 'dateTime'; timeMs: number };

export function resolveTimeMs(selection: TimeSelection, nowMs: number): number {
  return selection.kind === 'now' ? nowMs : selection.timeMs;
}

export function selectMinutesAgo(minutesAgo: number, nowMs: number): TimeSelection {
  return minutesAgo === 0
    ? { kind: 'now' }
    : { kind: 'shortcut', minutesAgo, timeMs: nowMs - minutesAgo * MINUTE_MS };
}

/** Keeps the time of day of `selection`. */
export function selectDate(
  selection: TimeSelection,
  date: LocalDate,
  nowMs: number,
  timeZone: string,
): TimeSelection {
  const timeOfDay = getTimeOfDay(resolveTimeMs(selection, nowMs), timeZone);
  return { kind: 'dateTime', timeMs: toInstantMs(date, timeOfDay, timeZone) };
}

/** Keeps a chosen day. Without one, `timeOfDay` means its latest past occurrence. */
export function selectTimeOfDay(
  selection: TimeSelection,
  timeOfDay: TimeOfDay,
  nowMs: number,
  timeZone: string,
): TimeSelection {
  if (selection.kind !== 'dateTime') {
    return { kind: 'timeOfDay', timeMs: findLatestOccurrenceMs(timeOfDay, nowMs, timeZone) };
  }
  const date = getLocalDate(selection.timeMs, timeZone);
  return { kind: 'dateTime', timeMs: toInstantMs(date, timeOfDay, timeZone) };
}
