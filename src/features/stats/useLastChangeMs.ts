import { getLastChangeMs } from '../../domain/statistics/lastChange';
import { useStoreState } from '../../state/StoreContext';

/** Replaces `nowMs` for statistics, so that the minute tick does not compute them again. */
export function useLastChangeMs(): number {
  return useStoreState(({ journal, nowMs }) => getLastChangeMs(journal, nowMs));
}
