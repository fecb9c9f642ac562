import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useAsyncAction } from '../../components/actions/useAsyncAction';
import { useRequestChoice } from '../../components/actions/useRequestChoice';
import { useUndoToast } from '../../components/actions/useUndoToast';
import type { GapStatus } from '../../domain/schemas/settings';
import { countDaysInRange, type DateRange } from '../../domain/time/dateRange';
import { formatDateRange } from '../../locale/dateLabels';
import { GAP_QUESTION, GAP_STATUS_MESSAGES } from '../../locale/streakLabels';
import { useStore } from '../../state/StoreContext';
import { setGapStatus } from '../../state/streakActions';
import { Footnote } from '../../ui/Section';
import { SummaryCard } from '../../ui/SummaryCard';

const OPTION_LABELS: Record<GapStatus, string> = {
  notLogged: 'Mark as not logged',
  sober: 'Count as sober',
};

/** Returns a handler that offers `statuses` for the days of `range`, and stores the answer. */
export function useAskGapStatus(): (range: DateRange, statuses: readonly GapStatus[]) => void {
  const store = useStore();
  const requestChoice = useRequestChoice();
  const showUndoToast = useUndoToast();
  const [askGapStatus] = useAsyncAction(
    async (range: DateRange, statuses: readonly GapStatus[]) => {
      const { today, formatter } = store.getState();
      const status = await requestChoice({
        title: GAP_QUESTION,
        content: (
          <>
            <SummaryCard
              icon={CalendarOff}
              title={formatDateRange(range, today, formatter)}
              subtitle={formatter.formatCount(countDaysInRange(range), 'day')}
            />
            <Footnote>
              Days marked as not logged are unknown in streaks, goals and statistics. You can change
              this at any time.
            </Footnote>
          </>
        ),
        options: statuses.map((value) => ({
          value,
          label: OPTION_LABELS[value],
          variant: 'secondary',
        })),
      });
      if (status !== null) {
        showUndoToast(GAP_STATUS_MESSAGES[status], await setGapStatus(store, range, status));
      }
    },
  );
  return askGapStatus;
}
