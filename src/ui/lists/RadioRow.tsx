import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../graphics/Icon';
import { RowContent, type RowContentProps } from './ListRow';

interface RadioRowProps extends Omit<RowContentProps, 'isDestructive'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={content.label}
      aria-checked={isSelected}
      accessibilityHint={content.description}
      onPress={onPress}
    >
      <RowContent {...content}>{isSelected && <Icon icon={Check} />}</RowContent>
    </Touchable>
  );
}
