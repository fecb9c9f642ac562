import type { BarTimeline, CurveTimeline, Timeline } from '../../domain/timeline/timeline';
import type { ChartModel, Series } from './chartModel';
import { listZoomRanges } from './zoomRanges';

/** More curves of different substances than this are indistinguishable on one baseline. */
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

/** True if a shared lane would have too many curves, or one that is too short for the axis. */
export function needsLanePerSubstance(model: ChartModel): boolean {
  const curveCount = listCurveSeries(model.series).flatMap(({ timelines }) => timelines).length;
  return (
    model.series.length > 1 &&
    (curveCount > MAX_OVERLAID_CURVE_COUNT || listZoomRanges(model).length > 0)
  );
}

export function describeBarSource({ timelines }: Series<BarTimeline>): string {
  return timelines.some(({ source }) => source === 'user') ? 'your own duration' : 'total duration';
}
