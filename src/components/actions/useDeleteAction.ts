import { DELETE_FAILURE_MESSAGE, useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useConfirm } from './useConfirm';

export interface DeleteActionOptions {
  /** Shown in a system alert, so it must not hold journal content. */
  confirmTitle: string;
  /** Set if `onDelete` offers Undo. */
  isUndoable?: boolean;
  onDelete: () => Promise<void>;
}

/** Returns an action that runs `onDelete` once the user has confirmed. */
export function useDeleteAction({
  confirmTitle,
  isUndoable = false,
  onDelete,
}: DeleteActionOptions): AsyncAction<[]> {
  const requestConfirmation = useConfirm();
  return useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: confirmTitle,
      message: isUndoable ? 'You can undo this only for a few seconds.' : 'This can’t be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDelete();
    }
  }, DELETE_FAILURE_MESSAGE);
}
