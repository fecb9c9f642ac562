import { useMemo } from 'react';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { useJournalHistory } from '../../state/useJournalHistory';
import { getStreakText, type StreakText } from './streakText';

export function useStreakText(): StreakText | null {
  const formatter = useFormatter();
  const history = useJournalHistory();
  const nowMs = useStoreState((state) => state.nowMs);
  return useMemo(() => getStreakText(history, nowMs, formatter), [history, nowMs, formatter]);
}
