import type { ErrorLogService } from '../../src/services/services';

/** Logs the whole error. Console output fails the Jest or Playwright test in which it occurs. */
export const consoleErrorLog: ErrorLogService = {
  recordError: (error) => console.error(error),
};
