import { memoize } from '../../lib/memoize';
import { getLaterDate, type LocalDate } from '../time/localDate';
import type { DatedIngestion } from './datedRecords';
import { updateLoggedDays, type LoggedDay, type SubstancePredicate } from './loggedDays';
import type { JournalSnapshot } from './snapshot';
import { countUpcomingIngestions, getDateSpan, listIngestionsOnDates } from './sortedRecords';

/** The journal up to now, from which streaks, statistics and days with use are derived. */
export interface JournalHistory extends JournalSnapshot {
  /** Newest first. */
  pastIngestions: readonly DatedIngestion[];
  /** The days of `pastIngestions`, oldest first. */
  pastDays: readonly LoggedDay[];
  today: LocalDate;
  /** The last day of every period: `today`, or a later date logged before traveling west. */
  endDate: LocalDate;
}

function createHistory(
  journal: JournalSnapshot,
  upcomingCount: number,
  today: LocalDate,
): JournalHistory {
  const { ingestions, loggedDays } = journal;
  const pastIngestions = upcomingCount === 0 ? ingestions : ingestions.slice(upcomingCount);
  const upcomingRange = getDateSpan(ingestions.slice(0, upcomingCount));
  const pastDays = updateLoggedDays(loggedDays, pastIngestions, upcomingRange);
  const endDate = getLaterDate(today, pastDays.at(-1)?.date ?? today);
  return { ...journal, pastIngestions, pastDays, today, endDate };
}

const getSharedHistory = memoize(
  (journal: JournalSnapshot) =>
    memoize((upcomingCount: number) =>
      memoize((today: LocalDate) => createHistory(journal, upcomingCount, today)),
    ),
  new WeakMap(),
);

/** Equal histories are one object, so all components share what is memoized on it. */
export function getJournalHistory(
  journal: JournalSnapshot,
  nowMs: number,
  today: LocalDate,
): JournalHistory {
  return getSharedHistory(journal)(countUpcomingIngestions(journal.ingestions, nowMs))(today);
}

/** Returns the time of the latest included ingestion on the last day with one, or null. */
export function findLastUseTime(
  { pastDays, pastIngestions }: JournalHistory,
  isIncluded: SubstancePredicate,
): string | null {
  const date = pastDays.findLast(({ substanceKeys }) => substanceKeys.some(isIncluded))?.date;
  const ingestions =
    date === undefined
      ? []
      : listIngestionsOnDates(pastIngestions, { startDate: date, endDate: date });
  return ingestions.find(({ substanceKey }) => isIncluded(substanceKey))?.record.time ?? null;
}
