import { hashPin, isCorrectPin, PIN_SALT_BYTE_COUNT } from '../domain/appLock/pin';
import { getRemainingDelayMs, NO_FAILED_ATTEMPTS } from '../domain/appLock/retryDelay';
import type { AppLock } from '../domain/schemas/appLock';
import type { RandomService } from '../services/services';
import type { Store } from './store';

const DEFAULT_TIMEOUT_MS = 0;

function getAppLock(store: Store): AppLock {
  const { appLock } = store.getState();
  if (appLock === null) {
    throw new Error('appLock is null, expected a PIN to be set');
  }
  return appLock;
}

function saveAppLock(store: Store, createAppLock: () => AppLock | null): Promise<void> {
  return store.enqueueWrite(async (repository) => {
    const appLock = createAppLock();
    await repository.writeAppLock(appLock);
    // The app can lock during the write, and without a PIN it could not be unlocked.
    store.setState(({ isLocked }) => ({ appLock, isLocked: isLocked && appLock !== null }));
  });
}

export function setPin(store: Store, pin: string, random: RandomService): Promise<void> {
  return saveAppLock(store, () => ({
    ...hashPin(pin, random.getBytes(PIN_SALT_BYTE_COUNT)),
    ...NO_FAILED_ATTEMPTS,
    timeoutMs: store.getState().appLock?.timeoutMs ?? DEFAULT_TIMEOUT_MS,
  }));
}

export function removePin(store: Store): Promise<void> {
  return saveAppLock(store, () => null);
}

export function setLockTimeout(store: Store, timeoutMs: number): Promise<void> {
  return saveAppLock(store, () => ({ ...getAppLock(store), timeoutMs }));
}

/**
 * Resolves to whether `pin` is accepted. During a retry delay, no PIN is.
 *
 * The attempt is stored as failed before `pin` is checked, so killing the app cannot undo it. A
 * failed write must not lock the user out: the count then lasts only as long as the process.
 */
export function verifyPin(store: Store, pin: string, nowMs: number): Promise<boolean> {
  return store.enqueueWrite(async (repository) => {
    const appLock = getAppLock(store);
    if (getRemainingDelayMs(appLock, nowMs) > 0) {
      return false;
    }

    const lockAfterFailure = {
      ...appLock,
      failedAttemptCount: appLock.failedAttemptCount + 1,
      lastFailedAttemptMs: nowMs,
    };
    await Promise.allSettled([repository.writeAppLock(lockAfterFailure)]);
    if (!isCorrectPin(pin, appLock)) {
      store.setState({ appLock: lockAfterFailure });
      return false;
    }

    const lockAfterSuccess = { ...appLock, ...NO_FAILED_ATTEMPTS };
    await Promise.allSettled([repository.writeAppLock(lockAfterSuccess)]);
    store.setState({ appLock: lockAfterSuccess });
    return true;
  });
}

/** Does nothing without a PIN. */
export function lockApp(store: Store): void {
  store.setState(({ appLock }) => ({ isLocked: appLock !== null }));
}

/** A negative `backgroundDurationMs` means that the clock was set back, so the time is unknown. */
function hasLockTimeoutExpired(timeoutMs: number, backgroundDurationMs: number): boolean {
  return backgroundDurationMs < 0 || backgroundDurationMs >= timeoutMs;
}

export function lockAppIfTimedOut(store: Store, backgroundDurationMs: number): void {
  const { appLock } = store.getState();
  if (appLock !== null && hasLockTimeoutExpired(appLock.timeoutMs, backgroundDurationMs)) {
    lockApp(store);
  }
}

export function unlockApp(store: Store): void {
  store.setState({ isLocked: false });
}
