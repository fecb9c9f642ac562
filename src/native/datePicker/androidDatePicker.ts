import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { uses24HourClock } from 'react-native-localize';
import type { DatePickerRequest } from './datePickerRequest';

export function openAndroidDatePicker(request: DatePickerRequest): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...request,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}
