import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IsHiddenContext } from './IsHiddenContext';

/** The announced messages that are still shown. A failure appears both inline and in a toast. */
const announcedMessages = new Set<string>();

/** Speaks `message` through the screen reader when it appears. `aria-live` is Android-only. */
export function useAnnouncement(message: string | null): void {
  const isHidden = useContext(IsHiddenContext);
  useEffect(() => {
    if (message === null || isHidden || announcedMessages.has(message)) {
      return undefined;
    }
    announcedMessages.add(message);
    // Without `queue`, each of a form's errors would cut off the one before it on iOS.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    return () => {
      announcedMessages.delete(message);
    };
  }, [isHidden, message]);
}
