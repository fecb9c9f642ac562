// A `timeZone` is an IANA name such as `Europe/Berlin`, or a fixed offset such as `-05:00`.

import { memoize } from '../../lib/memoize';
import { DAY_MS } from './durations';

const OFFSET_ZONE_PATTERN = /^[+-]\d\d:\d\d$/;

/**
 * `Intl` is too slow to call once per ingestion, so offsets are sampled and cached at the
 * boundaries of these intervals. An offset that is equal at both boundaries holds in between: no
 * zone changes its offset and reverts it within the longest interval.
 */
const SAMPLE_INTERVAL_DAY_COUNTS = [14, 1];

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

/** The returned function takes a day since 1970-01-01, in UTC. */
function createDayOffsetLookup(timeZone: string): (epochDay: number) => number | 'transition' {
  if (OFFSET_ZONE_PATTERN.test(timeZone)) {
    const fixedOffsetMs =
      Date.parse('1970-01-01T00:00Z') - Date.parse(`1970-01-01T00:00${timeZone}`);
    return () => fixedOffsetMs;
  }
  const getSampledOffsetMs = memoize((epochDay: number) =>
    computeOffsetMs(epochDay * DAY_MS, timeZone),
  );
  return memoize((epochDay) => {
    for (const dayCount of SAMPLE_INTERVAL_DAY_COUNTS) {
      const startDay = Math.floor(epochDay / dayCount) * dayCount;
      const offsetMs = getSampledOffsetMs(startDay);
      if (offsetMs === getSampledOffsetMs(startDay + dayCount)) {
        return offsetMs;
      }
    }
    return 'transition';
  });
}

const getDayOffsetLookup = memoize(createDayOffsetLookup);

/** Returns how far `timeZone` is ahead of UTC at `timeMs`. */
export function getZoneOffsetMs(timeMs: number, timeZone: string): number {
  const offsetMs = getDayOffsetLookup(timeZone)(Math.floor(timeMs / DAY_MS));
  return offsetMs === 'transition' ? computeOffsetMs(timeMs, timeZone) : offsetMs;
}

/** Returns the zone that is always `offsetMs` ahead of UTC: `+05:45`. */
export const toOffsetZone = memoize((offsetMs: number): string => {
  const magnitudeText = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${offsetMs < 0 ? '-' : '+'}${magnitudeText}`;
});
