import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AxisLabels } from '../../../components/timeline/AxisLabels';
import { estimateLabelWidth, layOutLabels } from '../../../components/timeline/labelLayout';
import type { TimeSeries } from '../../../domain/statistics/buckets';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Column, Row } from '../../../ui/layout';
import { MAX_FONT_SCALE } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { useLayoutSize } from '../../../ui/useLayoutSize';
import { formatBucket, listAxisLabels } from '../text/dateLabels';
import { GridLine } from './GridLine';
import { createValueAxis, layOutSegments, selectAxisLabels, type Stack } from './timeChartLayout';
import type { BucketSelection } from './useBucketSelection';

const UNSELECTED_OPACITY = 0.3;

interface TimeChartProps<Value> {
  series: TimeSeries<Value>;
  selection: BucketSelection;
  plotHeight: number;
  getStack: (value: Value) => Stack;
  describeValue: (value: Value) => string;
}

/** Draws one stacked bar for each bucket. A tap selects the bar at its position. */
export function TimeChart<Value>({
  series: { buckets, interval },
  selection: { selectedIndex, selectIndex },
  plotHeight,
  getStack,
  describeValue,
}: TimeChartProps<Value>): ReactNode {
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { width, onLayout } = useLayoutSize();
  const getMaxWidth = (labels: string[]): number =>
    Math.max(...labels.map((label) => estimateLabelWidth(label, fontScale)));

  const height = plotHeight * fontScale;
  const stacks = buckets.map(({ value }) => getStack(value));
  const axis = createValueAxis(stacks, height);
  const tickLabelWidth = getMaxWidth(axis.ticks.map(formatter.formatNumber)) + SPACING.xs;
  const plotWidth = Math.max(0, width - tickLabelWidth);
  const slotWidth = plotWidth / buckets.length;
  const labels = listAxisLabels(buckets, interval, formatter);
  const shownLabels = selectAxisLabels(labels, slotWidth, getMaxWidth(labels) + SPACING.sm);
  const description = buckets
    .map(
      (bucket) =>
        `${formatBucket(bucket, interval, today, formatter)}: ${describeValue(bucket.value)}`,
    )
    .join('. ');

  return (
    <Column
      accessible
      role="img"
      aria-label={description}
      gap="sm"
      onLayout={onLayout}
      style={styles.chart}
    >
      <View style={{ height }}>
        {axis.ticks.map((tick) => (
          <GridLine
            key={tick}
            y={axis.getY(tick)}
            label={formatter.formatNumber(tick)}
            labelWidth={tickLabelWidth}
          />
        ))}
        <Svg width={plotWidth} height={height} style={StyleSheet.absoluteFill}>
          {layOutSegments(stacks, axis, slotWidth).map(({ stackIndex, color, ...box }, index) => (
            <Rect
              key={index}
              {...box}
              rx={Math.min(3, box.height / 2)}
              fill={color}
              opacity={
                selectedIndex === null || selectedIndex === stackIndex ? 1 : UNSELECTED_OPACITY
              }
            />
          ))}
        </Svg>
        <Row align="stretch" style={[StyleSheet.absoluteFill, { right: tickLabelWidth }]}>
          {buckets.map(({ startDate }, index) => (
            <Pressable
              key={startDate}
              accessible={false}
              tabIndex={-1}
              onPress={() => selectIndex(index === selectedIndex ? null : index)}
              style={styles.slot}
            />
          ))}
        </Row>
      </View>
      <AxisLabels
        boxes={layOutLabels(shownLabels, { width, fontScale }, null)}
        fontScale={fontScale}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: SPACING.sm },
  slot: { flex: 1 },
});
