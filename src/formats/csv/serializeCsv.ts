import Papa from 'papaparse';
import { flatMapInBatches, type ProgressListener } from '../../lib/progress';
import { FORMULA_START } from './formulaEscape';

/** Without it, Excel and some text viewers read UTF-8 as Windows-1252 and show `µg` as `Âµg`. */
export const BYTE_ORDER_MARK = '\uFEFF';

export interface CsvColumn<Item> {
  header: string;
  getCell: (item: Item) => string;
  /** The user's own words, which are exported only on request. */
  isPrivate?: boolean;
}

export interface CsvOptions {
  includesPrivateText: boolean;
  /** A spreadsheet in a region with a decimal comma expects semicolons between cells. */
  usesDecimalComma: boolean;
  onProgress: ProgressListener;
}

export async function serializeCsv<Item>(
  items: readonly Item[],
  allColumns: readonly CsvColumn<Item>[],
  { includesPrivateText, usesDecimalComma, onProgress }: CsvOptions,
): Promise<string> {
  const columns = allColumns.filter(({ isPrivate }) => includesPrivateText || !isPrivate);
  // Every cell is quoted, because LibreOffice splits at commas, semicolons and tabs alike.
  const config = {
    delimiter: usesDecimalComma ? ';' : ',',
    quotes: true,
    escapeFormulae: FORMULA_START,
  };
  // With CRLF row ends, an import could not tell a note's own CRLF from a converted line end.
  const toLine = (cells: string[]): string => `${Papa.unparse([cells], config)}\n`;
  const lines = await flatMapInBatches(
    items,
    (item) => [toLine(columns.map(({ getCell }) => getCell(item)))],
    onProgress,
  );
  return BYTE_ORDER_MARK + toLine(columns.map(({ header }) => header)) + lines.join('');
}
