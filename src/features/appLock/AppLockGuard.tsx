import type { PropsWithChildren, ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { useStoreState } from '../../state/StoreContext';
import { IsHiddenContext } from '../../ui/accessibility/IsHiddenContext';
import { useTheme } from '../../ui/theme/ThemeContext';
import { LockScreen } from './LockScreen';
import { useAutoLock } from './useAutoLock';

/** `pointerEvents` stops neither `autoFocus` nor a hardware keyboard. */
const INERT_PROPS: ViewProps = {
  'aria-hidden': true,
  onFocus: () => Keyboard.dismiss(),
  onClickCapture: (event) => event.stopPropagation(),
};

/**
 * Covers `children` with the lock screen. They stay mounted and laid out, so that forms and sheets
 * keep their state.
 */
export function AppLockGuard({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const hasPin = useStoreState((state) => state.appLock !== null);
  const isLocked = useStoreState((state) => state.isLocked);
  const { isInBackground } = useAutoLock();
  // On return, the system draws the last frame before the timeout can be checked.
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
