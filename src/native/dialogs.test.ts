import { Platform } from 'react-native';
import { currentAlert } from '../../test/nativeModules/alerts';
import { dialogs } from './dialogs';

function openDeleteDialog() {
  return dialogs.requestConfirmation({
    title: 'Delete this entry?',
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep',
    isDestructive: true,
  });
}

test.each([
  ['Delete', true],
  ['Keep', false],
])('pressing %s resolves to %s', async (label, expectedResult) => {
  const result = openDeleteDialog();

  currentAlert.pressButton(label);

  expect(await result).toBe(expectedResult);
});

if (Platform.OS === 'android') {
  test('dismissing the dialog with Back resolves to false', async () => {
    const result = openDeleteDialog();

    currentAlert.dismiss();

    expect(await result).toBe(false);
  });
} else {
  test('marks the button of a destructive action', () => {
    openDeleteDialog();

    expect(currentAlert.destructiveLabel).toBe('Delete');
  });
}
