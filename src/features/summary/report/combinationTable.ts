import {
  formatPairNames,
  INCOMPLETE_LIST_MESSAGE,
  listBannerTexts,
  SEVERITY_LABELS,
} from '../../../components/combinations/noticeText';
import type { Interaction } from '../../../domain/combinations/interactions';
import type { Row, Table } from '../../../formats/pdf/report';
import { groupBy } from '../../../lib/arrays/groupBy';
import { foldLetters } from '../../../lib/text/foldText';
import { joinPhrases } from '../../../lib/text/transformText';
import type { Formatter } from '../../../locale/formatter';
import type { Combination } from '../model/combinations';
import { getNames, type Summary } from '../model/summary';
import { COLUMN_FRACTIONS, createCell, formatSummaryDate } from './cells';

const MAX_LISTED_DATE_COUNT = 2;
const SEVERITY_COLUMN_FRACTION = 0.11;
/** The number of substances and detailed pairs that fit on two pages together. */
const MAX_ROW_COUNT = 20;
const MIN_DETAILED_PAIR_COUNT = 4;

export function formatCombinationNames(
  { substanceKeys: [firstKey, secondKey] }: Combination,
  summary: Summary,
): string {
  return formatPairNames([getNames(summary, firstKey).name, getNames(summary, secondKey).name]);
}

function containsWords(text: string, words: string): boolean {
  const padWords = (value: string): string =>
    ` ${foldLetters(value).replace(/[\s\p{P}]+/gu, ' ')} `;
  return padWords(text).includes(padWords(words));
}

/** A risk can name an ingredient or a related substance, which the user may log and not have chosen. */
function removeOmittedNames(interaction: Interaction, { omittedNames }: Summary): Interaction {
  const { sharedIngredientNames, risk, conditions } = interaction;
  const hasNoOmittedName = (text: string): boolean =>
    !omittedNames.some((name) => containsWords(text, name));
  return {
    ...interaction,
    sharedIngredientNames: sharedIngredientNames.filter(hasNoOmittedName),
    risk: hasNoOmittedName(risk) ? risk : 'They can interact seriously.',
    conditions: conditions.filter(hasNoOmittedName),
  };
}

function describeDates({ dates }: Combination, summary: Summary, formatter: Formatter): string {
  const dateTexts = dates
    .slice(-MAX_LISTED_DATE_COUNT)
    .map((date) => formatSummaryDate(date, summary, formatter));
  return dates.length <= MAX_LISTED_DATE_COUNT
    ? joinPhrases(dateTexts)
    : `${formatter.formatCount(dates.length, 'day')}, last ${dateTexts.at(-1)}`;
}

/** As in the app's banners, pairs with the same severity and risk share a row. */
function listRows(
  combinations: readonly Combination[],
  summary: Summary,
  formatter: Formatter,
): Row[] {
  const notices = combinations.map((combination) => ({
    combination,
    interaction: removeOmittedNames(combination.interaction, summary),
    washouts: [],
  }));
  const banners = listBannerTexts(
    notices,
    ({ combination }) =>
      `${formatCombinationNames(combination, summary)}: ${describeDates(combination, summary, formatter)}`,
  );
  return banners.map(({ severity, titles, message, sourceText }) => [
    createCell('strong', SEVERITY_LABELS[severity]),
    createCell('body', titles.join('\n')),
    createCell('body', message, sourceText),
  ]);
}

function createDetailedTable(
  combinations: readonly Combination[],
  summary: Summary,
  formatter: Formatter,
): Table {
  return {
    columns: [
      { title: 'Serious combinations', widthFraction: SEVERITY_COLUMN_FRACTION },
      { title: '', widthFraction: 1 - SEVERITY_COLUMN_FRACTION - COLUMN_FRACTIONS.chart },
      { title: 'Risk', widthFraction: COLUMN_FRACTIONS.chart },
    ],
    rows: listRows(combinations, summary, formatter),
    footnote: `A day counts if one was taken while the other could still act, even from an earlier day. ${INCOMPLETE_LIST_MESSAGE}`,
  };
}

/** Has one paragraph for each severity, without the risks. */
function createCompactTable(
  combinations: readonly Combination[],
  summary: Summary,
  { formatCount }: Formatter,
): Table {
  const describePair = (pair: Combination): string =>
    `${formatCombinationNames(pair, summary)} (${formatCount(pair.dates.length, 'day')})`;
  const groups = groupBy(combinations, ({ interaction }) => interaction.severity);
  return {
    columns: [
      { title: 'Other serious combinations', widthFraction: SEVERITY_COLUMN_FRACTION },
      { title: '', widthFraction: 1 - SEVERITY_COLUMN_FRACTION },
    ],
    rows: [...groups].map(([severity, pairs]) => [
      createCell('strong', SEVERITY_LABELS[severity]),
      createCell('detail', pairs.map(describePair).join(' · ')),
    ]),
  };
}

/** The first table explains the most severe and frequent pairs. The second lists all others. */
export function createCombinationTables(summary: Summary, formatter: Formatter): Table[] {
  const { combinations, substances } = summary;
  const detailedCount = Math.max(MAX_ROW_COUNT - substances.length, MIN_DETAILED_PAIR_COUNT);
  return [
    createDetailedTable(combinations.slice(0, detailedCount), summary, formatter),
    createCompactTable(combinations.slice(detailedCount), summary, formatter),
  ];
}
