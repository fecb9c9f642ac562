// An import and a restore are the same merge of an incoming journal into the stored one:
// alignIds → compareItems → reconcileItems → listDifferences → assembleJournal → mergeLogs.

import { partition } from '../../lib/arrays/partition';
import { isSameValue } from '../../lib/changedFields';
import { flatMapInBatches, splitProgress, type ProgressListener } from '../../lib/progress';
import {
  COLLECTION_NAMES,
  EMPTY_RECORDS,
  type Journal,
  type JournalChange,
  type JournalRecords,
} from '../journal/journal';
import { indexByKey, listItems, type Item } from '../revisions/items';
import type { Experience } from '../schemas/experience';
import { alignIds } from './alignIds';
import { assembleJournal } from './assembleJournal';
import { compareItems } from './compareItems';
import type { Comparison } from './comparison';
import {
  applyChoices,
  listDifferences,
  type Difference,
  type DifferenceAnswers,
} from './differences';
import { isKnownExperience, type Copies } from './journalCopy';
import { mergeLogs } from './mergeLogs';
import { reconcileItems } from './reconcileItems';
import { repairSubstances } from './repairSubstances';

export interface MergeOptions {
  answers: DifferenceAnswers;
  /** For an import: see `matchEntries`. */
  floatingIds?: ReadonlySet<string>;
  createId: () => string;
  onProgress: ProgressListener;
}

export interface MergeChange extends Pick<JournalChange, 'deletedIds' | 'settings'> {
  savedRecords: JournalRecords;
}

export interface Merge {
  change: MergeChange;
  /** The incoming experiences that share nothing with the journal. They are added as they are. */
  newExperiences: Experience[];
  /** The incoming experiences that the journal holds as they are. */
  equalExperiences: Experience[];
  /** The items of everything else, with the choices in effect. */
  comparisons: Comparison[];
  differences: Difference[];
}

/**
 * Records are compared by identity. One that `storedItems` lacks is never deleted: after damage to
 * storage, another record can have its key.
 */
function diffJournals(stored: Journal, merged: Journal, storedItems: Iterable<Item>): MergeChange {
  const comparedRecords = new Set<unknown>(
    [...storedItems].map((item) => item.experience ?? item.value),
  );
  let savedRecords = EMPTY_RECORDS;
  const deletedIds: JournalChange['deletedIds'] = {};
  for (const name of COLLECTION_NAMES) {
    const storedRecords = new Set<object>(stored[name]);
    const mergedIds = new Set(merged[name].map(({ id }) => id));
    const records = merged[name].filter((record) => !storedRecords.has(record));
    savedRecords = { ...savedRecords, [name]: records };
    deletedIds[name] = stored[name]
      .filter((record) => !mergedIds.has(record.id) && comparedRecords.has(record))
      .map(({ id }) => id);
  }
  const hasSameSettings = isSameValue(merged.settings, stored.settings);
  return { savedRecords, deletedIds, settings: hasSameSettings ? undefined : merged.settings };
}

/** Comparing the JSON is many times faster than comparing the items. */
function listEqualExperiences(
  { stored, incoming }: Copies,
  onProgress: ProgressListener,
): Promise<Experience[]> {
  return flatMapInBatches(
    incoming.journal.experiences,
    (record) => {
      const storedRecord = stored.experiencesById.get(record.id);
      return storedRecord && JSON.stringify(storedRecord) === JSON.stringify(record)
        ? [record]
        : [];
    },
    onProgress,
  );
}

/** True if `difference` leaves out a custom substance that `merged` has all the same. */
function omitsRequiredSubstance({ comparisons, choice }: Difference, merged: Journal): boolean {
  return comparisons.some(
    (comparison) =>
      comparison.item.kind === 'customSubstance' &&
      comparison[choice] === undefined &&
      merged.customSubstances.some(({ id }) => id === comparison.item.id),
  );
}

export async function mergeJournal(
  unalignedCopies: Copies,
  { answers, floatingIds, createId, onProgress }: MergeOptions,
): Promise<Merge> {
  const [onEqualProgress, onCompareProgress] = splitProgress(onProgress, 1, 1);
  const copies = await alignIds(unalignedCopies, floatingIds);
  const { stored, incoming } = copies;

  const equalExperiences = await listEqualExperiences(copies, onEqualProgress);
  const equalIds = new Set(equalExperiences.map(({ id }) => id));
  const [storedExperiences, untouchedExperiences] = partition(
    stored.journal.experiences,
    (record) => !equalIds.has(record.id) && isKnownExperience(incoming, record),
  );
  const [incomingExperiences, newExperiences] = partition(
    incoming.journal.experiences.filter(({ id }) => !equalIds.has(id)),
    (record) => isKnownExperience(stored, record),
  );

  const storedItems = indexByKey(listItems({ ...stored.journal, experiences: storedExperiences }));
  const incomingItems = indexByKey(
    listItems({ ...incoming.journal, experiences: incomingExperiences }),
  );
  const defaultComparisons = reconcileItems(
    await compareItems(storedItems, incomingItems, copies, onCompareProgress),
    copies,
  );
  const differences = listDifferences(defaultComparisons, answers);
  const comparisons = applyChoices(defaultComparisons, differences);

  const assembled = assembleJournal(comparisons, copies, createId);
  const experiences = [...untouchedExperiences, ...assembled.experiences, ...newExperiences];
  const merged = repairSubstances({ ...assembled, experiences }, copies);
  const mergedItems = indexByKey(listItems({ ...merged, experiences: assembled.experiences }));
  const revisionShards = mergeLogs({ comparisons, incomingItems, mergedItems }, copies, createId);
  const change = diffJournals(stored.journal, merged, storedItems.values());
  onProgress(1);
  return {
    change: { ...change, savedRecords: { ...change.savedRecords, revisionShards } },
    newExperiences,
    equalExperiences,
    comparisons,
    differences: differences.filter((difference) => !omitsRequiredSubstance(difference, merged)),
  };
}
