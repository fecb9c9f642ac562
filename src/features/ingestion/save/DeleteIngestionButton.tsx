import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '../../../components/actions/useAsyncAction';
import { useConfirmDeleteLastIngestion } from '../../../components/experience/useConfirmDeleteLastIngestion';
import { findExperience } from '../../../domain/journal/snapshot';
import type { EditRequest } from '../../../navigation/ingestionSheet';
import { deleteExperience } from '../../../state/experienceActions';
import { addIngestion, deleteIngestion } from '../../../state/ingestionActions';
import { useStore } from '../../../state/StoreContext';
import { Button } from '../../../ui/controls/Button';
import { showToast } from '../../../ui/feedback/toast';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import { useUndoToast } from './useUndoToast';

export function DeleteIngestionButton({ request }: { request: EditRequest }): ReactNode {
  const { experienceId, ingestion } = request;
  const store = useStore();
  const { closeSheet } = useCurrentSheet();
  const confirmDeleteLastIngestion = useConfirmDeleteLastIngestion();
  const showUndoToast = useUndoToast();

  const [requestDeletion] = useAsyncAction(async () => {
    const isLast = findExperience(store.getState().journal, experienceId)?.ingestions.length === 1;
    if (!isLast) {
      await deleteIngestion(store, experienceId, ingestion.id);
      showUndoToast('Ingestion deleted', () => addIngestion(store, experienceId, ingestion));
      closeSheet();
    } else if (await confirmDeleteLastIngestion()) {
      await deleteExperience(store, experienceId);
      showToast('Experience deleted');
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
