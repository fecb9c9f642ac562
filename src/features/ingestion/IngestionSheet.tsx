import { useCallback, type PropsWithChildren, type ReactNode } from 'react';
import { useConfirmDiscard } from '../../components/actions/useConfirm';
import {
  OpenIngestionSheetContext,
  type IngestionSheetRequest,
} from '../../navigation/ingestionSheet';
import { Sheet } from '../../ui/sheet/Sheet';
import { useOpenSheet } from '../../ui/sheet/sheetContexts';
import { IngestionPages } from './IngestionPages';
import { SubstancePicker } from './picker/SubstancePicker';
import { useIngestionForm } from './useIngestionForm';

function IngestionSheet({ request }: { request: IngestionSheetRequest }): ReactNode {
  const confirmDiscard = useConfirmDiscard();
  const { hasChanges, hasSubstance, selectFirstSubstance, ...formProps } =
    useIngestionForm(request);
  return (
    <Sheet isFullHeight confirmClose={hasChanges ? confirmDiscard : undefined}>
      {hasSubstance ? (
        <IngestionPages request={request} {...formProps} />
      ) : (
        <SubstancePicker onSelect={selectFirstSubstance} />
      )}
    </Sheet>
  );
}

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
