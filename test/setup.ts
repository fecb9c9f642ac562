import { format } from 'node:util';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.useFakeTimers();

// Both come from @gorhom/bottom-sheet.
const IGNORED_MESSAGES = [
  // It passes dependency arrays to Reanimated's hooks.
  '[Reanimated] Dependencies should only be used on the web',
  // The test renderer has no native view handles.
  "Couldn't find the scrollable node handle id!",
];

const consoleMessages = [];

for (const method of ['warn', 'error']) {
  console[method] = (...args) => consoleMessages.push(format(...args));
}

afterEach(() => {
  const unexpectedMessages = consoleMessages
    .splice(0)
    .filter((message) => !IGNORED_MESSAGES.some((prefix) => message.startsWith(prefix)));
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`);
  }
});
