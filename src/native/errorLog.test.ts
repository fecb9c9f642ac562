import { errorLog } from './errorLog';

function readLoggedText(error) {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  errorLog.recordError(error);
  const text = logError.mock.calls.join();
  logError.mockRestore();
  return text;
}

test('logs the type and the stack frames of an error', () => {
  expect(readLoggedText(new TypeError('x'))).toMatch(
    /^Unexpected TypeError\n +at .*errorLog\.test/,
  );
});

test('omits a message, including a line that looks like a stack frame', () => {
  expect(readLoggedText(new Error('Ketamine\n  at the lake'))).not.toMatch(/Ketamine|the lake/);
});

test('omits a thrown string', () => {
  expect(readLoggedText('Ketamine')).toBe('Unexpected string');
});
