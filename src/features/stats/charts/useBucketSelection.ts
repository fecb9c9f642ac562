import { useState } from 'react';
import type { Bucket } from '../../../domain/statistics/buckets';

export interface BucketSelection {
  selectedIndex: number | null;
  /** Null, or an index past either end, clears the selection. */
  selectIndex: (index: number | null) => void;
}

/** The selection is a date range, so it ends when a new period has no such bucket. */
export function useBucketSelection<Item extends Bucket>(
  buckets: readonly Item[],
): BucketSelection & { selectedBucket: Item | undefined } {
  const [range, setRange] = useState<Bucket>();
  const index = buckets.findIndex(
    ({ startDate, endDate }) => startDate === range?.startDate && endDate === range.endDate,
  );
  return {
    selectedBucket: buckets[index],
    selectedIndex: index === -1 ? null : index,
    selectIndex: (nextIndex) => setRange(nextIndex === null ? undefined : buckets[nextIndex]),
  };
}
