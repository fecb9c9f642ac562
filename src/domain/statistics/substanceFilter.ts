import type { DatedIngestion } from '../journal/datedRecords';
import type { SubstancePredicate } from '../journal/loggedDays';
import type { Settings } from '../schemas/settings';
import type { SubstanceKey } from '../schemas/substanceRef';
import { createStreakPredicate } from '../streak/soberStreak';

export type SubstanceFilter = Settings['substanceFilter'];

export function isSingleSubstance(filter: SubstanceFilter): filter is SubstanceKey {
  return filter !== 'all' && filter !== 'allButExcluded';
}

/** Returns false if the stored filter passes every substance. */
export function isFilterActive({ substanceFilter, streakExcluded }: Settings): boolean {
  return substanceFilter === 'allButExcluded'
    ? streakExcluded.length > 0
    : substanceFilter !== 'all';
}

export function createFilterPredicate(
  filter: SubstanceFilter,
  streakExcluded: readonly SubstanceKey[],
): SubstancePredicate {
  if (isSingleSubstance(filter)) {
    return (substanceKey) => substanceKey === filter;
  }
  return filter === 'all' ? () => true : createStreakPredicate(streakExcluded);
}

export function applyStoredFilter(
  ingestions: readonly DatedIngestion[],
  { substanceFilter, streakExcluded }: Settings,
): DatedIngestion[] {
  const isIncluded = createFilterPredicate(substanceFilter, streakExcluded);
  return ingestions.filter(({ substanceKey }) => isIncluded(substanceKey));
}
