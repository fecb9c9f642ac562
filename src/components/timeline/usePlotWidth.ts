import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { SPACING } from '../../ui/theme/tokens';

/** The padding of the screen and of a card, on both sides. */
const HORIZONTAL_PADDING = 4 * SPACING.lg;

interface PlotWidth {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Starts with the width that a card has on a phone, so that the chart is usually drawn once. */
export function usePlotWidth(): PlotWidth {
  const windowSize = useWindowDimensions();
  const [width, setWidth] = useState(Math.round(windowSize.width) - HORIZONTAL_PADDING);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports no width.
    if (layout.width > 0) {
      setWidth(Math.round(layout.width));
    }
  }
  return { width, onLayout };
}
