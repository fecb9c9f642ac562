import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { emitAppState } from '../../test/nativeModules/appState';
import '../../test/nativeModules/files';
import '../../test/nativeModules/localize';
import { datePicker } from './datePicker/datePicker';
import { pendingPickStore } from './datePicker/iosDatePicker';
import { ModalHost } from './ModalHost';

/** Opens the time picker at 21:30, and returns the mock that receives its result. */
async function openTimePicker() {
  const onResult = jest.fn();
  await act(() => {
    datePicker.pickTime({ hour: 21, minute: 30 }).then(onResult);
  });
  return onResult;
}

function selectInstant(isoInstant) {
  return fireEvent(screen.getByTestId('date-picker'), 'change', {
    nativeEvent: { timestamp: Date.parse(isoInstant) },
  });
}

function pressButton(name) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(async () => {
  pendingPickStore.setState(null);
  await render(<ModalHost />);
});

test('opening the picker dismisses the keyboard, which would cover it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openTimePicker();

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('Done returns the selected time', async () => {
  const onResult = await openTimePicker();

  await selectInstant('2001-01-01T23:50Z');
  await pressButton('Done');

  expect(onResult).toHaveBeenCalledWith({ hour: 23, minute: 50 });
});

test('Done without a selection returns the initial date', async () => {
  const onResult = jest.fn();
  await act(() => {
    datePicker.pickDate({ initialDate: '2027-03-01', maximumDate: '2027-03-04' }).then(onResult);
  });

  await pressButton('Done');

  expect(onResult).toHaveBeenCalledWith('2027-03-01');
});

test('Done closes the picker', async () => {
  await openTimePicker();

  await pressButton('Done');

  expect(screen.queryByText('Choose a time')).toBeNull();
});

test('Cancel discards the selection', async () => {
  const onResult = await openTimePicker();

  await selectInstant('2001-01-01T23:50Z');
  await pressButton('Cancel');

  expect(onResult).toHaveBeenCalledWith(null);
});

test('leaving the app cancels the pick', async () => {
  const onResult = await openTimePicker();

  await act(() => emitAppState('background'));

  expect(onResult).toHaveBeenCalledWith(null);
});

test('after a double tap, only the first request gets the time', async () => {
  const onFirstResult = await openTimePicker();
  const onSecondResult = await openTimePicker();

  await pressButton('Done');

  expect(onFirstResult).toHaveBeenCalledWith({ hour: 21, minute: 30 });
  expect(onSecondResult).toHaveBeenCalledWith(null);
});
