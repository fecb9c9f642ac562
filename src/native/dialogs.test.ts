import { Alert } from 'react-native';
import { dialogs } from './dialogs';

jest.mock('react-native', () => ({ Alert: { alert: jest.fn() } }));

function openDeleteDialog() {
  const result = dialogs.requestConfirmation({
    title: 'Delete this entry?',
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep',
    isDestructive: true,
  });
  const [, , buttons, { onDismiss }] = Alert.alert.mock.lastCall;
  const getButton = (label) => buttons.find(({ text }) => text === label);
  return { result, getButton, onDismiss };
}

test.each([
  ['Delete', true],
  ['Keep', false],
])('pressing %s resolves to %s', async (label, expectedResult) => {
  const { result, getButton } = openDeleteDialog();

  getButton(label).onPress();

  expect(await result).toBe(expectedResult);
});

test('dismissing the dialog with Android Back resolves to false', async () => {
  const { result, onDismiss } = openDeleteDialog();

  onDismiss();

  expect(await result).toBe(false);
});

test('marks the button of a destructive action', () => {
  expect(openDeleteDialog().getButton('Delete').style).toBe('destructive');
});
