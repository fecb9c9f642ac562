import {
  hasRequiredFields,
  type AssignedColumn,
  type ColumnField,
  type ImportAnswers,
  type ImportQuestion,
} from '../../domain/import/questions';
import { listTermOwners } from '../../domain/import/referenceTerms';
import { MOOD_SCALES } from '../../domain/schemas/moodEntry';
import { groupBy } from '../../lib/arrays/groupBy';
import { getCellText, type CsvRow } from '../csv/csvRows';
import { foldTitle, type CsvColumn, type CsvTable } from '../csv/csvTable';
import { isDateCell } from '../csv/dateCells';
import { isWeekdayName } from '../fields/date';
import { findRoute } from '../fields/route';
import { parseClockTime } from '../fields/time';
import { findBaseUnit } from '../fields/unit';
import { findTitleField, LEVEL_TITLES, splitTitle, type TitleParts } from './columnTitles';
import { YES_PATTERN } from './doseCells';
import { splitDoseCell } from './doseNumbers';
import { findLevelByLabel, MOOD_DETAIL_FIELDS } from './moodCells';
import { removePlaceholder, TOTAL_LABEL } from './sheetRow';

const SAMPLED_VALUE_COUNT = 20;
const DISPLAYED_VALUE_COUNT = 3;
const WEEKDAY_TITLES = ['day', 'weekday', 'dayofweek'];

export interface SheetColumn extends CsvColumn {
  field: ColumnField;
  titleParts: TitleParts;
}

export interface ColumnAssignment {
  columns: SheetColumn[];
  question: ImportQuestion;
}

interface SampledColumn extends SheetColumn {
  /** The first distinct values. */
  values: string[];
}

type ColumnPredicate = (column: SampledColumn) => boolean;

function matchMostValues(isMatch: (value: string) => unknown): ColumnPredicate {
  return ({ values }) => values.filter(isMatch).length > values.length / 2;
}

const hasDates = matchMostValues(isDateCell);
// `2.50` is a valid time of day too.
const hasTimes = matchMostValues((value) => /[^\d.]/.test(value) && parseClockTime(value));
const hasDoses = matchMostValues((value) => findBaseUnit(splitDoseCell(value)?.unitText ?? ''));
const hasNumbers = matchMostValues(splitDoseCell);
const hasBareNumbers = matchMostValues((value) => splitDoseCell(value)?.unitText === '');
const hasTitleUnit: ColumnPredicate = (column) =>
  column.titleParts.unitText !== '' && hasNumbers(column);
const hasMoods = matchMostValues(
  (value) => /^\d\d?$/.test(value) || findLevelByLabel('mood', value),
);
// `x` is a check mark, and also a street name.
const hasSubstances = matchMostValues(
  (value) => !YES_PATTERN.test(value) && listTermOwners(value).length > 0,
);
const hasSubstanceTitle: ColumnPredicate = ({ titleParts }) =>
  listTermOwners(titleParts.name).length > 0;

function listFirstValues(rows: readonly CsvRow[], columnIndex: number): string[] {
  const values = new Set<string>();
  for (const row of rows) {
    const value = removePlaceholder(getCellText(row, columnIndex));
    if (value !== '' && values.add(value).size === SAMPLED_VALUE_COUNT) {
      break;
    }
  }
  return [...values];
}

/** True for a column such as `Sleep` that only names the levels of `Sleep (1 to 5)`. */
function isLabelColumn({ title, values }: SampledColumn, { columns }: CsvTable): boolean {
  return MOOD_SCALES.some(
    (scale) =>
      foldTitle(title) === scale &&
      columns.some((other) => foldTitle(other.title) === LEVEL_TITLES[scale]) &&
      values.every((value) => findLevelByLabel(scale, value)),
  );
}

/** True for row numbers, weekdays, and the columns that the app's own exports derive. */
function isRedundant(column: SampledColumn, table: CsvTable): boolean {
  const { index, title, values } = column;
  const isUntitledFirstColumn = index === 0 && table.header?.cells.has(index) === false;
  if (title === '#' || isUntitledFirstColumn) {
    return values.every((value) => /^\d+$/.test(value)) && !hasDates(column);
  }
  if (WEEKDAY_TITLES.includes(foldTitle(title))) {
    return values.every((value) => isWeekdayName(value) || TOTAL_LABEL.test(value));
  }
  return ['journaldate', 'ownname'].includes(foldTitle(title)) || isLabelColumn(column, table);
}

function findColumn(
  columns: readonly SampledColumn[],
  field: ColumnField,
): SampledColumn | undefined {
  return columns.find((column) => column.field === field);
}

/** Returns false if two titles match one field with the same rank. */
function assignByTitle(columns: readonly SampledColumn[]): boolean {
  const matches = columns
    .flatMap((column) => {
      const match = findTitleField(column.title);
      return match === undefined ? [] : { ...match, column };
    })
    // A `Day` column can number the days.
    .filter(({ field, column }) => field !== 'date' || hasDates(column) || !columns.some(hasDates))
    .sort((first, second) => first.rank - second.rank);
  const matchesByField = [...groupBy(matches, ({ field }) => field).values()];
  for (const [{ column, field }] of matchesByField) {
    column.field = field;
  }
  const timeColumn = findColumn(columns, 'time');
  if (findColumn(columns, 'date') === undefined && timeColumn && hasDates(timeColumn)) {
    timeColumn.field = 'date';
  }
  // A `Units` column can count units of alcohol.
  const unitColumn = findColumn(columns, 'unit');
  if (unitColumn && hasBareNumbers(unitColumn)) {
    unitColumn.field = findColumn(columns, 'dose') === undefined ? 'dose' : 'extra';
  }
  return matchesByField.every(([first, second]) => first.rank !== second?.rank);
}

/** If every row with a mood has a substance, it describes the experience and not the day. */
function unassignExperienceMoods(columns: readonly SampledColumn[], rows: readonly CsvRow[]): void {
  const hasValue = (row: CsvRow, field: ColumnField): boolean =>
    removePlaceholder(getCellText(row, findColumn(columns, field)?.index)) !== '';
  if (!rows.some((row) => hasValue(row, 'mood') && !hasValue(row, 'substance'))) {
    for (const column of columns.filter(
      ({ field }) => field === 'mood' || MOOD_DETAIL_FIELDS.includes(field),
    )) {
      column.field = 'extra';
    }
  }
}

function assignByValues(columns: readonly SampledColumn[]): void {
  const listUnassigned = (): SampledColumn[] => columns.filter(({ field }) => field === 'extra');
  const hasRequiredColumns = (): boolean => hasRequiredFields(columns.map(({ field }) => field));
  function assignFirst(field: ColumnField, isMatch: ColumnPredicate): void {
    const column = listUnassigned().find(isMatch);
    if (column !== undefined && findColumn(columns, field) === undefined) {
      column.field = field;
    }
  }

  function assignSubstanceDoses(isMatch: ColumnPredicate): void {
    for (const column of listUnassigned().filter(isMatch)) {
      column.field = 'substanceDose';
    }
  }

  const hasKnownTitles = hasRequiredColumns();
  assignFirst('date', hasDates);
  if (findColumn(columns, 'substance') === undefined) {
    assignSubstanceDoses(hasSubstanceTitle);
  }
  assignFirst('substance', hasSubstances);
  assignFirst('time', hasTimes);
  assignFirst('dose', hasDoses);
  if (findColumn(columns, 'substance') !== undefined) {
    assignFirst('dose', hasTitleUnit);
  }
  assignFirst('unit', matchMostValues(findBaseUnit));
  assignFirst('route', matchMostValues(findRoute));
  if (hasKnownTitles) {
    return;
  }
  const [primaryColumn] = hasRequiredColumns() ? [] : listUnassigned();
  if (primaryColumn !== undefined && hasTitleUnit(primaryColumn)) {
    assignSubstanceDoses(hasTitleUnit);
  } else if (primaryColumn !== undefined) {
    primaryColumn.field = hasMoods(primaryColumn) ? 'mood' : 'substance';
  }
  if (findColumn(columns, 'substance') !== undefined) {
    assignFirst('dose', hasNumbers);
  }
  assignFirst('note', (column) => column === columns.at(-1) && !hasNumbers(column));
}

function toAssignedColumn({ title, values, field }: SampledColumn): AssignedColumn {
  return { title, sampleValues: values.slice(0, DISPLAYED_VALUE_COUNT), field };
}

/** Gives each column a field. The question is open unless the titles alone decide them. */
export function assignColumns(table: CsvTable, answers: ImportAnswers): ColumnAssignment {
  const columns = table.columns
    .map((column): SampledColumn => ({
      ...column,
      field: 'extra',
      titleParts: splitTitle(column.title),
      values: listFirstValues(table.rows, column.index),
    }))
    .filter((column) => !isRedundant(column, table));
  const hasDistinctTitles = assignByTitle(columns);
  unassignExperienceMoods(columns, table.rows);
  const titleFields = columns.map(({ field }) => field);
  assignByValues(columns);
  const isDeterminedByTitles =
    hasDistinctTitles &&
    hasRequiredFields(titleFields) &&
    columns.every(({ field }, index) => field === titleFields[index]);

  const answeredColumns = columns.map((column, index) => ({
    ...column,
    field: answers.columns?.[index] ?? column.field,
  }));
  return {
    columns: answeredColumns,
    question: {
      kind: 'columns',
      isOpen: !isDeterminedByTitles && answers.columns === undefined,
      columns: answeredColumns.map(toAssignedColumn),
    },
  };
}
