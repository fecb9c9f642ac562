import { mergeSortedArrays } from '../../lib/arrays/sortedArray';
import { memoize } from '../../lib/memoize';
import type { LocalDate } from '../time/localDate';
import type { DatedExperience, DatedIngestion } from './datedRecords';
import { findExperience, type JournalSnapshot } from './snapshot';

/** Identifies the log of one day. `listDailyLogIngestions` returns its content. */
interface DailyLog {
  startDate: LocalDate;
}

/** One row of Journal, Calendar or a search. */
export type JournalEntry = DatedExperience | DailyLog;

/** Returns the same object for the same date, so that entries compare by identity. */
const getDailyLog = memoize((startDate: LocalDate): DailyLog => ({ startDate }));

const listRecordDates = memoize(
  ({ ingestions }: DatedExperience) => [...new Set(ingestions.map(({ date }) => date))],
  new WeakMap(),
);

export function isExperience(entry: JournalEntry): entry is DatedExperience {
  return 'record' in entry;
}

export function getEntryKey(entry: JournalEntry): string {
  return isExperience(entry) ? entry.record.id : entry.startDate;
}

/** Returns the entries of `records`, both newest first. A day's log follows its experiences. */
export function listJournalEntries(records: readonly DatedExperience[]): JournalEntry[] {
  const experiences: DatedExperience[] = [];
  const logDates = new Set<LocalDate>();
  for (const stored of records) {
    if (stored.record.kind === 'dailyLog') {
      listRecordDates(stored).forEach((date) => logDates.add(date));
    } else {
      experiences.push(stored);
    }
  }
  return mergeSortedArrays<JournalEntry>(
    experiences,
    [...logDates].sort().reverse().map(getDailyLog),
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
