import { area, curveBumpX, line } from 'd3-shape';
import type { BarTimeline, CurveTimeline } from '../../domain/timeline/timeline';
import { listMarkerPositions, type TimeScale } from './timeScale';

const MAX_STROKE_WIDTH = 2.25;

/** A stroke takes at most this fraction of the mean distance between curves. */
const MAX_STROKE_FRACTION = 0.25;

interface CurveLevels {
  baselineY: number;
  peakY: number;
}

/** Returns the SVG path of the typical curve. Easing leaves each point in its position. */
export function createCurvePath(
  { startMs, typical }: CurveTimeline,
  scale: TimeScale,
  { baselineY, peakY }: CurveLevels,
): string | null {
  return line().curve(curveBumpX)([
    [scale(startMs), baselineY],
    [scale(typical.onsetEndMs), baselineY],
    [scale(typical.comeupEndMs), peakY],
    [scale(typical.peakEndMs), peakY],
    [scale(typical.offsetEndMs), baselineY],
  ]);
}

/** Thins the stroke where the visible curves are so dense that they would merge into a block. */
export function getStrokeWidth(
  timelines: readonly CurveTimeline[],
  scale: TimeScale,
  width: number,
): number {
  const startTimesMs = timelines.map(({ startMs }) => startMs);
  const visibleCount = Math.max(1, listMarkerPositions(startTimesMs, scale, width).length);
  return Math.min(MAX_STROKE_WIDTH, (width / visibleCount) * MAX_STROKE_FRACTION);
}

interface BandEdge {
  earliestMs: number;
  latestMs: number;
  y: number;
}

/** Returns the SVG path of the areas between the earliest and the latest come-up and offset. */
export function createBandPath(
  { earliest, latest, latestEndMs }: CurveTimeline,
  scale: TimeScale,
  { baselineY, peakY }: CurveLevels,
): string {
  const createArea = area<BandEdge>()
    .x0(({ earliestMs }) => scale(earliestMs))
    .x1(({ latestMs }) => scale(latestMs))
    .y(({ y }) => y)
    .curve(curveBumpX);
  // Both areas start at the baseline. With opposite windings, their overlap would have no fill.
  return [
    createArea([
      { earliestMs: earliest.onsetEndMs, latestMs: latest.onsetEndMs, y: baselineY },
      { earliestMs: earliest.comeupEndMs, latestMs: latest.comeupEndMs, y: peakY },
    ]),
    createArea([
      { earliestMs: earliest.offsetEndMs, latestMs: latestEndMs, y: baselineY },
      { earliestMs: earliest.peakEndMs, latestMs: latest.peakEndMs, y: peakY },
    ]),
  ].join('');
}

export function createBarPath(timeline: BarTimeline, scale: TimeScale, y: number): string {
  return `M${scale(timeline.startMs)},${y}H${scale(timeline.typicalEndMs)}`;
}

/** Returns one SVG path for a circle at each of `positions`, which is cheaper than an element each. */
export function createDotsPath(positions: readonly number[], y: number, radius: number): string {
  const arc = `a${radius},${radius} 0 1 0`;
  return positions
    .map((x) => `M${x - radius},${y}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`)
    .join('');
}

export function getBarSpread(
  { earliestEndMs, latestEndMs }: BarTimeline,
  scale: TimeScale,
): { x: number; width: number } {
  const x = scale(earliestEndMs);
  // On a scale without length, rounding can make the width negative.
  return { x, width: Math.max(0, scale(latestEndMs) - x) };
}
