import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { AppState } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import { datePicker } from './datePicker';

jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
  Platform: { OS: 'android' },
}));
jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn(), uses24HourClock: () => true }));
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function getDialogProps() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function pickDateInZone(timeZone, initialDate = '2027-03-01') {
  getTimeZone.mockReturnValue(timeZone);
  return datePicker.pickDate({ initialDate, maximumDate: '2027-03-04' });
}

describe('pickDate', () => {
  test("passes the dates as noon in the device's current zone", () => {
    pickDateInZone('Pacific/Auckland');

    expect(getDialogProps()).toMatchObject({
      mode: 'date',
      timeZoneName: 'Pacific/Auckland',
      value: new Date('2027-03-01T12:00+13:00'),
      maximumDate: new Date('2027-03-04T12:00+13:00'),
    });
  });

  test("reads the picked date in the device's current zone", async () => {
    const result = pickDateInZone('Pacific/Auckland');

    getDialogProps().onValueChange({}, new Date('2027-02-13T23:00Z'));

    expect(await result).toBe('2027-02-14');
  });

  test('opens on the maximum date when the initial date is later', () => {
    pickDateInZone('UTC', '2027-03-05');

    expect(getDialogProps().value).toEqual(new Date('2027-03-04T12:00Z'));
  });

  test('resolves to null when the dialog is dismissed', async () => {
    const result = pickDateInZone('UTC');

    getDialogProps().onDismiss();

    expect(await result).toBeNull();
  });

  test('dismisses the dialog when the app returns from the background', () => {
    pickDateInZone('UTC');
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    emitAppState('active');

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });

  test('rejects when the dialog cannot open', async () => {
    const result = pickDateInZone('UTC');

    getDialogProps().onError(new Error('E_NO_ACTIVITY'));

    await expect(result).rejects.toThrow('E_NO_ACTIVITY');
  });
});

describe('pickTime', () => {
  test('passes the time in UTC', () => {
    datePicker.pickTime({ hour: 2, minute: 30 });

    expect(getDialogProps()).toMatchObject({
      mode: 'time',
      timeZoneName: 'UTC',
      value: new Date('2001-01-01T02:30Z'),
    });
  });

  test('reads the picked time in UTC', async () => {
    const result = datePicker.pickTime({ hour: 2, minute: 30 });

    getDialogProps().onValueChange({}, new Date('2001-01-01T23:50Z'));

    expect(await result).toEqual({ hour: 23, minute: 50 });
  });

  test('resolves to null when the dialog is dismissed', async () => {
    const result = datePicker.pickTime({ hour: 2, minute: 30 });

    getDialogProps().onDismiss();

    expect(await result).toBeNull();
  });
});
