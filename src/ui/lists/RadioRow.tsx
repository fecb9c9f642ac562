import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../graphics/Icon';
import { Pulse } from '../motion/Pulse';
import { useTheme } from '../theme/ThemeContext';
import { RowContent, type RowContentProps } from './ListRow';

interface RadioRowProps extends Omit<RowContentProps, 'isDestructive'> {
  isSelected: boolean;
  /** Shows a radio button in place of the check mark, for a choice that a button then confirms. */
  hasIndicator?: boolean;
  onPress: () => void;
}

function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  const border = isSelected
    ? { borderWidth: 7, borderColor: colors.accent }
    : { borderWidth: 2, borderColor: colors.controlBorder };
  return <Pulse trigger={isSelected} style={[styles.indicator, border]} />;
}

export function RadioRow({
  isSelected,
  hasIndicator = false,
  onPress,
  ...content
}: RadioRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={content.label}
      aria-checked={isSelected}
      accessibilityHint={content.description}
      onPress={onPress}
    >
      {hasIndicator ? (
        <RowContent {...content} leading={<RadioIndicator isSelected={isSelected} />} />
      ) : (
        <RowContent {...content}>
          <Pulse trigger={isSelected}>{isSelected && <Icon icon={Check} />}</Pulse>
        </RowContent>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { width: 24, height: 24, borderRadius: 12 },
});
