import type { ReactNode } from 'react';
import { useConfirmDiscard } from '../../components/useConfirm';
import type { IngestionSheetRequest } from '../../navigation/ingestionSheet';
import { useStore } from '../../state/StoreContext';
import { Sheet } from '../../ui/sheet/Sheet';
import { IngestionPages } from './IngestionPages';
import { SubstancePicker } from './picker/SubstancePicker';
import { createEmptyValues } from './request';
import { useIngestionForm } from './useIngestionForm';

export function IngestionSheet({ request }: { request: IngestionSheetRequest }): ReactNode {
  const store = useStore();
  const confirmDiscard = useConfirmDiscard();
  const { form, ingestionId } = useIngestionForm(request);
  const { defaultValues, isDirty } = form.formState;
  const hasSubstance = defaultValues?.substanceRef !== undefined;
  return (
    <Sheet isFullHeight confirmClose={isDirty ? confirmDiscard : undefined}>
      {hasSubstance ? (
        <IngestionPages request={request} form={form} ingestionId={ingestionId} />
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
