import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StoreProvider, useStore } from '../state/StoreContext';

/** Passes store updates to a screen only while it is focused. */
export function FocusedStoreProvider({ children }: PropsWithChildren): ReactNode {
  const store = useStore();
  const isFocused = useIsFocused();
  return (
    <StoreProvider store={store} isPaused={!isFocused}>
      {children}
    </StoreProvider>
  );
}
