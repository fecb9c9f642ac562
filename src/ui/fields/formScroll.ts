import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefCallback,
  type RefObject,
} from 'react';
import { AccessibilityInfo, type HostInstance, type LayoutChangeEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

export const ErrorViewsContext = createContext<Set<HostInstance> | null>(null);

/** Returns the ref that lets an enclosing `Screen` or `SheetPage` scroll to a validation message. */
export function useErrorViewRef(): RefCallback<HostInstance> {
  const errorViews = useContext(ErrorViewsContext);
  return useCallback(
    (view: HostInstance) => {
      errorViews?.add(view);
      return () => {
        errorViews?.delete(view);
      };
    },
    [errorViews],
  );
}

export interface FormScrollProps {
  /** The form's `submitCount`. Each submit scrolls to the first `FieldError`, if there is one. */
  submitCount?: number;
}

interface FormScroll {
  /** For the view that holds all of the scrolled content. */
  contentRef: RefObject<HostInstance | null>;
  /** The value for an `ErrorViewsContext` around the content. */
  errorViews: Set<HostInstance>;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  centerView: (view: HostInstance) => void;
}

export function useFormScroll(
  submitCount: number | undefined,
  scrollToOffset: (y: number) => void,
): FormScroll {
  const contentRef = useRef<HostInstance>(null);
  const viewportHeightRef = useRef(0);
  const [errorViews] = useState(() => new Set<HostInstance>());

  function centerView(view: HostInstance): void {
    if (contentRef.current !== null) {
      view.measureLayout(contentRef.current, (_left, top, _width, height) =>
        scrollToOffset(Math.max(0, top - (viewportHeightRef.current - height) / 2)),
      );
    }
  }

  const showFirstError = useEffectEvent(async () => {
    const [errorView] = errorViews;
    if (errorView !== undefined) {
      // Until the keyboard has closed, each of its frames scrolls back to the focused input.
      await KeyboardController.dismiss();
      centerView(errorView);
      AccessibilityInfo.sendAccessibilityEvent(errorView, 'focus');
    }
  });
  useEffect(() => void showFirstError(), [submitCount]);

  return {
    contentRef,
    errorViews,
    centerView,
    onViewportLayout({ nativeEvent }) {
      viewportHeightRef.current = nativeEvent.layout.height;
    },
  };
}
