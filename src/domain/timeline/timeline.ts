import type { DatedIngestion } from '../journal/datedRecords';
import type { DurationRange } from '../schemas/durationRange';
import type { RouteInfo } from '../schemas/reference';
import type { SubstanceCatalog } from '../substances/catalog';
import { findRouteInfo } from '../substances/substance';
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
  const getPoints = (bound: keyof RangeMs): CurvePoints => {
    const onsetEndMs = startMs + toRangeMs(onset)[bound];
    const comeupEndMs = onsetEndMs + toRangeMs(comeup)[bound];
    const peakMs = toRangeMs(peak)[bound];
    const peakAndOffsetMs = peakMs + toRangeMs(offset)[bound];
    const offsetEndMs =
      curveFit === 'fittedToTotal' && total !== null
        ? startMs + toRangeMs(total)[bound]
        : comeupEndMs + peakAndOffsetMs;
    const scaleFactor = (offsetEndMs - comeupEndMs) / peakAndOffsetMs;
    return { onsetEndMs, comeupEndMs, peakEndMs: comeupEndMs + peakMs * scaleFactor, offsetEndMs };
  };
  const earliest = getPoints('min');
  const typical = getPoints('midpoint');
  const latest = getPoints('max');
  const totalEndMs = total === null ? startMs : startMs + toRangeMs(total).max;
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
export function getTimeline(
  { record, substanceKey, timeMs }: DatedIngestion,
  catalog: SubstanceCatalog,
): Timeline | null {
  const substance = catalog.get(substanceKey);
  const routeInfo = findRouteInfo(substance, record.route);
  const referenceTimeline = routeInfo && createRouteTimeline(timeMs, routeInfo);
  const ownDuration = substance?.totalDuration ?? null;
  return referenceTimeline ?? (ownDuration && createOwnTimeline(timeMs, ownDuration));
}
