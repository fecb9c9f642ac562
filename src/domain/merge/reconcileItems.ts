// Items are compared one by one. These steps handle the results that depend on other items.

import { groupBy } from '../../lib/arrays/groupBy';
import { endSupersededGoals } from '../goals/planGoals';
import { isEntryItem, listValues, type EntryItem } from '../revisions/items';
import { CONFLICT, listChosenItems, type Comparison } from './comparison';
import type { Copies } from './journalCopy';

/** By the ID of an experience of one copy, its doses that both copies hold, as chosen. */
type SharedDoses = ReadonlyMap<string | undefined, readonly EntryItem[]>;

export function indexSharedDoses(
  comparisons: readonly Comparison[],
  side: keyof Copies,
): SharedDoses {
  const sharedDoses = comparisons.filter(
    ({ stored, incoming }) => stored?.kind === 'ingestion' && incoming,
  );
  const groups = groupBy(sharedDoses, (comparison) => comparison[side]?.experience?.id);
  return new Map(
    [...groups].map(([id, group]) => [id, listChosenItems(group).filter(isEntryItem)]),
  );
}

export function isInExperience({ experience }: EntryItem): boolean {
  return experience.kind !== 'dailyLog';
}

/** A new entry joins the dose that is nearest in time, wherever a move, merge or split put that. */
function followMovedDoses(comparison: Comparison, sharedDoses: SharedDoses): Comparison {
  const { stored, incoming } = comparison;
  if (stored !== undefined || !isEntryItem(incoming) || !isInExperience(incoming)) {
    return comparison;
  }
  const doses = sharedDoses.get(incoming.experience.id)?.filter(isInExperience) ?? [];
  if (doses.every(({ experience }) => experience.id === incoming.experience.id)) {
    return comparison;
  }
  const getDistanceMs = ({ value }: EntryItem): number =>
    Math.abs(Date.parse(value.time) - Date.parse(incoming.value.time));
  const { experience } = doses.reduce((nearest, dose) =>
    getDistanceMs(dose) < getDistanceMs(nearest) ? dose : nearest,
  );
  return { ...comparison, incoming: { ...incoming, experience } };
}

/** A restored goal that ends a stored one is a change to it, which the user can decline. */
function endStoredGoals(comparisons: readonly Comparison[]): Comparison[] {
  const endedGoals = endSupersededGoals([], listValues(listChosenItems(comparisons), 'goal'));
  return comparisons.map((comparison) => {
    const { stored } = comparison;
    if (stored?.kind !== 'goal') {
      return comparison;
    }
    const value = endedGoals.find(({ id }) => id === stored.id);
    return value === undefined
      ? comparison
      : { ...comparison, incoming: { ...stored, value }, status: 'changed', choice: 'incoming' };
  });
}

/** Returns the IDs of the experiences that one copy has deleted and the other has edited since. */
function findConflictingExperienceIds(
  comparisons: readonly Comparison[],
  sharedDoses: SharedDoses,
  { stored }: Copies,
): Set<string> {
  const chosenItems = listChosenItems(comparisons);
  const idsWithDose = new Set(
    chosenItems.filter((item) => item.kind === 'ingestion').map(({ experience }) => experience.id),
  );
  // What an experience gains after it was merged here goes to the merged one: see assembleJournal.ts.
  const isMergedLocally = (id: string): boolean =>
    stored.knownIds.has(id) && (sharedDoses.get(id) ?? []).some(isInExperience);
  const idsWithoutDose = chosenItems
    .flatMap(({ experience }) => experience?.id ?? [])
    .filter((id) => !idsWithDose.has(id) && !isMergedLocally(id));
  const conflictingIds = comparisons
    .filter(({ status }) => status === 'conflict')
    .filter(({ storedExperience, incomingExperience }) => !storedExperience || !incomingExperience)
    .flatMap(({ item }) => item.experience?.id ?? []);
  return new Set([...idsWithoutDose, ...conflictingIds]);
}

export function reconcileItems(comparisons: readonly Comparison[], copies: Copies): Comparison[] {
  const sharedDoses = indexSharedDoses(comparisons, 'incoming');
  const placedComparisons = endStoredGoals(comparisons).map((comparison) =>
    followMovedDoses(comparison, sharedDoses),
  );
  const conflictingIds = findConflictingExperienceIds(placedComparisons, sharedDoses, copies);
  return placedComparisons.map((comparison) => {
    const { experience } = comparison.item;
    return experience && conflictingIds.has(experience.id) && comparison.status !== 'same'
      ? { ...comparison, ...CONFLICT, combined: undefined, isExperienceConflict: true }
      : comparison;
  });
}
