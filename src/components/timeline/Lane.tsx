import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { SPACING } from '../../ui/theme/tokens';
import { usePlot } from './PlotContext';

interface LaneProps extends PropsWithChildren {
  height: number;
  label?: string;
}

/** One horizontal section of a `TimePlot`. `children` are SVG elements. */
export function Lane({ height, label, children }: LaneProps): ReactNode {
  const { colors } = useTheme();
  const { width, gridPositions } = usePlot();
  const gridPath = gridPositions.map((x) => `M${x},0V${height}`).join('');
  return (
    <>
      {label !== undefined && (
        <Text
          variant="caption"
          weight="medium"
          color="secondaryText"
          style={[styles.label, { backgroundColor: colors.surface }]}
        >
          {label}
        </Text>
      )}
      <View>
        <Svg width={width} height={height}>
          <Path d={gridPath} stroke={colors.separator} />
          {children}
        </Svg>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Covers the now line and the cursor, so that neither crosses the text.
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginTop: SPACING.xs,
    paddingVertical: SPACING.xxs,
    paddingRight: SPACING.xs,
  },
});
