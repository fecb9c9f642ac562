import { useSyncExternalStore } from 'react';
import { getRemainingDelayMs } from '../../domain/appLock/retryDelay';
import { useServices } from '../../services/ServicesContext';
import { useStoreState } from '../../state/StoreContext';

/** Shorter than a second, so that timer drift never makes the countdown skip one. */
const POLL_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the seconds until the next PIN attempt is allowed, and counts down to 0. */
export function useRetryDelaySeconds(): number {
  const { clock } = useServices();
  const appLock = useStoreState((state) => state.appLock);
  return useSyncExternalStore(subscribeToClock, () =>
    appLock === null ? 0 : Math.ceil(getRemainingDelayMs(appLock, clock.getNowMs()) / 1000),
  );
}
