import { getLaterDate, type LocalDate } from '../time/localDate';
import type { DatedIngestion } from './datedRecords';
import type { JournalSnapshot } from './snapshot';
import { countUpcomingIngestions, getDateSpan } from './sortedRecords';

/** The journal up to now, from which streaks, statistics and days with use are derived. */
export interface JournalHistory extends JournalSnapshot {
  /** Newest first. */
  pastIngestions: readonly DatedIngestion[];
  today: LocalDate;
  /** The last day of every period: `today`, or a later date logged before traveling west. */
  endDate: LocalDate;
}

/** `upcomingCount` is the result of `countUpcomingIngestions`. */
export function createHistory(
  journal: JournalSnapshot,
  upcomingCount: number,
  today: LocalDate,
): JournalHistory {
  const pastIngestions =
    upcomingCount === 0 ? journal.ingestions : journal.ingestions.slice(upcomingCount);
  const endDate = getLaterDate(today, getDateSpan(pastIngestions)?.endDate ?? today);
  return { ...journal, pastIngestions, today, endDate };
}

export function getJournalHistory(
  journal: JournalSnapshot,
  nowMs: number,
  today: LocalDate,
): JournalHistory {
  return createHistory(journal, countUpcomingIngestions(journal.ingestions, nowMs), today);
}
