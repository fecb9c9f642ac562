import { getLastChangeMs } from '../domain/statistics/lastChange';
import { useStoreState } from './StoreContext';

/** Replaces `nowMs` for streaks and statistics, which the minute tick must not compute again. */
export function useLastChangeMs(): number {
  return useStoreState(({ journal, nowMs }) => getLastChangeMs(journal, nowMs));
}
