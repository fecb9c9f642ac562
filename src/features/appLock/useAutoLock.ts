import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { lockApp, lockAppIfTimedOut } from '../../state/appLockActions';
import { useStore } from '../../state/StoreContext';

/** Locks the app after its timeout in the background. A timeout of 0 expires immediately. */
export function useAutoLock(): { isInBackground: boolean } {
  const store = useStore();
  const { lifecycle } = useServices();
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    let backgroundStartMs = 0;
    const unsubscribe = lifecycle.subscribe((state, changedAtMs) => {
      if (state === 'background') {
        backgroundStartMs = changedAtMs;
      }
      lockAppIfTimedOut(store, changedAtMs - backgroundStartMs);
      setIsInBackground(state === 'background');
    });
    return () => {
      unsubscribe();
      // The crash screen unmounts this hook, and no time in the background is measured there.
      lockApp(store);
    };
  }, [lifecycle, store]);

  return { isInBackground };
}
