import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Measures the view that receives `onLayout`. The size is 0 until its first layout. */
export function useLayoutSize(): LayoutSize {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen reports no width. Keeping the last size avoids a redraw when it returns.
    if (layout.width > 0) {
      setWidth(layout.width);
      setHeight(layout.height);
    }
  }, []);
  return { width, height, onLayout };
}
