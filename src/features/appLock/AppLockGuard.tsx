import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { lockApp, lockAppIfTimedOut } from '../../state/appLockActions';
import { useStore, useStoreState } from '../../state/StoreContext';
import { IsHiddenContext } from '../../ui/accessibility/IsHiddenContext';
import { useTheme } from '../../ui/theme/ThemeContext';
import { LockScreen } from './LockScreen';

/** `pointerEvents` stops neither `autoFocus` nor a hardware keyboard. */
const INERT_PROPS: ViewProps = {
  'aria-hidden': true,
  onFocus: () => Keyboard.dismiss(),
  onClickCapture: (event) => event.stopPropagation(),
};

/** Locks the app after its timeout in the background. A timeout of 0 expires immediately. */
function useAutoLock(): { isInBackground: boolean } {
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

/**
 * Covers `children` with the lock screen. They stay mounted and laid out, so that forms and sheets
 * keep their state.
 */
export function AppLockGuard({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const hasPin = useStoreState((state) => state.appLock !== null);
  const isLocked = useStoreState((state) => state.isLocked);
  const { isInBackground } = useAutoLock();
  // On return, the system draws the last frame before the timeout can be checked. Android draws
  // nothing in the background, so MainActivity.kt also hides its first frames.
  const isCovered = isLocked || (hasPin && isInBackground);

  return (
    <>
      <View
        collapsable={false}
        style={[styles.content, isCovered && styles.hidden]}
        {...(isLocked && INERT_PROPS)}
      >
        <IsHiddenContext value={isLocked}>{children}</IsHiddenContext>
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          {isLocked && <LockScreen />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
