import { useLayoutEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { AppLockGuard } from '../features/appLock/AppLockGuard';
import { IngestionSheetProvider } from '../features/ingestion/IngestionSheet';
import { AgeGateScreen } from '../features/onboarding/AgeGateScreen';
import { useServices } from '../services/ServicesContext';
import { useStoreState } from '../state/StoreContext';
import { DoubleTapGuard } from '../ui/controls/DoubleTapGuard';
import { ToastHost } from '../ui/feedback/toast';
import { SheetProvider } from '../ui/sheet/SheetProvider';
import { TabNavigator } from './TabNavigator';
import { useDeviceRefresh } from './useDeviceRefresh';

export function AppContent(): ReactNode {
  const { backButton, ModalHost } = useServices();
  const isAgeConfirmed = useStoreState((state) => state.journal.settings.ageConfirmed);
  const appearance = useStoreState((state) => state.journal.settings.appearance);
  const isLocked = useStoreState((state) => state.isLocked);

  useDeviceRefresh();
  useLayoutEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  return (
    <DoubleTapGuard>
      <AppLockGuard>
        {/* The key discards the open sheets when all data is deleted. */}
        <SheetProvider key={String(isAgeConfirmed)} subscribeToBackButton={backButton.subscribe}>
          <IngestionSheetProvider>
            {isAgeConfirmed ? <TabNavigator /> : <AgeGateScreen />}
          </IngestionSheetProvider>
        </SheetProvider>
        <ToastHost />
        {/* A native modal would draw above the lock screen. */}
        {!isLocked && <ModalHost />}
      </AppLockGuard>
    </DoubleTapGuard>
  );
}
