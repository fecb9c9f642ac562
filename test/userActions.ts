import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Waits for the control, then presses it. A string `name` must match in full. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(title) {
  return Platform.OS === 'android' ? pressControl('tab', title) : pressButton(`${title} tab`);
}

/** Replaces the text of the field with the accessible name `label`. */
export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function enterPin(pin) {
  for (const digit of pin) {
    await fireEvent.press(await screen.findByRole('button', { name: digit }));
  }
}
