import { Keyboard } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { DatePickerRequest } from './datePickerRequest';

export interface PendingPick {
  request: DatePickerRequest;
  /** Closes the picker. A null `value` cancels the pick. */
  closePicker(value: Date | null): void;
}

/** iOS has no date dialog, so `ModalHost` renders a picker for the pick in this store. */
export const pendingPickStore = createStore<PendingPick | null>(() => null);

export function openIosDatePicker(request: DatePickerRequest): Promise<Date | null> {
  // A double tap requests a second picker before the first one covers the screen.
  if (pendingPickStore.getState() !== null) {
    return Promise.resolve(null);
  }
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function closePicker(value: Date | null): void {
      pendingPickStore.setState(null);
      resolve(value);
    }
    pendingPickStore.setState({ request, closePicker });
  });
}
