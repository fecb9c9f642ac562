import type { TextInputProps } from 'react-native';

/** Keeps the keyboard from changing a passphrase, also while it is shown. */
export const PASSPHRASE_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} satisfies TextInputProps;
