import { useRef, useState } from 'react';
import { UserFacingError } from '../../lib/userFacingError';
import { showErrorToast } from '../../ui/feedback/toast';

const SAVE_FAILURE_MESSAGE = 'Couldn’t save. Check that the phone has free space, then try again.';
export const PICKER_FAILURE_MESSAGE = 'Couldn’t open the picker. Please try again.';
export const DELETE_FAILURE_MESSAGE = 'Couldn’t delete. Nothing has changed. Please try again.';

export function getErrorMessage(error: unknown, failureMessage: string): string {
  return error instanceof UserFacingError ? error.message : failureMessage;
}

interface ActionState {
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
 * an earlier call is pending, so a double tap runs `action` once.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<void>,
  failureMessage: string = SAVE_FAILURE_MESSAGE,
): AsyncAction<Arguments> {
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
    try {
      await action(...args);
    } catch (error) {
      const message = getErrorMessage(error, failureMessage);
      setErrorMessage(message);
      showErrorToast(message);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [(...args) => void runAction(...args), { isPending, errorMessage }];
}
