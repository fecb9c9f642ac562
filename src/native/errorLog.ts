import type { ErrorLogService } from '../services/services';

/** Returns the type and the stack frames of `error`, without its message. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return typeof error;
  }
  const { name, message, stack = '' } = error;
  const frames = stack
    .split('\n')
    .filter((line) => /^\s+at /.test(line) && !message.includes(line));
  return [name, ...frames].join('\n');
}

export const errorLog: ErrorLogService = {
  // eslint-disable-next-line no-console -- `describeError` omits all journal content.
  recordError: (error) => console.error(`Unexpected ${describeError(error)}`),
};
