import type { SubstanceKey } from '../schemas/substanceRef';
import { createStreakPredicate, type SubstancePredicate } from '../streak/streak';

export type SubstanceFilter = 'all' | 'allButExcluded' | SubstanceKey;

export function createFilterPredicate(
  filter: SubstanceFilter,
  streakExcluded: readonly SubstanceKey[],
): SubstancePredicate {
  switch (filter) {
    case 'all':
      return () => true;
    case 'allButExcluded':
      return createStreakPredicate(streakExcluded);
    default:
      return (substanceKey) => substanceKey === filter;
  }
}
