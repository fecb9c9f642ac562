import { buildCustomSubstance, buildIngestion, NOW, NOW_MS } from '../../../test/builders';
import { toDatedIngestion } from '../journal/datedRecords';
import { createCatalog } from '../substances/catalog';
import { REFERENCE } from '../substances/reference';
import { MINUTE_MS } from '../time/durations';
import { getPhase } from './phase';
import { createRouteTimeline, getTimeline, toRangeMs } from './timeline';

const ALL_PHASES = {
  onset: { min: 20, max: 40, unit: 'minutes' },
  comeup: { min: 15, max: 30, unit: 'minutes' },
  peak: { min: 2, max: 3, unit: 'hours' },
  offset: { min: 1, max: 2, unit: 'hours' },
  total: { min: 4, max: 6, unit: 'hours' },
};

function buildTimeline(ingestion, customSubstances = []) {
  const datedIngestion = toDatedIngestion(buildIngestion(ingestion), 'experience-id', 0);
  return getTimeline(datedIngestion, createCatalog(customSubstances));
}

test('puts the curve points at the summed phase midpoints', () => {
  expect(createRouteTimeline(0, ALL_PHASES).typical).toEqual({
    onsetEndMs: 30 * MINUTE_MS,
    comeupEndMs: 52.5 * MINUTE_MS,
    peakEndMs: 202.5 * MINUTE_MS,
    offsetEndMs: 292.5 * MINUTE_MS,
  });
});

test.each([
  [-1, 'upcoming'],
  [0, 'onset'],
  [30, 'comeup'],
  [53, 'peak'],
  [203, 'offset'],
  [292.5, 'possiblyActive'],
  [370, 'ended'],
])('at %d minutes the phase is %s', (elapsedMinutes, expectedPhase) => {
  expect(getPhase(createRouteTimeline(0, ALL_PHASES), elapsedMinutes * MINUTE_MS)).toBe(
    expectedPhase,
  );
});

test('uses a bar for the total when a phase is missing', () => {
  expect(createRouteTimeline(0, { ...ALL_PHASES, comeup: null })).toMatchObject({
    kind: 'bar',
    earliestEndMs: 240 * MINUTE_MS,
    typicalEndMs: 300 * MINUTE_MS,
    latestEndMs: 360 * MINUTE_MS,
  });
});

test('has no timeline when a phase and the total are missing', () => {
  expect(createRouteTimeline(0, { ...ALL_PHASES, comeup: null, total: null })).toBeNull();
});

test.each([
  ['sublingual', 'Fentanyl', 120, 'active'],
  ['smoked', 'Heroin', 240, 'possiblyActive'],
])('%s %s at %d minutes is %s', (route, substance, elapsedMinutes, expectedPhase) => {
  const timeline = buildTimeline({ substance, route, time: NOW });
  expect(getPhase(timeline, NOW_MS + elapsedMinutes * MINUTE_MS)).toBe(expectedPhase);
});

test('has no timeline for a custom substance without a duration', () => {
  const substance = buildCustomSubstance();
  expect(buildTimeline({ substance }, [substance])).toBeNull();
});

test('marks the bar of a custom duration as the user’s', () => {
  const substance = buildCustomSubstance({ totalDuration: { min: 2, max: 4, unit: 'hours' } });
  expect(buildTimeline({ substance }, [substance])).toMatchObject({ kind: 'bar', source: 'user' });
});

test('has no timeline for an ID that is no longer in the reference', () => {
  expect(buildTimeline({ substanceRef: { kind: 'reference', id: 'removed' } })).toBeNull();
});

test('scales the peak and offset of a fitted curve to its total, and keeps the earlier phases', () => {
  const total = { min: 172.5, max: 172.5, unit: 'minutes' };
  expect(
    createRouteTimeline(0, { ...ALL_PHASES, total, curveFit: 'fittedToTotal' }).typical,
  ).toEqual({
    onsetEndMs: 30 * MINUTE_MS,
    comeupEndMs: 52.5 * MINUTE_MS,
    peakEndMs: 127.5 * MINUTE_MS,
    offsetEndMs: 172.5 * MINUTE_MS,
  });
});

describe('in the bundled reference', () => {
  const routes = REFERENCE.substances.flatMap(({ name, classNames, routes: routeInfos }) =>
    routeInfos.map((routeInfo) => ({
      name,
      classNames,
      routeInfo,
      timeline: createRouteTimeline(0, routeInfo),
    })),
  );
  const curves = routes.filter(({ timeline }) => timeline?.kind === 'curve');
  const isSedative = ({ classNames }) =>
    classNames.includes('Opioid') || classNames.includes('Depressant');

  test.each([
    ['Caffeine', 'oral', 120, 300],
    ['Heroin', 'smoked', 180, 300],
    ['Codeine', 'oral', 390, 705],
    ['Oxycodone + Acetaminophen', 'oral', 130, 480],
    ['Bromazolam', 'oral', 300, 480],
  ])('%s, %s ends after %d to %d minutes', (substance, route, minMinutes, maxMinutes) => {
    expect(buildTimeline({ substance, route, time: NOW })).toMatchObject({
      earliestEndMs: NOW_MS + minMinutes * MINUTE_MS,
      latestEndMs: NOW_MS + maxMinutes * MINUTE_MS,
    });
  });

  test.each(['Nicotine', 'Cannabis'])('vaped %s has the curve of the smoked route', (substance) => {
    expect(buildTimeline({ substance, route: 'inhaled' }).typical).toEqual(
      buildTimeline({ substance, route: 'smoked' }).typical,
    );
  });

  test('the phases of every curve are in order', () => {
    const unorderedCurves = curves.filter(({ timeline: { earliest, typical, latest } }) =>
      [earliest, typical, latest].some(
        ({ comeupEndMs, peakEndMs, offsetEndMs }) =>
          !(comeupEndMs < peakEndMs && peakEndMs <= offsetEndMs),
      ),
    );
    expect(unorderedCurves).toEqual([]);
  });

  test('no curve typically ends before its total', () => {
    const shortCurves = curves.filter(
      ({ routeInfo: { total }, timeline }) =>
        total !== null && timeline.typicalEndMs < toRangeMs(total).min,
    );
    expect(shortCurves).toEqual([]);
  });

  test('only the curve of a sedative typically ends after its total', () => {
    const longCurves = curves.filter(
      ({ routeInfo: { total }, timeline }) =>
        total !== null && timeline.typicalEndMs > toRangeMs(total).max,
    );
    expect(longCurves.filter((curve) => !isSedative(curve))).toEqual([]);
  });

  test('no curve of an opioid or another sedative is shortened by a minute or more', () => {
    const shortenedCurves = curves.filter(isSedative).filter(({ routeInfo, timeline }) => {
      const unfittedTimeline = createRouteTimeline(0, { ...routeInfo, curveFit: undefined });
      return ['earliestEndMs', 'typicalEndMs', 'latestEndMs'].some(
        (field) => unfittedTimeline[field] - timeline[field] >= MINUTE_MS,
      );
    });
    expect(shortenedCurves).toEqual([]);
  });
});
