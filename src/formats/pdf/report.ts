// The content of a printed report, with all of its wording. It says nothing about positions.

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
  markerDates: readonly LocalDate[];
}

export interface LineChart {
  kind: 'line';
  min: { value: number; label: string };
  max: { value: number; label: string };
  /** The line has a gap where a value is null. */
  points: readonly (DateRange & { value: number | null })[];
  /** The single days behind `points`. */
  samples: readonly { date: LocalDate; level: number }[];
  markerDates: readonly LocalDate[];
}

export type Chart = BarChart | LineChart;

/** The marks that a chart's key explains. */
export type ChartMark = 'entry' | 'incomplete' | 'unknown' | 'limit' | 'marker' | 'sample';

export interface TimeAxis {
  range: DateRange;
  ticks: readonly { date: LocalDate; label: string }[];
}

export interface Row {
  cells: readonly Cell[];
  /** Takes the width that the columns leave. */
  chart?: Chart;
}

export interface Table {
  /** The title of the first column is that of the table. */
  columns: readonly { title: string; widthFraction: number }[];
  /** Present if the rows have charts. */
  chartTitle?: string;
  rows: readonly Row[];
  footnote: string;
}

export interface Report {
  paperSize: PaperSize;
  title: string;
  subtitle: string;
  /** The label of a line that is filled in by hand. */
  blankFieldLabel: string;
  introduction: string;
  keyFigures: readonly Cell[];
  /** All charts share it. */
  timeAxis: TimeAxis;
  tables: readonly Table[];
  markLabels: Record<ChartMark, string>;
  footer: string;
}
