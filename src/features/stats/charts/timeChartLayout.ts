import { scaleLinear } from 'd3-scale';
import type { MeasuredAmount } from '../../../domain/dose/measures';
import { MOOD_LEVELS } from '../../../domain/schemas/moodEntry';
import { countDaysInRange, isDateInRange, type DateRange } from '../../../domain/time/dateRange';
import { countDaysBetween, type LocalDate } from '../../../domain/time/localDate';

const TICK_COUNT = 3;
const MIN_LEVEL_SPAN = 2;
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_FRACTION = 0.68;
const SEGMENT_GAP = 1;
/** Keeps a small value visible beside a much larger one. */
const MIN_SEGMENT_HEIGHT = 3;

interface Segment {
  value: number;
  color: string;
  /** True if there was use that `value` does not express. */
  isLowerBound?: boolean;
}

/** The segments of one bar, from the bottom up. */
export type BarStack = readonly Segment[];

export interface BarLayout {
  x: number;
  width: number;
  /** Those that have a value, from the bottom up. */
  segments: { color: string; y: number; height: number }[];
  /** Set if a bar without segments stands for an unknown amount, and not for 0. */
  unmeasuredColor: string | undefined;
}

export interface ValueAxis {
  ticks: number[];
  getY: (value: number) => number;
}

/** What the plots of one chart share, so that their columns line up. */
export interface PlotFrame {
  width: number;
  slotWidth: number;
  /** The width of the value labels after the plot. */
  labelWidth: number;
  /** The vertical lines. */
  markers: readonly { x: number }[];
}

export function toAmountStack({ value, unmeasuredCount }: MeasuredAmount, color: string): BarStack {
  return [{ value, color, isLowerBound: unmeasuredCount > 0 }];
}

/**
 * The axis runs from 0 to the largest total or limit. It has fractional ticks only if one of them
 * is fractional.
 */
export function createValueAxis(
  stacks: readonly BarStack[],
  height: number,
  limits: readonly number[] = [],
): ValueAxis {
  const values = stacks
    .map((stack) => stack.reduce((sum, { value }) => sum + value, 0))
    .concat(limits);
  const maxValue = Math.max(...values);
  if (maxValue === 0) {
    return { ticks: [0], getY: () => height };
  }
  const scale = scaleLinear([0, maxValue], [height, 0]);
  const ticks = scale.ticks(TICK_COUNT);
  return {
    ticks: values.every(Number.isInteger) ? ticks.filter(Number.isInteger) : ticks,
    getY: scale,
  };
}

/**
 * The axis has the levels around `averages`, and at least three, so that a small difference looks
 * small. `inset` is the room for a point at the lowest and at the highest level.
 */
export function createLevelAxis(
  averages: readonly (number | null)[],
  height: number,
  inset: number,
): ValueAxis {
  const values = averages.filter((average) => average !== null);
  const highestLevel = Math.ceil(Math.max(...values));
  const lowestLevel = Math.min(Math.floor(Math.min(...values)), highestLevel - 1);
  const minLevel = Math.max(1, Math.min(lowestLevel, MOOD_LEVELS.length - MIN_LEVEL_SPAN));
  const maxLevel = Math.max(highestLevel, minLevel + MIN_LEVEL_SPAN);
  return {
    ticks: MOOD_LEVELS.filter((level) => level >= minLevel && level <= maxLevel),
    getY: scaleLinear([minLevel, maxLevel], [height - inset, inset]),
  };
}

export function layOutBar(
  stack: BarStack,
  index: number,
  { getY }: ValueAxis,
  slotWidth: number,
): BarLayout {
  const width = Math.min(slotWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  let sum = 0;
  const segments = stack
    .filter(({ value }) => value > 0)
    .map(({ value, color }) => {
      const bottom = getY(sum) - SEGMENT_GAP;
      sum += value;
      const height = Math.max(bottom - getY(sum), MIN_SEGMENT_HEIGHT);
      return { color, y: bottom - height, height };
    });
  const unmeasuredColor = stack.find(({ isLowerBound }) => isLowerBound)?.color;
  return { x: (index + 0.5) * slotWidth - width / 2, width, segments, unmeasuredColor };
}

/** Returns the position at which `date` begins. One of `buckets` must contain it. */
export function getDateX(
  date: LocalDate,
  buckets: readonly DateRange[],
  slotWidth: number,
): number {
  const bucket = buckets.find((range) => isDateInRange(date, range));
  if (bucket === undefined) {
    throw new Error(`date ${date} is in none of the ${buckets.length} buckets`);
  }
  const fraction = countDaysBetween(bucket.startDate, date) / countDaysInRange(bucket);
  return (buckets.indexOf(bucket) + fraction) * slotWidth;
}

/** Keeps every nth label, counted from the last bar, so that labels are `minSpacing` apart. */
export function selectAxisLabels(
  labels: readonly string[],
  slotWidth: number,
  minSpacing: number,
): { text: string; x: number }[] {
  const step = Math.ceil(minSpacing / slotWidth);
  return labels
    .map((text, index) => ({ text, x: (index + 0.5) * slotWidth }))
    .filter((_, index) => (labels.length - 1 - index) % step === 0);
}
