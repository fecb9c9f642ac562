import { useServices } from '../../services/ServicesContext';
import { updateSettings } from '../../state/settingsActions';
import { useStore } from '../../state/StoreContext';
import { useAsyncAction } from './useAsyncAction';

/** Returns a handler that asks for the "sober since" date and stores it. */
export function usePickSoberSince(): () => void {
  const store = useStore();
  const { datePicker } = useServices();
  const [pickSoberSince] = useAsyncAction(async () => {
    const { today, journal } = store.getState();
    const soberSince = await datePicker.pickDate({
      initialDate: journal.settings.soberSince ?? today,
      maximumDate: today,
    });
    if (soberSince !== null) {
      await updateSettings(store, { soberSince });
    }
  });
  return pickSoberSince;
}
