import type { DurationRange } from '../domain/schemas/durationRange';
import { HOURS_PER_DAY } from '../domain/time/durations';
import type { Formatter } from './formatter';

const SECONDS_PER_MINUTE = 60;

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

/** Returns text such as `5–10 min`, `15 s–2 min`, `4 h` or `3–12 days`. */
export function formatDurationRange(range: DurationRange, { formatNumber }: Formatter): string {
  const [minDays, maxDays] = [range.min / HOURS_PER_DAY, range.max / HOURS_PER_DAY];
  if (range.unit === 'hours' && minDays < maxDays && [minDays, maxDays].every(Number.isInteger)) {
    return `${minDays}–${maxDays} days`;
  }
  const min = toDisplayBound(range.min, range.unit);
  const max = toDisplayBound(range.max, range.unit);
  const maxText = `${formatNumber(max.value)} ${max.symbol}`;
  if (range.min === range.max) {
    return maxText;
  }
  const minSuffix = min.symbol === max.symbol || min.value === 0 ? '' : ` ${min.symbol}`;
  return `${formatNumber(min.value)}${minSuffix}–${maxText}`;
}
