import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { AppState } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import type { DatePickerRequest } from './datePickerRequest';

function openDialog(request: DatePickerRequest): Promise<Date | null> {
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

export function openAndroidDatePicker(request: DatePickerRequest): Promise<Date | null> {
  // The dialog would stay above the lock screen, so leaving the app cancels it. That happens on
  // return, because a stopped activity rejects fragment transactions.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      void DateTimePickerAndroid.dismiss(request.mode);
    }
  });
  return openDialog(request).finally(() => subscription.remove());
}
