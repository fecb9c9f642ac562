import { useEffect } from 'react';
import { MINUTE_MS } from '../domain/time/durations';
import { useServices } from '../services/ServicesContext';
import { useStore } from '../state/StoreContext';

/** Reads the clock, zone and locale at the start of each minute and on return to the foreground. */
export function useDeviceRefresh(): void {
  const { clock, lifecycle } = useServices();
  const store = useStore();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refreshAndRestartTimer(): void {
      clearTimeout(timer);
      store.refreshDeviceState();
      timer = setTimeout(refreshAndRestartTimer, MINUTE_MS - (clock.getNowMs() % MINUTE_MS));
    }

    refreshAndRestartTimer();
    const unsubscribe = lifecycle.subscribe((state) => {
      if (state === 'foreground') {
        refreshAndRestartTimer();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, store]);
}
