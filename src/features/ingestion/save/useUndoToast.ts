import { useAsyncAction } from '../../../components/actions/useAsyncAction';
import { showToast } from '../../../ui/feedback/toast';

type UndoChange = () => Promise<void>;

/** Returns a function that reports a change in a toast with an Undo action. */
export function useUndoToast(): (message: string, undoChange: UndoChange) => void {
  const [runUndo] = useAsyncAction(
    (undoChange: UndoChange) => undoChange(),
    'Couldn’t undo. The change is still saved.',
  );
  return (message, undoChange) =>
    showToast(message, { label: 'Undo', onPress: () => runUndo(undoChange) });
}
