import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { failWrites } from '../../dev/services/fakeStorage';
import { advanceTime, renderApp } from '../renderApp';
import { openTab, pressButton, pressControl } from '../userActions';

async function openAppearanceSheet() {
  const services = await renderApp();
  await openTab('Settings');
  jest.clearAllMocks();
  await pressButton(/^Appearance/);
  return services;
}

test('a sheet takes the focus once it has opened', async () => {
  await advanceTime(await openAppearanceSheet(), 400);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
});

test('the escape gesture closes a sheet', async () => {
  await openAppearanceSheet();
  const [sheet] = screen.container.queryAll(({ props }) => 'onAccessibilityEscape' in props);
  await fireEvent(sheet, 'accessibilityEscape');
  expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull();
});

test('a failure that is shown inline and in a toast is announced once', async () => {
  const { storage } = await openAppearanceSheet();
  storage.setInterceptor(failWrites);
  await pressControl('radio', 'Dark');
  await screen.findByRole('alert');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledTimes(1);
});
