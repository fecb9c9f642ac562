import { useMemo } from 'react';
import type { DatedIngestion } from '../../domain/journal/datedRecords';
import { getSubstanceKey, type Substance } from '../../domain/substances/substance';
import { groupBy } from '../../lib/arrays/groupBy';

/** Returns a function that gives the number of `ingestions` of a substance. */
export function useIngestionCounts(
  ingestions: readonly DatedIngestion[],
): (substance: Substance) => number {
  return useMemo(() => {
    const ingestionsByKey = groupBy(ingestions, ({ substanceKey }) => substanceKey);
    return (substance) => ingestionsByKey.get(getSubstanceKey(substance))?.length ?? 0;
  }, [ingestions]);
}
