import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IsHiddenContext } from './IsHiddenContext';

/** Speaks `message` through the screen reader when it appears. `aria-live` is Android-only. */
export function useAnnouncement(message: string): void {
  const isHidden = useContext(IsHiddenContext);
  useEffect(() => {
    if (!isHidden) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isHidden, message]);
}
