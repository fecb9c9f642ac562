import { useMemo } from 'react';
import type { Goal } from '../../domain/schemas/goal';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { useFirstWeekday } from '../../state/useFirstWeekday';
import { useJournalHistory } from '../../state/useJournalHistory';
import { countHoursSinceUse, getGoalText, type GoalText } from './goalText';

export function useGoalText(goal: Goal): GoalText {
  const formatter = useFormatter();
  const history = useJournalHistory();
  const firstWeekday = useFirstWeekday();
  const hoursSinceUse = useStoreState(({ journal, nowMs }) =>
    countHoursSinceUse(journal, goal, nowMs),
  );
  return useMemo(
    () => getGoalText(history, goal, firstWeekday, formatter, hoursSinceUse),
    [history, goal, firstWeekday, formatter, hoursSinceUse],
  );
}
