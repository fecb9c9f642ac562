import { useLayoutEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { AppLockGuard } from '../features/appLock/AppLockGuard';
import { IngestionSheetProvider } from '../features/ingestion/IngestionSheetProvider';
import { GateScreen } from '../features/onboarding/AgeGateScreen';
import { useServices } from '../services/ServicesContext';
import { useStoreState } from '../state/StoreContext';
import { ToastHost } from '../ui/feedback/toast';
import { SheetProvider } from '../ui/sheet/SheetProvider';
import { TabNavigator } from './TabNavigator';
import { useDeviceRefresh } from './useDeviceRefresh';

export function AppContent(): ReactNode {
  const { backButton, ModalHost } = useServices();
  const hasPassedGate = useStoreState((state) => state.journal.settings.ageConfirmed);
  const appearance = useStoreState((state) => state.journal.settings.appearance);
  const isLocked = useStoreState((state) => state.isLocked);

  useDeviceRefresh();
  useLayoutEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  return (
    <AppLockGuard>
      {/* The key discards the open sheets when all data is deleted. */}
      <SheetProvider key={String(hasPassedGate)} subscribeToBackButton={backButton.subscribe}>
        <IngestionSheetProvider>
          {hasPassedGate ? <TabNavigator /> : <GateScreen />}
        </IngestionSheetProvider>
      </SheetProvider>
      <ToastHost />
      {/* A native modal would draw above the lock screen. */}
      {!isLocked && <ModalHost />}
    </AppLockGuard>
  );
}
