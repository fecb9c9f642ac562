// Each mark differs from the others in shape, so a chart survives a photocopier.

import type { Box, Canvas, Point, Stroke } from './canvas';
import type { Chart, ChartMark } from './report';
import { LABEL_HEIGHT, toLabel } from './timeAxis';

const OUTLINE: Stroke = { gray: 0.2, thickness: 0.5 };
const HATCH_LINE: Stroke = { gray: 0.62, thickness: 0.4 };
const LIMIT_LINE: Stroke = { gray: 0, thickness: 0.7, dashArray: [2.5, 1.5] };
const MARKER_LINE: Stroke = { gray: 0, thickness: 0.6, dashArray: [0.8, 1.2] };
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
  /** A horizontal line has a box without height, and a point has one without any size. */
  draw(canvas: Canvas, box: Box): void;
  keySize: Pick<Box, 'width' | 'height'>;
}

const MARKS: Record<ChartMark, MarkDefinition> = {
  entry: {
    draw: (canvas, box) => canvas.fillBox(box, 0),
    keySize: { width: 2.2, height: 2.2 },
  },
  incomplete: {
    draw: (canvas, box) => canvas.fillBox(box, 1, OUTLINE),
    keySize: { width: 7, height: 6 },
  },
  unknown: { draw: drawHatching, keySize: { width: 11, height: 7 } },
  limit: {
    draw: (canvas, box) => canvas.strokeLine(box, { x: box.x + box.width, y: box.y }, LIMIT_LINE),
    keySize: { width: 10.5, height: 0 },
  },
  marker: {
    draw: (canvas, box) => canvas.strokeLine(box, { x: box.x, y: box.y + box.height }, MARKER_LINE),
    keySize: { width: 0, height: 8 },
  },
  sample: {
    draw: (canvas, box) => canvas.fillCircle(box, SAMPLE_DOT.radius, SAMPLE_DOT.gray),
    keySize: { width: 0, height: 0 },
  },
};

export function drawMark(canvas: Canvas, mark: ChartMark, box: Box): void {
  MARKS[mark].draw(canvas, box);
}

function listUsedMarks(charts: readonly Chart[]): ChartMark[] {
  const barCharts = charts.filter((chart) => chart.kind === 'bars');
  const marks: (ChartMark | false)[] = [
    barCharts.some(({ entryRanges }) => entryRanges.length > 0) && 'entry',
    barCharts.some(({ bars }) => bars.some((bar) => bar.isIncomplete)) && 'incomplete',
    barCharts.some(({ unknownRanges }) => unknownRanges.length > 0) && 'unknown',
    barCharts.some(({ limits }) => limits.length > 0) && 'limit',
    charts.some(({ markerDates }) => markerDates.length > 0) && 'marker',
    charts.some((chart) => chart.kind === 'line' && chart.samples.length > 0) && 'sample',
  ];
  return marks.filter((mark) => mark !== false);
}

/** Explains the marks that `charts` use, in one line. */
export function drawChartKey(
  canvas: Canvas,
  charts: readonly Chart[],
  markLabels: Record<ChartMark, string>,
  topLeft: Point,
): void {
  let { x } = topLeft;
  for (const mark of listUsedMarks(charts)) {
    const { width, height } = MARKS[mark].keySize;
    const label = toLabel(markLabels[mark]);
    const y = topLeft.y + (LABEL_HEIGHT - height) / 2;
    drawMark(canvas, mark, { x, y, width, height });
    x += width + KEY_LABEL_GAP;
    canvas.drawCell([label], { x, y: topLeft.y });
    x += canvas.measureLine(label) + KEY_ITEM_GAP;
  }
}
