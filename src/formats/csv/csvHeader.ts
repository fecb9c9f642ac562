import Papa, { type ParseConfig } from 'papaparse';
import { UserFacingError } from '../../lib/userFacingError';
import { quoteValue } from '../fields/requireField';

const DELIMITERS = [',', ';', '\t'];
/** A spreadsheet can have a title or empty rows above its header. */
const MAX_HEADER_ROW_NUMBER = 10;
/** Bounds the search in a file that is one long line. */
const MAX_SEARCHED_LENGTH = 100_000;

export interface HeaderColumn {
  /** As the file writes it, or `Column 3` if the file leaves it empty. */
  title: string;
  /** `title` in lower snake case. */
  name: string;
}

export interface CsvHeader {
  delimiter: string;
  rowNumber: number;
  columns: readonly HeaderColumn[];
}

export type HeaderPredicate = (columnNames: readonly string[]) => boolean;

/** Fast mode would split the whole text before it reads the first row. */
export function createParseConfig(delimiter: string): ParseConfig<string[]> {
  return { delimiter, newline: '\n', fastMode: false };
}

export function listColumnNames({ columns }: CsvHeader): string[] {
  return columns.map(({ name }) => name);
}

function toColumn(cell: string, index: number): HeaderColumn {
  const title = cell.trim() || `Column ${index + 1}`;
  return { title, name: title.toLowerCase().replace(/[\s_-]+/g, '_') };
}

function listHeaderCandidates(text: string, delimiter: string): CsvHeader[] {
  const config = { ...createParseConfig(delimiter), preview: MAX_HEADER_ROW_NUMBER };
  return Papa.parse(text.slice(0, MAX_SEARCHED_LENGTH), config).data.map((cells, index) => ({
    delimiter,
    rowNumber: index + 1,
    columns: cells.map(toColumn),
  }));
}

function assertUniqueColumns({ columns }: CsvHeader): void {
  const seenNames = new Set<string>();
  for (const { name, title } of columns) {
    if (seenNames.has(name)) {
      throw new UserFacingError(
        `Two columns are named ${quoteValue(title)}. Remove or rename one.`,
      );
    }
    seenNames.add(name);
  }
}

/** Tries each delimiter, because Papa Parse's detection by row width fails on a title row. */
export function findHeader(text: string, matchesHeader: HeaderPredicate): CsvHeader | null {
  const header = DELIMITERS.flatMap((delimiter) => listHeaderCandidates(text, delimiter)).find(
    (candidate) => matchesHeader(listColumnNames(candidate)),
  );
  if (header === undefined) {
    return null;
  }
  assertUniqueColumns(header);
  return header;
}
