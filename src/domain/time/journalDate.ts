// A journal day lasts from `dayStartHour` on its date to the same hour on the next calendar date.

import { addDays, type LocalDate } from './localDate';
import { toIsoInstant, type DeviceTime, type TimeOfDay } from './localTime';

const ZERO_CHARACTER_CODE = 48;

/** Returns the clock hour of the stored instant `time`. It is much faster than parsing a slice. */
export function getStoredHour(time: string): number {
  return (
    10 * (time.charCodeAt(11) - ZERO_CHARACTER_CODE) + (time.charCodeAt(12) - ZERO_CHARACTER_CODE)
  );
}

/**
 * Returns the day to which the stored instant `time` belongs. It reads the date and the hour from
 * the text, so the result does not depend on the device's zone.
 */
export function getJournalDate(time: string, dayStartHour: number): LocalDate {
  const calendarDate = time.slice(0, 10);
  const isBeforeDayStart = dayStartHour > 0 && getStoredHour(time) < dayStartHour;
  return isBeforeDayStart ? addDays(calendarDate, -1) : calendarDate;
}

export function getToday({ nowMs, timeZone }: DeviceTime, dayStartHour: number): LocalDate {
  return getJournalDate(toIsoInstant(nowMs, timeZone), dayStartHour);
}

/** Returns the calendar date on which `timeOfDay` falls within the day `journalDate`. */
export function getCalendarDate(
  journalDate: LocalDate,
  timeOfDay: TimeOfDay,
  dayStartHour: number,
): LocalDate {
  return timeOfDay.hour < dayStartHour ? addDays(journalDate, 1) : journalDate;
}
