import {
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { dismissToasts } from '../feedback/toast';
import { CurrentSheetContext, OpenSheetContext, type CurrentSheet } from './sheetContexts';

interface SheetEntry {
  key: number;
  element: ReactElement;
  isClosing: boolean;
}

type SheetProviderProps = PropsWithChildren<Pick<CurrentSheet, 'subscribeToBackButton'>>;

/**
 * Renders a stack of sheets above `children`. Only the top layer is visible to screen readers.
 * Sheets are ordinary descendants of this provider, so the contexts above it reach them.
 */
export function SheetProvider({ subscribeToBackButton, children }: SheetProviderProps): ReactNode {
  const [sheets, setSheets] = useState<readonly SheetEntry[]>([]);
  const nextKeyRef = useRef(0);
  const topSheet = sheets.findLast(({ isClosing }) => !isClosing);

  const openSheet = useCallback((element: ReactElement) => {
    // The keyboard and a toast would both cover the sheet's controls.
    Keyboard.dismiss();
    dismissToasts();
    const entry = { key: nextKeyRef.current++, element, isClosing: false };
    setSheets((current) => {
      // Two taps can arrive before the first one has been rendered.
      const isOpen = current.some(
        (sheet) => !sheet.isClosing && sheet.element.type === element.type,
      );
      return isOpen ? current : [...current, entry];
    });
  }, []);

  function createContextValue({ key, isClosing }: SheetEntry): CurrentSheet {
    return {
      isClosing,
      subscribeToBackButton,
      closeSheet() {
        Keyboard.dismiss();
        setSheets((current) =>
          current.map((sheet) => (sheet.key === key ? { ...sheet, isClosing: true } : sheet)),
        );
      },
      unmountSheet: () => setSheets((current) => current.filter((sheet) => sheet.key !== key)),
    };
  }

  return (
    <OpenSheetContext value={openSheet}>
      <View collapsable={false} aria-hidden={topSheet !== undefined} style={styles.content}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <View
          key={sheet.key}
          collapsable={false}
          aria-hidden={sheet !== topSheet}
          style={[StyleSheet.absoluteFill, sheet.isClosing && styles.closing]}
        >
          <CurrentSheetContext value={createContextValue(sheet)}>
            {sheet.element}
          </CurrentSheetContext>
        </View>
      ))}
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // The controls of a closing sheet accept no tap.
  closing: { pointerEvents: 'box-only' },
});
