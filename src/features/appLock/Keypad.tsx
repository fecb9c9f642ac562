import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/graphics/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../ui/theme/tokens';

const ROW_COUNT = 4;
const MIN_KEY_HEIGHT = 52;
const MAX_KEY_HEIGHT = 76;

interface KeypadProps {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onBackspace: () => void;
}

export function Keypad({ isDisabled, onDigit, onBackspace }: KeypadProps): ReactNode {
  const { colors } = useTheme();

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        disabled={isDisabled}
        isRepeatable
        onPress={() => onDigit(digit)}
        style={[styles.key, { backgroundColor: colors.surface }]}
      >
        <Text variant="largeTitle" weight="regular">
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column gap="sm" style={styles.keypad}>
      {['123', '456', '789'].map((digits) => (
        <Row key={digits} gap="sm" align="stretch" style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </Row>
      ))}
      <Row gap="sm" align="stretch" style={styles.row}>
        <View style={styles.key} />
        {renderDigitKey('0')}
        <Touchable
          aria-label="Delete last digit"
          disabled={isDisabled}
          isRepeatable
          onPress={onBackspace}
          style={styles.key}
        >
          <Icon icon={Delete} color="text" size={28} />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, maxHeight: ROW_COUNT * MAX_KEY_HEIGHT + (ROW_COUNT - 1) * SPACING.sm },
  row: { flexGrow: 1 },
  key: {
    flex: 1,
    minHeight: MIN_KEY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
});
