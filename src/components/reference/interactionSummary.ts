import type { InteractionListItem } from '../../domain/combinations/listInteractions';
import { SEVERITIES, type Severity } from '../../domain/combinations/rules';
import { getWellKnownRank } from '../../domain/substances/substance';
import { groupBy } from '../../lib/arrays/groupBy';
import { describeRisk, formatSources, SEVERITY_LABELS } from '../combinations/noticeText';

const MAX_ROW_COUNTS: Record<Severity, number> = { dangerous: 5, unsafe: 2, uncertain: 1 };
const MAX_NAME_COUNT = 3;

type RiskItems = readonly [InteractionListItem, ...InteractionListItem[]];

export interface InteractionRowText {
  severity: Severity;
  title: string;
  risk: string;
  sourceText: string;
}

function isInJournal([firstItem]: RiskItems): boolean {
  return firstItem.relevance === 'inJournal';
}

function getBestRank(items: RiskItems): number {
  return Math.min(...items.map(({ substance }) => getWellKnownRank(substance ?? undefined)));
}

/** Names only the most relevant of `items`, which come first. */
function createRow(items: RiskItems): InteractionRowText {
  const { relevance, interaction } = items[0];
  const relevantItems = items.filter((item) => item.relevance === relevance);
  const namedItems = relevantItems.slice(0, MAX_NAME_COUNT);
  const names = namedItems.map(({ name }) => name).join(', ');
  const overflowText = relevantItems.length > MAX_NAME_COUNT ? ' and more' : '';
  const journalText = isInJournal(items) ? ', in your journal' : '';
  return {
    severity: interaction.severity,
    title: `${SEVERITY_LABELS[interaction.severity]}: ${names}${overflowText}${journalText}`,
    risk: describeRisk(interaction),
    sourceText: formatSources(namedItems.map((item) => item.interaction.source)),
  };
}

export function countRisks(items: readonly InteractionListItem[]): number {
  return new Set(
    items.map(({ interaction }) => `${interaction.severity} ${describeRisk(interaction)}`),
  ).size;
}

/** Returns the risks with the user's own substances, and a few with the best-known ones. */
export function summarizeInteractions(items: readonly InteractionListItem[]): InteractionRowText[] {
  return SEVERITIES.flatMap((severity) => {
    const itemsByRisk = groupBy(
      items.filter(({ interaction }) => interaction.severity === severity),
      ({ interaction }) => describeRisk(interaction),
    );
    const risks = [...itemsByRisk.values()];
    const bestKnownRisks = risks
      .filter((risk) => !isInJournal(risk))
      .sort((first, second) => getBestRank(first) - getBestRank(second))
      .slice(0, MAX_ROW_COUNTS[severity]);
    return risks
      .filter((risk) => isInJournal(risk) || bestKnownRisks.includes(risk))
      .map(createRow);
  });
}
