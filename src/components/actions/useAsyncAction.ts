import { useRef, useState } from 'react';
import { dismissErrorToast } from '../../ui/feedback/toast';
import { useReportFailure } from './useReportFailure';

const SAVE_FAILURE_MESSAGE = 'Couldn’t save. Check that the phone has free space, then try again.';
export const DELETE_FAILURE_MESSAGE = 'Couldn’t delete. Nothing has changed. Please try again.';

export interface ActionState {
  isPending: boolean;
  /** The last failure, for an `ErrorNotice`. */
  errorMessage: string | null;
}

export type AsyncAction<Arguments extends unknown[]> = [
  startAction: (...args: Arguments) => void,
  state: ActionState,
];

/**
 * Runs `action` for a control, and reports its failure in a toast. `startAction` does nothing while
 * an earlier call is pending. A caller that shows `errorMessage` can pass `storageFailureSummary`,
 * so that the toast does not repeat it.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<void>,
  storageFailureMessage: string = SAVE_FAILURE_MESSAGE,
  storageFailureSummary?: string,
): AsyncAction<Arguments> {
  const reportFailure = useReportFailure();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Two taps can arrive before the render that `isPending` causes.
  const isPendingRef = useRef(false);

  async function runAction(...args: Arguments): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    dismissErrorToast();
    try {
      await action(...args);
    } catch (error) {
      setErrorMessage(reportFailure(error, storageFailureMessage, storageFailureSummary));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [(...args) => void runAction(...args), { isPending, errorMessage }];
}

/** Runs a save whose caller shows `errorMessage` beside the control. */
export function useSaveAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<void>,
): AsyncAction<Arguments> {
  return useAsyncAction(action, SAVE_FAILURE_MESSAGE, 'Couldn’t save');
}
