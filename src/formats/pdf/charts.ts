import { scaleLinear } from 'd3-scale';
import type { Box, Canvas, Point, Stroke } from './canvas';
import { drawMark } from './chartMarks';
import type { Bar, BarChart, Chart, LineChart, TimeAxis } from './report';
import {
  CHART_GUTTER_WIDTH,
  createPlot,
  drawGridLines,
  GRID_LINE,
  LABEL_GAP,
  LABEL_HEIGHT,
  toLabel,
  type Plot,
} from './timeAxis';
import { sumLineHeights, wrapCell, type Typefaces } from './typesetter';

const CHART_HEIGHTS: Record<Chart['kind'], number> = { bars: 31, line: 38 };

const ENTRY_MARK = { gap: 1.2, height: 2 };
const BAR_GRAY = 0.62;
const BAR_GAP_FRACTION = 0.2;
/** Narrower bars touch, because a printer could not separate them. */
const MIN_SEPARATE_BAR_WIDTH = 3;
const MIN_BAR_HEIGHT = 1.2;
const MAX_POINT_RADIUS = 1.5;
const MIN_POINT_RADIUS = 0.6;
const BASELINE: Stroke = { gray: 0.45, thickness: 0.4 };
const DATA_LINE: Stroke = { gray: 0, thickness: 0.8 };

/** Returns the bars whose labels fit. In a dense chart, that is only the highest one. */
function selectLabeledBars(canvas: Canvas, bars: readonly Bar[], plot: Plot): Bar[] {
  const fittingBars = bars.filter((bar, index) => {
    const halfWidth = (canvas.measureLine(toLabel(bar.label)) + LABEL_GAP) / 2;
    return [bars[index - 1], bars[index + 1]].every(
      (neighbor) =>
        neighbor === undefined ||
        Math.abs(plot.getCenterX(neighbor) - plot.getCenterX(bar)) >=
          halfWidth + plot.getSpan(neighbor).width / 2,
    );
  });
  const maxValue = Math.max(...bars.map(({ value }) => value));
  const highestBars = bars.filter(({ value }) => value === maxValue);
  const hasSpace =
    fittingBars.length > bars.length / 2 && highestBars.some((bar) => fittingBars.includes(bar));
  return hasSpace ? fittingBars : highestBars.slice(-1);
}

/** The labels form one line above the bars, which reads like a row of a table. */
function drawBarLabels(canvas: Canvas, bars: readonly Bar[], plot: Plot): void {
  for (const bar of selectLabeledBars(canvas, bars, plot)) {
    const label = toLabel(bar.label);
    const width = canvas.measureLine(label);
    const x = Math.min(plot.getCenterX(bar) - width / 2, plot.gutterX - LABEL_GAP - width);
    canvas.drawCell([label], { x, y: plot.y });
  }
}

function drawDoseChanges(
  canvas: Canvas,
  { doseChangeDates }: Chart,
  plot: Plot,
  top: number,
): void {
  const height = plot.y + plot.height - top;
  doseChangeDates.forEach((date) =>
    drawMark(canvas, 'doseChange', { x: plot.getX(date), y: top, width: 0, height }),
  );
}

function drawBarChart(canvas: Canvas, chart: BarChart, plot: Plot): void {
  const { bars, limits, entryRanges, unknownRanges } = chart;
  const baselineY = plot.y + plot.height - ENTRY_MARK.gap - ENTRY_MARK.height;
  const top = plot.y + LABEL_HEIGHT;
  const maxHeight = baselineY - top;
  const maxValue = Math.max(...[...bars, ...limits].map(({ value }) => value));
  const getY = (value: number): number =>
    baselineY - Math.max(value === 0 ? 0 : (value / maxValue) * maxHeight, MIN_BAR_HEIGHT);

  unknownRanges.forEach((range) =>
    drawMark(canvas, 'unknown', { ...plot.getSpan(range), y: top, height: maxHeight }),
  );
  for (const bar of bars) {
    const { x, width } = plot.getSpan(bar);
    const gap = width < MIN_SEPARATE_BAR_WIDTH ? 0 : width * BAR_GAP_FRACTION;
    const y = getY(bar.value);
    const box = { x: x + gap / 2, y, width: width - gap, height: baselineY - y };
    if (bar.isIncomplete) {
      drawMark(canvas, 'incomplete', box);
    } else {
      canvas.fillBox(box, BAR_GRAY);
    }
  }
  limits.forEach((limit) =>
    drawMark(canvas, 'limit', { ...plot.getSpan(limit), y: getY(limit.value), height: 0 }),
  );
  drawDoseChanges(canvas, chart, plot, top);
  drawBarLabels(canvas, bars, plot);
  canvas.strokeLine(
    { x: plot.x, y: baselineY },
    { x: plot.x + plot.width, y: baselineY },
    BASELINE,
  );
  entryRanges.forEach((range) =>
    drawMark(canvas, 'entry', {
      ...plot.getSpan(range),
      y: baselineY + ENTRY_MARK.gap,
      height: ENTRY_MARK.height,
    }),
  );
  canvas.drawCell([toLabel(chart.unit)], { x: plot.gutterX, y: plot.y }, CHART_GUTTER_WIDTH);
}

function drawLineChart(canvas: Canvas, chart: LineChart, plot: Plot): void {
  const { min, max, points, samples } = chart;
  const inset = LABEL_HEIGHT / 2;
  const getY = scaleLinear([min.value, max.value], [plot.y + plot.height - inset, plot.y + inset]);
  for (const value of [min.value, (min.value + max.value) / 2, max.value]) {
    const y = getY(value);
    canvas.strokeLine({ x: plot.x, y }, { x: plot.x + plot.width, y }, GRID_LINE);
  }
  for (const { value, label } of [max, min]) {
    canvas.drawCell([toLabel(label)], { x: plot.gutterX, y: getY(value) - inset });
  }
  for (const { date, level } of samples) {
    const x = plot.getCenterX({ startDate: date, endDate: date });
    drawMark(canvas, 'sample', { x, y: getY(level), width: 0, height: 0 });
  }

  const radius = Math.min(
    Math.max(plot.width / points.length / 5, MIN_POINT_RADIUS),
    MAX_POINT_RADIUS,
  );
  let previousCenter: Point | null = null;
  for (const point of points) {
    const center =
      point.value === null ? null : { x: plot.getCenterX(point), y: getY(point.value) };
    if (center !== null) {
      canvas.fillCircle(center, radius, DATA_LINE.gray);
    }
    if (center !== null && previousCenter !== null) {
      canvas.strokeLine(previousCenter, center, DATA_LINE);
    }
    previousCenter = center;
  }
  drawDoseChanges(canvas, chart, plot, plot.y);
}

/** A long unit can wrap to below its plot. */
export function getChartHeight(typefaces: Typefaces, chart: Chart): number {
  const unit = chart.kind === 'bars' ? [toLabel(chart.unit)] : [];
  const unitLines = wrapCell(typefaces, unit, CHART_GUTTER_WIDTH);
  return Math.max(CHART_HEIGHTS[chart.kind], sumLineHeights(unitLines));
}

export function drawChart(
  canvas: Canvas,
  chart: Chart,
  axis: TimeAxis,
  box: Omit<Box, 'height'>,
): void {
  const plot = createPlot({ ...box, height: CHART_HEIGHTS[chart.kind] }, axis);
  if (chart.kind === 'bars') {
    drawGridLines(canvas, axis, plot, plot.y + LABEL_HEIGHT);
    drawBarChart(canvas, chart, plot);
  } else {
    drawGridLines(canvas, axis, plot, plot.y);
    drawLineChart(canvas, chart, plot);
  }
}
