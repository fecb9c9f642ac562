import {
  useCallback,
  useMemo,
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

interface SheetLayerProps extends Pick<CurrentSheet, 'subscribeToBackButton'> {
  sheet: SheetEntry;
  isTop: boolean;
  setSheets: (update: (sheets: readonly SheetEntry[]) => SheetEntry[]) => void;
}

/** Its functions keep their identity, so that closing a sheet does not render its content again. */
function SheetLayer({
  sheet: { key, element, isClosing },
  isTop,
  setSheets,
  subscribeToBackButton,
}: SheetLayerProps): ReactNode {
  const closeSheet = useCallback(() => {
    Keyboard.dismiss();
    setSheets((sheets) =>
      sheets.map((sheet) => (sheet.key === key ? { ...sheet, isClosing: true } : sheet)),
    );
  }, [key, setSheets]);
  const unmountSheet = useCallback(
    () => setSheets((sheets) => sheets.filter((sheet) => sheet.key !== key)),
    [key, setSheets],
  );
  const currentSheet = useMemo(
    () => ({ isClosing, closeSheet, unmountSheet, subscribeToBackButton }),
    [isClosing, closeSheet, unmountSheet, subscribeToBackButton],
  );
  return (
    <View
      collapsable={false}
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
    >
      <CurrentSheetContext value={currentSheet}>{element}</CurrentSheetContext>
    </View>
  );
}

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

  return (
    <OpenSheetContext value={openSheet}>
      <View collapsable={false} aria-hidden={topSheet !== undefined} style={styles.content}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <SheetLayer
          key={sheet.key}
          sheet={sheet}
          isTop={sheet === topSheet}
          setSheets={setSheets}
          subscribeToBackButton={subscribeToBackButton}
        />
      ))}
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // The controls of a closing sheet accept no tap.
  closing: { pointerEvents: 'box-only' },
});
