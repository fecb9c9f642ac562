import { useMemo } from 'react';
import { createHistory, type JournalHistory } from '../domain/journal/history';
import { countUpcomingIngestions } from '../domain/journal/sortedRecords';
import { useStoreState } from './StoreContext';

/** The minute tick changes the result only when the day ends or an ingestion becomes past. */
export function useJournalHistory(): JournalHistory {
  const journal = useStoreState((state) => state.journal);
  const today = useStoreState((state) => state.today);
  const upcomingCount = useStoreState(({ journal: { ingestions }, nowMs }) =>
    countUpcomingIngestions(ingestions, nowMs),
  );
  return useMemo(
    () => createHistory(journal, upcomingCount, today),
    [journal, upcomingCount, today],
  );
}
