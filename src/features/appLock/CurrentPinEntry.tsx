import { useSyncExternalStore, type ReactNode } from 'react';
import { getRemainingDelayMs } from '../../domain/appLock/retryDelay';
import { useServices } from '../../services/ServicesContext';
import { verifyPin } from '../../state/appLockActions';
import { useStore, useStoreState } from '../../state/StoreContext';
import { PinEntry } from './PinEntry';

/** Shorter than a second, so that timer drift never makes the countdown skip one. */
const POLL_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the seconds until the next PIN attempt is allowed, and counts down to 0. */
function useRetryDelaySeconds(): number {
  const { clock } = useServices();
  const appLock = useStoreState((state) => state.appLock);
  return useSyncExternalStore(subscribeToClock, () =>
    appLock === null ? 0 : Math.ceil(getRemainingDelayMs(appLock, clock.getNowMs()) / 1000),
  );
}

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
