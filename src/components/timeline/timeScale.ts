import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { TimeRange } from '../../domain/time/timeRange';

/** Keeps a dot at either end of the axis inside the chart. */
const HORIZONTAL_INSET = 6;

/** Maps an instant to an x coordinate. */
export type TimeScale = ScaleLinear<number, number>;

export function createTimeScale({ startMs, endMs }: TimeRange, width: number): TimeScale {
  // `width` is 0 until the first layout, and must not reverse the scale.
  const endX = Math.max(HORIZONTAL_INSET, width - HORIZONTAL_INSET);
  return scaleLinear([startMs, endMs], [HORIZONTAL_INSET, endX]);
}

/** Returns the distinct whole x coordinates within `width`, which bounds the number of markers. */
export function listMarkerPositions(
  timesMs: readonly number[],
  scale: TimeScale,
  width: number,
): number[] {
  const positions = new Set(timesMs.map((timeMs) => Math.round(scale(timeMs))));
  return [...positions].filter((x) => x >= 0 && x <= width);
}
