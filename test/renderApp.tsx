import { act, render, screen } from '@testing-library/react-native';
import { seedStorage } from '../dev/seedStorage';
import { consoleErrorLog } from '../dev/services/consoleErrorLog';
import { createFakeBackButton } from '../dev/services/fakeBackButton';
import { createFakeDatePicker } from '../dev/services/fakeDatePicker';
import { createFakeFiles } from '../dev/services/fakeFiles';
import { createFakeLifecycle } from '../dev/services/fakeLifecycle';
import { createModalServices } from '../dev/services/modals/modalServices';
import { App } from '../src/app/App';
import { setPin } from '../src/state/appLockActions';
import { buildJournal } from './builders';
import { createStoreServices, openTestStore } from './storeServices';

export const PIN = '482916';

export function createTestServices(overrides = {}) {
  const storeServices = createStoreServices();
  return {
    ...storeServices,
    ...createModalServices(),
    datePicker: createFakeDatePicker(),
    files: createFakeFiles(),
    links: { openUrl: jest.fn().mockResolvedValue(undefined) },
    lifecycle: createFakeLifecycle(storeServices.clock),
    backButton: createFakeBackButton(),
    errorLog: consoleErrorLog,
    ...overrides,
  };
}

/** Starts the real App on whatever `services.storage` holds. By default, a fresh install. */
export async function launchApp(services = createTestServices()) {
  await render(<App services={services} />);
  return services;
}

/** Starts the real App past the age gate. `journal` holds the arguments of `buildJournal`. */
export async function renderApp(journal = {}, serviceOverrides = {}) {
  const services = createTestServices(serviceOverrides);
  await seedStorage(services.storage, buildJournal(journal));
  return launchApp(services);
}

/** Like `renderApp`, with `PIN` set. */
export async function launchLockedApp(journal = {}, serviceOverrides = {}) {
  const { store, services } = await openTestStore(journal);
  await setPin(store, PIN, services.random);
  return launchApp(createTestServices({ storage: services.storage, ...serviceOverrides }));
}

/** Simulates a killed process and the next launch. A new `services` object gets a new store. */
export async function restartApp(services) {
  await screen.unmount();
  await launchApp({ ...services });
}

/** Advances the clock service and the timers together. */
export async function advanceTime(services, durationMs) {
  services.clock.advanceTime(durationMs);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
