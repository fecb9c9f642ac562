import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AxisLabels } from '../../../components/charts/AxisLabels';
import { estimateLabelWidth, layOutLabels } from '../../../components/charts/labelLayout';
import type { TimeSeries } from '../../../domain/statistics/buckets';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Column } from '../../../ui/layout';
import { SPACING } from '../../../ui/theme/tokens';
import { useFontScale } from '../../../ui/useFontScale';
import { useLayoutSize } from '../../../ui/useLayoutSize';
import { formatBucket, listAxisLabels } from '../../../locale/dateLabels';
import { GridLine } from './GridLine';
import { StackedBars } from './StackedBars';
import { createValueAxis, selectAxisLabels, type BarStack } from './timeChartLayout';
import type { BucketSelection } from './useBucketSelection';

interface TimeChartProps<Value> {
  series: TimeSeries<Value>;
  selection: BucketSelection;
  plotHeight: number;
  /** Without it, the ticks are counts. */
  formatTick?: (tick: number) => string;
  getStack: (value: Value) => BarStack;
  describeValue: (value: Value) => string;
}

/** Draws one stacked bar for each bucket. */
export function TimeChart<Value>({
  series: { buckets, interval },
  selection,
  plotHeight,
  formatTick,
  getStack,
  describeValue,
}: TimeChartProps<Value>): ReactNode {
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const fontScale = useFontScale();
  const { width, onLayout } = useLayoutSize();
  const getMaxLabelWidth = (labels: string[]): number =>
    Math.max(...labels.map((label) => estimateLabelWidth(label, fontScale)));

  const height = plotHeight * fontScale;
  const stacks = buckets.map(({ value }) => getStack(value));
  const axis = createValueAxis(stacks, height);
  const getTickLabel = formatTick ?? formatter.formatInteger;
  const tickLabels = axis.ticks.map(getTickLabel);
  const tickLabelWidth = getMaxLabelWidth(tickLabels) + SPACING.xs;
  const plotWidth = Math.max(0, width - tickLabelWidth);
  const slotWidth = plotWidth / buckets.length;
  const labels = listAxisLabels(buckets, interval, formatter);
  const visibleLabels = selectAxisLabels(labels, slotWidth, getMaxLabelWidth(labels) + SPACING.sm);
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
            label={getTickLabel(tick)}
            labelWidth={tickLabelWidth}
          />
        ))}
        <StackedBars
          stacks={stacks}
          axis={axis}
          width={plotWidth}
          height={height}
          selection={selection}
        />
      </View>
      <AxisLabels
        boxes={layOutLabels(visibleLabels, { width, fontScale }, null)}
        fontScale={fontScale}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: SPACING.sm },
});
