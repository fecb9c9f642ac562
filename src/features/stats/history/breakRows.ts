import { listCurrentGoals } from '../../../domain/goals/goals';
import type { JournalHistory } from '../../../domain/journal/history';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { getBreakSummary } from '../../../domain/streak/breaks';
import { MIN_STREAK_DAY_COUNT } from '../../../domain/streak/streak';
import { isMedication } from '../../../domain/substances/usageType';
import { formatDateRange } from '../../../locale/dateLabels';
import type { Formatter } from '../../../locale/formatter';
import { describeStreakStart } from '../../../locale/streakLabels';
import type { RowContentProps } from '../../../ui/lists/ListRow';

/**
 * Returns the current and the longest break, each if there is one. A goal to stop has its own
 * counter, and a medication's missed days are no break.
 */
export function listBreakRows(
  history: JournalHistory,
  substanceKey: SubstanceKey,
  formatter: Formatter,
): RowContentProps[] {
  const { today } = history;
  const [goal] = listCurrentGoals(history, substanceKey, today);
  const summary = getBreakSummary(history, substanceKey);
  if (summary === null || goal?.kind === 'stop' || isMedication(history, substanceKey)) {
    return [];
  }
  const { current, longest } = summary;
  const rows: RowContentProps[] = [];
  if (current.dayCount >= MIN_STREAK_DAY_COUNT) {
    rows.push({
      label: 'Current break',
      value: formatter.formatCount(current.dayCount, 'day'),
      description: describeStreakStart(current, today, formatter),
    });
  }
  if (longest !== null && longest !== current) {
    rows.push({
      label: 'Longest break',
      value: formatter.formatCount(longest.dayCount, 'day'),
      description: formatDateRange(longest, today, formatter),
    });
  }
  return rows;
}
