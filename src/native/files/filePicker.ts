import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

let openPickerCount = 0;

export function isFilePickerOpen(): boolean {
  return openPickerCount > 0;
}

/** Returns the result of `openPicker`, or null if the user cancels the picker. */
export async function runFilePicker<Result>(
  openPicker: () => Promise<Result>,
): Promise<Result | null> {
  openPickerCount += 1;
  try {
    return await openPicker();
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  } finally {
    openPickerCount -= 1;
  }
}
