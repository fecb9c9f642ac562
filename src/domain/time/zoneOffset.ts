import { memoize } from '../memoize';
import { DAY_MS } from './durations';

/**
 * `Intl` is too slow to call once per ingestion, so offsets are sampled and cached at the
 * boundaries of these intervals. An offset that is equal at both boundaries holds in between: no
 * zone changes its offset and reverts it within the longest interval.
 */
const SAMPLE_INTERVALS_MS = [14 * DAY_MS, DAY_MS];

const getDateTimeFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    }),
);

function computeOffsetMs(timeMs: number, timeZone: string): number {
  const parts = getDateTimeFormat(timeZone).formatToParts(timeMs);
  const getField = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const wallClockMs = Date.UTC(
    getField('year'),
    getField('month') - 1,
    getField('day'),
    // With `hour12: false`, some engines format midnight as hour 24.
    getField('hour') % 24,
    getField('minute'),
    getField('second'),
  );
  return wallClockMs - Math.floor(timeMs / 1000) * 1000;
}

const getOffsetSampler = memoize((timeZone: string) =>
  memoize((sampleTimeMs: number) => computeOffsetMs(sampleTimeMs, timeZone)),
);

/** Returns how far `timeZone` is ahead of UTC at `timeMs`. */
export function getZoneOffsetMs(timeMs: number, timeZone: string): number {
  const getSampledOffsetMs = getOffsetSampler(timeZone);
  for (const intervalMs of SAMPLE_INTERVALS_MS) {
    const intervalStartMs = Math.floor(timeMs / intervalMs) * intervalMs;
    const offsetMs = getSampledOffsetMs(intervalStartMs);
    if (offsetMs === getSampledOffsetMs(intervalStartMs + intervalMs)) {
      return offsetMs;
    }
  }
  return computeOffsetMs(timeMs, timeZone);
}
