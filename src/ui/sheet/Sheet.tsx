import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/tokens';
import { RequestCloseContext, useCurrentSheet } from './sheetContexts';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';

const SLIDE_ANIMATION = { duration: 250 };
const CLOSE_ANIMATION = { duration: 150 };
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetProps extends PropsWithChildren {
  /** Otherwise the sheet fits its content. */
  isFullHeight?: boolean;
  /**
   * Set while there are unsaved changes. It guards Cancel, Back and the backdrop, and the sheet
   * cannot be dragged away.
   */
  confirmClose?: () => Promise<boolean>;
}

/** The root of an element passed to `openSheet`. It holds a `SheetPage` or a `FittedSheetPage`. */
export function Sheet({ isFullHeight = false, confirmClose, children }: SheetProps): ReactNode {
  const topInset = useSafeAreaInsets().top + SPACING.md;
  const containerHeight = useSafeAreaFrame().height - topInset;
  const { isClosing, closeSheet, unmountSheet } = useCurrentSheet();
  const sheetRef = useRef<BottomSheet>(null);
  // `useOpenRetry` needs this initial height: the library applies the measured one in a reaction.
  const containerLayout = useSharedValue({
    height: containerHeight,
    offset: { top: topInset, right: 0, bottom: 0, left: 0 },
  });

  // `forceClose` does nothing before the first layout, so unmounting cannot wait for `onClose`.
  const handleAnimationEnd = useEffectEvent(unmountSheet);
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    sheetRef.current?.forceClose(CLOSE_ANIMATION);
    const timer = setTimeout(handleAnimationEnd, CLOSE_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isClosing]);

  async function closeSheetIfConfirmed(): Promise<void> {
    if (confirmClose === undefined || (await confirmClose())) {
      closeSheet();
    }
  }
  const requestClose = (): void => void closeSheetIfConfirmed();

  return (
    <RequestCloseContext value={requestClose}>
      <View
        collapsable={false}
        onAccessibilityEscape={requestClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          ref={sheetRef}
          // By default the sheet is one accessible element, which hides its fields from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SLIDE_ANIMATION}
          enableDynamicSizing={!isFullHeight}
          // After a window resize, the library ignores a move to position 0, which cuts off the sheet.
          maxDynamicContentSize={containerHeight - 1}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          topInset={topInset}
          containerLayoutState={containerLayout}
          enablePanDownToClose={confirmClose === undefined}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={unmountSheet}
        >
          {children}
        </BottomSheet>
      </View>
    </RequestCloseContext>
  );
}
