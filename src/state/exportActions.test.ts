import { createFakeFiles } from '../../dev/services/fakeFiles';
import { failWrites } from '../../dev/services/fakeStorage';
import { openTestStore } from '../../test/storeServices';
import { yieldToEventLoop } from '../lib/progress';
import { lockApp, setPin, unlockApp } from './appLockActions';
import { dismissInterruptedExport, saveExport } from './exportActions';
import { openStore } from './store';

const FILE = { name: 'backup.json', mimeType: 'application/json', content: '{}' };

async function readNameAtLaunch(services) {
  return (await openStore(services)).getState().interruptedExportName;
}

/** Returns the services of a process that ended while the picker was open. */
async function interruptExport() {
  const { store, services } = await openTestStore();
  await new Promise((onPickerOpen) => {
    saveExport(store, { saveFile: () => new Promise(() => onPickerOpen()) }, FILE);
  });
  return services;
}

describe('an interrupted export', () => {
  test('is still reported at the second launch', async () => {
    const services = await interruptExport();
    await openStore(services);
    expect(await readNameAtLaunch(services)).toBe('backup.json');
  });

  test('is still reported after another file was saved', async () => {
    const services = await interruptExport();
    await saveExport(await openStore(services), createFakeFiles(), { ...FILE, name: 'moods.csv' });
    expect(await readNameAtLaunch(services)).toBe('backup.json');
  });

  test('is not reported once dismissed', async () => {
    const services = await interruptExport();
    await dismissInterruptedExport(await openStore(services));
    expect(await readNameAtLaunch(services)).toBeNull();
  });

  test('is not reported after all data was deleted', async () => {
    const services = await interruptExport();
    await (await openStore(services)).deleteAllData();
    expect(await readNameAtLaunch(services)).toBeNull();
  });
});

test.each([
  ['saved', async () => 'saved'],
  ['canceled', async () => 'canceled'],
  ['failed', () => Promise.reject(new Error('ENOSPC'))],
])('a %s export is not reported at the next launch', async (_, saveFile) => {
  const { store, services } = await openTestStore();
  await Promise.allSettled([saveExport(store, { saveFile }, FILE)]);
  expect(await readNameAtLaunch(services)).toBeNull();
});

test('a file is saved while storage refuses every write', async () => {
  const { store, services } = await openTestStore();
  services.storage.setInterceptor(failWrites);
  expect(await saveExport(store, createFakeFiles(), FILE)).toBe('saved');
});

describe('while the app is locked', () => {
  async function exportWhileLocked() {
    const { store, services } = await openTestStore();
    const files = createFakeFiles();
    const onRejected = jest.fn();
    await setPin(store, '482916', services.random);
    lockApp(store);
    const result = saveExport(store, files, FILE).catch(onRejected);
    await yieldToEventLoop();
    return { store, files, onRejected, result };
  }

  test('no file is saved, not even after unlocking', async () => {
    const { store, files, result } = await exportWhileLocked();
    unlockApp(store);
    await result;
    expect(files.savedFiles).toEqual([]);
  });

  test('the failure is reported only after unlocking', async () => {
    const { store, onRejected, result } = await exportWhileLocked();
    expect(onRejected).not.toHaveBeenCalled();
    unlockApp(store);
    await result;
    expect(onRejected.mock.lastCall[0].message).toMatch(
      /^Nothing was saved, because the app locked/,
    );
  });
});
