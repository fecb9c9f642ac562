// A journal day lasts from `dayStartHour` on its date to the same hour on the next calendar date.

import { addDays, type LocalDate } from './localDate';
import { toIsoInstant, type DeviceTime, type TimeOfDay } from './localTime';

/**
 * Returns the day to which the stored instant `time` belongs. It reads the date and the hour from
 * the text, so the result does not depend on the device's zone.
 */
export function getJournalDate(time: string, dayStartHour: number): LocalDate {
  const calendarDate = time.slice(0, 10);
  const isBeforeDayStart = dayStartHour > 0 && Number(time.slice(11, 13)) < dayStartHour;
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
