// The system pickers exchange instants. Each request names its time zone and each result is read in
// that zone, so nothing depends on the zone that Hermes has cached.

import { Keyboard, Platform } from 'react-native';
import { getLocalDate, getTimeOfDay, toInstantMs } from '../../domain/time/localTime';
import type { DatePickerService } from '../../services/services';
import { clock } from '../clock';
import { openAndroidDatePicker } from './androidDatePicker';
import type { DatePickerRequest } from './datePickerRequest';
import { openIosDatePicker } from './iosDatePicker';

const NOON = { hour: 12, minute: 0 };

// A time is picked on an arbitrary day in UTC, where daylight saving skips no hour.
const TIME_PICKER_DATE = '2001-01-01';
const TIME_PICKER_ZONE = 'UTC';

function openPicker(request: DatePickerRequest): Promise<Date | null> {
  Keyboard.dismiss();
  return Platform.OS === 'ios' ? openIosDatePicker(request) : openAndroidDatePicker(request);
}

export const datePicker: DatePickerService = {
  async pickDate({ initialDate, maximumDate }) {
    // Not UTC: Android's calendar applies `maximumDate` in the device's zone.
    const timeZone = clock.getTimeZone();
    const initialMs = toInstantMs(initialDate, NOON, timeZone);
    const maximumMs = toInstantMs(maximumDate, NOON, timeZone);
    const value = await openPicker({
      mode: 'date',
      value: new Date(Math.min(initialMs, maximumMs)),
      maximumDate: new Date(maximumMs),
      timeZoneName: timeZone,
    });
    return value === null ? null : getLocalDate(value.getTime(), timeZone);
  },

  async pickTime(initialTime) {
    const value = await openPicker({
      mode: 'time',
      value: new Date(toInstantMs(TIME_PICKER_DATE, initialTime, TIME_PICKER_ZONE)),
      timeZoneName: TIME_PICKER_ZONE,
    });
    return value === null ? null : getTimeOfDay(value.getTime(), TIME_PICKER_ZONE);
  },
};
