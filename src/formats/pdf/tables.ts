import { CHART_HEIGHTS, drawChart } from './charts';
import { LIGHT_RULE, STRONG_RULE, type PageFlow } from './pageFlow';
import type { Chart, Paragraph, Row, Table, TimeAxis } from './report';
import { CHART_GUTTER_WIDTH, drawTimeAxis, LABEL_HEIGHT, toLabel } from './timeAxis';
import { sumLineHeights, TEXT_STYLES, wrapCell } from './typesetter';

const TABLE_GAP = 14;
const HEADER_HEIGHT = 19;
const COLUMN_GAP = 7;
const ROW_PADDING = 3.5;
/** A higher row, such as a long note, continues on the next page. */
const MAX_UNSPLIT_ROW_HEIGHT = 100;

interface TableLayout {
  flow: PageFlow;
  table: Table;
  timeAxis: TimeAxis;
  columns: { title: string; x: number; width: number }[];
  chartColumn: { x: number; width: number };
}

interface RowLayout {
  cells: { x: number; lines: Paragraph[] }[];
  chart?: Chart;
}

function layOutTable(flow: PageFlow, table: Table, timeAxis: TimeAxis): TableLayout {
  const { contentBox } = flow;
  let nextX = contentBox.x;
  const columns = table.columns.map(({ title, widthFraction }) => {
    const x = nextX;
    nextX += widthFraction * contentBox.width;
    return { title, x, width: nextX - x - COLUMN_GAP };
  });
  const chartColumn = { x: nextX, width: contentBox.x + contentBox.width - nextX };
  return { flow, table, timeAxis, columns, chartColumn };
}

function layOutRow({ flow, columns }: TableLayout, { cells, chart }: Row): RowLayout {
  return {
    cells: columns.map(({ x, width }, index) => ({
      x,
      lines: wrapCell(flow.typefaces, cells[index] ?? [], width),
    })),
    chart,
  };
}

function getRowHeight({ typefaces }: PageFlow, { cells, chart }: RowLayout): number {
  const unitLines =
    chart?.kind === 'bars' ? wrapCell(typefaces, [toLabel(chart.unit)], CHART_GUTTER_WIDTH) : [];
  const textHeights = [unitLines, ...cells.map(({ lines }) => lines)].map(sumLineHeights);
  return (
    Math.max(...textHeights, chart === undefined ? 0 : CHART_HEIGHTS[chart.kind]) + 2 * ROW_PADDING
  );
}

function drawHeader({ flow, table, timeAxis, columns, chartColumn }: TableLayout): void {
  const { canvas } = flow.page;
  const bottom = flow.y + HEADER_HEIGHT;
  columns.forEach(({ title, x }, index) => {
    const style = index === 0 ? 'heading' : 'detail';
    canvas.drawCell([{ text: title, style }], { x, y: bottom - TEXT_STYLES[style].lineHeight - 1 });
  });
  if (table.chartTitle !== undefined) {
    const height = LABEL_HEIGHT + 1;
    canvas.drawCell([{ text: table.chartTitle, style: 'detail' }], { x: chartColumn.x, y: flow.y });
    drawTimeAxis(canvas, timeAxis, { ...chartColumn, y: bottom - height, height });
  }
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

/** Draws what fits of `row` on the current page, and returns the rest, or null. */
function drawRowPart(
  { flow, timeAxis, chartColumn }: TableLayout,
  row: RowLayout,
): RowLayout | null {
  const { canvas, charts } = flow.page;
  const y = flow.y + ROW_PADDING;
  const remainingCells = row.cells.map(({ x, lines }) => {
    const lineCount = countFittingLines(lines, flow.getRemainingHeight() - ROW_PADDING);
    canvas.drawLines(lines.slice(0, lineCount), { x, y });
    return { x, lines: lines.slice(lineCount) };
  });
  if (row.chart !== undefined) {
    drawChart(canvas, row.chart, timeAxis, {
      ...chartColumn,
      y,
      height: CHART_HEIGHTS[row.chart.kind],
    });
    charts.push(row.chart);
  }
  flow.y += getRowHeight(flow, row);
  return remainingCells.some(({ lines }) => lines.length > 0) ? { cells: remainingCells } : null;
}

/** Returns the height that `row` needs on the page on which it starts. */
function getStartHeight(flow: PageFlow, row: RowLayout): number {
  return Math.min(getRowHeight(flow, row), MAX_UNSPLIT_ROW_HEIGHT);
}

/** `reservedHeight` keeps what follows the row on its page. */
function drawRow(layout: TableLayout, row: Row, reservedHeight: number): void {
  const { flow } = layout;
  let remainingRow: RowLayout | null = layOutRow(layout, row);
  while (remainingRow !== null) {
    if (getStartHeight(flow, remainingRow) + reservedHeight > flow.getRemainingHeight()) {
      flow.startPage();
      drawHeader(layout);
    }
    remainingRow = drawRowPart(layout, remainingRow);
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
  const layout = layOutTable(flow, table, timeAxis);
  const footnoteLines =
    footnote === '' ? [] : wrapCell(flow.typefaces, [{ text: footnote, style: 'detail' }], width);
  const footnoteHeight = sumLineHeights(footnoteLines);
  const firstRowHeight =
    rows[0] === undefined ? 0 : getStartHeight(flow, layOutRow(layout, rows[0]));

  flow.y += TABLE_GAP;
  if (HEADER_HEIGHT + firstRowHeight + footnoteHeight > flow.getRemainingHeight()) {
    flow.startPage();
  }
  drawHeader(layout);
  for (const row of rows) {
    drawRow(layout, row, row === rows.at(-1) ? footnoteHeight : 0);
    await onRowDrawn();
  }
  // Only a last row that can be split leaves no room.
  if (footnote !== '' && footnoteHeight > flow.getRemainingHeight()) {
    flow.startPage();
  }
  flow.page.canvas.drawLines(footnoteLines, { x, y: flow.y + ROW_PADDING });
  flow.y += footnoteHeight;
}
