import { mergeSortedArrays } from '../../lib/arrays/sortedArray';
import type { DatedExperience, DatedIngestion } from './datedRecords';
import { getDailyLog, type DailyLog } from './loggedDays';
import { findExperience, type JournalSnapshot } from './snapshot';

/** One row of Journal, Calendar or a search. */
export type JournalEntry = DatedExperience | DailyLog;

export function isExperience(entry: JournalEntry): entry is DatedExperience {
  return 'record' in entry;
}

export function getEntryKey(entry: JournalEntry): string {
  return isExperience(entry) ? entry.record.id : entry.startDate;
}

/** Newest first. A day's log follows its experiences. */
export function listJournalEntries({
  experiences,
  loggedDays,
}: Pick<JournalSnapshot, 'experiences' | 'loggedDays'>): JournalEntry[] {
  const dailyLogs = loggedDays.map(({ dailyLog }) => dailyLog).filter((log) => log !== null);
  return mergeSortedArrays<JournalEntry>(
    experiences.filter(({ record }) => record.kind !== 'dailyLog'),
    dailyLogs.reverse(),
    (experience, dailyLog) => experience.startDate >= dailyLog.startDate,
  );
}

/** Returns the distinct entries that `ingestions` belong to, in the order of `ingestions`. */
export function listEntriesOf(
  journal: JournalSnapshot,
  ingestions: readonly DatedIngestion[],
): JournalEntry[] {
  const entries = ingestions.map(({ isInDailyLog, date, experienceId }) =>
    isInDailyLog ? getDailyLog(date) : findExperience(journal, experienceId),
  );
  return [...new Set(entries)].filter((entry) => entry !== undefined);
}

export function excludeEntries(
  entries: readonly JournalEntry[],
  excludedEntries: readonly JournalEntry[],
): JournalEntry[] {
  const excludedSet = new Set(excludedEntries);
  return entries.filter((entry) => !excludedSet.has(entry));
}
