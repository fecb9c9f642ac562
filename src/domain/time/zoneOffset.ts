import memoizeOne from 'memoize-one';
import { DAY_MS } from './durations';

/**
 * `Intl` is too slow to call once per ingestion, so offsets are sampled and cached at the
 * boundaries of these intervals. An offset that is equal at both boundaries holds in between: no
 * zone changes its offset and reverts it within the longest interval.
 */
const SAMPLE_INTERVALS_MS = [14 * DAY_MS, DAY_MS];

interface Zone {
  dateTimeFormat: Intl.DateTimeFormat;
  offsetMsBySampleTime: Map<number, number>;
}

const getZone = memoizeOne((timeZone: string): Zone => ({
  dateTimeFormat: new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  }),
  offsetMsBySampleTime: new Map(),
}));

function computeOffsetMs(timeMs: number, zone: Zone): number {
  const parts = zone.dateTimeFormat.formatToParts(timeMs);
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

function getSampledOffsetMs(sampleTimeMs: number, zone: Zone): number {
  let offsetMs = zone.offsetMsBySampleTime.get(sampleTimeMs);
  if (offsetMs === undefined) {
    offsetMs = computeOffsetMs(sampleTimeMs, zone);
    zone.offsetMsBySampleTime.set(sampleTimeMs, offsetMs);
  }
  return offsetMs;
}

/** Returns how far `timeZone` is ahead of UTC at `timeMs`. */
export function getZoneOffsetMs(timeMs: number, timeZone: string): number {
  const zone = getZone(timeZone);
  for (const intervalMs of SAMPLE_INTERVALS_MS) {
    const intervalStartMs = Math.floor(timeMs / intervalMs) * intervalMs;
    const offsetMs = getSampledOffsetMs(intervalStartMs, zone);
    if (offsetMs === getSampledOffsetMs(intervalStartMs + intervalMs, zone)) {
      return offsetMs;
    }
  }
  return computeOffsetMs(timeMs, zone);
}
