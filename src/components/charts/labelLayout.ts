const LABEL_GAP = 4;
const LINE_LABEL_PADDING = 13;

/** How far a label may extend into the padding of the card around the chart. */
const MAX_OVERHANG = 15;
const MAX_LINE_LABEL_OVERHANG = 8;

/** Upper estimates for caption text, which cannot be measured before layout. */
const CHARACTER_WIDTH = 7;
const LABEL_PADDING = 6;

export interface LabelBox {
  text: string;
  left: number;
  width: number;
}

export interface ChartMetrics {
  width: number;
  fontScale: number;
}

export function estimateLabelWidth(text: string, fontScale: number): number {
  return (text.length * CHARACTER_WIDTH + LABEL_PADDING) * fontScale;
}

/** Centers the label of a vertical line on `x`, or as near as the card allows. */
export function layOutLineLabel(
  text: string,
  x: number,
  { width: chartWidth, fontScale }: ChartMetrics,
): LabelBox {
  const width = Math.min(
    estimateLabelWidth(text, fontScale) + LINE_LABEL_PADDING * fontScale,
    chartWidth,
  );
  const maxLeft = chartWidth + MAX_LINE_LABEL_OVERHANG - width;
  return {
    text,
    width,
    left: Math.max(-MAX_LINE_LABEL_OVERHANG, Math.min(x - width / 2, maxLeft)),
  };
}

function hasOverlap(first: LabelBox, second: LabelBox): boolean {
  return (
    first.left < second.left + second.width + LABEL_GAP &&
    second.left < first.left + first.width + LABEL_GAP
  );
}

/**
 * Centers each label on its `x`. Omits one that would leave the card, or overlap `reservedBox` or
 * an earlier label.
 */
export function layOutLabels(
  labels: readonly { text: string; x: number }[],
  { width: chartWidth, fontScale }: ChartMetrics,
  reservedBox: LabelBox | null = null,
): LabelBox[] {
  const boxes: LabelBox[] = [];
  for (const { text, x } of labels) {
    const width = estimateLabelWidth(text, fontScale);
    const box = { text, width, left: x - width / 2 };
    const isInside = box.left >= -MAX_OVERHANG && box.left + width <= chartWidth + MAX_OVERHANG;
    const isBlocked = [reservedBox, ...boxes].some(
      (otherBox) => otherBox !== null && hasOverlap(box, otherBox),
    );
    if (isInside && !isBlocked) {
      boxes.push(box);
    }
  }
  return boxes;
}
