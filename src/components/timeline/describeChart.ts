import { getLocalDate } from '../../domain/time/localTime';
import type { Formatter } from '../../locale/formatter';
import { formatElapsedTime, formatTimeRange } from '../../locale/timeLabels';
import type { ChartModel } from './chartModel';
import { describeBarSource, listBarSeries, listCurveSeries } from './lanes';

function describeNow(
  { kind, range, originMs }: ChartModel,
  nowMs: number,
  formatter: Formatter,
): string {
  if (nowMs < range.startMs) {
    return 'Now is before its start';
  }
  if (nowMs > range.endMs) {
    return 'Now is after its end';
  }
  const lineText = `Now line at ${formatter.formatTime(nowMs)}`;
  return kind === 'day' ? lineText : `${lineText}, ${formatElapsedTime(nowMs, originMs)}`;
}

/** Returns the text equivalent of the chart. */
export function describeChart(model: ChartModel, nowMs: number, formatter: Formatter): string {
  const { range, originMs, series, noteTimesMs, intensityPoints } = model;
  const originDate = getLocalDate(originMs, formatter.timeZone);
  const sentences = [
    `Timeline chart, ${formatTimeRange(range, originDate, formatter)}`,
    ...listCurveSeries(series).map(
      ({ name, timelines }) => `${name}: ${formatter.formatCount(timelines.length, 'curve')}`,
    ),
    ...listBarSeries(series).map((barSeries) => {
      const countText = formatter.formatCount(barSeries.timelines.length, 'bar');
      return `${barSeries.name}: ${countText}, ${describeBarSource(barSeries)}`;
    }),
    ...model.markerSeries.map(
      ({ name, timesMs }) => `${name}: ${formatter.formatCount(timesMs.length, 'dot')}`,
    ),
  ];
  if (noteTimesMs.length > 0) {
    sentences.push(formatter.formatCount(noteTimesMs.length, 'note'));
  }
  if (intensityPoints.length > 0) {
    const intensities = intensityPoints.map(({ intensity }) => intensity);
    sentences.push(`Felt intensity: ${intensities.join(', ')}`);
  }
  sentences.push(describeNow(model, nowMs, formatter));
  return `${sentences.join('. ')}.`;
}
