import { useMemo } from 'react';
import { getSubstanceKey, type Substance } from '../../domain/substances/substance';
import { groupBy } from '../../lib/arrays/groupBy';
import { useStoreState } from '../../state/StoreContext';

/** Returns a function that gives the number of stored ingestions of a substance. */
export function useIngestionCounts(): (substance: Substance) => number {
  const ingestions = useStoreState((state) => state.journal.ingestions);
  return useMemo(() => {
    const ingestionsByKey = groupBy(ingestions, ({ substanceKey }) => substanceKey);
    return (substance) => ingestionsByKey.get(getSubstanceKey(substance))?.length ?? 0;
  }, [ingestions]);
}
