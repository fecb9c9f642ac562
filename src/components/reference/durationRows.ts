import type { DurationRange } from '../../domain/schemas/durationRange';
import type { RouteInfo } from '../../domain/schemas/reference';
import { PHASE_LABELS } from '../../domain/timeline/phase';
import { toRangeMs } from '../../domain/timeline/timeline';
import type { Formatter } from '../../locale/formatter';

const PHASES = ['onset', 'comeup', 'peak', 'offset'] as const;
const SECONDS_PER_MINUTE = 60;

export interface DurationRow {
  label: string;
  range: DurationRange | null;
  /** The row's span by the midpoints of the durations, as fractions of a shared axis. */
  bar: { start: number; length: number; isTotal: boolean } | null;
}

function getMidpointMs(range: DurationRange | null): number {
  return range === null ? 0 : toRangeMs(range).midpoint;
}

function sumMidpointsMs(ranges: readonly (DurationRange | null)[]): number {
  return ranges.reduce((sumMs, range) => sumMs + getMidpointMs(range), 0);
}

/** A phase that follows an unknown one has no bar, because its start is unknown too. */
export function listDurationRows(routeInfo: RouteInfo): DurationRow[] {
  const { total, afterglow } = routeInfo;
  const phaseRanges = PHASES.map((phase) => routeInfo[phase]);
  const axisMs = Math.max(sumMidpointsMs(phaseRanges), getMidpointMs(total));

  const phaseRows = PHASES.map((phase, index): DurationRow => {
    const range = routeInfo[phase];
    const earlierRanges = phaseRanges.slice(0, index);
    const bar = {
      start: sumMidpointsMs(earlierRanges) / axisMs,
      length: getMidpointMs(range) / axisMs,
      isTotal: false,
    };
    const hasBar = range !== null && !earlierRanges.includes(null);
    return { label: PHASE_LABELS[phase], range, bar: hasBar ? bar : null };
  });
  const totalBar = total && { start: 0, length: getMidpointMs(total) / axisMs, isTotal: true };
  return [
    ...phaseRows,
    { label: 'Total', range: total, bar: totalBar },
    ...(afterglow === null ? [] : [{ label: 'Aftereffects', range: afterglow, bar: null }]),
  ];
}

/** The reference stores seconds as fractions of a minute. */
function toDisplayBound(
  value: number,
  unit: DurationRange['unit'],
): { value: number; symbol: string } {
  if (unit === 'hours') {
    return { value, symbol: 'h' };
  }
  return value < 2 && !Number.isInteger(value)
    ? { value: Math.round(value * SECONDS_PER_MINUTE), symbol: 's' }
    : { value, symbol: 'min' };
}

/** Returns text such as `5–10 min`, `15 s–2 min` or `4 h`. */
export function formatDurationRange(range: DurationRange, { formatNumber }: Formatter): string {
  const min = toDisplayBound(range.min, range.unit);
  const max = toDisplayBound(range.max, range.unit);
  const maxText = `${formatNumber(max.value)} ${max.symbol}`;
  if (range.min === range.max) {
    return maxText;
  }
  const minSuffix = min.symbol === max.symbol || min.value === 0 ? '' : ` ${min.symbol}`;
  return `${formatNumber(min.value)}${minSuffix}–${maxText}`;
}
