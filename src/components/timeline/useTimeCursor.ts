import { useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import type { TimeRange } from '../../domain/time/timeRange';
import { createTimeScale } from './timeScale';

/** A touch that first moves this far vertically scrolls the screen; horizontally, it drags. */
const DIRECTION_THRESHOLD = 6;

/** From iOS 26, the back swipe starts anywhere by default, and would take a drag on the chart. */
export const CHART_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface TimeCursor {
  gesture: PanGesture;
  /** The instant under the finger, or null if there is no drag. */
  cursorMs: number | null;
}

export function useTimeCursor(range: TimeRange, width: number): TimeCursor {
  const [cursorX, setCursorX] = useState<number | null>(null);
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    failOffsetY: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    onActivate: ({ x }) => setCursorX(x),
    onUpdate: ({ x }) => setCursorX(x),
    onFinalize: () => setCursorX(null),
  });
  const scale = createTimeScale(range, width).clamp(true);
  return { gesture, cursorMs: cursorX === null ? null : scale.invert(cursorX) };
}
