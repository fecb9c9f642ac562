import { StorageError } from '../../lib/storageError';
import { UserFacingError } from '../../lib/userFacingError';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../ui/feedback/toast';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong in the app, so this may not have finished.';

type ReportFailure = (
  error: unknown,
  storageFailureMessage: string,
  storageFailureSummary?: string,
) => string;

/**
 * Returns a function that shows `error` in a toast, and returns the message for the user. Anything
 * but a `UserFacingError` or a `StorageError` is a programming error, and goes to the error log.
 */
export function useReportFailure(): ReportFailure {
  const { errorLog } = useServices();
  return (error, storageFailureMessage, storageFailureSummary) => {
    let message = UNEXPECTED_ERROR_MESSAGE;
    if (error instanceof UserFacingError) {
      message = error.message;
    } else if (error instanceof StorageError) {
      message = storageFailureMessage;
    } else {
      errorLog.recordError(error);
    }
    showErrorToast(message, error instanceof StorageError ? storageFailureSummary : undefined);
    return message;
  };
}
