// Load this module with `import()`, so that a launch evaluates neither the PDF library nor the fonts.

import { PDFDocument } from '@cantoo/pdf-lib';
import { createPeriodicYield, splitProgress, type ProgressListener } from '../../lib/progress';
import { drawChartKey } from './chartMarks';
import { createPageFlow, LIGHT_RULE, type PageFlow } from './pageFlow';
import type { Cell, Paragraph, Report } from './report';
import { drawTable } from './tables';
import { embedTypefaces, sumLineHeights, TEXT_STYLES, wrapCell } from './typesetter';

const BLOCK_GAP = 7;
const NAME_FIELD = { width: 150, top: 9, labelGap: 4, stroke: { gray: 0.45, thickness: 0.4 } };
const KEY_FIGURE = { maxCount: 4, padding: 8, backgroundGray: 0.95 };
const FOOTER_OFFSETS = { key: 9, text: 21 };
/** Compressing a page takes about twice as long as drawing it. */
const PROGRESS_WEIGHTS = { drawing: 1, compression: 2 };

function drawHeading(flow: PageFlow, report: Report): void {
  const { canvas } = flow.page;
  const { x, y, width } = flow.contentBox;
  const blocks: Cell[] = [
    [
      { text: report.title, style: 'title' },
      { text: report.subtitle, style: 'heading' },
    ],
    [{ text: report.introduction, style: 'body' }],
  ];
  for (const block of blocks) {
    const lines = wrapCell(flow.typefaces, block, width);
    canvas.drawLines(lines, { x, y: flow.y });
    flow.y += sumLineHeights(lines) + BLOCK_GAP;
  }

  const label: Paragraph = { text: 'Name', style: 'detail' };
  const lineX = x + width - NAME_FIELD.width;
  const lineY = y + NAME_FIELD.top + TEXT_STYLES.detail.lineHeight;
  canvas.drawCell([label], {
    x: lineX - NAME_FIELD.labelGap - canvas.measureLine(label),
    y: y + NAME_FIELD.top,
  });
  canvas.strokeLine({ x: lineX, y: lineY }, { x: x + width, y: lineY }, NAME_FIELD.stroke);
}

function drawKeyFigures(flow: PageFlow, keyFigures: readonly Cell[]): void {
  const { maxCount, padding, backgroundGray } = KEY_FIGURE;
  const { canvas } = flow.page;
  const { x, width } = flow.contentBox;
  const columnWidth = width / maxCount;
  const columns = keyFigures.map((cell) =>
    wrapCell(flow.typefaces, cell, columnWidth - 2 * padding),
  );
  const height = Math.max(...columns.map(sumLineHeights)) + 2 * padding;
  canvas.fillBox({ x, y: flow.y, width, height }, backgroundGray);
  columns.forEach((lines, index) =>
    canvas.drawLines(lines, { x: x + index * columnWidth + padding, y: flow.y + padding }),
  );
  flow.y += height;
}

function drawFooters({ pages, contentBox }: PageFlow, footer: string): void {
  const { x, width } = contentBox;
  const bottom = contentBox.y + contentBox.height;
  const y = bottom + FOOTER_OFFSETS.text;
  pages.forEach(({ canvas, charts }, index) => {
    const pageNumber: Paragraph = { text: `Page ${index + 1} of ${pages.length}`, style: 'detail' };
    drawChartKey(canvas, charts, { x, y: bottom + FOOTER_OFFSETS.key });
    canvas.strokeLine({ x, y: y - 1 }, { x: x + width, y: y - 1 }, LIGHT_RULE);
    canvas.drawCell([{ text: footer, style: 'detail' }], { x, y });
    canvas.drawCell([pageNumber], { x: x + width - canvas.measureLine(pageNumber), y });
  });
}

/** Returns a function for the end of each of `stepCount` steps. It reports progress, and can yield. */
function createStepCounter(stepCount: number, onProgress: ProgressListener): () => Promise<void> {
  const yieldIfDue = createPeriodicYield();
  let completedCount = 0;
  return () => {
    completedCount += 1;
    onProgress(completedCount / stepCount);
    return yieldIfDue();
  };
}

async function drawTables(
  flow: PageFlow,
  { tables, timeAxis }: Report,
  onProgress: ProgressListener,
): Promise<void> {
  const completeRow = createStepCounter(tables.flatMap(({ rows }) => rows).length, onProgress);
  for (const table of tables) {
    await drawTable(flow, table, timeAxis, completeRow);
  }
}

/** Measuring a stream compresses it once. `save` would do that too, but reports no progress. */
async function compressPages(document: PDFDocument, onProgress: ProgressListener): Promise<void> {
  const objects = document.context.enumerateIndirectObjects();
  const completeObject = createStepCounter(objects.length, onProgress);
  for (const [, object] of objects) {
    object.sizeInBytes();
    await completeObject();
  }
}

/** Returns the bytes of a PDF file. Its only metadata are the title and the language. */
export async function renderReport(
  report: Report,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(report.title);
  document.setLanguage('en');
  const flow = createPageFlow(document, report.paperSize, await embedTypefaces(document));
  drawHeading(flow, report);
  if (report.keyFigures.length > 0) {
    drawKeyFigures(flow, report.keyFigures);
  }

  const [onDrawingProgress, onCompressionProgress] = splitProgress(
    onProgress,
    PROGRESS_WEIGHTS.drawing,
    PROGRESS_WEIGHTS.compression,
  );
  await drawTables(flow, report, onDrawingProgress);
  drawFooters(flow, report.footer);
  await compressPages(document, onCompressionProgress);
  return document.save();
}
