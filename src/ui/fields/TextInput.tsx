import { useContext, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputInstance,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { TextInput as GestureTextInput } from 'react-native-gesture-handler';
import { CurrentSheetContext } from '../sheet/sheetContexts';
import { MAX_FONT_SCALE } from '../Text';
import { useTheme } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE, TYPOGRAPHY } from '../theme/tokens';

export interface TextInputProps extends NativeTextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInputInstance>;
}

/**
 * An undecorated input. Inside a sheet it is gesture-handler's, whose text scrolls without dragging
 * the sheet. `BottomSheetTextInput` is not usable: on iOS its blur handler can overwrite the
 * keyboard's hide event, which leaves the sheet's content at half its height.
 */
export function TextInput({ label, style, ...props }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  const Input = useContext(CurrentSheetContext) === null ? NativeTextInput : GestureTextInput;
  return (
    <Input
      aria-label={label}
      // Keeps journal text away from the system's autofill service.
      autoComplete="off"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0, fontSize: TYPOGRAPHY.body.fontSize },
});
