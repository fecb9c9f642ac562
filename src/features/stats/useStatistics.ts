import { useMemo } from 'react';
import type { Period } from '../../domain/statistics/period';
import { getStatistics, type Statistics } from '../../domain/statistics/statistics';
import { useFormatter } from '../../state/StoreContext';
import { useFirstWeekday } from '../../state/useFirstWeekday';
import { useJournalHistory } from '../../state/useJournalHistory';

/** Returns the figures of `period` under the stored filter. */
export function useStatistics(period: Period): Statistics {
  const { countryCode } = useFormatter();
  const firstWeekday = useFirstWeekday();
  const history = useJournalHistory();
  const filter = history.settings.substanceFilter;
  return useMemo(
    () => getStatistics(history, { period, filter, firstWeekday, countryCode }),
    [history, period, filter, firstWeekday, countryCode],
  );
}
