import { useMemo } from 'react';
import { useFormatter } from '../../state/StoreContext';
import { useJournalHistory } from '../../state/useJournalHistory';
import { getStreakText, type StreakText } from './streakText';
import { useRecentUse } from './useRecentUse';

export function useStreakText(): StreakText | null {
  const formatter = useFormatter();
  const history = useJournalHistory();
  const recentUse = useRecentUse('allButExcluded');
  return useMemo(
    () => getStreakText(history, recentUse, formatter),
    [history, recentUse, formatter],
  );
}
