import { drawChart, getChartHeight } from './charts';
import { LIGHT_RULE, STRONG_RULE, type PageFlow } from './pageFlow';
import type { Chart, Column, Paragraph, Row, Table, TimeAxis } from './report';
import { drawTimeAxis, LABEL_HEIGHT } from './timeAxis';
import { sumLineHeights, TEXT_STYLES, wrapCell } from './typesetter';

const TABLE_GAP = 12;
const HEADER_HEIGHT = 19;
const COLUMN_GAP = 7;
const ROW_PADDING = 2.5;
/** A higher row, such as a long note, continues on the next page. */
const MAX_UNSPLIT_ROW_HEIGHT = 100;

interface TableLayout {
  flow: PageFlow;
  timeAxis: TimeAxis;
  columns: (Column & { x: number; width: number })[];
}

interface CellLayout {
  x: number;
  width: number;
  lines: Paragraph[];
  chart?: Chart;
}

function layOutColumns({ contentBox }: PageFlow, table: Table): TableLayout['columns'] {
  let nextX = contentBox.x;
  return table.columns.map((column) => {
    const x = nextX;
    nextX += column.widthFraction * contentBox.width;
    return { ...column, x, width: nextX - x };
  });
}

function layOutRow({ flow, columns }: TableLayout, row: Row): CellLayout[] {
  return columns.map(({ x, width }, index) => {
    const content = row[index] ?? [];
    return 'kind' in content
      ? { x, width, lines: [], chart: content }
      : { x, width, lines: wrapCell(flow.typefaces, content, width - COLUMN_GAP) };
  });
}

function getRowHeight({ typefaces }: PageFlow, cells: readonly CellLayout[]): number {
  const heights = cells.map(({ lines, chart }) =>
    chart === undefined ? sumLineHeights(lines) : getChartHeight(typefaces, chart),
  );
  return Math.max(...heights) + 2 * ROW_PADDING;
}

/** A column of charts has a header only if `firstCells`, the row below it, has a chart. */
function drawHeader(
  { flow, timeAxis, columns }: TableLayout,
  firstCells: readonly CellLayout[],
): void {
  const { canvas } = flow.page;
  const bottom = flow.y + HEADER_HEIGHT;
  const hasChart = firstCells.some(({ chart }) => chart !== undefined);
  const titledColumns = columns.filter(({ hasTimeAxis }) => hasChart || !hasTimeAxis);
  titledColumns.forEach(({ title, hasTimeAxis, x, width }, index) => {
    const style = index === 0 ? 'heading' : 'detail';
    const y = hasTimeAxis ? flow.y : bottom - TEXT_STYLES[style].lineHeight - 1;
    canvas.drawCell([{ text: title, style }], { x, y });
    if (hasTimeAxis) {
      const height = LABEL_HEIGHT + 1;
      drawTimeAxis(canvas, timeAxis, { x, y: bottom - height, width, height });
    }
  });
  flow.y = bottom;
  flow.drawRule(STRONG_RULE);
}

function countFittingLines(lines: readonly Paragraph[], maxHeight: number): number {
  let height = 0;
  const index = lines.findIndex(({ style }) => {
    height += TEXT_STYLES[style].lineHeight;
    return height > maxHeight;
  });
  return index === -1 ? lines.length : index;
}

/** Draws what fits of `cells` on the current page, and returns the cells that have lines left. */
function drawCells({ flow, timeAxis }: TableLayout, cells: readonly CellLayout[]): CellLayout[] {
  const { canvas, charts } = flow.page;
  const y = flow.y + ROW_PADDING;
  const remainingCells = cells.map(({ x, width, lines, chart }) => {
    if (chart !== undefined) {
      drawChart(canvas, chart, timeAxis, { x, y, width });
      charts.push(chart);
    }
    const lineCount = countFittingLines(lines, flow.getRemainingHeight() - ROW_PADDING);
    canvas.drawLines(lines.slice(0, lineCount), { x, y });
    return { x, width, lines: lines.slice(lineCount) };
  });
  flow.y += getRowHeight(flow, cells);
  return remainingCells.filter(({ lines }) => lines.length > 0);
}

/** True if a row can start on the current page, and leave `reservedHeight` free. */
function canStartRow(
  flow: PageFlow,
  cells: readonly CellLayout[],
  reservedHeight: number,
): boolean {
  const startHeight = Math.min(getRowHeight(flow, cells), MAX_UNSPLIT_ROW_HEIGHT);
  return startHeight + reservedHeight <= flow.getRemainingHeight();
}

function drawRow(layout: TableLayout, row: Row, reservedHeight: number): void {
  const { flow } = layout;
  let cells = layOutRow(layout, row);
  while (cells.length > 0) {
    if (!canStartRow(flow, cells, reservedHeight)) {
      flow.startPage();
      drawHeader(layout, cells);
    }
    cells = drawCells(layout, cells);
  }
  flow.drawRule(LIGHT_RULE);
}

/** Repeats the header on each page, and keeps it and the footnote together with a row. */
export async function drawTable(
  flow: PageFlow,
  table: Table,
  timeAxis: TimeAxis,
  onRowDrawn: () => Promise<void>,
): Promise<void> {
  const { rows, footnote } = table;
  const { x, width } = flow.contentBox;
  const layout = { flow, timeAxis, columns: layOutColumns(flow, table) };
  const footnoteLines = footnote
    ? wrapCell(flow.typefaces, [{ text: footnote, style: 'detail' }], width)
    : [];
  const footnoteHeight = sumLineHeights(footnoteLines);
  const firstCells = layOutRow(layout, rows[0] ?? []);

  flow.y += TABLE_GAP;
  if (!canStartRow(flow, firstCells, HEADER_HEIGHT + footnoteHeight)) {
    flow.startPage();
  }
  drawHeader(layout, firstCells);
  for (const row of rows) {
    drawRow(layout, row, row === rows.at(-1) ? footnoteHeight : 0);
    await onRowDrawn();
  }
  // A last row that is split can fill its page.
  if (footnote && footnoteHeight > flow.getRemainingHeight()) {
    flow.startPage();
  }
  flow.page.canvas.drawLines(footnoteLines, { x, y: flow.y + ROW_PADDING });
  flow.y += footnoteHeight;
}
