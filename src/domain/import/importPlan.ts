import { groupBy } from '../../lib/arrays/groupBy';
import { partition } from '../../lib/arrays/partition';
import type { Journal } from '../journal/journal';
import type { JournalSnapshot } from '../journal/snapshot';
import { listChosenItems, type Comparison } from '../merge/comparison';
import { DIFFERENCE_KINDS, isVisibleItem } from '../merge/differences';
import type { Merge, MergeChange } from '../merge/mergeJournal';
import { listValues, type Item } from '../revisions/items';
import type { Experience } from '../schemas/experience';
import { createCatalog, type SubstanceCatalog } from '../substances/catalog';
import { getEnclosingRange, type DateRange } from '../time/dateRange';
import { isDifferenceQuestion, type ImportQuestion } from './questions';
import {
  addCount,
  listAdjustedCounts,
  listSkippedCounts,
  type LabeledCount,
  type ReasonCounts,
} from './reasons';

const SKIP_REASONS = {
  import: { experience: 'duplicateExperience', ingestion: 'duplicateIngestion' },
  restore: { experience: 'existingExperience', ingestion: 'existingIngestion' },
} as const;

interface PlanSummary {
  /** The span of the file's ingestions and mood entries, or null if it has none. */
  dateRange: DateRange | null;
  newCounts: { experiences: number; ingestions: number; moodEntries: number };
  /** What is added besides those, such as settings, and the notes that a stored experience gains. */
  addedItems: Item[];
  skipped: LabeledCount[];
  /** The imported values that were merged, moved to a note or shortened. */
  adjusted: LabeledCount[];
  /** The substances of both the journal and the file. */
  catalog: SubstanceCatalog;
  /** In the order in which they are asked. */
  questions: ImportQuestion[];
}

export interface ImportPlan extends PlanSummary {
  kind: keyof typeof SKIP_REASONS;
  source: string;
  change: MergeChange;
}

interface SummaryContext extends Pick<ImportPlan, 'kind'> {
  snapshot: JournalSnapshot;
  incoming: Journal;
  counts: ReasonCounts;
}

function isAlreadyStored({ status, incoming }: Comparison): boolean {
  return incoming !== undefined && (status === 'same' || status === 'kept');
}

/** Adds what the journal already holds to `counts`: whole experiences, or else their ingestions. */
function countStoredEntries(merge: Merge, { kind, counts }: SummaryContext): void {
  function countExperience(experience: Experience, storedDoseCount: number): void {
    if (experience.kind !== 'dailyLog' && storedDoseCount === experience.ingestions.length) {
      addCount(counts, SKIP_REASONS[kind].experience);
    } else {
      addCount(counts, SKIP_REASONS[kind].ingestion, storedDoseCount);
    }
  }

  merge.equalExperiences.forEach((record) => countExperience(record, record.ingestions.length));
  const groups = groupBy(merge.comparisons, ({ incoming }) => incoming?.experience);
  for (const [experience, group] of groups) {
    const storedItems = group.filter(isAlreadyStored).map(({ item }) => item);
    const storedDoseCount = listValues(storedItems, 'ingestion').length;
    if (experience === undefined) {
      addCount(counts, 'existingMoodDate', listValues(storedItems, 'moodEntry').length);
    } else if (group.every(({ choice }) => choice === 'stored')) {
      countExperience(experience, storedDoseCount);
    } else {
      addCount(counts, SKIP_REASONS[kind].ingestion, storedDoseCount);
    }
  }
}

/** An ingestion or mood entry that the journal lacks, unlike one that only gains a value. */
function isNewEntry({ item, stored }: Comparison): boolean {
  return stored === undefined && (item.kind === 'ingestion' || item.kind === 'moodEntry');
}

function summarizeAdditions(
  { change, comparisons, newExperiences }: Merge,
  { experiencesById }: JournalSnapshot,
): Pick<PlanSummary, 'newCounts' | 'addedItems'> {
  const newRecords = change.savedRecords.experiences.filter(({ id }) => !experiencesById.has(id));
  const newRecordIds = new Set(newRecords.map(({ id }) => id));
  const [entryAdditions, otherAdditions] = partition(
    comparisons.filter(({ status, stored }) => status === 'added' || stored === undefined),
    isNewEntry,
  );
  const newEntries = listChosenItems(entryAdditions);
  const ingestions = newExperiences
    .flatMap((experience) => experience.ingestions)
    .concat(listValues(newEntries, 'ingestion'));
  const moodEntries = listValues(newEntries, 'moodEntry');
  return {
    newCounts: {
      experiences: newRecords.filter(({ kind }) => kind !== 'dailyLog').length,
      ingestions: ingestions.length,
      moodEntries: moodEntries.length,
    },
    addedItems: listChosenItems(otherAdditions)
      .filter(isVisibleItem)
      .filter(({ experience }) => experience === undefined || !newRecordIds.has(experience.id)),
  };
}

function getDateRange({ experiences, moodEntries }: Journal): DateRange | null {
  const dates = new Set(moodEntries.map(({ date }) => date));
  for (const { ingestions } of experiences) {
    // A stored time has a local offset, so it starts with its local date.
    ingestions.forEach(({ time }) => dates.add(time.slice(0, 10)));
  }
  return getEnclosingRange([...dates]);
}

export function summarizeMerge(merge: Merge, context: SummaryContext): PlanSummary {
  const { kind: planKind, snapshot, incoming, counts } = context;
  countStoredEntries(merge, context);
  const catalog = createCatalog(
    [...incoming.customSubstances, ...snapshot.customSubstances],
    [...incoming.substancePreferences, ...snapshot.substancePreferences],
  );
  const differencesByKind = groupBy(merge.differences, ({ kind }) => kind);
  return {
    dateRange: getDateRange(incoming),
    ...summarizeAdditions(merge, snapshot),
    skipped: listSkippedCounts(counts),
    adjusted: listAdjustedCounts(counts),
    catalog,
    questions: DIFFERENCE_KINDS.flatMap((kind) => {
      const differences = differencesByKind.get(kind);
      return differences ? { kind, isOpen: false, planKind, catalog, differences } : [];
    }),
  };
}

/** False if `plan` changes at most what the user does not see, such as revisions. */
export function hasChanges({ newCounts, addedItems, questions }: ImportPlan): boolean {
  const differences = questions.filter(isDifferenceQuestion).flatMap((item) => item.differences);
  return (
    Object.values(newCounts).some((count) => count > 0) ||
    addedItems.length > 0 ||
    differences.some(({ choice }) => choice !== 'stored')
  );
}
