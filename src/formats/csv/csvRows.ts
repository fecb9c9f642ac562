import Papa, { type ParseConfig, type ParseResult, type Parser } from 'papaparse';
import { groupBy } from '../../lib/arrays/groupBy';
import { yieldToEventLoop, type ProgressListener } from '../../lib/progress';
import { truncateText } from '../../lib/text/transformText';
import { UserFacingError } from '../../lib/userFacingError';
import { assertEntryCount } from '../limits';
import { isDateCell } from './dateCells';

const DELIMITERS = [',', ';', '\t', '|'];
/** Holds several rows of the 16,384 columns that Excel can write. */
const SAMPLE_LENGTH = 1_000_000;
const SAMPLE_LINE_COUNT = 100;
const CHUNK_LENGTH = 256 * 1024;
/** An unfinished row is parsed again with each chunk, so its length bounds the time. */
const MAX_ROW_LENGTH = 1024 * 1024;
const MAX_ROW_TEXT_LENGTH = 120;

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, counting the header and empty rows. */
  rowNumber: number;
  /** Counts the empty cells too. */
  cellCount: number;
  /** The untrimmed text by column index. An empty cell is absent. */
  cells: ReadonlyMap<number, string>;
}

/** The first rows of a file that are not empty. */
interface CsvSample {
  delimiter: string;
  rows: CsvRow[];
}

/** Returns the trimmed text of a cell. Without `columnIndex`, as for an absent column, it is empty. */
export function getCellText({ cells }: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells.get(columnIndex)?.trim() ?? '');
}

/** Returns one line by which the user can recognize `row`. */
export function describeRow({ cells }: CsvRow): string {
  const text = [...cells.values()].map((cell) => cell.trim()).join(' · ');
  return truncateText(text, MAX_ROW_TEXT_LENGTH).replace(/\s+/g, ' ');
}

function toCsvRow(values: readonly string[], rowNumber: number): CsvRow {
  const cells = new Map<number, string>();
  values.forEach((value, columnIndex) => {
    if (value !== '' && value.trim() !== '') {
      cells.set(columnIndex, value);
    }
  });
  return { rowNumber, cellCount: values.length, cells };
}

/** Fast mode would split the whole text before it reads the first row. */
function createParseConfig(delimiter: string): ParseConfig<string[]> {
  return { delimiter, newline: '\n', fastMode: false };
}

/** In a file whose first line ends with LF, a carriage return is part of a cell's text. */
export function normalizeLineEnds(text: string): string {
  return /^[^\n\r]*\r/.test(text) ? text.replace(/\r\n?/g, '\n') : text;
}

/** The right delimiter splits the rows into equally many cells, one of which is a date. */
function scoreSample({ rows }: CsvSample): number {
  const splitRows = rows.filter(({ cellCount }) => cellCount > 1);
  const datedRows = splitRows.filter(({ cells }) => [...cells.values()].some(isDateCell));
  const rowsByWidth = groupBy(splitRows, ({ cellCount }) => cellCount);
  return datedRows.length + Math.max(0, ...[...rowsByWidth.values()].map(({ length }) => length));
}

/** Tries each delimiter, because Papa Parse's detection by row width fails on a title row. */
export function readCsvSample(text: string): CsvSample {
  const samples = DELIMITERS.map((delimiter) => {
    const config = { ...createParseConfig(delimiter), preview: SAMPLE_LINE_COUNT };
    const { data } = Papa.parse(text.slice(0, SAMPLE_LENGTH), config);
    const rows = data.map((values, index) => toCsvRow(values, index + 1));
    return { delimiter, rows: rows.filter(({ cells }) => cells.size > 0) };
  });
  return samples.reduce((best, sample) =>
    scoreSample(sample) > scoreSample(best) ? sample : best,
  );
}

/** Passes the records of `text` to `onChunk`, and yields after each chunk. */
function parseInChunks(
  text: string,
  delimiter: string,
  onChunk: (result: ParseResult<string[]>) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const config = {
      ...createParseConfig(delimiter),
      chunkSize: CHUNK_LENGTH,
      chunk(result: ParseResult<string[]>, parser: Parser) {
        onChunk(result);
        parser.pause();
        yieldToEventLoop()
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(),
    };
    Papa.parse(text, config);
  });
}

/** Drops empty rows as it reads, because a spreadsheet can write a million of them. */
export async function readCsvRows(
  text: string,
  delimiter: string,
  onProgress: ProgressListener,
): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let rowCount = 0;
  let readLength = 0;
  await parseInChunks(text, delimiter, ({ data, errors, meta }) => {
    data.forEach((values, index) => {
      rowCount += 1;
      if (errors.some(({ row }) => row === index)) {
        throw new UserFacingError(
          `Row ${rowCount} has a misplaced or unclosed quote. Correct it, or export the file again.`,
        );
      }
      const row = toCsvRow(values, rowCount);
      if (row.cells.size > 0) {
        // The header is not an entry.
        assertEntryCount(rows.length);
        rows.push(row);
      }
    });
    readLength += CHUNK_LENGTH;
    if (readLength - meta.cursor > MAX_ROW_LENGTH) {
      throw new UserFacingError(
        `Row ${rowCount + 1} has an unclosed quote, or is longer than the limit of 1 MB.`,
      );
    }
    onProgress(meta.cursor / text.length);
  });
  return rows;
}
