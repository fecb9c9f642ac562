import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';

/** Longer than a sheet's opening animation: a screen reader ignores a view that is off screen. */
const FOCUS_DELAY_MS = 400;

/** Returns a ref for a view that takes the screen reader's focus once it has appeared. */
export function useScreenReaderFocus(): RefObject<HostInstance | null> {
  const viewRef = useRef<HostInstance>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (viewRef.current !== null) {
        AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return viewRef;
}
