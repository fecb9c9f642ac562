import {
  beginText,
  endText,
  grayscale,
  moveText,
  setFillingGrayscaleColor,
  setFontAndSize,
  showText,
  type PDFName,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { memoize } from '../../lib/memoize';
import type { Cell, Paragraph } from './report';
import { measureLine, TEXT_STYLES, wrapCell, type Typeface, type Typefaces } from './typesetter';

/** Of the font size. It centers the capitals of a line in its height. */
const CAPITAL_HEIGHT_FRACTION = 0.727;

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export interface Stroke {
  gray: number;
  thickness: number;
  dashArray?: number[];
}

/** One page, in shades of gray. Its origin is the top left corner. */
export interface Canvas {
  measureLine(line: Paragraph): number;
  /** `lines` are a result of `wrapCell`. */
  drawLines(lines: readonly Paragraph[], topLeft: Point): void;
  drawCell(cell: Cell, topLeft: Point, maxWidth?: number): void;
  strokeLine(start: Point, end: Point, stroke: Stroke): void;
  fillBox(box: Box, gray: number, border?: Stroke): void;
  fillCircle(center: Point, radius: number, gray: number): void;
}

export function createCanvas(page: PDFPage, typefaces: Typefaces): Canvas {
  const toPagePoint = ({ x, y }: Point): Point => ({ x, y: page.getHeight() - y });
  const getFontKey = memoize(({ font }: Typeface): PDFName => {
    page.setFont(font);
    return page.getFont()[1];
  });

  // `page.drawText` would lay out each line again, and list its font in the page for each call.
  function drawLines(lines: readonly Paragraph[], topLeft: Point): void {
    let top = topLeft.y;
    for (const { text, style } of lines) {
      const { weight, size, lineHeight, gray } = TEXT_STYLES[style];
      const baseline = top + (lineHeight + size * CAPITAL_HEIGHT_FRACTION) / 2;
      const { x, y } = toPagePoint({ x: topLeft.x, y: baseline });
      page.pushOperators(
        beginText(),
        setFillingGrayscaleColor(gray),
        setFontAndSize(getFontKey(typefaces[weight]), size),
        moveText(x, y),
        showText(typefaces[weight].encodeText(text)),
        endText(),
      );
      top += lineHeight;
    }
  }

  return {
    measureLine: (line) => measureLine(typefaces, line),
    drawLines,
    drawCell: (cell, topLeft, maxWidth = Infinity) =>
      drawLines(wrapCell(typefaces, cell, maxWidth), topLeft),
    strokeLine: (start, end, { gray, ...stroke }) =>
      page.drawLine({
        start: toPagePoint(start),
        end: toPagePoint(end),
        color: grayscale(gray),
        ...stroke,
      }),
    fillBox: ({ x, y, width, height }, gray, border) =>
      page.drawRectangle({
        ...toPagePoint({ x, y: y + height }),
        width,
        height,
        color: grayscale(gray),
        borderColor: border && grayscale(border.gray),
        borderWidth: border?.thickness,
      }),
    fillCircle: (center, radius, gray) =>
      page.drawCircle({ ...toPagePoint(center), size: radius, color: grayscale(gray) }),
  };
}
