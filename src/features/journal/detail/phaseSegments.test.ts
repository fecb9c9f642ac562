import { MINUTE_MS } from '../../../domain/time/durations';
import { createRouteTimeline } from '../../../domain/timeline/timeline';
import { listPhaseSegments } from './phaseSegments';

function buildDuration(minutes) {
  return { min: minutes, max: minutes, unit: 'minutes' };
}

const DURATIONS = {
  onset: buildDuration(10),
  comeup: buildDuration(20),
  peak: buildDuration(40),
  offset: buildDuration(30),
  total: buildDuration(100),
};

test('fills the segments of a curve up to the current time', () => {
  expect(listPhaseSegments(createRouteTimeline(0, DURATIONS), 40 * MINUTE_MS)).toEqual([
    { durationFraction: 0.1, elapsedFraction: 1 },
    { durationFraction: 0.2, elapsedFraction: 1 },
    { durationFraction: 0.4, elapsedFraction: 0.25 },
    { durationFraction: 0.3, elapsedFraction: 0 },
  ]);
});

test('has one segment for a bar', () => {
  const timeline = createRouteTimeline(0, { ...DURATIONS, peak: null });
  expect(listPhaseSegments(timeline, 40 * MINUTE_MS)).toEqual([
    { durationFraction: 1, elapsedFraction: 0.4 },
  ]);
});

test('has no segment for a phase of zero length', () => {
  const timeline = createRouteTimeline(0, { ...DURATIONS, onset: buildDuration(0) });
  expect(listPhaseSegments(timeline, 0)).toHaveLength(3);
});
