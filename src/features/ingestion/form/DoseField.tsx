import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, type TextStyle } from 'react-native';
import { truncateText } from '../../../lib/text/transformText';
import { formatBaseUnit } from '../../../locale/unitLabels';
import { useFormatter } from '../../../state/StoreContext';
import { Chip } from '../../../ui/controls/Chip';
import { Touchable } from '../../../ui/controls/Touchable';
import { FieldError } from '../../../ui/fields/FieldError';
import { TextInput } from '../../../ui/fields/TextInput';
import { Icon } from '../../../ui/graphics/Icon';
import { Column, Row } from '../../../ui/layout';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING, TYPOGRAPHY } from '../../../ui/theme/tokens';
import { useFontScale } from '../../../ui/useFontScale';
import type { IngestionFormState } from '../useIngestionFormState';
import { decrementCount, describeEquivalents, incrementCount } from './doseInput';

/** The number is already large. At a higher scale, a long one would be cut off beside its unit. */
const MAX_AMOUNT_FONT_SCALE = 1.2;
const DIGIT_WIDTH = 26;
const SEPARATOR_WIDTH = 12;
const MAX_UNIT_LABEL_LENGTH = 13;

/** An input does not size itself to its text. */
function getCountWidth(text: string): number {
  const separatorCount = text.split(/[.,]/).length - 1;
  const digitCount = Math.max(text.length - separatorCount, 1);
  return digitCount * DIGIT_WIDTH + separatorCount * SEPARATOR_WIDTH;
}

interface StepButtonProps {
  icon: LucideIcon;
  label: string;
  /** Null disables the button. */
  nextCount: number | null;
  onChange: (count: number) => void;
}

function StepButton({ icon, label, nextCount, onChange }: StepButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      isRepeatable
      disabled={nextCount === null}
      onPress={() => nextCount !== null && onChange(nextCount)}
      style={[styles.stepButton, { backgroundColor: colors.controlBackground }]}
    >
      <Icon icon={icon} color="text" />
    </Touchable>
  );
}

export interface DoseFieldProps {
  formState: IngestionFormState;
  onChangeUnit: () => void;
}

/** An amount is typed. A count can also be stepped. */
export function DoseField({ formState, onChangeUnit }: DoseFieldProps): ReactNode {
  const { form, values, preview } = formState;
  const { amount } = values;
  const { colors } = useTheme();
  const formatter = useFormatter();
  const fontScale = Math.min(useFontScale(), MAX_AMOUNT_FONT_SCALE);
  const { field, fieldState } = useController({ control: form.control, name: 'amount' });
  const [isFocused, setIsFocused] = useState(false);
  const errorMessage = fieldState.error?.message;
  const equivalentText = describeEquivalents(preview, formatter);
  const setText = (text: string): void => field.onChange({ ...amount, text });
  const setCount = (count: number): void => setText(formatter.formatNumber(count));

  function renderInput(style: TextStyle): ReactNode {
    return (
      <TextInput
        label="Dose"
        accessibilityHint="Leave empty if unknown"
        placeholder={amount.customUnit === null ? 'Unknown' : '?'}
        value={amount.text}
        onChangeText={setText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // Typing 5 must not turn the preset count of 1 into 15.
        selectTextOnFocus
        keyboardType="decimal-pad"
        returnKeyType="done"
        hitSlop={SPACING.md}
        maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
        style={[
          styles.input,
          style,
          amount.text !== '' && styles.filledInput,
          isFocused && { borderColor: colors.accent },
          errorMessage !== undefined && { borderColor: colors.danger },
        ]}
      />
    );
  }

  const count = preview.customUnit?.count ?? 0;
  return (
    <Column gap="xs">
      <Column>
        <Text aria-hidden variant="footnote" color="secondaryText">
          Dose
        </Text>
        {amount.customUnit === null ? (
          <Row gap="md">
            {renderInput({ flex: 1, borderColor: colors.controlBorder })}
            <Row style={styles.unitChip}>
              <Chip
                label={truncateText(formatBaseUnit(amount), MAX_UNIT_LABEL_LENGTH)}
                accessibilityLabel={`Unit, ${formatBaseUnit(amount)}`}
                trailing={<Icon icon={ChevronDown} color="text" size={16} />}
                onPress={onChangeUnit}
              />
            </Row>
          </Row>
        ) : (
          <Row gap="sm" align="flex-start">
            <Row isFlexible canWrap style={styles.count}>
              {renderInput({
                width: getCountWidth(amount.text) * fontScale,
                fontSize: TYPOGRAPHY.display.fontSize,
                borderColor: colors.surface,
              })}
              <Touchable
                aria-label={`Unit, ${amount.customUnit.name}`}
                onPress={onChangeUnit}
                style={styles.countedUnit}
              >
                <Text weight="semibold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                  × {amount.customUnit.name}
                </Text>
                <Icon icon={ChevronDown} color="secondaryText" size={16} />
              </Touchable>
            </Row>
            <StepButton
              icon={Minus}
              label="Decrease count"
              nextCount={decrementCount(count)}
              onChange={setCount}
            />
            <StepButton
              icon={Plus}
              label="Increase count"
              nextCount={incrementCount(count)}
              onChange={setCount}
            />
          </Row>
        )}
      </Column>
      <FieldError message={errorMessage} />
      {errorMessage === undefined && equivalentText !== null && (
        <Text variant="footnote" color="secondaryText">
          {equivalentText}
        </Text>
      )}
    </Column>
  );
}

const INPUT_HEIGHT = 48;

const styles = StyleSheet.create({
  input: {
    maxWidth: '100%',
    minHeight: INPUT_HEIGHT,
    borderBottomWidth: 1,
    fontSize: TYPOGRAPHY.title.fontSize,
    fontVariant: ['tabular-nums'],
  },
  filledInput: { fontSize: TYPOGRAPHY.display.fontSize, fontWeight: TYPOGRAPHY.display.fontWeight },
  unitChip: { maxWidth: '55%' },
  count: { columnGap: SPACING.xs },
  // The padding puts the name on the baseline of the number.
  countedUnit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    maxWidth: '100%',
    minHeight: INPUT_HEIGHT,
    paddingTop: 14,
  },
  stepButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
