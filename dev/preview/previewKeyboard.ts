import { Keyboard, TextInput } from 'react-native';

/**
 * With `keyboardDismissMode="on-drag"`, react-native-web blurs the focused input on every scroll,
 * including one that typing causes. A phone does not, so only `Keyboard.dismiss` blurs it here.
 */
export function keepFocusOnScroll(): void {
  Object.assign(TextInput.State, { blurTextInput: () => {} });
  Keyboard.dismiss = () =>
    document.querySelector<HTMLElement>(':is(input, textarea):focus')?.blur();
}
