import { scaleLinear } from 'd3-scale';

const TICK_COUNT = 3;
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_FRACTION = 0.7;
const SEGMENT_GAP = 1;
/** Keeps a small value visible beside a much larger one. */
const MIN_SEGMENT_HEIGHT = 1.5;

interface Segment {
  value: number;
  color: string;
}

/** The segments of one bar, from the bottom up. */
export type BarStack = readonly Segment[];

interface SegmentBox {
  stackIndex: number;
  color: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ValueAxis {
  ticks: number[];
  getY: (value: number) => number;
}

/** The axis starts at 0. It has fractional ticks only if a total is fractional. */
export function createValueAxis(stacks: readonly BarStack[], height: number): ValueAxis {
  const totals = stacks.map((stack) => stack.reduce((sum, { value }) => sum + value, 0));
  const scale = scaleLinear([0, Math.max(...totals)], [height, 0]).nice(TICK_COUNT);
  const ticks = scale.ticks(TICK_COUNT);
  return {
    ticks: totals.every(Number.isInteger) ? ticks.filter(Number.isInteger) : ticks,
    getY: scale,
  };
}

export function layOutSegments(
  stacks: readonly BarStack[],
  { getY }: ValueAxis,
  slotWidth: number,
): SegmentBox[] {
  const width = Math.min(slotWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  return stacks.flatMap((stack, stackIndex) => {
    const x = (stackIndex + 0.5) * slotWidth - width / 2;
    let sum = 0;
    return stack
      .filter(({ value }) => value > 0)
      .map(({ value, color }) => {
        const bottom = getY(sum) - SEGMENT_GAP;
        sum += value;
        const height = Math.max(bottom - getY(sum), MIN_SEGMENT_HEIGHT);
        return { stackIndex, color, x, y: bottom - height, width, height };
      });
  });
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
