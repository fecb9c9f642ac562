import type { Series } from './chartModel';
import type { BarTimeline, CurveTimeline, Timeline } from './timeline';

/** More curves of different substances than this cannot be told apart on one baseline. */
const MAX_OVERLAID_CURVE_COUNT = 4;

function filterSeries<Kind extends Timeline>(
  series: readonly Series[],
  isKind: (timeline: Timeline) => timeline is Kind,
): Series<Kind>[] {
  return series
    .map((item) => ({ ...item, timelines: item.timelines.filter(isKind) }))
    .filter(({ timelines }) => timelines.length > 0);
}

export function listCurveSeries(series: readonly Series[]): Series<CurveTimeline>[] {
  return filterSeries(series, (timeline) => timeline.kind === 'curve');
}

export function listBarSeries(series: readonly Series[]): Series<BarTimeline>[] {
  return filterSeries(series, (timeline) => timeline.kind === 'bar');
}

export function needsLanePerSubstance(curveSeries: readonly Series[]): boolean {
  const curveCount = curveSeries.flatMap(({ timelines }) => timelines).length;
  return curveSeries.length > 1 && curveCount > MAX_OVERLAID_CURVE_COUNT;
}

export function describeBarSource({ timelines }: Series<BarTimeline>): string {
  return timelines.some(({ source }) => source === 'user') ? 'your own duration' : 'total duration';
}
