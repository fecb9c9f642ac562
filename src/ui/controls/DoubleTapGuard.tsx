import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/** How far the second tap of a double tap can be from the first, in points. */
const DOUBLE_TAP_SLOP = 28;

type PressHandler = (event: { nativeEvent: { pageX: number; pageY: number } }) => void;

const BlockSecondTapContext = createContext<PressHandler | null>(null);

/**
 * After a press, covers its position with a transparent view for `DOUBLE_TAP_TIMEOUT_MS`. The
 * second tap of a double tap then hits neither the same control nor one that has replaced it.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  const [position, setPosition] = useState<{ left: number; top: number } | null>(null);

  const blockSecondTap = useCallback<PressHandler>(({ nativeEvent: { pageX, pageY } }) => {
    // A press by TalkBack or a keyboard has no position.
    if (Number.isFinite(pageX)) {
      setPosition({ left: pageX - DOUBLE_TAP_SLOP, top: pageY - DOUBLE_TAP_SLOP });
    }
  }, []);

  useEffect(() => {
    if (position === null) {
      return undefined;
    }
    const timer = setTimeout(() => setPosition(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [position]);

  return (
    <BlockSecondTapContext value={blockSecondTap}>
      {children}
      {position !== null && (
        <View id="double-tap-overlay" collapsable={false} style={[styles.overlay, position]} />
      )}
    </BlockSecondTapContext>
  );
}

/** Returns an `onPress` that also starts the guard, where there is one. */
export function useGuardedPress(onPress: () => void): PressHandler {
  const blockSecondTap = useContext(BlockSecondTapContext);
  return (event) => {
    blockSecondTap?.(event);
    onPress();
  };
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    // On Android, gesture-handler passes a touch through a view that has no background.
    backgroundColor: '#80808001',
  },
});
