import type { SubstanceKey } from '../schemas/substanceRef';
import { createStreakPredicate, type SubstancePredicate } from '../streak/streak';

export type SubstanceFilter = 'all' | 'allButExcluded' | SubstanceKey;

export function isSingleSubstance(filter: SubstanceFilter): filter is SubstanceKey {
  return filter !== 'all' && filter !== 'allButExcluded';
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
