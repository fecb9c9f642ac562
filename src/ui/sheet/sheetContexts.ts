import { createContext, useContext, type ReactElement } from 'react';

/** The element's props are fixed when it opens. A sheet reads changing data from the store. */
type OpenSheet = (sheet: ReactElement) => void;

export const OpenSheetContext = createContext<OpenSheet | null>(null);

export function useOpenSheet(): OpenSheet {
  const openSheet = useContext(OpenSheetContext);
  if (openSheet === null) {
    throw new Error('useOpenSheet requires a SheetProvider');
  }
  return openSheet;
}

export interface CurrentSheet {
  isClosing: boolean;
  /** Starts the closing animation, without asking about unsaved changes. */
  closeSheet: () => void;
  unmountSheet: () => void;
  subscribeToBackButton: (handler: () => void) => () => void;
}

export const CurrentSheetContext = createContext<CurrentSheet | null>(null);

export function useCurrentSheet(): CurrentSheet {
  const currentSheet = useContext(CurrentSheetContext);
  if (currentSheet === null) {
    throw new Error('useCurrentSheet requires an element that was passed to openSheet');
  }
  return currentSheet;
}

export const RequestCloseContext = createContext<(() => void) | null>(null);

/** Returns a function that closes the sheet, after asking about unsaved changes. */
export function useRequestClose(): () => void {
  const requestClose = useContext(RequestCloseContext);
  if (requestClose === null) {
    throw new Error('useRequestClose requires a Sheet');
  }
  return requestClose;
}
