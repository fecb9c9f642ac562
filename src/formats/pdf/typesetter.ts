import fontkit from '@cantoo/fontkit';
import { PDFHexString, type PDFDocument, type PDFFont } from '@cantoo/pdf-lib';
import fontFiles from '../../../assets/pdfFonts/fonts.json';
import { memoize } from '../../lib/memoize';
import { toPrintableText } from './printableText';
import type { Cell, Paragraph, TextStyle } from './report';

interface StyleDefinition {
  weight: keyof typeof fontFiles;
  size: number;
  lineHeight: number;
  /** From 0 for black to 1 for white. */
  gray: number;
}

/** All lengths of a PDF are in points. */
export const TEXT_STYLES: Record<TextStyle, StyleDefinition> = {
  title: { weight: 'semibold', size: 18, lineHeight: 24, gray: 0 },
  figure: { weight: 'semibold', size: 14, lineHeight: 18, gray: 0 },
  heading: { weight: 'semibold', size: 10.5, lineHeight: 14, gray: 0 },
  strong: { weight: 'semibold', size: 8.5, lineHeight: 11.5, gray: 0 },
  body: { weight: 'regular', size: 8.5, lineHeight: 11.5, gray: 0 },
  detail: { weight: 'regular', size: 7.25, lineHeight: 9.5, gray: 0.33 },
  label: { weight: 'regular', size: 6, lineHeight: 7.5, gray: 0.25 },
};

export interface Typeface {
  font: PDFFont;
  /** Returns the width at a font size of 1. */
  measureText(text: string): number;
  encodeText(text: string): PDFHexString;
}

export type Typefaces = Record<StyleDefinition['weight'], Typeface>;

/** The fonts have no kerning or ligatures, so the library lays out each character only once. */
async function embedTypeface(document: PDFDocument, base64File: string): Promise<Typeface> {
  const font = await document.embedFont(base64File, { subset: true });
  const measureCharacter = memoize((character: string) => font.widthOfTextAtSize(character, 1));
  const encodeCharacter = memoize((character: string) => font.encodeText(character).asString());
  return {
    font,
    measureText: (text) =>
      Array.from(text).reduce((width, character) => width + measureCharacter(character), 0),
    encodeText: (text) => PDFHexString.of(Array.from(text, encodeCharacter).join('')),
  };
}

export async function embedTypefaces(document: PDFDocument): Promise<Typefaces> {
  document.registerFontkit(fontkit);
  return {
    regular: await embedTypeface(document, fontFiles.regular),
    semibold: await embedTypeface(document, fontFiles.semibold),
  };
}

export function measureLine(typefaces: Typefaces, { text, style }: Paragraph): number {
  const { weight, size } = TEXT_STYLES[style];
  return typefaces[weight].measureText(text) * size;
}

export function sumLineHeights(lines: readonly Paragraph[]): number {
  return lines.reduce((height, { style }) => height + TEXT_STYLES[style].lineHeight, 0);
}

/** Breaks after a space or a hyphen. A word that is wider than a line breaks at any character. */
function breakLine(
  text: string,
  maxWidth: number,
  measureText: (text: string) => number,
): string[] {
  const lines: string[] = [];
  const spaceWidth = measureText(' ');
  let line = '';
  let lineWidth = 0;

  function appendPart(part: string, partWidth: number): void {
    const visibleWidth = part.endsWith(' ') ? partWidth - spaceWidth : partWidth;
    if (visibleWidth > maxWidth) {
      Array.from(part).forEach((character) => appendPart(character, measureText(character)));
      return;
    }
    if (lineWidth + visibleWidth > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += part;
    lineWidth += partWidth;
  }

  text.match(/[^ -]*-? ?/g)?.forEach((word) => appendPart(word, measureText(word)));
  return [...lines, line.trimEnd()];
}

/** Returns the printable lines of `cell`. `maxWidth` must exceed the width of any character. */
export function wrapCell(typefaces: Typefaces, cell: Cell, maxWidth: number): Paragraph[] {
  return cell.flatMap(({ text: paragraphText, style }) =>
    toPrintableText(paragraphText)
      .split('\n')
      .flatMap((line) =>
        breakLine(line, maxWidth, (text) => measureLine(typefaces, { text, style })),
      )
      .map((text) => ({ text, style })),
  );
}
