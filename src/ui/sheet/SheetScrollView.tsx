import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, TextInput, View, type HostInstance, type LayoutChangeEvent } from 'react-native';
import { Column } from '../layout';
import { KEYBOARD_SCROLL_PROPS } from '../screen/keyboardScrollProps';
import { ErrorViewsContext } from './sheetContexts';

export interface SheetScrollViewProps extends PropsWithChildren {
  /** The form's `submitCount`. Each submit scrolls to the first `FieldError`, if there is one. */
  submitCount?: number;
}

/** The page shrinks to the space above the keyboard, and this keeps the focused input inside it. */
export function SheetScrollView({ submitCount, children }: SheetScrollViewProps): ReactNode {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<HostInstance>(null);
  const viewportHeightRef = useRef(0);
  const [errorViews] = useState(() => new Set<HostInstance>());

  function centerView(view: HostInstance | null | undefined): void {
    if (contentRef.current !== null) {
      view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = Math.max(0, top - (viewportHeightRef.current - height) / 2);
        scrollViewRef.current?.scrollTo({ y, animated: false });
      });
    }
  }

  function centerFocusedInput(): void {
    if (Keyboard.isVisible()) {
      centerView(TextInput.State.currentlyFocusedInput());
    }
  }

  function handleViewportLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportHeightRef.current = nativeEvent.layout.height;
    centerFocusedInput();
  }

  // The viewport shrinks before `keyboardDidShow` on iOS, and after it on Android.
  const handleKeyboardShow = useEffectEvent(centerFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  const handleSubmit = useEffectEvent(() => centerView([...errorViews][0]));
  useEffect(() => handleSubmit(), [submitCount]);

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
