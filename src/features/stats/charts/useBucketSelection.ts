import { useState } from 'react';
import type { Bucket } from '../../../domain/statistics/buckets';
import type { DateRange } from '../../../domain/time/dateRange';

export interface BucketSelection {
  selectedIndex: number | null;
  /** Null, or an index past either end, clears the selection. */
  selectIndex: (index: number | null) => void;
}

/** The selection is a date range, so it ends when a new period has no such bucket. */
export function useBucketSelection<Item extends Bucket>(
  buckets: readonly Item[],
): BucketSelection & { selectedBucket: Item | undefined } {
  const [selectedRange, setSelectedRange] = useState<DateRange>();
  const index = buckets.findIndex(
    ({ startDate, endDate }) =>
      startDate === selectedRange?.startDate && endDate === selectedRange.endDate,
  );
  return {
    selectedBucket: buckets[index],
    selectedIndex: index === -1 ? null : index,
    selectIndex: (nextIndex) =>
      setSelectedRange(nextIndex === null ? undefined : buckets[nextIndex]),
  };
}
