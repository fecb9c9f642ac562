import { useMemo } from 'react';
import { findLastUseTime } from '../../domain/journal/history';
import { createStreakPredicate } from '../../domain/streak/soberStreak';
import { describeRecentUse } from '../../locale/streakLabels';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { useJournalHistory } from '../../state/useJournalHistory';
import { getStreakText, type StreakText } from './streakText';

export function useStreakText(): StreakText | null {
  const formatter = useFormatter();
  const history = useJournalHistory();
  const lastUseTime = useMemo(
    () => findLastUseTime(history, createStreakPredicate(history.settings.streakExcluded)),
    [history],
  );
  const recentUse = useStoreState(({ nowMs }) => describeRecentUse(lastUseTime, nowMs, formatter));
  return useMemo(
    () => getStreakText(history, recentUse, formatter),
    [history, recentUse, formatter],
  );
}
