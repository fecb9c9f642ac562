import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '../../../components/useAsyncAction';
import { useConfirm } from '../../../components/useConfirm';
import { deleteMoodEntry } from '../../../state/moodActions';
import { useStore } from '../../../state/StoreContext';
import { Button } from '../../../ui/Button';
import { ErrorNotice } from '../../../ui/Notice';

interface DeleteEntryButtonProps {
  entryId: string;
  onDeleted: () => void;
}

export function DeleteEntryButton({ entryId, onDeleted }: DeleteEntryButtonProps): ReactNode {
  const store = useStore();
  const confirm = useConfirm();
  const { run, errorMessage } = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this mood entry?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteMoodEntry(store, entryId);
      onDeleted();
    }
  }, DELETE_FAILURE_MESSAGE);

  return (
    <>
      {errorMessage !== null && <ErrorNotice message={errorMessage} />}
      <Button label="Delete entry" variant="destructiveText" icon={Trash} onPress={run} />
    </>
  );
}
