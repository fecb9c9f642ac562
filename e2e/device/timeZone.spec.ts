import { execFileSync } from 'node:child_process';
import { device, expect } from 'detox';
import { describeOn, findByLabel, launchScenario, returnToApp, tapLabel } from './deviceActions';

function runShellCommand(...args) {
  return execFileSync('adb', ['-s', device.id, 'shell', ...args], { encoding: 'utf8' }).trim();
}

function setTimeZone(timeZone) {
  runShellCommand('cmd', 'alarm', 'set-timezone', timeZone);
}

// The iOS simulator takes its zone from the Mac.
describeOn('android')('after a change from Berlin to New York while the app runs', () => {
  let originalTimeZone;

  beforeAll(() => {
    originalTimeZone = runShellCommand('getprop', 'persist.sys.timezone');
  });

  afterAll(() => setTimeZone(originalTimeZone));

  beforeEach(async () => {
    setTimeZone('Europe/Berlin');
    await launchScenario('systemTimeZone');
    await tapLabel(/Birthday.*/);
    await findByLabel(/Timeline chart.*Now line at 9:41 PM.*/);
    await device.sendToHome();
    setTimeZone('America/New_York');
    await returnToApp();
  });

  test('a running chart uses the new zone', async () => {
    await expect(await findByLabel(/Timeline chart.*Now line at 3:41 PM.*/)).toExist();
  });

  test('an ingestion keeps its clock time and names its offset', async () => {
    await expect(await findByLabel('Alcohol, 8:10 PM UTC+1, Oral')).toExist();
  });
});
