import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { buildExperience } from '../../../test/builders';
import { advanceTime, launchLockedApp, PIN, renderApp, restartApp } from '../../../test/renderApp';
import { readStoredExperiences } from '../../../test/storeServices';
import { enterPin, enterText, openTab, pressButton, pressControl } from '../../../test/userActions';
import { App } from '../../app/App';
import { showToast } from '../../ui/feedback/toast';

const WRONG_PIN = '000000';

async function enterWrongPinFiveTimes() {
  await enterPin(WRONG_PIN.repeat(5));
}

async function openUnlockedSettings() {
  const services = await launchLockedApp();
  await enterPin(PIN);
  await openTab('Settings');
  return services;
}

async function selectOneMinuteTimeout() {
  const services = await openUnlockedSettings();
  await pressButton('Auto-lock, Immediately');
  await pressControl('radio', 'After 1 minute');
  return services;
}

async function simulateCrash(services) {
  function ThrowingModalHost() {
    throw new Error('Injected render failure');
  }
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation();
  await screen.rerender(<App services={{ ...services, ModalHost: ThrowingModalHost }} />);
  logError.mockRestore();
}

async function simulateBackground({ lifecycle, clock }, durationMs) {
  await act(() => lifecycle.emitState('background'));
  clock.advanceTime(durationMs);
  await act(() => lifecycle.emitState('foreground'));
}

function queryLockScreen() {
  return screen.queryByRole('button', { name: 'Forgot PIN' });
}

describe('setting a PIN', () => {
  async function choosePin(confirmation) {
    const services = await renderApp();
    await openTab('Settings');
    await pressControl('switch', 'App lock');
    await pressButton('Set a PIN');
    await enterPin(PIN);
    await enterPin(confirmation);
    return services;
  }

  test('locks the next launch', async () => {
    await restartApp(await choosePin(PIN));
    expect(await screen.findByText('Your journal is locked.')).toBeVisible();
  });

  test('starts again when the confirmation differs', async () => {
    await choosePin(WRONG_PIN);
    expect(screen.getByRole('alert')).toHaveTextContent('The PINs didn’t match. Start again.');
  });
});

describe('locking', () => {
  test('locks on leaving by default', async () => {
    const { lifecycle } = await openUnlockedSettings();
    await act(() => lifecycle.emitState('background'));
    expect(queryLockScreen()).toBeVisible();
  });

  test('dismisses the keyboard', async () => {
    const services = await openUnlockedSettings();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await simulateBackground(services, 0);
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('stays unlocked before the selected timeout', async () => {
    const services = await selectOneMinuteTimeout();
    await simulateBackground(services, 59_000);
    expect(queryLockScreen()).toBeNull();
  });

  test('locks at the selected timeout', async () => {
    const services = await selectOneMinuteTimeout();
    await simulateBackground(services, 60_000);
    expect(queryLockScreen()).toBeVisible();
  });

  test('hides the screen in the background before the timeout', async () => {
    const { lifecycle } = await selectOneMinuteTimeout();
    await act(() => lifecycle.emitState('background'));
    expect(screen.getByText('Change PIN', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('locks on return from the crash screen', async () => {
    await simulateCrash(await selectOneMinuteTimeout());
    await pressButton('Back to Journal');
    expect(queryLockScreen()).toBeVisible();
  });

  test('exposes no screen, sheet, dialog or toast while locked', async () => {
    const services = await openUnlockedSettings();
    await pressButton(/^Default units/);
    await act(() => {
      void services.dialogs.requestConfirmation({
        title: 'Discard?',
        confirmLabel: 'Yes',
        cancelLabel: 'No',
      });
      showToast('Caffeine logged');
    });
    await simulateBackground(services, 0);
    const texts = screen.getAllByText(/[a-z]/).map(({ props }) => props.children);
    expect(texts).toEqual(['Enter your PIN', 'Your journal is locked.', 'Forgot PIN']);
  });

  test('announces a toast only after unlocking', async () => {
    await launchLockedApp();
    await act(() => showToast('Imported 12 experiences'));
    const announceMock = AccessibilityInfo.announceForAccessibilityWithOptions;
    expect(announceMock).not.toHaveBeenCalledWith('Imported 12 experiences', { queue: true });
    await enterPin(PIN);
    expect(announceMock).toHaveBeenCalledWith('Imported 12 experiences', { queue: true });
  });

  test('keeps a sheet open when Back is pressed on the lock screen', async () => {
    const services = await openUnlockedSettings();
    await pressButton(/^Default units/);
    await simulateBackground(services, 0);
    await act(() => services.backButton.emitPress());
    await enterPin(PIN);
    expect(screen.getByRole('radio', { name: 'µg' })).toBeOnTheScreen();
  });

  test('leaves the app when Back is pressed on the lock screen', async () => {
    const services = await launchLockedApp();
    await act(() => services.backButton.emitPress());
    expect(services.backButton.hasExitedApp()).toBe(true);
  });

  test('keeps unsaved input', async () => {
    const services = await openUnlockedSettings();
    await pressButton(/^Streak exclusions/);
    await enterText('Search substances', 'coffee');
    await simulateBackground(services, 0);
    await enterPin(PIN);
    expect(screen.getByLabelText('Search substances')).toHaveDisplayValue('coffee');
  });
});

describe('retry delay', () => {
  test('continues its countdown after a restart', async () => {
    const services = await launchLockedApp();
    await enterWrongPinFiveTimes();
    await restartApp(services);
    await advanceTime(services, 21_000);
    expect(await screen.findByText('Try again in 0:09')).toBeVisible();
  });

  test('ends, so that the PIN unlocks the app', async () => {
    const services = await launchLockedApp();
    await enterWrongPinFiveTimes();
    await advanceTime(services, 30_000);
    await enterPin(PIN);
    expect(screen.getByRole('heading', { name: 'Journal' })).toBeVisible();
  });

  test('also guards turning the lock off', async () => {
    await openUnlockedSettings();
    await pressControl('switch', 'App lock');
    await enterWrongPinFiveTimes();
    expect(screen.getByRole('button', { name: '4' })).toBeDisabled();
  });
});

describe('changing and removing the PIN', () => {
  test('a changed PIN unlocks the app', async () => {
    const services = await openUnlockedSettings();
    await pressButton('Change PIN');
    await enterPin(PIN);
    await enterPin('135790');
    await enterPin('135790');
    await restartApp(services);
    await enterPin('135790');
    expect(screen.getByRole('heading', { name: 'Journal' })).toBeVisible();
  });

  test('the app opens without a PIN after the lock is turned off', async () => {
    const services = await openUnlockedSettings();
    await pressControl('switch', 'App lock');
    await enterPin(PIN);
    await restartApp(services);
    expect(await screen.findByRole('heading', { name: 'Journal' })).toBeVisible();
  });

  test('Forgot PIN deletes the journal and returns to the age gate', async () => {
    const services = await launchLockedApp({ experiences: [buildExperience()] });
    await pressButton('Forgot PIN');
    await enterText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete everything');
    expect(await screen.findByText('I am an adult')).toBeVisible();
    expect(await readStoredExperiences(services)).toEqual([]);
  });
});
