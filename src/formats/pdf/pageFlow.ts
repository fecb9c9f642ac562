import { PageSizes, type PDFDocument } from '@cantoo/pdf-lib';
import { createCanvas, type Box, type Canvas, type Stroke } from './canvas';
import type { Chart, PaperSize } from './report';
import type { Typefaces } from './typesetter';

const MARGINS = { top: 36, side: 40, bottom: 56 };

export const STRONG_RULE: Stroke = { gray: 0, thickness: 0.7 };
export const LIGHT_RULE: Stroke = { gray: 0.8, thickness: 0.4 };

interface Page {
  canvas: Canvas;
  /** Those drawn on it, for its key. */
  charts: Chart[];
}

/** The pages of a document, and the position at which its content continues. */
export interface PageFlow {
  typefaces: Typefaces;
  /** The area inside the margins. */
  contentBox: Box;
  pages: Page[];
  /** The last of `pages`. */
  page: Page;
  y: number;
  getRemainingHeight(): number;
  startPage(): void;
  /** Draws a line across the page at `y`. */
  drawRule(stroke: Stroke): void;
}

export function createPageFlow(
  document: PDFDocument,
  paperSize: PaperSize,
  typefaces: Typefaces,
): PageFlow {
  const [pageWidth, pageHeight] = PageSizes[paperSize];
  const contentBox = {
    x: MARGINS.side,
    y: MARGINS.top,
    width: pageWidth - 2 * MARGINS.side,
    height: pageHeight - MARGINS.top - MARGINS.bottom,
  };
  const addPage = (): Page => ({
    canvas: createCanvas(document.addPage([pageWidth, pageHeight]), typefaces),
    charts: [],
  });
  const firstPage = addPage();
  const flow: PageFlow = {
    typefaces,
    contentBox,
    pages: [firstPage],
    page: firstPage,
    y: contentBox.y,
    getRemainingHeight: () => contentBox.y + contentBox.height - flow.y,
    startPage() {
      flow.page = addPage();
      flow.pages.push(flow.page);
      flow.y = contentBox.y;
    },
    drawRule(stroke) {
      const { page, y } = flow;
      page.canvas.strokeLine(
        { x: contentBox.x, y },
        { x: contentBox.x + contentBox.width, y },
        stroke,
      );
    },
  };
  return flow;
}
