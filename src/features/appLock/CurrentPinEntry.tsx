import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { verifyPin } from '../../state/appLockActions';
import { useStore } from '../../state/StoreContext';
import { PinEntry } from './PinEntry';
import { useRetryDelaySeconds } from './useRetryDelaySeconds';

interface CurrentPinEntryProps {
  hint: string;
  onVerified: () => void | Promise<void>;
}

/** Asks for the stored PIN. Every use shares one count of failed attempts, and its delays. */
export function CurrentPinEntry({ hint, onVerified }: CurrentPinEntryProps): ReactNode {
  const store = useStore();
  const { clock } = useServices();
  const retryDelaySeconds = useRetryDelaySeconds();

  async function submitPin(pin: string): Promise<string | null> {
    if (!(await verifyPin(store, pin, clock.getNowMs()))) {
      return 'Wrong PIN. Try again.';
    }
    await onVerified();
    return null;
  }

  return (
    <PinEntry
      title="Enter your PIN"
      hint={hint}
      retryDelaySeconds={retryDelaySeconds}
      onSubmit={submitPin}
    />
  );
}
