import type { DatedIngestion } from '../journal/datedRecords';
import type { DurationRange } from '../schemas/durationRange';
import type { RouteInfo } from '../schemas/reference';
import type { Route } from '../schemas/route';
import type { SubstanceCatalog } from '../substances/catalog';
import { findRouteInfo, type Substance } from '../substances/substance';
import { HOUR_MS, MINUTE_MS } from '../time/durations';

/** The instants at which the phases end. The level there is 0, 1, 1 and 0. */
interface CurvePoints {
  onsetEndMs: number;
  comeupEndMs: number;
  peakEndMs: number;
  offsetEndMs: number;
}

interface TimelineBounds {
  startMs: number;
  /** The end by the midpoints of the durations. The ingestion is active until then. */
  typicalEndMs: number;
  earliestEndMs: number;
  /** The ingestion may still be active until then. */
  latestEndMs: number;
}

export interface CurveTimeline extends TimelineBounds {
  kind: 'curve';
  earliest: CurvePoints;
  typical: CurvePoints;
  latest: CurvePoints;
}

export interface BarTimeline extends TimelineBounds {
  kind: 'bar';
  source: 'reference' | 'user';
}

export type Timeline = CurveTimeline | BarTimeline;

interface RangeMs {
  min: number;
  midpoint: number;
  max: number;
}

export function toRangeMs({ min, max, unit }: DurationRange): RangeMs {
  const unitMs = unit === 'hours' ? HOUR_MS : MINUTE_MS;
  return { min: min * unitMs, midpoint: ((min + max) / 2) * unitMs, max: max * unitMs };
}

function createBar(
  startMs: number,
  total: DurationRange,
  source: BarTimeline['source'],
): BarTimeline {
  const { min, midpoint, max } = toRangeMs(total);
  return {
    kind: 'bar',
    source,
    startMs,
    earliestEndMs: startMs + min,
    typicalEndMs: startMs + midpoint,
    latestEndMs: startMs + max,
  };
}

function createCurve(
  startMs: number,
  { onset, comeup, peak, offset, total, curveFit }: RouteInfo,
): CurveTimeline | null {
  if (onset === null || comeup === null || peak === null || offset === null) {
    return null;
  }
  const onsetMs = toRangeMs(onset);
  const comeupMs = toRangeMs(comeup);
  const peakMs = toRangeMs(peak);
  const offsetMs = toRangeMs(offset);
  const totalMs = total && toRangeMs(total);
  const getPoints = (bound: keyof RangeMs): CurvePoints => {
    const onsetEndMs = startMs + onsetMs[bound];
    const comeupEndMs = onsetEndMs + comeupMs[bound];
    const peakAndOffsetMs = peakMs[bound] + offsetMs[bound];
    const offsetEndMs =
      curveFit === 'fittedToTotal' && totalMs !== null
        ? startMs + totalMs[bound]
        : comeupEndMs + peakAndOffsetMs;
    const scaleFactor = (offsetEndMs - comeupEndMs) / peakAndOffsetMs;
    const peakEndMs = comeupEndMs + peakMs[bound] * scaleFactor;
    return { onsetEndMs, comeupEndMs, peakEndMs, offsetEndMs };
  };
  const earliest = getPoints('min');
  const typical = getPoints('midpoint');
  const latest = getPoints('max');
  const totalEndMs = totalMs === null ? startMs : startMs + totalMs.max;
  return {
    kind: 'curve',
    earliest,
    typical,
    latest,
    startMs,
    earliestEndMs: earliest.offsetEndMs,
    typicalEndMs: typical.offsetEndMs,
    latestEndMs: Math.max(latest.offsetEndMs, totalEndMs),
  };
}

export function createRouteTimeline(startMs: number, routeInfo: RouteInfo): Timeline | null {
  const { total } = routeInfo;
  return createCurve(startMs, routeInfo) ?? (total && createBar(startMs, total, 'reference'));
}

export function createOwnTimeline(startMs: number, totalDuration: DurationRange): BarTimeline {
  return createBar(startMs, totalDuration, 'user');
}

/** Returns null where there is no timeline data. */
export function createTimeline(
  startMs: number,
  substance: Substance | undefined,
  route: Route,
): Timeline | null {
  const routeInfo = findRouteInfo(substance, route);
  const referenceTimeline = routeInfo && createRouteTimeline(startMs, routeInfo);
  const ownDuration = substance?.totalDuration ?? null;
  return referenceTimeline ?? (ownDuration && createOwnTimeline(startMs, ownDuration));
}

export function getTimeline(
  { record, substanceKey, timeMs }: DatedIngestion,
  catalog: SubstanceCatalog,
): Timeline | null {
  return createTimeline(timeMs, catalog.get(substanceKey), record.route);
}
