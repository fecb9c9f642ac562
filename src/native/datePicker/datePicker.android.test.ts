import { emitAppState } from '../../../test/nativeModules/appState';
import { dateDialog, timeDialog } from '../../../test/nativeModules/dateDialogs';
import { localizeModule } from '../../../test/nativeModules/localize';
import { datePicker } from './datePicker';

function pickDateInZone(timeZone, initialDate = '2027-03-01') {
  localizeModule.getTimeZone.mockReturnValue(timeZone);
  return datePicker.pickDate({ initialDate, maximumDate: '2027-03-04' });
}

describe('pickDate', () => {
  test("passes the dates as noon in the device's current zone", () => {
    pickDateInZone('Pacific/Auckland');

    expect(dateDialog.open.mock.lastCall[0]).toMatchObject({
      timeZoneName: 'Pacific/Auckland',
      value: Date.parse('2027-03-01T12:00+13:00'),
      maximumDate: Date.parse('2027-03-04T12:00+13:00'),
    });
  });

  test("reads the picked date in the device's current zone", async () => {
    const result = pickDateInZone('Pacific/Auckland');

    dateDialog.confirm('2027-02-13T23:00Z');

    expect(await result).toBe('2027-02-14');
  });

  test('opens on the maximum date when the initial date is later', () => {
    pickDateInZone('UTC', '2027-03-05');

    expect(dateDialog.open.mock.lastCall[0].value).toEqual(Date.parse('2027-03-04T12:00Z'));
  });

  test('resolves to null when the dialog is dismissed', async () => {
    const result = pickDateInZone('UTC');

    dateDialog.dismiss();

    expect(await result).toBeNull();
  });

  test('dismisses the dialog when the app returns from the background', async () => {
    const result = pickDateInZone('UTC');

    emitAppState('background');
    emitAppState('active');

    expect(await result).toBeNull();
  });

  test('rejects when the dialog cannot open', async () => {
    dateDialog.open.mockRejectedValueOnce(new Error('E_NO_ACTIVITY'));

    await expect(pickDateInZone('UTC')).rejects.toThrow('E_NO_ACTIVITY');
  });
});

describe('pickTime', () => {
  test('passes the time in UTC', () => {
    datePicker.pickTime({ hour: 2, minute: 30 });

    expect(timeDialog.open.mock.lastCall[0]).toMatchObject({
      timeZoneName: 'UTC',
      value: Date.parse('2001-01-01T02:30Z'),
    });
  });

  test('reads the picked time in UTC', async () => {
    const result = datePicker.pickTime({ hour: 2, minute: 30 });

    timeDialog.confirm('2001-01-01T23:50Z');

    expect(await result).toEqual({ hour: 23, minute: 50 });
  });

  test('resolves to null when the dialog is dismissed', async () => {
    const result = datePicker.pickTime({ hour: 2, minute: 30 });

    timeDialog.dismiss();

    expect(await result).toBeNull();
  });
});
