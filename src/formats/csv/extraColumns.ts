import type { HeaderColumn } from './csvHeader';
import type { CsvRow, CsvTable } from './csvTable';

const ROW_NUMBER_COLUMN_NAMES = ['column_1', '#'];

function hasContent({ name }: HeaderColumn, rows: readonly CsvRow[]): boolean {
  const contentPattern = ROW_NUMBER_COLUMN_NAMES.includes(name) ? /\D/ : /./;
  return rows.some(({ cells }) => contentPattern.test(cells[name] ?? ''));
}

/** Returns the columns not in `usedNames`, except those that are empty or only number the rows. */
export function listExtraColumns(
  { header, rows }: CsvTable,
  usedNames: readonly string[],
): HeaderColumn[] {
  return header.columns.filter(
    (column) => !usedNames.includes(column.name) && hasContent(column, rows),
  );
}

/** Returns a line such as `Place: Home` for each of the cells that has text. */
export function describeExtraCells({ cells }: CsvRow, columns: readonly HeaderColumn[]): string {
  return columns
    .filter(({ name }) => cells[name])
    .map(({ name, title }) => `${title}: ${cells[name]}`)
    .join('\n');
}
