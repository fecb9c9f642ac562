import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import { truncateText } from '../../../lib/text/transformText';
import { formatExactAmount, formatStandardDrinks } from '../../../locale/amountLabels';
import { formatDose } from '../../../locale/doseLabels';
import type { Formatter } from '../../../locale/formatter';
import { formatBaseUnit } from '../../../locale/unitLabels';
import { useFormatter } from '../../../state/StoreContext';
import { Chip } from '../../../ui/controls/Chip';
import { FieldError } from '../../../ui/fields/FieldError';
import { TextInput } from '../../../ui/fields/TextInput';
import { Icon } from '../../../ui/graphics/Icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { TYPOGRAPHY } from '../../../ui/theme/tokens';
import type { IngestionFormState } from '../useIngestionFormState';

/** The number is already large. At a higher scale, a long one would be cut off beside its unit. */
const MAX_AMOUNT_FONT_SCALE = 1.2;
const MAX_UNIT_LABEL_LENGTH = 13;

export interface DoseFieldProps {
  formState: IngestionFormState;
  onChangeUnit: () => void;
}

/** Returns what the typed number amounts to, or null if it needs no explanation. */
function describeEquivalents(ingestion: Ingestion, formatter: Formatter): string | null {
  const { dose, customUnit } = ingestion;
  const drinksText = dose === null ? null : formatStandardDrinks(dose, ingestion, formatter);
  if (customUnit === null || customUnit.count === null) {
    return drinksText;
  }
  return dose === null || drinksText === null
    ? formatDose(ingestion, formatter)
    : `${formatExactAmount(dose, ingestion, formatter)} · ${drinksText}`;
}

export function DoseField({ formState, onChangeUnit }: DoseFieldProps): ReactNode {
  const { form, values, preview } = formState;
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { field, fieldState } = useController({ control: form.control, name: 'amount' });
  const [isFocused, setIsFocused] = useState(false);
  const { amount } = values;
  const unitLabel = amount.customUnit?.name ?? formatBaseUnit(amount);
  const equivalentText = describeEquivalents(preview, formatter);
  const errorMessage = fieldState.error?.message;
  const validBorderColor = isFocused ? colors.accent : colors.controlBorder;
  const borderColor = errorMessage === undefined ? validBorderColor : colors.danger;
  return (
    <Column gap="sm">
      <Row gap="md" align="flex-end">
        <Column isFlexible>
          <Text aria-hidden variant="footnote" color="secondaryText">
            Dose
          </Text>
          <TextInput
            label="Dose"
            accessibilityHint="Leave empty if unknown"
            placeholder="Unknown"
            value={amount.text}
            onChangeText={(text) => field.onChange({ ...amount, text })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            keyboardType="decimal-pad"
            returnKeyType="done"
            maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
            style={[styles.input, amount.text !== '' && styles.filledInput, { borderColor }]}
          />
        </Column>
        <Row style={styles.unit}>
          <Chip
            label={truncateText(unitLabel, MAX_UNIT_LABEL_LENGTH)}
            accessibilityLabel={`Unit, ${unitLabel}`}
            trailing={<Icon icon={ChevronDown} color="text" size={16} />}
            onPress={onChangeUnit}
          />
        </Row>
      </Row>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {equivalentText !== null && (
        <Text variant="subhead" weight="medium">
          {equivalentText}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 50, borderBottomWidth: 1, fontSize: TYPOGRAPHY.title.fontSize },
  filledInput: { fontSize: TYPOGRAPHY.display.fontSize, fontWeight: TYPOGRAPHY.display.fontWeight },
  unit: { maxWidth: '50%' },
});
