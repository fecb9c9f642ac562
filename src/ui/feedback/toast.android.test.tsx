import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { showErrorToast, showToast, ToastHost } from './toast';

test.each([
  ['a tap', { x: 20, y: 20 }],
  ['TalkBack', { x: 0, y: 0 }],
])(
  "the action takes the events that gesture-handler's button sends for %s",
  async (_, nativeEvent) => {
    const onPress = jest.fn();
    await render(<ToastHost />, { wrapper: GestureHandlerRootView });
    await act(() => showToast('Caffeine logged', { label: 'Undo', onPress }));
    const button = await screen.findByRole('button', { name: 'Undo' });
    await fireEvent(button, 'layout', { nativeEvent: { layout: { width: 44, height: 44 } } });

    await fireEvent(button, 'buttonPressIn', { nativeEvent });
    await fireEvent(button, 'buttonPress', { nativeEvent });

    expect(onPress).toHaveBeenCalledTimes(1);
  },
);

test('a failure dismisses the toast of an earlier save', async () => {
  await render(<ToastHost />, { wrapper: GestureHandlerRootView });
  await act(() => showToast('Caffeine logged'));
  await screen.findByText('Caffeine logged');

  await act(() => showErrorToast('Couldn’t save'));

  await screen.findByText('Couldn’t save');
  expect(screen.queryByText('Caffeine logged')).toBeNull();
});
