/**
 * Matches text that a spreadsheet could run as a formula. Papa Parse's own pattern misses text with
 * a line break. Leading apostrophes match too, which makes the escape reversible.
 */
export const FORMULA_START = /^['\s]*[=+\-@\t\r]/;

/** Removes the apostrophe that Papa Parse puts before text that matches `FORMULA_START`. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
