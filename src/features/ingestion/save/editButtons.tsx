import Check from 'lucide-react-native/icons/check';
import Pin from 'lucide-react-native/icons/pin';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '../../../components/actions/useAsyncAction';
import { useUndoToast } from '../../../components/actions/useUndoToast';
import { useConfirmDeleteLastIngestion } from '../../../components/experience/useConfirmDeleteLastIngestion';
import { findExperience } from '../../../domain/journal/snapshot';
import { hasOwnPin } from '../../../domain/pins/pins';
import type { EditRequest } from '../../../navigation/ingestionSheet';
import { deleteExperience } from '../../../state/experienceActions';
import { deleteIngestion } from '../../../state/ingestionActions';
import { pinDose } from '../../../state/pinActions';
import { useStore, useStoreState } from '../../../state/StoreContext';
import { Button } from '../../../ui/controls/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import type { IngestionFormState } from '../useIngestionFormState';

/** Pins the dose that the form shows, without saving the form. */
export function PinDoseButton({ formState }: { formState: IngestionFormState }): ReactNode {
  const { form, preview } = formState;
  const store = useStore();
  const showUndoToast = useUndoToast();
  const isPinned = useStoreState(({ journal }) => hasOwnPin(journal, preview));
  const [pinValidDose] = useAsyncAction(async () => {
    await form.handleSubmit(async (ingestion) =>
      showUndoToast('Pinned to Journal', await pinDose(store, ingestion)),
    )();
  });
  return isPinned ? (
    <Notice icon={Check} message="This dose is pinned to Journal." />
  ) : (
    <Button variant="secondary" icon={Pin} label="Pin to Journal" onPress={pinValidDose} />
  );
}

export function DeleteIngestionButton({ request }: { request: EditRequest }): ReactNode {
  const { experienceId, ingestion } = request;
  const store = useStore();
  const { closeSheet } = useCurrentSheet();
  const confirmDeleteLastIngestion = useConfirmDeleteLastIngestion();
  const showUndoToast = useUndoToast();

  const [requestDeletion] = useAsyncAction(async () => {
    const record = findExperience(store.getState().journal, experienceId)?.record;
    const isLastOfExperience = record?.ingestions.length === 1 && record.kind !== 'dailyLog';
    if (!isLastOfExperience) {
      showUndoToast('Ingestion deleted', await deleteIngestion(store, experienceId, ingestion.id));
      closeSheet();
    } else if (await confirmDeleteLastIngestion()) {
      showUndoToast('Experience deleted', await deleteExperience(store, experienceId));
      closeSheet();
    }
  }, DELETE_FAILURE_MESSAGE);

  return (
    <Button
      variant="destructiveText"
      icon={Trash}
      label="Delete ingestion"
      onPress={requestDeletion}
    />
  );
}
