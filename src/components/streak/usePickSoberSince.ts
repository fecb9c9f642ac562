import { createStreakPredicate } from '../../domain/streak/soberStreak';
import { useServices } from '../../services/ServicesContext';
import { useStore } from '../../state/StoreContext';
import { setSoberSince } from '../../state/streakActions';
import { useAsyncAction } from '../actions/useAsyncAction';
import { useUndoToast } from '../actions/useUndoToast';
import { useRequestLapse } from './useRequestLapse';

/** Returns a handler that asks for the "sober since" date and stores it. */
export function usePickSoberSince(): () => void {
  const store = useStore();
  const { datePicker } = useServices();
  const requestLapse = useRequestLapse();
  const showUndoToast = useUndoToast();
  const [pickSoberSince] = useAsyncAction(async () => {
    const { today, journal } = store.getState();
    const { soberSince, streakExcluded } = journal.settings;
    const date = await datePicker.pickDate({
      initialDate: soberSince ?? today,
      maximumDate: today,
    });
    if (date === null || date === soberSince) {
      return;
    }
    const answer = await requestLapse(soberSince, date, createStreakPredicate(streakExcluded));
    if (answer !== null) {
      showUndoToast('Start date saved', await setSoberSince(store, date, answer.lapseDate));
    }
  });
  return pickSoberSince;
}
