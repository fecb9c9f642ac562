import { useMemo } from 'react';
import type { Goal } from '../../domain/schemas/goal';
import { useFormatter } from '../../state/StoreContext';
import { useFirstWeekday } from '../../state/useFirstWeekday';
import { useJournalHistory } from '../../state/useJournalHistory';
import { getGoalText, type GoalText } from './goalText';

export function useGoalText(goal: Goal): GoalText {
  const formatter = useFormatter();
  const history = useJournalHistory();
  const firstWeekday = useFirstWeekday();
  return useMemo(
    () => getGoalText(history, goal, firstWeekday, formatter),
    [history, goal, firstWeekday, formatter],
  );
}
