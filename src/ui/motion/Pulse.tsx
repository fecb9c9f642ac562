import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, {
  cubicBezier,
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

// On a phone, a shared value costs a React commit when it settles. A CSS animation does not.
const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { transform: [{ scale: 0.82 }] } },
  animationDuration: 220,
  animationTimingFunction: cubicBezier(0.3, 1.5, 0.6, 1),
};

interface PulseProps extends Pick<ViewProps, 'style' | 'children'> {
  /** The animation plays when this changes to anything but false, and never on mount. */
  trigger: boolean | string;
}

/** A view that scales up to confirm a selection or a save. Its children remount when it does. */
export function Pulse({ trigger, style, children }: PulseProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [initialTrigger] = useState(trigger);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && trigger !== initialTrigger) {
    setHasChanged(true);
  }

  if (!hasChanged || trigger === false || isMotionReduced) {
    return <View style={style}>{children}</View>;
  }
  return (
    <Animated.View key={String(trigger)} style={[style, PULSE_ANIMATION]}>
      {children}
    </Animated.View>
  );
}
