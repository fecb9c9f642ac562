import { failWrites, suspendCalls } from '../../dev/services/fakeStorage';
import { openTestStore } from '../../test/storeServices';
import { yieldToEventLoop } from '../lib/progress';
import { lockAppIfTimedOut, removePin, setLockTimeout, setPin, verifyPin } from './appLockActions';
import { openStore } from './store';

const PIN = '482916';
const WRONG_PIN = '000000';
const NOW_MS = 1_000_000;

async function openStoreWithPin() {
  const { store, services } = await openTestStore();
  await setPin(store, PIN, services.random);
  return { store, services };
}

async function failAttempts(store, attemptCount) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await verifyPin(store, WRONG_PIN, NOW_MS);
  }
}

describe('setPin', () => {
  test('gives the same PIN a different hash each time', async () => {
    const { store, services } = await openStoreWithPin();
    const firstHash = store.getState().appLock.pinHashHex;
    await setPin(store, PIN, services.random);
    expect(store.getState().appLock.pinHashHex).not.toBe(firstHash);
  });

  test('keeps the timeout when the PIN changes', async () => {
    const { store, services } = await openStoreWithPin();
    await setLockTimeout(store, 300_000);
    await setPin(store, '135790', services.random);
    expect(store.getState().appLock.timeoutMs).toBe(300_000);
  });

  test('keeps the old PIN when the write fails', async () => {
    const { store, services } = await openStoreWithPin();
    services.storage.setInterceptor(failWrites);
    await expect(setPin(store, '135790', services.random)).rejects.toThrow('Injected failure');
    expect(await verifyPin(store, PIN, NOW_MS)).toBe(true);
  });
});

describe('verifyPin', () => {
  test('rejects the correct PIN during a delay', async () => {
    const { store } = await openStoreWithPin();
    await failAttempts(store, 5);
    expect(await verifyPin(store, PIN, NOW_MS + 29_999)).toBe(false);
  });

  test('accepts the correct PIN after the delay', async () => {
    const { store } = await openStoreWithPin();
    await failAttempts(store, 5);
    expect(await verifyPin(store, PIN, NOW_MS + 30_000)).toBe(true);
  });

  test('resets the stored count after the correct PIN', async () => {
    const { store, services } = await openStoreWithPin();
    await failAttempts(store, 4);
    await verifyPin(store, PIN, NOW_MS);
    expect((await openStore(services)).getState().appLock.failedAttemptCount).toBe(0);
  });

  test('counts an attempt that is interrupted before its result', async () => {
    const { store, services } = await openStoreWithPin();
    services.storage.setInterceptor(jest.fn(suspendCalls).mockReturnValueOnce(undefined));
    void verifyPin(store, PIN, NOW_MS);
    await yieldToEventLoop();
    services.storage.setInterceptor(null);
    expect((await openStore(services)).getState().appLock.failedAttemptCount).toBe(1);
  });

  test('accepts the correct PIN while writes fail', async () => {
    const { store, services } = await openStoreWithPin();
    services.storage.setInterceptor(failWrites);
    expect(await verifyPin(store, PIN, NOW_MS)).toBe(true);
  });

  test('applies the delay while writes fail', async () => {
    const { store, services } = await openStoreWithPin();
    services.storage.setInterceptor(failWrites);
    await failAttempts(store, 5);
    expect(await verifyPin(store, PIN, NOW_MS)).toBe(false);
  });

  test('restarts the delay at the first wrong PIN after the clock was set back', async () => {
    const { store } = await openStoreWithPin();
    await failAttempts(store, 5);
    await verifyPin(store, WRONG_PIN, 0);
    expect(await verifyPin(store, PIN, 1000)).toBe(false);
  });
});

test('removePin unlocks an app that locked during the write', async () => {
  const { store } = await openStoreWithPin();
  const removal = removePin(store);
  lockAppIfTimedOut(store, 0);
  await removal;
  expect(store.getState()).toMatchObject({ appLock: null, isLocked: false });
});

test('lockAppIfTimedOut does nothing without a PIN', async () => {
  const { store } = await openTestStore();
  lockAppIfTimedOut(store, 86_400_000);
  expect(store.getState().isLocked).toBe(false);
});

test.each([
  ['stays unlocked 1 ms before the timeout', 60_000, 59_999, false],
  ['locks at the timeout', 60_000, 60_000, true],
  ['locks immediately with a timeout of 0', 0, 0, true],
  ['locks when the clock was set back', 60_000, -1, true],
])('the app %s', async (_description, timeoutMs, backgroundDurationMs, isLocked) => {
  const { store } = await openStoreWithPin();
  await setLockTimeout(store, timeoutMs);
  lockAppIfTimedOut(store, backgroundDurationMs);
  expect(store.getState().isLocked).toBe(isLocked);
});
