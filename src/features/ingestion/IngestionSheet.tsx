import type { ReactNode } from 'react';
import { useConfirmDiscard } from '../../components/actions/useConfirm';
import type { IngestionSheetRequest } from '../../navigation/ingestionSheet';
import { StoreProvider, useStore } from '../../state/StoreContext';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { IngestionPages } from './IngestionPages';
import { createEmptyValues } from './initialValues';
import { SubstancePicker } from './picker/SubstancePicker';
import { useIngestionForm } from './useIngestionForm';

export function IngestionSheet({ request }: { request: IngestionSheetRequest }): ReactNode {
  const store = useStore();
  const { isClosing } = useCurrentSheet();
  const confirmDiscard = useConfirmDiscard();
  const { form, ingestionId } = useIngestionForm(request);
  const { defaultValues, isDirty, isSubmitting } = form.formState;
  const hasSubstance = defaultValues?.substanceRef !== undefined;
  return (
    <Sheet isFullHeight confirmClose={isDirty ? confirmDiscard : undefined}>
      {hasSubstance ? (
        // Paused, so that the closing sheet does not count the ingestion that it has just saved.
        <StoreProvider store={store} isPaused={isSubmitting || isClosing}>
          <IngestionPages request={request} form={form} ingestionId={ingestionId} />
        </StoreProvider>
      ) : (
        <SubstancePicker
          onSelect={(identity) =>
            form.reset(createEmptyValues(request, store.getState(), identity))
          }
        />
      )}
    </Sheet>
  );
}
