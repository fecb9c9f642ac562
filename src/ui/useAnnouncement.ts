import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` through the screen reader when it appears. `aria-live` is Android-only. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
