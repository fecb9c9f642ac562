import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useTheme } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';

/** Outlasts the closing of the sheet or screen that saved the row. */
const HIGHLIGHT_DURATION_MS = 900;

const FADE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 } },
  animationDuration: HIGHLIGHT_DURATION_MS,
  animationTimingFunction: 'ease-in',
};

/**
 * The predicate is true for the index of an item that was just inserted alone. It compares the keys
 * of its neighbors, because a virtualized list also mounts and recycles rows as it scrolls.
 */
export function useInsertionPredicate<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | null,
): (index: number) => boolean {
  const previousItemsRef = useRef(items);

  useEffect(() => {
    if (items.length !== previousItemsRef.current.length + 1) {
      previousItemsRef.current = items;
      return undefined;
    }
    const timer = setTimeout(() => (previousItemsRef.current = items), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [items]);

  return useCallback(
    (index) => {
      const previousItems = previousItemsRef.current;
      const getKeyAt = (list: readonly Item[], itemIndex: number): string | null => {
        const item = list[itemIndex];
        return item === undefined ? null : getKey(item);
      };
      return (
        items.length === previousItems.length + 1 &&
        getKeyAt(items, index - 1) === getKeyAt(previousItems, index - 1) &&
        getKeyAt(items, index + 1) === getKeyAt(previousItems, index)
      );
    },
    [items, getKey],
  );
}

/** A tint that fades out behind a row. It moves nothing, so a list's measurements stay valid. */
export function InsertionHighlight(): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    !isMotionReduced && (
      <Animated.View
        style={[styles.highlight, { backgroundColor: colors.accentBackground }, FADE_ANIMATION]}
      />
    )
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    inset: SPACING.xs,
    borderRadius: RADII.card - SPACING.xs,
    opacity: 0,
  },
});
