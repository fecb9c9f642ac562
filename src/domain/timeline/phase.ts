import type { Timeline } from './timeline';

type TimelineStatus = 'upcoming' | 'active' | 'possiblyActive' | 'ended';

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
};

export const NO_TIMELINE_LABEL = 'no timeline data';

export type Phase = keyof typeof PHASE_LABELS;

/** Returns the status at `timeMs`, narrowed to a phase of the curve where there is one. */
export function getPhase(timeline: Timeline, timeMs: number): Phase {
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
