import { isSerious } from '../../domain/combinations/interactions';
import type { InteractionListItem } from '../../domain/combinations/listInteractions';
import { SEVERITIES, type Severity } from '../../domain/combinations/rules';
import { getWellKnownRank, RARE_RANK } from '../../domain/substances/substance';
import {
  describeRisk,
  formatSources,
  groupByRisk,
  SEVERITY_LABELS,
} from '../combinations/noticeText';

const MAX_ROW_COUNTS: Record<Severity, number> = { dangerous: 5, unsafe: 2, uncertain: 1 };
const MAX_NAME_COUNT = 3;

/** The items that share a severity and a risk, the most relevant first. */
type RiskItems = readonly [InteractionListItem, ...InteractionListItem[]];

export interface InteractionRowText {
  severity: Severity;
  title: string;
  risk: string;
  sourceText: string;
}

function isInJournal({ relevance }: InteractionListItem): boolean {
  return relevance === 'inJournal';
}

function getRank({ substance }: InteractionListItem): number {
  return getWellKnownRank(substance ?? undefined);
}

function getBestRank(items: RiskItems): number {
  return Math.min(...items.map(getRank));
}

/** True for a group, a well-known substance or one of the user's own. */
function isFamiliar(item: InteractionListItem): boolean {
  return isInJournal(item) || item.substance === null || getRank(item) !== RARE_RANK;
}

function createRow(items: RiskItems): InteractionRowText {
  const { interaction, relevance } = items[0];
  // A substance in the journal must not hide a group with the same serious risk.
  const rowItems = items.filter(
    (item) =>
      item.relevance === relevance || (item.relevance === 'named' && isSerious(interaction)),
  );
  const familiarItems = rowItems.filter(isFamiliar);
  const visibleItems = (familiarItems.length > 0 ? familiarItems : rowItems).slice(
    0,
    MAX_NAME_COUNT,
  );
  const lastJournalItem = visibleItems.findLast(isInJournal);
  const names = visibleItems.map((item) =>
    item === lastJournalItem ? `${item.name} (in your journal)` : item.name,
  );
  const overflowText = rowItems.length > visibleItems.length ? ' and more' : '';
  return {
    severity: interaction.severity,
    title: `${SEVERITY_LABELS[interaction.severity]}: ${names.join(', ')}${overflowText}`,
    risk: describeRisk(interaction),
    sourceText: formatSources(visibleItems.map((item) => item.interaction.source)),
  };
}

/** Returns a row for each risk with the user's own substances, and a few with the best-known ones. */
export function summarizeInteractions(items: readonly InteractionListItem[]): {
  rows: InteractionRowText[];
  omittedRiskCount: number;
} {
  const risks = groupByRisk(items);
  const bestKnownRisks = SEVERITIES.flatMap((severity) =>
    risks
      .filter(([item]) => item.interaction.severity === severity && !isInJournal(item))
      .sort((first, second) => getBestRank(first) - getBestRank(second))
      .slice(0, MAX_ROW_COUNTS[severity]),
  );
  const rows = risks
    .filter((risk) => isInJournal(risk[0]) || bestKnownRisks.includes(risk))
    .map(createRow);
  return { rows, omittedRiskCount: risks.length - rows.length };
}
