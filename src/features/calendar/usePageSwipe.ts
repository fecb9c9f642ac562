import type { ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A drag that first moves this far vertically is left to the scroll view. */
const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 56;
/** Converts the release velocity to a distance, so that a short, fast swipe counts. */
const VELOCITY_PROJECTION_SECONDS = 0.1;
const DRAG_RATIO = 0.4;
const SLIDE_DISTANCE = 48;
const SLIDE_ANIMATION = { duration: 180 };
const MIN_OPACITY = 0.4;

/** -1 is the previous page, and 1 the next. */
export type PageStep = -1 | 1;

interface PageSwipe {
  gesture: PanGesture;
  pageStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Calls `onStep` with the same animation as a swipe. */
  changePage: (step: PageStep) => void;
}

/** Reanimated skips `withTiming` under Reduce Motion. */
export function usePageSwipe(onStep: (step: PageStep) => void): PageSwipe {
  const offsetX = useSharedValue(0);

  function changePage(step: PageStep): void {
    onStep(step);
    offsetX.set(step * SLIDE_DISTANCE);
    offsetX.set(withTiming(0, SLIDE_ANIMATION));
  }

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(translationX * DRAG_RATIO);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const projectedX = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (canceled || Math.abs(projectedX) < MIN_SWIPE_DISTANCE) {
        offsetX.set(withTiming(0, SLIDE_ANIMATION));
      } else {
        scheduleOnRN(changePage, projectedX < 0 ? 1 : -1);
      }
    },
  });

  const pageStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: interpolate(Math.abs(offsetX.get()), [0, SLIDE_DISTANCE], [1, MIN_OPACITY], 'clamp'),
    transform: [{ translateX: offsetX.get() }],
  }));

  return { gesture, pageStyle, changePage };
}
