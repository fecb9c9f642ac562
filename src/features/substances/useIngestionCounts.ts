import { useMemo } from 'react';
import { groupBySubstance } from '../../domain/journal/groupBySubstance';
import { getSubstanceKey, type Substance } from '../../domain/substances/substance';
import { useStoreState } from '../../state/StoreContext';

/** Returns a function that gives the number of stored ingestions of a substance. */
export function useIngestionCounts(): (substance: Substance) => number {
  const ingestions = useStoreState((state) => state.journal.ingestions);
  const catalog = useStoreState((state) => state.journal.catalog);
  return useMemo(() => {
    const groups = groupBySubstance(ingestions, catalog);
    const counts = new Map(groups.map((group) => [group.substanceKey, group.ingestions.length]));
    return (substance) => counts.get(getSubstanceKey(substance)) ?? 0;
  }, [ingestions, catalog]);
}
