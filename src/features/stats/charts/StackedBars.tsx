import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Row } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { layOutSegments, type BarStack, type ValueAxis } from './timeChartLayout';
import type { BucketSelection } from './useBucketSelection';

const CORNER_RADIUS = 2;
const UNSELECTED_OPACITY = 0.45;

interface StackedBarsProps {
  stacks: readonly BarStack[];
  axis: ValueAxis;
  width: number;
  height: number;
  selection: BucketSelection;
}

/** A tap anywhere in the plot selects the bar at its position, or clears the selected one. */
export function StackedBars({
  stacks,
  axis,
  width,
  height,
  selection: { selectedIndex, selectIndex },
}: StackedBarsProps): ReactNode {
  const { colors } = useTheme();
  const slotWidth = width / stacks.length;
  const getOpacity = (index: number): number =>
    selectedIndex === null || selectedIndex === index ? 1 : UNSELECTED_OPACITY;
  return (
    <Row align="stretch" style={{ width, height }}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {selectedIndex !== null && (
          <Rect
            x={selectedIndex * slotWidth}
            width={slotWidth}
            height={height}
            fill={colors.controlBackground}
          />
        )}
        {layOutSegments(stacks, axis, slotWidth).map(({ stackIndex, color, ...box }, index) => (
          <Rect
            key={index}
            {...box}
            rx={Math.min(CORNER_RADIUS, box.height / 4)}
            fill={color}
            opacity={getOpacity(stackIndex)}
          />
        ))}
      </Svg>
      {stacks.map((_, index) => (
        <Pressable
          key={index}
          accessible={false}
          tabIndex={-1}
          onPress={() => selectIndex(index === selectedIndex ? null : index)}
          style={styles.slot}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
});
