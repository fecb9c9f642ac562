import type { JournalRecords } from '../journal/journal';
import type { Settings } from '../schemas/settings';
import { getEnclosingRange, type DateRange } from '../time/dateRange';
import type { ImportQuestion } from './questions';
import {
  listAdjustedCounts,
  listSkippedCounts,
  type LabeledCount,
  type ReasonCounts,
} from './reasons';

interface PlanSummary {
  /** The span of the new records, or null if there are none. */
  dateRange: DateRange | null;
  newCounts: { experiences: number; ingestions: number; moodEntries: number };
  skipped: LabeledCount[];
  /** The imported values that were merged, moved to a note or shortened. */
  adjusted: LabeledCount[];
}

export interface ImportPlan extends PlanSummary {
  kind: 'import' | 'restore';
  source: string;
  /** Deletes nothing. An import has settings only to exclude new medication from the streak. */
  change: { savedRecords: JournalRecords; settings?: Settings };
  /** In the order in which they are asked. */
  questions: ImportQuestion[];
}

function getDateRange({ experiences, moodEntries }: JournalRecords): DateRange | null {
  const dates = new Set(moodEntries.map(({ date }) => date));
  for (const { ingestions } of experiences) {
    // A stored time has a local offset, so it starts with its local date.
    ingestions.forEach(({ time }) => dates.add(time.slice(0, 10)));
  }
  return getEnclosingRange([...dates]);
}

export function summarizePlan(newRecords: JournalRecords, counts: ReasonCounts): PlanSummary {
  const { experiences, moodEntries } = newRecords;
  return {
    dateRange: getDateRange(newRecords),
    newCounts: {
      experiences: experiences.filter(({ kind }) => kind !== 'dailyLog').length,
      ingestions: experiences.reduce((sum, { ingestions }) => sum + ingestions.length, 0),
      moodEntries: moodEntries.length,
    },
    skipped: listSkippedCounts(counts),
    adjusted: listAdjustedCounts(counts),
  };
}

export function hasChanges({ change }: ImportPlan): boolean {
  const hasRecords = Object.values(change.savedRecords).some((records) => records.length > 0);
  return hasRecords || change.settings !== undefined;
}
