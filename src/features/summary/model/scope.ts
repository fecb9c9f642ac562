import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import type { JournalHistory } from '../../../domain/journal/history';
import type { SubstancePredicate } from '../../../domain/journal/loggedDays';
import type { BucketInterval } from '../../../domain/statistics/buckets';
import type { TallySource } from '../../../domain/statistics/substanceStatistics';
import { countDaysInRange, type DateRange } from '../../../domain/time/dateRange';

/** Shorter ranges would have fewer than three full weeks. */
const MIN_WEEKLY_DAY_COUNT = 28;
/** In longer ranges, a day is too narrow to print. */
const MAX_DETAILED_DAY_COUNT = 400;

export interface SummaryOptions {
  range: DateRange;
  isSubstanceSelected: SubstancePredicate;
  includesMood: boolean;
  includesGoals: boolean;
  includesNotes: boolean;
  firstWeekday: number;
  countryCode: string;
}

/** What each part of a summary is derived from. */
export interface SummaryScope extends SummaryOptions {
  /** Has every substance, so that the summary knows the same days as the screens. */
  history: JournalHistory;
  /** Those of the chosen substances in the range, newest first. */
  ingestions: readonly DatedIngestion[];
  getTally: TallySource;
  /** Called between steps, so that the screen can render. */
  yieldIfDue: () => Promise<void>;
}

export function canShowSingleDays(range: DateRange): boolean {
  return countDaysInRange(range) <= MAX_DETAILED_DAY_COUNT;
}

/** A page fits more bars than a screen, so the interval is a week for up to 400 days. */
export function selectPrintedInterval(range: DateRange): BucketInterval {
  if (countDaysInRange(range) < MIN_WEEKLY_DAY_COUNT) {
    return 'day';
  }
  return canShowSingleDays(range) ? 'week' : 'month';
}
