import { getJournalHistory, type JournalHistory } from '../domain/journal/history';
import { useStoreState } from './StoreContext';

/** The minute tick changes the result only when the day ends or an ingestion becomes past. */
export function useJournalHistory(): JournalHistory {
  return useStoreState(({ journal, nowMs, today }) => getJournalHistory(journal, nowMs, today));
}
