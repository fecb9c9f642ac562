import memoizeOne from 'memoize-one';
import type { JournalHistory } from '../journal/history';
import type { LoggedDay } from '../journal/loggedDays';
import { listExperiencesOf } from '../journal/snapshot';
import { listIngestionsOnDates } from '../journal/sortedRecords';
import type { Experience } from '../schemas/experience';
import type { DateRange } from '../time/dateRange';
import { getJournalDate } from '../time/journalDate';
import { addDays, countDaysBetween, toEpochDay, type LocalDate } from '../time/localDate';

const MIN_IMPORT_GAP_DAY_COUNT = 30;

function findImportedExperience(history: JournalHistory, date: LocalDate): Experience | undefined {
  const range = { startDate: date, endDate: date };
  return listExperiencesOf(history, listIngestionsOnDates(history.pastIngestions, range)).find(
    ({ record }) => record.importedFrom !== null,
  )?.record;
}

/** True if another app's history ends on `lastDate`, and was imported long after that. */
function isEndOfOldImport(
  history: JournalHistory,
  lastDate: LocalDate,
  nextDate: LocalDate,
): boolean {
  const lastExperience = findImportedExperience(history, lastDate);
  if (lastExperience === undefined) {
    return false;
  }
  const importDate = getJournalDate(lastExperience.createdAt, history.settings.dayStartHour);
  return (
    countDaysBetween(lastDate, importDate) >= MIN_IMPORT_GAP_DAY_COUNT &&
    findImportedExperience(history, nextDate)?.importedFrom !== lastExperience.importedFrom
  );
}

/** Returns the long ranges without an ingestion. Memoized, because many saves change no day. */
const listLongGaps = memoizeOne((days: readonly LoggedDay[], today: LocalDate): DateRange[] => {
  const currentDay = { date: today, epochDay: toEpochDay(today) };
  const gaps: DateRange[] = [];
  days.forEach(({ date, epochDay }, index) => {
    const nextDay = days[index + 1] ?? currentDay;
    if (nextDay.epochDay - epochDay >= MIN_IMPORT_GAP_DAY_COUNT) {
      gaps.push({ startDate: addDays(date, 1), endDate: addDays(nextDay.date, -1) });
    }
  });
  return gaps;
});

/**
 * Returns the days without any ingestion after each old imported history, up to yesterday. The user
 * may have been sober on them, or may have stopped logging.
 */
export function listImportGaps(history: JournalHistory): DateRange[] {
  return listLongGaps(history.pastDays, history.today).filter(({ startDate, endDate }) =>
    isEndOfOldImport(history, addDays(startDate, -1), addDays(endDate, 1)),
  );
}
