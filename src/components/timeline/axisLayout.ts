import type { TimeRange } from '../../domain/time/timeRange';
import type { Formatter } from '../../locale/formatter';
import { estimateLabelWidth, type ChartMetrics } from '../charts/labelLayout';
import { listClockTicks, listElapsedTicks, selectTickIntervalMs, type Tick } from './axisTicks';
import { createTimeScale } from './timeScale';

const MIN_TICK_SPACING = 44;
const MIN_LABEL_SPACING = 8;

interface PositionedTick {
  text: string;
  x: number;
}

/** Lists the ticks at the densest interval, then again at one that fits their widest label. */
function fitTicks(
  range: TimeRange,
  { width, fontScale }: ChartMetrics,
  listTicks: (intervalMs: number) => Tick[],
): PositionedTick[] {
  // The width is 0 until the first layout.
  if (width === 0) {
    return [];
  }
  const listTicksAt = (spacing: number): Tick[] =>
    listTicks(selectTickIntervalMs(range, width / spacing));
  const labelSpacings = listTicksAt(MIN_TICK_SPACING).map(
    ({ label }) => estimateLabelWidth(label, fontScale) + MIN_LABEL_SPACING,
  );
  const scale = createTimeScale(range, width);
  return listTicksAt(Math.max(MIN_TICK_SPACING, ...labelSpacings)).map(({ timeMs, label }) => ({
    text: label,
    x: scale(timeMs),
  }));
}

export function fitClockTicks(
  range: TimeRange,
  metrics: ChartMetrics,
  formatter: Formatter,
): PositionedTick[] {
  return fitTicks(range, metrics, (intervalMs) => listClockTicks(range, intervalMs, formatter));
}

export function fitElapsedTicks(
  range: TimeRange,
  metrics: ChartMetrics,
  originMs: number,
): PositionedTick[] {
  return fitTicks(range, metrics, (intervalMs) => listElapsedTicks(range, intervalMs, originMs));
}
