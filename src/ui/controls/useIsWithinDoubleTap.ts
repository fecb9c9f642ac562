import { useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/** True just after mounting, while a tap can be a repeat of the one that opened the component. */
export function useIsWithinDoubleTap(): boolean {
  const [isWithinDoubleTap, setIsWithinDoubleTap] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsWithinDoubleTap(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isWithinDoubleTap;
}
