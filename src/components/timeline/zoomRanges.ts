import { extendRange, getDurationMs, type TimeRange } from '../../domain/time/timeRange';
import type { ChartModel } from './chartModel';

/** A timeline that is shorter than this fraction of the axis has no visible shape. */
const MIN_LEGIBLE_FRACTION = 0.04;

/** The fraction of a zoom range that each of its timelines covers at least. */
const MIN_ZOOMED_FRACTION = 0.1;

/** Returns ranges that magnify the timelines that are too short for the axis, oldest first. */
export function listZoomRanges({ series, range }: ChartModel): TimeRange[] {
  const shortRanges = series
    .flatMap(({ timelines }) => timelines)
    .map(({ startMs, latestEndMs }) => ({ startMs, endMs: latestEndMs }))
    .filter(({ startMs, endMs }) => startMs < endMs)
    .filter((item) => getDurationMs(item) < getDurationMs(range) * MIN_LEGIBLE_FRACTION)
    .sort((first, second) => first.startMs - second.startMs);

  const groups: { range: TimeRange; shortestDurationMs: number }[] = [];
  for (const shortRange of shortRanges) {
    const durationMs = getDurationMs(shortRange);
    const group = groups.at(-1);
    if (group !== undefined) {
      const mergedRange = extendRange(group.range, [shortRange.endMs]);
      const shortestDurationMs = Math.min(group.shortestDurationMs, durationMs);
      if (shortestDurationMs >= getDurationMs(mergedRange) * MIN_ZOOMED_FRACTION) {
        group.range = mergedRange;
        group.shortestDurationMs = shortestDurationMs;
        continue;
      }
    }
    groups.push({ range: shortRange, shortestDurationMs: durationMs });
  }
  return groups.map((group) => group.range);
}
