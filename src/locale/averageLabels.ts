import { roundAverage, type ScaleAverage } from '../domain/statistics/scaleAverage';
import type { Formatter } from './formatter';

export function formatAverage({ average }: ScaleAverage, formatter: Formatter): string {
  return average === null ? '–' : formatter.formatFixed(roundAverage(average), 1);
}

export function formatEntryCount(entryCount: number, formatter: Formatter): string {
  return formatter.formatCount(entryCount, 'entry', 'entries');
}

/** `3.8 from 16 entries`, or `no entries`. */
export function describeAverage(scaleAverage: ScaleAverage, formatter: Formatter): string {
  const { average, dayCount } = scaleAverage;
  return average === null
    ? 'no entries'
    : `${formatAverage(scaleAverage, formatter)} from ${formatEntryCount(dayCount, formatter)}`;
}
