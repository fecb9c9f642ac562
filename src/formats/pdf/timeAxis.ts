import { countDaysInRange, type DateRange } from '../../domain/time/dateRange';
import { countDaysBetween, type LocalDate } from '../../domain/time/localDate';
import type { Box, Canvas, Stroke } from './canvas';
import type { Paragraph, TimeAxis } from './report';
import { TEXT_STYLES } from './typesetter';

/** The space after each plot, for its unit or the ends of its scale. */
export const CHART_GUTTER_WIDTH = 36;
export const LABEL_HEIGHT = TEXT_STYLES.label.lineHeight;
export const LABEL_GAP = 2;
export const GRID_LINE: Stroke = { gray: 0.86, thickness: 0.4 };

const GUTTER_GAP = 4;

export interface Plot extends Box {
  /** Returns the position at which `date` begins. */
  getX(date: LocalDate): number;
  getSpan(range: DateRange): Pick<Box, 'x' | 'width'>;
  getCenterX(range: DateRange): number;
  gutterX: number;
}

export function createPlot(box: Box, { range }: TimeAxis): Plot {
  const width = box.width - GUTTER_GAP - CHART_GUTTER_WIDTH;
  const dayWidth = width / countDaysInRange(range);
  const getX = (date: LocalDate): number =>
    box.x + countDaysBetween(range.startDate, date) * dayWidth;
  const getWidth = (span: DateRange): number => countDaysInRange(span) * dayWidth;
  return {
    ...box,
    width,
    getX,
    getSpan: (span) => ({ x: getX(span.startDate), width: getWidth(span) }),
    getCenterX: (span) => getX(span.startDate) + getWidth(span) / 2,
    gutterX: box.x + width + GUTTER_GAP,
  };
}

export function toLabel(text: string): Paragraph {
  return { text, style: 'label' };
}

export function drawGridLines(canvas: Canvas, { ticks }: TimeAxis, plot: Plot, top: number): void {
  for (const { date } of ticks) {
    const x = plot.getX(date);
    canvas.strokeLine({ x, y: top }, { x, y: plot.y + plot.height }, GRID_LINE);
  }
}

/** Each label follows its tick. Counted from the last one, those that do not fit are omitted. */
export function drawTimeAxis(canvas: Canvas, axis: TimeAxis, box: Box): void {
  const plot = createPlot(box, axis);
  const labelWidth = Math.max(...axis.ticks.map(({ label }) => canvas.measureLine(toLabel(label))));
  let nextX = Infinity;
  for (const tick of axis.ticks.toReversed()) {
    const x = plot.getX(tick.date);
    if (x + LABEL_GAP + labelWidth <= nextX) {
      drawGridLines(canvas, { ...axis, ticks: [tick] }, plot, plot.y);
      canvas.drawCell([toLabel(tick.label)], { x: x + LABEL_GAP, y: plot.y });
      nextX = x;
    }
  }
}
