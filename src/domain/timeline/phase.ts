import type { Timeline } from './timeline';

export type TimelineStatus = 'upcoming' | 'active' | 'possiblyActive' | 'ended';

export function getTimelineStatus(timeline: Timeline, timeMs: number): TimelineStatus {
  if (timeMs < timeline.startMs) {
    return 'upcoming';
  }
  if (timeMs < timeline.typicalEndMs) {
    return 'active';
  }
  return timeMs < timeline.latestEndMs ? 'possiblyActive' : 'ended';
}

export const PHASE_LABELS = {
  upcoming: 'Upcoming',
  onset: 'Onset',
  comeup: 'Come-up',
  peak: 'Peak',
  offset: 'Offset',
  active: 'Active',
  possiblyActive: 'May still be active',
  ended: 'Ended',
  unknown: 'no timeline data',
};

export type Phase = keyof typeof PHASE_LABELS;

/** Returns the status at `timeMs`, narrowed to a phase of the curve where there is one. */
export function getPhase(timeline: Timeline | null, timeMs: number): Phase {
  if (timeline === null) {
    return 'unknown';
  }
  const status = getTimelineStatus(timeline, timeMs);
  if (status !== 'active' || timeline.kind === 'bar') {
    return status;
  }
  if (timeMs < timeline.typical.onsetEndMs) {
    return 'onset';
  }
  if (timeMs < timeline.typical.comeupEndMs) {
    return 'comeup';
  }
  return timeMs < timeline.typical.peakEndMs ? 'peak' : 'offset';
}

/**
 * Lists the phases of `timelines` at `timeMs`, the latest ingestion first: `Peak · Offset ×2`.
 * Upcoming and ended ones are named only if there are no others.
 */
export function summarizePhases(timelines: readonly Timeline[], timeMs: number): string {
  const phases = timelines.map((timeline) => getPhase(timeline, timeMs)).reverse();
  const runningPhases = phases.filter((phase) => phase !== 'upcoming' && phase !== 'ended');
  if (runningPhases.length === 0) {
    return phases.includes('ended') ? PHASE_LABELS.ended : PHASE_LABELS.upcoming;
  }
  return [...new Set(runningPhases)]
    .map((phase) => {
      const count = runningPhases.filter((candidate) => candidate === phase).length;
      return count === 1 ? PHASE_LABELS[phase] : `${PHASE_LABELS[phase]} ×${count}`;
    })
    .join(' · ');
}
