import type { InteractionListItem } from '../../domain/combinations/listInteractions';
import { SEVERITIES, type Severity } from '../../domain/combinations/rules';
import { groupBy } from '../../lib/arrays/groupBy';
import { describeRisk, SEVERITY_LABELS } from '../combinations/noticeText';

const MAX_ROW_COUNTS: Record<Severity, number> = { dangerous: 3, unsafe: 2, uncertain: 1 };
const MAX_NAME_COUNT = 3;

interface InteractionSummaryRow {
  severity: Severity;
  title: string;
  risk: string;
}

/** Names the members of groups only if `items` hold nothing more relevant. */
function formatNames(items: readonly InteractionListItem[]): string {
  const relevantItems = items.filter(({ relevance }) => relevance !== 'member');
  const names = (relevantItems.length > 0 ? relevantItems : items).map(({ name, relevance }) =>
    relevance === 'inJournal' ? `${name} (in your journal)` : name,
  );
  const nameList = names.slice(0, MAX_NAME_COUNT).join(', ');
  return names.length > MAX_NAME_COUNT ? `${nameList} and more` : nameList;
}

/** Returns one row for each of the first risks of each severity. */
export function summarizeInteractions(
  items: readonly InteractionListItem[],
): InteractionSummaryRow[] {
  return SEVERITIES.flatMap((severity) => {
    const itemsByRisk = groupBy(
      items.filter(({ interaction }) => interaction.severity === severity),
      ({ interaction }) => describeRisk(interaction),
    );
    return [...itemsByRisk].slice(0, MAX_ROW_COUNTS[severity]).map(([risk, riskItems]) => ({
      severity,
      risk,
      title: `${SEVERITY_LABELS[severity]}: ${formatNames(riskItems)}`,
    }));
  });
}
