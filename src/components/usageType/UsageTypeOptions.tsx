import type { ReactNode } from 'react';
import { View } from 'react-native';
import { USAGE_TYPES, type UsageType } from '../../domain/schemas/usageType';
import { CardList } from '../../ui/Card';
import { RadioRow } from '../../ui/lists/RadioRow';

export const USAGE_TYPE_TITLE = 'Type of use';

export const USAGE_TYPE_LABELS: Record<UsageType, string> = {
  occasional: 'Occasional',
  everyday: 'Everyday',
  medication: 'Medication',
};

const DESCRIPTIONS: Record<UsageType, string> = {
  occasional: 'Starts or joins an experience.',
  everyday: 'Goes into the daily log.',
  medication: 'Goes into the daily log. Excluded from the streak by default.',
};

interface UsageTypeOptionsProps {
  value: UsageType;
  onChange: (usageType: UsageType) => void;
}

export function UsageTypeOptions({ value, onChange }: UsageTypeOptionsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={USAGE_TYPE_TITLE}>
      <CardList>
        {USAGE_TYPES.map((usageType) => (
          <RadioRow
            key={usageType}
            label={USAGE_TYPE_LABELS[usageType]}
            description={DESCRIPTIONS[usageType]}
            isSelected={usageType === value}
            hasIndicator
            onPress={() => onChange(usageType)}
          />
        ))}
      </CardList>
    </View>
  );
}
