import type { Undo } from '../../state/undo';
import { showToast } from '../../ui/feedback/toast';
import { useAsyncAction } from './useAsyncAction';

/** Returns a function that reports a stored change in a toast with an Undo action. */
export function useUndoToast(): (message: string, undoChange: Undo) => void {
  const [runUndo] = useAsyncAction(
    (undoChange: Undo) => undoChange(),
    'Couldn’t undo. The change is still saved.',
  );
  return (message, undoChange) =>
    showToast(message, { label: 'Undo', onPress: () => runUndo(undoChange) });
}
