import { getJournalHistory, type JournalHistory } from '../domain/journal/history';
import { useStoreState } from './StoreContext';
import type { StoreState } from './storeState';

export function selectHistory({ journal, nowMs, today }: StoreState): JournalHistory {
  return getJournalHistory(journal, nowMs, today);
}

/** The minute tick changes the result only when the day ends or an ingestion becomes past. */
export function useJournalHistory(): JournalHistory {
  return useStoreState(selectHistory);
}
