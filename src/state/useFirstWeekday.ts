import { getFirstWeekday } from '../domain/time/firstWeekday';
import { useStoreState } from './StoreContext';

/** Returns the weekday on which the user's week starts, from 0 (Sunday) to 6 (Saturday). */
export function useFirstWeekday(): number {
  return useStoreState(({ journal, locale }) =>
    getFirstWeekday(journal.settings.weekStart, locale.countryCode),
  );
}
