// The log of a day is derived: it consists of the ingestions with that journal date in any record of
// kind `dailyLog`. So an edited time, another day start or a restore rewrites no record, and cannot
// give a day two logs.

import type { Experience } from '../schemas/experience';
import type { LocalDate } from '../time/localDate';
import type { DatedIngestion } from './datedRecords';
import { findExperience, type JournalSnapshot } from './snapshot';
import { listIngestionsOnDates } from './sortedRecords';

/** Returns the ingestions in the log of `date`, oldest first. */
export function listDailyLogIngestions(
  { ingestions }: Pick<JournalSnapshot, 'ingestions'>,
  date: LocalDate,
): DatedIngestion[] {
  return listIngestionsOnDates(ingestions, { startDate: date, endDate: date })
    .filter(({ isInDailyLog }) => isInDailyLog)
    .reverse();
}

/** Returns the record that stores further ingestions for the log of `date`. */
export function findDailyLogRecord(
  journal: JournalSnapshot,
  date: LocalDate,
): Experience | undefined {
  return listDailyLogIngestions(journal, date)
    .map(({ experienceId }) => findExperience(journal, experienceId))
    .find((stored) => stored?.startDate === date)?.record;
}
