import { useMemo } from 'react';
import { findLastUseTime } from '../../domain/journal/history';
import {
  createFilterPredicate,
  type SubstanceFilter,
} from '../../domain/statistics/substanceFilter';
import { describeRecentUse } from '../../locale/streakLabels';
import { useStoreState } from '../../state/StoreContext';
import { useJournalHistory } from '../../state/useJournalHistory';

/** Returns `describeRecentUse` for the last use. Once it is null, the minute tick renders nothing. */
export function useRecentUse(filter: SubstanceFilter): string | null {
  const history = useJournalHistory();
  const lastUseTime = useMemo(
    () => findLastUseTime(history, createFilterPredicate(filter, history.settings.streakExcluded)),
    [history, filter],
  );
  return useStoreState(({ nowMs, formatter }) => describeRecentUse(lastUseTime, nowMs, formatter));
}
