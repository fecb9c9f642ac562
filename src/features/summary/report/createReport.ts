import { createTimeSeries } from '../../../domain/statistics/buckets';
import { countDaysInRange } from '../../../domain/time/dateRange';
import type { Cell, Report, Row, Table, TimeAxis } from '../../../formats/pdf/report';
import type { Formatter } from '../../../locale/formatter';
import { formatEntryTime } from '../../../locale/timeLabels';
import type { SummaryNote } from '../model/notes';
import { findUnprintableText, respellSummary, type Spellings } from '../model/spelling';
import { joinNames, type Summary } from '../model/summary';
import { COLUMN_FRACTIONS, createCell, formatSummaryDate, joinSentences } from './cells';
import { createCombinationTables } from './combinationTable';
import { createGoalTable } from './goalTable';
import { listKeyFigures } from './keyFigures';
import { createMoodTable } from './moodTable';
import { createSubstanceTables } from './substanceTables';

/** All other regions use A4. */
const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const TICK_RULES = [
  { maxDayCount: 14, interval: 'day', style: 'monthDay' },
  { maxDayCount: 56, interval: 'week', style: 'monthDay' },
  { maxDayCount: 400, interval: 'month', style: 'month' },
  { maxDayCount: 730, interval: 'month', style: 'monthYear' },
] as const;
const YEAR_TICK_RULE = { interval: 'year', style: 'year' } as const;

const NO_SUBSTANCE_TABLE: Table = {
  columns: [{ title: 'Substances', widthFraction: 1 }],
  rows: [[createCell('body', 'No entries in these dates for the chosen substances.')]],
};

function createTimeAxis({ range, firstWeekday, today }: Summary, formatter: Formatter): TimeAxis {
  const { interval, style } =
    TICK_RULES.find(({ maxDayCount }) => countDaysInRange(range) <= maxDayCount) ?? YEAR_TICK_RULE;
  const { buckets } = createTimeSeries(
    { range, interval, firstWeekday },
    { knownRanges: [], today },
    ({ startDate }) => ({ date: startDate, label: formatter.formatDate(startDate, style) }),
  );
  return { range, ticks: buckets.map(({ value }) => value) };
}

function createNoteRow(
  { date, time, substanceKeys, title, text }: SummaryNote,
  summary: Summary,
  formatter: Formatter,
): Row {
  const dateText = formatSummaryDate(date, summary, formatter);
  const paragraphs: Cell = [
    { text: title, style: 'strong' },
    { text, style: 'body' },
  ];
  return [
    time === null
      ? createCell('body', dateText, 'Mood entry')
      : createCell(
          'body',
          `${dateText}, ${formatEntryTime(time, formatter)}`,
          joinNames(summary, substanceKeys),
        ),
    paragraphs.filter((paragraph) => paragraph.text !== ''),
  ];
}

function createNoteTable(summary: Summary, formatter: Formatter): Table {
  return {
    columns: [
      { title: 'Titles and notes', widthFraction: COLUMN_FRACTIONS.name },
      { title: 'As written', widthFraction: 1 - COLUMN_FRACTIONS.name },
    ],
    rows: summary.notes.map((note) => createNoteRow(note, summary, formatter)),
  };
}

function hasPlaceholders(summary: Summary, spellings: Spellings): boolean {
  const unprintableText = findUnprintableText(summary);
  return (
    unprintableText !== null &&
    (unprintableText.noteCount > 0 ||
      unprintableText.terms.some(({ text }) => !spellings.has(text)))
  );
}

/** Puts `originalSummary` into words. */
export function createReport(
  originalSummary: Summary,
  spellings: Spellings,
  formatter: Formatter,
): Report {
  const summary = respellSummary(originalSummary, spellings);
  const { range, today, substances } = summary;
  const [startText, endText, todayText] = [range.startDate, range.endDate, today].map((date) =>
    formatter.formatDate(date, 'monthDayYear'),
  );
  return {
    paperSize: LETTER_COUNTRY_CODES.includes(formatter.countryCode) ? 'Letter' : 'A4',
    title: 'Journal summary',
    subtitle: `${startText} – ${endText} · ${formatter.formatCount(countDaysInRange(range), 'day')}`,
    introduction: joinSentences(
      'Self-reported in a personal journal, and not verified. It covers the dates and substances that its author chose.',
      'A day without an entry is not proof of anything: neither of abstinence nor of a missed dose.',
      hasPlaceholders(originalSummary, spellings) &&
        'Square brackets stand in for text that this file’s font cannot print.',
    ),
    keyFigures: listKeyFigures(summary, formatter),
    timeAxis: createTimeAxis(summary, formatter),
    tables: [
      ...(substances.length === 0
        ? [NO_SUBSTANCE_TABLE]
        : createSubstanceTables(summary, formatter)),
      createMoodTable(summary, formatter),
      ...createCombinationTables(summary, formatter),
      createGoalTable(summary, formatter),
      createNoteTable(summary, formatter),
    ].filter(({ rows }) => rows.length > 0),
    footer: `Self-reported journal summary · ${startText} – ${endText} · Created ${todayText}`,
  };
}
