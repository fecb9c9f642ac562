import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { RADII, type ColorName } from '../../ui/theme/tokens';
import type { LabelBox } from '../charts/labelLayout';

interface LineLabelProps {
  box: LabelBox;
  color: ColorName;
}

/** The label at the top of the now line or the cursor. */
export function LineLabel({ box: { text, left, width }, color }: LineLabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.label, { left, width, backgroundColor: colors[color] }]}>
      <Text variant="caption" weight="semibold" color="surface" align="center" numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
