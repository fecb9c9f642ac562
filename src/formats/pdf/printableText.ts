import memoizeOne from 'memoize-one';
import { characters } from '../../../assets/pdfFonts/coverage.json';

export const OMISSION_MARK = '[…]';

const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** The font has the two no-break spaces. */
const OTHER_SPACE_PATTERN = /[^\S\n \u00A0\u202F]/g;
const INVISIBLE_PATTERN = /\p{Cf}|[\uFE00-\uFE0F]/gu;

/** Matches characters that the font lacks, together with the spaces between them. */
const getUnprintablePattern = memoizeOne(() => {
  const unprintable = `[^\\n${characters.replace(/[-\\\]]/g, '\\$&')}]`;
  return new RegExp(`${unprintable}+(?: +${unprintable}+)*`, 'gu');
});

/** Changes nothing that a reader could see. */
function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(OTHER_SPACE_PATTERN, ' ')
    .normalize('NFC');
}

/** The font has Latin, Greek and Cyrillic letters, and common symbols. */
export function isPrintable(text: string): boolean {
  return normalizeText(text).search(getUnprintablePattern()) === -1;
}

/** Puts `OMISSION_MARK` in place of each passage that the font cannot print. */
export function toPrintableText(text: string): string {
  return normalizeText(text).replace(getUnprintablePattern(), OMISSION_MARK);
}
