import { useAsyncAction, type AsyncAction } from '../../../components/actions/useAsyncAction';
import { useUndoToast } from '../../../components/actions/useUndoToast';
import type { Undo } from '../../../state/undo';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';

/** Returns an action that runs `commitChange`, closes the sheet and offers Undo. */
export function useOrganizeAction<Arguments extends unknown[]>(
  toastMessage: string,
  commitChange: (...args: Arguments) => Promise<Undo>,
): AsyncAction<Arguments> {
  const { closeSheet } = useCurrentSheet();
  const showUndoToast = useUndoToast();
  return useAsyncAction(async (...args: Arguments) => {
    showUndoToast(toastMessage, await commitChange(...args));
    closeSheet();
  });
}
