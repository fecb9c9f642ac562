// The content of a printed report, without its layout.

import type { DateRange } from '../../domain/time/dateRange';
import type { LocalDate } from '../../domain/time/localDate';

export type PaperSize = 'A4' | 'Letter';
export type TextStyle = 'title' | 'figure' | 'heading' | 'strong' | 'body' | 'detail' | 'label';

export interface Paragraph {
  text: string;
  style: TextStyle;
}

export type Cell = readonly Paragraph[];

export interface Bar extends DateRange {
  value: number;
  label: string;
  /** The whole interval can have a higher value. */
  isIncomplete: boolean;
}

export interface BarChart {
  kind: 'bars';
  unit: string;
  bars: readonly Bar[];
  limits: readonly (DateRange & { value: number })[];
  /** Marked below the baseline. */
  entryRanges: readonly DateRange[];
  unknownRanges: readonly DateRange[];
  doseChangeDates: readonly LocalDate[];
}

export interface LineChart {
  kind: 'line';
  min: { value: number; label: string };
  max: { value: number; label: string };
  /** The line has a gap where a value is null. */
  points: readonly (DateRange & { value: number | null })[];
  /** The single days behind `points`. */
  samples: readonly { date: LocalDate; level: number }[];
  doseChangeDates: readonly LocalDate[];
}

export type Chart = BarChart | LineChart;

export interface TimeAxis {
  range: DateRange;
  ticks: readonly { date: LocalDate; label: string }[];
}

export type Row = readonly (Cell | Chart)[];

export interface Column {
  title: string;
  widthFraction: number;
  /** True for a column of charts. */
  hasTimeAxis?: boolean;
}

export interface Table {
  /** The title of the first column is that of the table. */
  columns: readonly Column[];
  rows: readonly Row[];
  footnote?: string;
}

export interface Report {
  paperSize: PaperSize;
  title: string;
  subtitle: string;
  introduction: string;
  keyFigures: readonly Cell[];
  /** All charts share it. */
  timeAxis: TimeAxis;
  tables: readonly Table[];
  footer: string;
}
