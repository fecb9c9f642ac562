import { useCallback, type PropsWithChildren, type ReactNode } from 'react';
import {
  OpenIngestionSheetContext,
  type IngestionSheetRequest,
} from '../../navigation/ingestionSheet';
import { useOpenSheet } from '../../ui/sheet/sheetContexts';
import { IngestionSheet } from './IngestionSheet';

/** Lets other features open the Ingestion sheet without importing it. */
export function IngestionSheetProvider({ children }: PropsWithChildren): ReactNode {
  const openSheet = useOpenSheet();
  const openIngestionSheet = useCallback(
    (request: IngestionSheetRequest) => openSheet(<IngestionSheet request={request} />),
    [openSheet],
  );
  return (
    <OpenIngestionSheetContext value={openIngestionSheet}>{children}</OpenIngestionSheetContext>
  );
}
