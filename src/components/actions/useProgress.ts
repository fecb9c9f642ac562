import { useRef, useState } from 'react';
import type { ProgressListener } from '../../lib/progress';

/** Holds progress in whole percent, because scrypt reports it 10,000 times. */
export function useProgress(): [fraction: number, setProgress: ProgressListener] {
  const [percent, setPercent] = useState(0);
  const latestPercentRef = useRef(percent);

  function setProgress(fraction: number): void {
    const nextPercent = Math.floor(fraction * 100);
    if (nextPercent !== latestPercentRef.current) {
      latestPercentRef.current = nextPercent;
      setPercent(nextPercent);
    }
  }

  return [percent / 100, setProgress];
}
