import { getDurationMs, type TimeRange } from '../../../domain/time/timeRange';
import type { Timeline } from '../../../domain/timeline/timeline';

interface PhaseSegment {
  /** The segment's fraction of the typical duration. */
  durationFraction: number;
  elapsedFraction: number;
}

function listPhaseRanges(timeline: Timeline): TimeRange[] {
  if (timeline.kind === 'bar') {
    return [{ startMs: timeline.startMs, endMs: timeline.typicalEndMs }];
  }
  const { onsetEndMs, comeupEndMs, peakEndMs, offsetEndMs } = timeline.typical;
  return [
    { startMs: timeline.startMs, endMs: onsetEndMs },
    { startMs: onsetEndMs, endMs: comeupEndMs },
    { startMs: comeupEndMs, endMs: peakEndMs },
    { startMs: peakEndMs, endMs: offsetEndMs },
  ];
}

/** Returns one segment for each phase of a curve, or a single segment for a bar. */
export function listPhaseSegments(timeline: Timeline, nowMs: number): PhaseSegment[] {
  return listPhaseRanges(timeline)
    .filter((range) => getDurationMs(range) > 0)
    .map((range) => ({
      durationFraction: getDurationMs(range) / (timeline.typicalEndMs - timeline.startMs),
      elapsedFraction: Math.min(1, Math.max(0, (nowMs - range.startMs) / getDurationMs(range))),
    }));
}
