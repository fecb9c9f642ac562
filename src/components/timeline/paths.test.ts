import { scaleLinear } from 'd3-scale';
import { MINUTE_MS } from '../../domain/time/durations';
import { createRouteTimeline } from '../../domain/timeline/timeline';
import {
  createBandPath,
  createBarPath,
  createCurvePath,
  getBarSpread,
  getStrokeWidth,
} from './paths';

const DURATIONS = {
  onset: { min: 10, max: 30, unit: 'minutes' },
  comeup: { min: 10, max: 30, unit: 'minutes' },
  peak: { min: 40, max: 80, unit: 'minutes' },
  offset: { min: 20, max: 60, unit: 'minutes' },
  total: { min: 100, max: 300, unit: 'minutes' },
};
const CURVE = createRouteTimeline(0, DURATIONS);
const BAR = createRouteTimeline(0, { ...DURATIONS, peak: null });
const MINUTE_SCALE = scaleLinear([0, MINUTE_MS], [0, 1]);
const LEVELS = { baselineY: 50, peakY: 0 };

/** Returns the last coordinate pair of each path command, which omits the control points. */
function listEndPoints(path) {
  return path.match(/\d+,\d+(?=[A-Z]|$)/g);
}

test('draws the curve through the summed phase midpoints', () => {
  expect(listEndPoints(createCurvePath(CURVE, MINUTE_SCALE, LEVELS))).toEqual([
    '0,50',
    '20,50',
    '40,0',
    '100,0',
    '140,50',
  ]);
});

test('draws the come-up band between the phase minima and maxima', () => {
  const [comeupPath] = createBandPath(CURVE, MINUTE_SCALE, LEVELS).split('Z');
  expect(listEndPoints(comeupPath)).toEqual(['30,50', '60,0', '20,0', '10,50']);
});

test('extends the offset band to the longest total', () => {
  const [, offsetPath] = createBandPath(CURVE, MINUTE_SCALE, LEVELS).split('Z');
  expect(listEndPoints(offsetPath)).toEqual(['300,50', '140,0', '60,0', '80,50']);
});

test('draws a bar to the midpoint of the total', () => {
  expect(createBarPath(BAR, MINUTE_SCALE, 5)).toBe('M0,5H200');
});

test('draws the spread of a bar from the shortest to the longest total', () => {
  expect(getBarSpread(BAR, MINUTE_SCALE)).toEqual({ x: 100, width: 200 });
});

test.each([
  [12, 2.25],
  [150, 0.5],
])('draws %d curves with a stroke width of %d', (curveCount, expectedWidth) => {
  const timelines = Array.from({ length: curveCount }, (_, index) =>
    createRouteTimeline(index * MINUTE_MS, DURATIONS),
  );
  expect(getStrokeWidth(timelines, MINUTE_SCALE, 300)).toBe(expectedWidth);
});
