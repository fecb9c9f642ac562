import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '../../../components/actions/useAsyncAction';
import { useUndoToast } from '../../../components/actions/useUndoToast';
import { useConfirmDeleteLastIngestion } from '../../../components/experience/useConfirmDeleteLastIngestion';
import { findExperience } from '../../../domain/journal/snapshot';
import type { EditRequest } from '../../../navigation/ingestionSheet';
import { deleteExperience } from '../../../state/experienceActions';
import { deleteIngestion } from '../../../state/ingestionActions';
import { useStore } from '../../../state/StoreContext';
import { Button } from '../../../ui/controls/Button';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';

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
