import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { createStore, useStore as useZustandStore, type StoreApi } from 'zustand';
import type { Formatter } from '../locale/formatter';
import type { Store } from './store';
import type { StoreState } from './storeState';

interface StoreContextValue {
  store: Store;
  /** What components read. It follows `store` unless the provider is paused. */
  visibleState: StoreApi<StoreState>;
}

const StoreContext = createContext<StoreContextValue | null>(null);

interface StoreProviderProps extends PropsWithChildren {
  store: Store;
  /** While true, the children keep the last state, so a hidden screen recomputes nothing. */
  isPaused?: boolean;
}

export function StoreProvider({
  store,
  isPaused = false,
  children,
}: StoreProviderProps): ReactNode {
  const [value] = useState(() => ({ store, visibleState: createStore(store.getState) }));

  useLayoutEffect(() => {
    if (isPaused) {
      return undefined;
    }
    const publishState = (): void => value.visibleState.setState(store.getState());
    publishState();
    return store.subscribe(publishState);
  }, [isPaused, store, value]);

  return <StoreContext value={value}>{children}</StoreContext>;
}

function useStoreContext(): StoreContextValue {
  const value = useContext(StoreContext);
  if (value === null) {
    throw new Error('Store hooks require a StoreProvider');
  }
  return value;
}

/** Returns the store, to pass to an action. It does not subscribe to changes. */
export function useStore(): Store {
  return useStoreContext().store;
}

/** `selector` must return a stable value: select a field, and derive from it with `useMemo`. */
export function useStoreState<Value>(selector: (state: StoreState) => Value): Value {
  return useZustandStore(useStoreContext().visibleState, selector);
}

export function useFormatter(): Formatter {
  return useStoreState((state) => state.formatter);
}
