import { listDoseBands, type DoseBand } from '../../domain/dose/doseBands';
import type { DurationRange } from '../../domain/schemas/durationRange';
import type { FigureSource, RouteInfo } from '../../domain/schemas/reference';
import { REFERENCE } from '../../domain/substances/reference';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import { createRouteTimeline, toRangeMs } from '../../domain/timeline/timeline';
import { formatDurationRange } from '../../locale/durationRange';
import type { Formatter } from '../../locale/formatter';

const CURVE_FIT_NOTES = {
  fittedToTotal: 'The timeline’s peak and offset are fitted to the total.',
  longerThanTotal: 'The timeline follows the longer of the two.',
};

export function describeSource(source: FigureSource): string {
  return `Source: ${REFERENCE.attribution.figureSources[source].name}`;
}

/** Adds up the known phases, to the nearest minute or, for a total in hours, tenth of an hour. */
function sumPhases(
  { onset, comeup, peak, offset }: RouteInfo,
  unit: DurationRange['unit'],
): DurationRange {
  const rangesMs = [onset, comeup, peak, offset].filter((range) => range !== null).map(toRangeMs);
  const sumBound = (bound: 'min' | 'max'): number => {
    const sumMs = rangesMs.reduce((sum, rangeMs) => sum + rangeMs[bound], 0);
    return unit === 'hours'
      ? Math.round((sumMs / HOUR_MS) * 10) / 10
      : Math.round(sumMs / MINUTE_MS);
  };
  return { min: sumBound('min'), max: sumBound('max'), unit };
}

/** Returns text such as `Typically lasts 2–5 h`. A curve that outlasts its total is named too. */
export function describeDuration(routeInfo: RouteInfo, formatter: Formatter): string {
  const { total, peak, curveFit } = routeInfo;
  if (createRouteTimeline(0, routeInfo) === null) {
    return 'Known phases';
  }
  const phaseSum = sumPhases(routeInfo, (total ?? peak)?.unit ?? 'hours');
  const ranges =
    total !== null && curveFit === 'longerThanTotal' ? [total, phaseSum] : [total ?? phaseSum];
  return `Typically lasts ${ranges.map((range) => formatDurationRange(range, formatter)).join(' or ')}`;
}

/** Gives both durations where the source's phases contradict its total. */
function listConflictNotes(routeInfo: RouteInfo, formatter: Formatter): string[] {
  const { total, curveFit } = routeInfo;
  if (total === null) {
    return [];
  }
  const phaseSum = sumPhases(routeInfo, total.unit);
  const conflictNote =
    `In the source, the phases add up to ${formatDurationRange(phaseSum, formatter)}, ` +
    `but the total is ${formatDurationRange(total, formatter)}.`;
  if (curveFit !== undefined) {
    return [conflictNote, CURVE_FIT_NOTES[curveFit]];
  }
  return phaseSum.min > total.max ? [conflictNote] : [];
}

function listOriginNotes({ route, durationOrigin }: RouteInfo): string[] {
  if (durationOrigin === undefined) {
    return [];
  }
  const origin =
    durationOrigin.route === route ? durationOrigin.name : `the ${durationOrigin.route} route`;
  return [`Uses the durations listed for ${origin}.`];
}

/** Returns the sentences that qualify the durations on a reference page. */
export function listDurationNotes(routeInfo: RouteInfo, formatter: Formatter): string[] {
  return [...listOriginNotes(routeInfo), ...listConflictNotes(routeInfo, formatter)];
}

/** Returns the short form of `listDurationNotes`, for an ingestion's end time. */
export function listTimelineNotes(routeInfo: RouteInfo, formatter: Formatter): string[] {
  const { total, curveFit } = routeInfo;
  if (total === null || curveFit === undefined) {
    return listOriginNotes(routeInfo);
  }
  const totalText = formatDurationRange(total, formatter);
  return [
    ...listOriginNotes(routeInfo),
    curveFit === 'fittedToTotal'
      ? `Fitted to the source’s total of ${totalText}.`
      : `The source also gives a shorter total of ${totalText}.`,
  ];
}

interface DoseSegment {
  band: DoseBand;
  /** The lower bound. The last band also shows how it ends: `500+` or `700–1000`. */
  boundText: string;
}

function formatScaleEnd({ heavy, lastBandMax }: RouteInfo, formatter: Formatter): string {
  if (heavy !== null) {
    return '+';
  }
  return lastBandMax === null ? '' : `–${formatter.formatNumber(lastBandMax)}`;
}

export function listDoseSegments(routeInfo: RouteInfo, formatter: Formatter): DoseSegment[] {
  return listDoseBands(routeInfo).map(({ band, min }, index, bands) => {
    const suffix = index === bands.length - 1 ? formatScaleEnd(routeInfo, formatter) : '';
    return { band, boundText: formatter.formatNumber(min) + suffix };
  });
}
