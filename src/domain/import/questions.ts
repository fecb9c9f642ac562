// Parsing and planning take the user's answers, and return a question for each choice that the user
// can make. After an answer, the file is parsed and planned again.

import type { Difference, DifferenceAnswers, DifferenceKind } from '../merge/differences';
import type { Unit } from '../schemas/dose';
import type { Ingestion } from '../schemas/ingestion';
import type { MoodLevel } from '../schemas/moodEntry';
import type { SubstanceKey } from '../schemas/substanceRef';
import type { SubstanceCatalog } from '../substances/catalog';
import { getSubstanceKey, type Substance } from '../substances/substance';
import type { DateRange } from '../time/dateRange';
import type { LocalDate } from '../time/localDate';

export const COLUMN_FIELDS = [
  'date',
  'time',
  'dayPeriod',
  'timeZone',
  'substance',
  'dose',
  // The doses of the substance that the column's title names.
  'substanceDose',
  'unit',
  'route',
  'estimate',
  'customUnit',
  'customUnitCount',
  'customUnitAmount',
  'mood',
  'sleep',
  'craving',
  'tags',
  'title',
  'experienceNotes',
  'experienceId',
  'note',
  // Added to the note, after the column's title.
  'extra',
  'ignored',
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

export const DATE_FIELD_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateFieldOrder = (typeof DATE_FIELD_ORDERS)[number];

export type DecimalSeparator = '.' | ',';

/** The key of each answer is the `kind` of its question. */
export interface ImportAnswers extends DifferenceAnswers {
  /** One field for each of the question's columns. */
  columns?: readonly ColumnField[];
  splitDose?: 'oneCell' | 'twoCells';
  dateOrder?: DateFieldOrder;
  /** The year of the oldest row, where no date has one. */
  firstYear?: number;
  decimalSeparator?: DecimalSeparator;
  /** By substance name. Null makes the doses unknown. */
  doseUnits?: ReadonlyMap<string, Unit | null>;
  /** The numbers of the rows that the user has agreed to skip. */
  unreadableRows?: readonly number[];
  /** By substance name. Null creates a custom substance. */
  substances?: ReadonlyMap<string, SubstanceKey | null>;
  /** By label. Null skips the dates that have it. */
  moodLevels?: ReadonlyMap<string, MoodLevel | null>;
}

export interface AssignedColumn {
  title: string;
  sampleValues: string[];
  field: ColumnField;
}

/** One way to read an ambiguous example, and the answer that selects it. */
interface Reading<Answer, Value> {
  answer: Answer;
  value: Value;
}

/** The doses of one substance that are numbers without a unit. */
export interface UnitlessDoses {
  substanceName: string;
  sampleValues: string[];
  unit: Unit | null;
}

export interface UnreadableRow {
  rowNumber: number;
  /** The row's cells, shortened. */
  text: string;
  problem: string;
}

export interface NameMatch {
  /** As the file first writes it. */
  name: string;
  ingestionCount: number;
  sampleDose: Pick<Ingestion, 'dose' | 'unit' | 'doseBasis' | 'customUnit' | 'isEstimate'>;
  /** Null if the name becomes a custom substance. */
  substance: Substance | null;
  /** The substances that the name can mean, if it is not certain to mean one of them. */
  candidates: Substance[];
  /** The substance that already has the name, so that no custom substance can get it. */
  exactMatch: Substance | null;
}

/** A mood label whose level the file does not state. */
interface MoodLabel {
  label: string;
  entryCount: number;
  level: MoodLevel | null;
}

interface DifferenceList {
  planKind: 'import' | 'restore';
  /** Names the substances of `differences`. */
  catalog: SubstanceCatalog;
  differences: readonly Difference[];
}

/** Each holds the answer in effect: the user's, else the most likely one, else null. */
interface QuestionDetails extends Record<DifferenceKind, DifferenceList> {
  columns: { columns: AssignedColumn[] };
  splitDose: {
    example: { doseText: string; nextTitle: string; nextText: string; rowText: string };
    answer: NonNullable<ImportAnswers['splitDose']> | null;
  };
  dateOrder: {
    example: { text: string; rowText: string };
    /** False if the year of `readings` is a placeholder. */
    hasYear: boolean;
    readings: Reading<DateFieldOrder, LocalDate>[];
    answer: DateFieldOrder | null;
  };
  firstYear: {
    example: { rowText: string };
    readings: Reading<number, DateRange>[];
    answer: number | null;
  };
  decimalSeparator: {
    example: { text: string; rowText: string };
    readings: Reading<DecimalSeparator, number>[];
    answer: DecimalSeparator | null;
  };
  doseUnits: { substances: UnitlessDoses[] };
  unreadableRows: { rows: UnreadableRow[] };
  substances: { matches: NameMatch[] };
  /** Numbers in ascending order, then words, the most frequent first. */
  moodLevels: { labels: MoodLabel[] };
}

export type QuestionKind = keyof ImportAnswers;

/** An open question is asked before the preview. Any other can be changed from the preview. */
export type ImportQuestion<Kind extends QuestionKind = QuestionKind> = {
  [Key in Kind]: { kind: Key; isOpen: boolean } & QuestionDetails[Key];
}[Kind];

export type DifferenceQuestion = ImportQuestion<DifferenceKind>;

export function isDifferenceQuestion(question: ImportQuestion): question is DifferenceQuestion {
  return 'differences' in question;
}

/** Returns the answer that `question` holds. Giving it closes the question. */
export function toAnswers(question: ImportQuestion): ImportAnswers {
  switch (question.kind) {
    case 'columns':
      return { columns: question.columns.map(({ field }) => field) };
    case 'splitDose':
    case 'dateOrder':
    case 'firstYear':
    case 'decimalSeparator':
      return question.answer === null ? {} : { [question.kind]: question.answer };
    case 'doseUnits':
      return {
        doseUnits: new Map(question.substances.map((item) => [item.substanceName, item.unit])),
      };
    case 'unreadableRows':
      return { unreadableRows: question.rows.map(({ rowNumber }) => rowNumber) };
    case 'substances':
      return {
        substances: new Map(
          question.matches.map(({ name, substance }) => [
            name,
            substance && getSubstanceKey(substance),
          ]),
        ),
      };
    case 'moodLevels':
      return { moodLevels: new Map(question.labels.map(({ label, level }) => [label, level])) };
    case 'conflicts':
    case 'removals':
    case 'changes':
    case 'deletions':
      return {
        [question.kind]: new Map(question.differences.map(({ id, choice }) => [id, choice])),
      };
  }
}

/** Any other field belongs to at most one column. */
export function isRepeatableField(field: ColumnField): boolean {
  return field === 'substanceDose' || field === 'extra' || field === 'ignored';
}

export function hasRequiredFields(fields: readonly ColumnField[]): boolean {
  const isSubject = (field: ColumnField): boolean =>
    field === 'substance' || field === 'substanceDose' || field === 'mood';
  return fields.includes('date') && fields.some(isSubject);
}
