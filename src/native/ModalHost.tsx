import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { pendingPickStore } from './datePicker/iosDatePicker';
import { IosDatePickerModal } from './datePicker/IosDatePickerModal';

export function ModalHost(): ReactNode {
  const pendingPick = useStore(pendingPickStore);
  return pendingPick !== null && <IosDatePickerModal {...pendingPick} />;
}
