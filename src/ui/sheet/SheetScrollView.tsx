import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { ErrorViewsContext, useFormScroll, type FormScrollProps } from '../fields/formScroll';
import { Column } from '../layout';
import { KEYBOARD_SCROLL_PROPS } from '../screen/keyboardScrollProps';

/** The page shrinks to the space above the keyboard, and this keeps the focused input inside it. */
export function SheetScrollView({
  submitCount,
  children,
}: PropsWithChildren<FormScrollProps>): ReactNode {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const { contentRef, errorViews, centerView, onViewportLayout } = useFormScroll(submitCount, (y) =>
    scrollViewRef.current?.scrollTo({ y, animated: false }),
  );

  function centerFocusedInput(): void {
    const focusedInput = Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (focusedInput) {
      centerView(focusedInput);
    }
  }

  function handleViewportLayout(event: LayoutChangeEvent): void {
    onViewportLayout(event);
    centerFocusedInput();
  }

  // The viewport shrinks before `keyboardDidShow` on iOS, and after it on Android.
  const handleKeyboardShow = useEffectEvent(centerFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return (
    <Column isFlexible onLayout={handleViewportLayout}>
      <BottomSheetScrollView ref={scrollViewRef} {...KEYBOARD_SCROLL_PROPS}>
        <View ref={contentRef} collapsable={false} onLayout={centerFocusedInput}>
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </View>
      </BottomSheetScrollView>
    </Column>
  );
}
