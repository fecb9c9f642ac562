import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/ServicesContext';
import { ThemeProvider } from '../ui/theme/ThemeContext';
import { AppContent } from './AppContent';
import { CrashScreen } from './startupScreens';
import { StoreLoader } from './StoreLoader';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {/* Preloading can flash the keyboard at launch on iOS. */}
          <KeyboardProvider preload={false}>
            <ThemeProvider>
              <StoreLoader>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <AppContent />
                </ErrorBoundary>
              </StoreLoader>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
