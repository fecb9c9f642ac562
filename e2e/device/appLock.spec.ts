import { by, device, element, expect } from 'detox';
import {
  enterText,
  findByLabel,
  findByText,
  findInput,
  launchScenario,
  openTab,
  relaunchApp,
  returnToApp,
  tapLabel,
  tapText,
} from './deviceActions';

const PIN = '482916';
const LOCK_MESSAGE = 'Your journal is locked.';

async function enterPin() {
  await findByLabel('0 of 6 digits entered');
  for (const digit of PIN) {
    await tapText(digit);
  }
}

async function backgroundAndResumeApp() {
  await device.sendToHome();
  await returnToApp();
}

beforeEach(async () => {
  await launchScenario('oneExperienceAndMood');
  await openTab('Settings');
  await tapText('App lock');
  await tapText('Set a PIN');
  await enterPin();
  await findByText('Confirm your PIN');
  await enterPin();
  await findByText('Change PIN');
});

test('the app is locked after the background', async () => {
  await backgroundAndResumeApp();
  await expect(await findByText(LOCK_MESSAGE)).toBeVisible();
});

test('the app is locked after a relaunch', async () => {
  await relaunchApp();
  await expect(await findByText(LOCK_MESSAGE)).toBeVisible();
});

test('the app stays unlocked within the timeout', async () => {
  await tapText('Auto-lock');
  await tapText('After 5 minutes');
  await findByLabel('Auto-lock, After 5 minutes');
  await backgroundAndResumeApp();
  await expect(element(by.text(LOCK_MESSAGE))).not.toExist();
});

describe('a sheet that was left with the keyboard open', () => {
  beforeEach(async () => {
    await openTab('Journal');
    await tapLabel(/Log Caffeine.*/);
    await enterText('Dose', '75');
    await backgroundAndResumeApp();
    await findByText(LOCK_MESSAGE);
  });

  test('loses the focus while locked', async () => {
    await expect(await findInput('Dose')).not.toBeFocused();
  });

  test('has its input after unlocking', async () => {
    await enterPin();
    await tapText('Add to daily log');
    await expect(await findByLabel(/Daily log, .*75 mg.*/)).toExist();
  });
});
