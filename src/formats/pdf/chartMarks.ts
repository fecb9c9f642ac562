// The marks differ in shape, so a chart is readable in black and white.

import type { Box, Canvas, Point, Stroke } from './canvas';
import type { Chart } from './report';
import { LABEL_HEIGHT, toLabel } from './timeAxis';

const OUTLINE: Stroke = { gray: 0.2, thickness: 0.5 };
const HATCH_LINE: Stroke = { gray: 0.62, thickness: 0.4 };
const LIMIT_LINE: Stroke = { gray: 0, thickness: 0.7, dashArray: [2.5, 1.5] };
const CHANGE_LINE: Stroke = { gray: 0, thickness: 0.6, dashArray: [0.8, 1.2] };
const SAMPLE_DOT = { radius: 0.7, gray: 0.5 };
const HATCH_SPACING = 3.5;
const KEY_LABEL_GAP = 3;
const KEY_ITEM_GAP = 11;

function drawHatching(canvas: Canvas, { x, y, width, height }: Box): void {
  for (let offset = HATCH_SPACING / 2; offset < width + height; offset += HATCH_SPACING) {
    canvas.strokeLine(
      { x: x + Math.max(offset - height, 0), y: y + Math.min(offset, height) },
      { x: x + Math.min(offset, width), y: y + Math.max(offset - width, 0) },
      HATCH_LINE,
    );
  }
}

interface MarkDefinition {
  label: string;
  /** A horizontal line has a box without height, and a point has one without any size. */
  draw(canvas: Canvas, box: Box): void;
  keySize: Pick<Box, 'width' | 'height'>;
  isUsedIn(chart: Chart): boolean;
}

const MARKS = {
  entry: {
    label: 'Day with an entry',
    draw: (canvas, box) => canvas.fillBox(box, 0),
    keySize: { width: 2.2, height: 2.2 },
    isUsedIn: (chart) => chart.kind === 'bars' && chart.entryRanges.length > 0,
  },
  incomplete: {
    label: 'Incomplete total',
    draw: (canvas, box) => canvas.fillBox(box, 1, OUTLINE),
    keySize: { width: 7, height: 6 },
    isUsedIn: (chart) => chart.kind === 'bars' && chart.bars.some((bar) => bar.isIncomplete),
  },
  unknown: {
    label: 'Not tracked',
    draw: drawHatching,
    keySize: { width: 11, height: 7 },
    isUsedIn: (chart) => chart.kind === 'bars' && chart.unknownRanges.length > 0,
  },
  limit: {
    label: 'Author’s own limit',
    draw: (canvas, box) => canvas.strokeLine(box, { x: box.x + box.width, y: box.y }, LIMIT_LINE),
    keySize: { width: 10.5, height: 0 },
    isUsedIn: (chart) => chart.kind === 'bars' && chart.limits.length > 0,
  },
  doseChange: {
    label: 'Dose change',
    draw: (canvas, box) => canvas.strokeLine(box, { x: box.x, y: box.y + box.height }, CHANGE_LINE),
    keySize: { width: 0, height: 8 },
    isUsedIn: (chart) => chart.doseChangeDates.length > 0,
  },
  sample: {
    label: 'One day’s rating',
    draw: (canvas, box) => canvas.fillCircle(box, SAMPLE_DOT.radius, SAMPLE_DOT.gray),
    keySize: { width: 0, height: 0 },
    isUsedIn: (chart) => chart.kind === 'line' && chart.samples.length > 0,
  },
} satisfies Record<string, MarkDefinition>;

export function drawMark(canvas: Canvas, name: keyof typeof MARKS, box: Box): void {
  MARKS[name].draw(canvas, box);
}

/** Explains the marks that `charts` use, in one line. */
export function drawChartKey(canvas: Canvas, charts: readonly Chart[], topLeft: Point): void {
  let { x } = topLeft;
  for (const mark of Object.values(MARKS).filter(({ isUsedIn }) => charts.some(isUsedIn))) {
    const { width, height } = mark.keySize;
    const label = toLabel(mark.label);
    mark.draw(canvas, { x, y: topLeft.y + (LABEL_HEIGHT - height) / 2, width, height });
    x += width + KEY_LABEL_GAP;
    canvas.drawCell([label], { x, y: topLeft.y });
    x += canvas.measureLine(label) + KEY_ITEM_GAP;
  }
}
