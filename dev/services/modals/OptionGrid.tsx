import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../src/ui/controls/Touchable';
import { Row } from '../../../src/ui/layout';
import { Text } from '../../../src/ui/Text';
import { useTheme } from '../../../src/ui/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '../../../src/ui/theme/tokens';

interface GridOption {
  text: string;
  accessibilityLabel: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface OptionGridProps {
  options: readonly GridOption[];
  columnCount: number;
  firstColumnIndex?: number;
}

export function OptionGrid({
  options,
  columnCount,
  firstColumnIndex = 0,
}: OptionGridProps): ReactNode {
  const { colors } = useTheme();
  const columnPercent = 100 / columnCount;
  return (
    <Row canWrap>
      <View style={{ width: `${firstColumnIndex * columnPercent}%` }} />
      {options.map(({ text, accessibilityLabel, isSelected, isDisabled, onPress }) => (
        <Touchable
          key={text}
          role="radio"
          aria-label={accessibilityLabel}
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={onPress}
          style={[
            styles.cell,
            { width: `${columnPercent}%` },
            isSelected && { backgroundColor: colors.accent },
          ]}
        >
          <Text color={isSelected ? 'onAccent' : 'text'} isTabular>
            {text}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
