import { useLayoutEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

/**
 * A layout event can arrive after its cell was recycled or unmounted. FlashList's earlier
 * `onLayout` throws "index out of bounds" if the list has shrunk, so only the latest is called.
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
