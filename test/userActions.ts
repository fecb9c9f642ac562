import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Waits for the control, then presses it. A string `name` must match in full. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(title) {
  return pressButton(`${title} tab`);
}

/** Replaces the text of the field with the accessible name `label`. */
export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
