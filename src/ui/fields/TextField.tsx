import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useControlBackground } from '../Card';
import { Footnote, Section } from '../Section';
import { useTheme } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { FieldError } from './FieldError';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  hint?: string;
  errorMessage?: string;
}

/** A labeled input with its hint or error. */
export function TextField({
  label,
  hint,
  errorMessage,
  multiline,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = useControlBackground();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : backgroundColor;
  const borderColor = errorMessage === undefined ? validBorderColor : colors.danger;
  return (
    <Section title={label}>
      <TextInput
        label={label}
        multiline={multiline}
        returnKeyType={multiline ? 'default' : 'done'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, multiline && styles.multiline, { backgroundColor, borderColor }]}
        {...props}
      />
      <FieldError message={errorMessage} />
      {errorMessage === undefined && hint !== undefined && <Footnote>{hint}</Footnote>}
    </Section>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADII.button,
  },
  // The maximum keeps the whole field visible above the keyboard; longer text scrolls inside it.
  multiline: { minHeight: 112, maxHeight: 200, paddingTop: SPACING.md, textAlignVertical: 'top' },
});
