import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import { ChipScrollView } from './ChipScrollView';

interface RadioChipsProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One scrolling line of options, for more than a `SegmentedControl` has room for. */
export function RadioChips<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: RadioChipsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      <ChipScrollView>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipScrollView>
    </View>
  );
}
