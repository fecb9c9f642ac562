import type { ConfirmOptions } from '../../services/services';
import { useServices } from '../../services/ServicesContext';
import { useStore } from '../../state/StoreContext';

/** Asks in a system alert. An alert stays above the lock screen, where it must confirm nothing. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { dialogs } = useServices();
  const store = useStore();
  return async (options) =>
    (await dialogs.requestConfirmation(options)) && !store.getState().isLocked;
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}
