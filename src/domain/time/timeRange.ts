export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function getDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

export function isInRange(timeMs: number, { startMs, endMs }: TimeRange): boolean {
  return startMs <= timeMs && timeMs <= endMs;
}

/** Returns the shortest range that contains `range` and all of `timesMs`. */
export function extendRange(range: TimeRange, timesMs: readonly number[]): TimeRange {
  return { startMs: Math.min(range.startMs, ...timesMs), endMs: Math.max(range.endMs, ...timesMs) };
}
