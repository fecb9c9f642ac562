import { AppState, Platform } from 'react-native';
import { runFilePicker } from './files/filePicker';
import { lifecycle } from './lifecycle';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() }, Platform: {} }));
jest.mock('@react-native-documents/picker', () => ({ isErrorWithCode: () => false }));

/** Returns the array that receives the lifecycle events. */
function recordEvents(platform) {
  Platform.OS = platform;
  const events = [];
  lifecycle.subscribe((state, changedAtMs) => events.push(`${state} at ${changedAtMs}`));
  return events;
}

function emitAppState(appState, nowMs) {
  jest.useFakeTimers({ now: nowMs });
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange(appState);
}

test('reports each transition with its time', () => {
  const events = recordEvents('android');

  emitAppState('background', 1000);
  emitAppState('active', 2000);

  expect(events).toEqual(['background at 1000', 'foreground at 2000']);
});

test('ignores an interruption that never reaches the background', () => {
  const events = recordEvents('ios');

  emitAppState('inactive', 1000);
  emitAppState('active', 2000);

  expect(events).toEqual([]);
});

test('keeps the first time when the background state is reported twice', () => {
  const events = recordEvents('ios');

  emitAppState('background', 1000);
  emitAppState('background', 9000);

  expect(events).toEqual(['background at 1000']);
});

describe('with a file picker open', () => {
  test('reports nothing when Android returns within a minute', async () => {
    const events = recordEvents('android');

    await runFilePicker(async () => emitAppState('background', 1000));
    emitAppState('active', 60_999);

    expect(events).toEqual([]);
  });

  test('reports the whole time in the background when Android returns later', async () => {
    const events = recordEvents('android');

    await runFilePicker(async () => emitAppState('background', 1000));
    emitAppState('active', 61_000);

    expect(events).toEqual(['background at 1000', 'foreground at 61000']);
  });

  test('gives no grace period when the clock was set back', async () => {
    const events = recordEvents('android');

    await runFilePicker(async () => emitAppState('background', 5000));
    emitAppState('active', 1000);

    expect(events).toEqual(['background at 5000', 'foreground at 1000']);
  });

  test('reports the background immediately on iOS, where the picker is part of the app', async () => {
    const events = recordEvents('ios');

    await runFilePicker(async () => emitAppState('background', 1000));

    expect(events).toEqual(['background at 1000']);
  });
});

test('reports the background immediately after a file picker has failed', async () => {
  const events = recordEvents('android');
  await Promise.allSettled([runFilePicker(() => Promise.reject(new Error('NULL_PRESENTER')))]);

  emitAppState('background', 1000);

  expect(events).toEqual(['background at 1000']);
});
