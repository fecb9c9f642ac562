import { NativeModules } from 'react-native';

/** Returns the native module of Android's date or time dialog. `confirm` stands for the user. */
function createDialogModule(confirmAction) {
  let resolveDialog;
  return {
    open: jest.fn(() => new Promise((resolve) => (resolveDialog = resolve))),
    dismiss: async () => resolveDialog({ action: 'dismissedAction' }),
    confirm: (isoInstant) =>
      resolveDialog({ action: confirmAction, timestamp: Date.parse(isoInstant) }),
  };
}

export const dateDialog = createDialogModule('dateSetAction');
export const timeDialog = createDialogModule('timeSetAction');

Object.assign(NativeModules, {
  RNCDatePicker: dateDialog,
  RNCTimePicker: timeDialog,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
