import { expect } from '@playwright/test';
import { test } from '../fixtures';
import { testScreen } from '../testScreen';

const PIN = '482916';
const WRONG_PIN = '000000';

async function enterDigits(app, digits) {
  await expect(app.getControl('img', '0 of 6 digits entered')).toBeVisible();
  for (const digit of digits) {
    await app.pressButton(digit);
  }
}

async function openIntroduction(app) {
  await app.openJournal();
  await app.openTab('Settings');
  await app.pressControl('switch', 'App lock');
}

async function choosePin(app, confirmation) {
  await openIntroduction(app);
  await app.pressButton('Set a PIN');
  await enterDigits(app, PIN);
  await enterDigits(app, confirmation);
}

async function openLockScreen(app) {
  await choosePin(app, PIN);
  await expect(app.getText('Change PIN')).toBeVisible();
  await app.page.reload();
}

function setPageHidden(page, isHidden) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
}

testScreen('lock-introduction', async (app) => {
  await openIntroduction(app);
  return app.getText('There is no reset');
});

testScreen('lock-confirm-pin', async (app) => {
  await choosePin(app, '482');
  return app.getText('Confirm your PIN');
});

testScreen('lock-pin-mismatch', async (app) => {
  await choosePin(app, WRONG_PIN);
  return app.getText(/didn’t match/);
});

testScreen('lock-timeout', async (app) => {
  await choosePin(app, PIN);
  await app.pressButton(/^Auto-lock/);
  return app.getText('After 1 minute');
});

testScreen('lock-screen', async (app) => {
  await openLockScreen(app);
  return app.getText('Your journal is locked.');
});

testScreen('lock-retry-delay', async (app) => {
  await openLockScreen(app);
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await enterDigits(app, WRONG_PIN);
  }
  return app.getText('Try again in 0:30');
});

testScreen('lock-forgot-pin', async (app) => {
  await openLockScreen(app);
  await app.pressButton('Forgot PIN');
  return app.getText('A PIN can’t be reset');
});

test('an open sheet loses focus while locked, and keeps its input', async ({ app, page }) => {
  await choosePin(app, PIN);
  await expect(app.getText('Change PIN')).toBeVisible();
  await app.openTab('Journal');
  await app.pressButton('Log an experience');
  await app.pressButton('Add ingestion');
  await app.enterText('Search substances', 'caff');

  await setPageHidden(page, true);
  await setPageHidden(page, false);
  await expect(app.getText('Your journal is locked.')).toBeVisible();
  await page.keyboard.type('typed while locked');
  await enterDigits(app, PIN);

  await expect(app.getControl('textbox', 'Search substances')).toHaveValue('caff');
});
