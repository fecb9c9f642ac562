import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Screen } from '../screen/Screen';
import { FieldError } from './FieldError';

test('a submit moves to the first error only once the keyboard has closed', async () => {
  let finishClosing;
  KeyboardController.dismiss.mockReturnValue(new Promise((resolve) => (finishClosing = resolve)));
  await render(
    <Screen submitCount={1}>
      <FieldError message="Enter a name" />
    </Screen>,
  );
  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();

  await act(async () => finishClosing());

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(1);
});
