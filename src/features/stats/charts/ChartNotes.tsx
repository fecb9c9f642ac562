import type { ReactNode } from 'react';
import type { Bucket, TimeSeries } from '../../../domain/statistics/buckets';
import { Text } from '../../../ui/Text';

/** Returns `valueText`, unless the journal knows no day of `bucket`. */
export function describeIfKnown({ coverage }: Bucket, valueText: string): string {
  return coverage === 'unknown' ? 'Not logged' : valueText;
}

/** Explains the kinds of bar in `series`. The axis already labels an unfinished one. */
export function listCoverageNotes<Value>(
  { buckets, interval }: TimeSeries<Value>,
  hasBar: (value: Value) => boolean,
): (string | false)[] {
  return [
    buckets.some(({ coverage, value }) => coverage === 'partial' && hasBar(value)) &&
      `A dashed bar is an incomplete ${interval}.`,
    buckets.some(({ coverage }) => coverage === 'unknown') &&
      `Shaded ${interval}s were not logged.`,
  ];
}

/** The small print below a chart, as one paragraph. */
export function ChartNotes({ notes }: { notes: readonly (string | false)[] }): ReactNode {
  const text = notes.filter(Boolean).join(' ');
  return (
    text !== '' && (
      <Text variant="caption" color="secondaryText">
        {text}
      </Text>
    )
  );
}
