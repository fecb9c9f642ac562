import { useLayoutEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { GateScreen } from '../features/onboarding/GateScreen';
import { useServices } from '../services/ServicesContext';
import { useStoreState } from '../state/StoreContext';
import { SheetProvider } from '../ui/sheet/SheetProvider';
import { ToastHost } from '../ui/toast';
import { TabNavigator } from './TabNavigator';
import { useDeviceRefresh } from './useDeviceRefresh';

export function AppContent(): ReactNode {
  const { backButton, ModalHost } = useServices();
  const hasPassedGate = useStoreState((state) => state.journal.settings.ageConfirmed);
  const appearance = useStoreState((state) => state.journal.settings.appearance);

  useDeviceRefresh();
  useLayoutEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  return (
    <>
      <SheetProvider subscribeToBackButton={backButton.subscribe}>
        {hasPassedGate ? <TabNavigator /> : <GateScreen />}
      </SheetProvider>
      <ToastHost />
      <ModalHost />
    </>
  );
}
