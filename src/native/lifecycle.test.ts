import { Platform } from 'react-native';
import { emitAppState } from '../../test/nativeModules/appState';
import { choosePath, PICKER_CANCELLATION } from '../../test/nativeModules/files';
import { pickFile } from './files/pickFile';
import { lifecycle } from './lifecycle';

let events;
let unsubscribe;

beforeEach(() => {
  events = [];
  unsubscribe = lifecycle.subscribe((state, changedAtMs) =>
    events.push(`${state} at ${changedAtMs}`),
  );
});

afterEach(() => unsubscribe());

function emitAppStateAt(appState, nowMs) {
  jest.setSystemTime(nowMs);
  emitAppState(appState);
}

test('reports each transition with its time', () => {
  emitAppStateAt('background', 1000);
  emitAppStateAt('active', 2000);

  expect(events).toEqual(['background at 1000', 'foreground at 2000']);
});

test('ignores an interruption that never reaches the background', () => {
  emitAppStateAt('inactive', 1000);
  emitAppStateAt('active', 2000);

  expect(events).toEqual([]);
});

test('keeps the first time when the background state is reported twice', () => {
  emitAppStateAt('background', 1000);
  emitAppStateAt('background', 9000);

  expect(events).toEqual(['background at 1000']);
});

describe('in the background since 5000 ms, with a file picker open', () => {
  beforeEach(async () => {
    choosePath.mockImplementation(async () => {
      emitAppStateAt('background', 5000);
      throw PICKER_CANCELLATION;
    });
    await pickFile(jest.fn());
  });

  test('reports a return within a minute only on iOS, where the picker is part of the app', () => {
    emitAppStateAt('active', 64_999);

    expect(events).toEqual(
      Platform.select({ android: [], ios: ['background at 5000', 'foreground at 64999'] }),
    );
  });

  test('reports the whole time in the background after a minute', () => {
    emitAppStateAt('active', 65_000);

    expect(events).toEqual(['background at 5000', 'foreground at 65000']);
  });

  test('gives no grace period when the clock was set back', () => {
    emitAppStateAt('active', 1000);

    expect(events).toEqual(['background at 5000', 'foreground at 1000']);
  });
});

test('reports the background immediately after a file picker has failed', async () => {
  choosePath.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await Promise.allSettled([pickFile(jest.fn())]);

  emitAppStateAt('background', 1000);

  expect(events).toEqual(['background at 1000']);
});
