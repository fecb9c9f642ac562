import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AxisLabels } from '../../../components/charts/AxisLabels';
import { estimateLabelWidth, layOutLabels } from '../../../components/charts/labelLayout';
import type { BucketLimit } from '../../../domain/statistics/bucketLimits';
import type { Bucket, TimeSeries } from '../../../domain/statistics/buckets';
import type { ScaleHistory } from '../../../domain/statistics/moodStatistics';
import type { LocalDate } from '../../../domain/time/localDate';
import { formatBucket, listAxisLabels } from '../../../locale/dateLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { applyOpacity, SPACING } from '../../../ui/theme/tokens';
import { useFontScale } from '../../../ui/useFontScale';
import { useLayoutSize } from '../../../ui/useLayoutSize';
import { BarPlot, LIMIT_LABEL } from './BarPlot';
import { BucketStepper, type BucketSelection } from './BucketStepper';
import { LinePlot } from './LinePlot';
import { createValueAxis, getDateX, selectAxisLabels, type BarStack } from './timeChartLayout';

const PLOT_HEIGHT = 116;
const EMPTY_PLOT_HEIGHT = 14;
const SECOND_PLOT_HEIGHT = 76;

interface TimeChartProps<Value> {
  series: TimeSeries<Value>;
  selection: BucketSelection;
  describeBucket: (bucket: Bucket & { value: Value }, index: number) => string;
  /** Draws one bar for each bucket. */
  getStack?: (value: Value, index: number) => BarStack;
  /** One for each bucket. */
  limits?: readonly (BucketLimit | null)[];
  /** Without it, the ticks of the bars are counts. */
  formatTick?: (tick: number) => string;
  /** Draws a line below the bars. It has the same buckets as `series`. */
  line?: { scaleHistory: ScaleHistory; title?: string };
  /** Vertical lines through all plots, oldest first. Of labels that overlap, the latest shows. */
  markers?: readonly { date: LocalDate; label: string }[];
}

interface SelectionSlotsProps {
  count: number;
  width: number;
  selection: BucketSelection;
}

/** A tap anywhere in the plots selects the bucket at its position, or clears the selected one. */
function SelectionSlots({ count, width, selection }: SelectionSlotsProps): ReactNode {
  const { selectedIndex, selectIndex } = selection;
  const selectedStyle = { backgroundColor: applyOpacity(useTheme().colors.text, 0.07) };
  return (
    <Row align="stretch" style={[styles.slots, { width }]}>
      {Array.from({ length: count }, (_, index) => (
        <Pressable
          key={index}
          accessible={false}
          tabIndex={-1}
          onPress={() => selectIndex(index === selectedIndex ? null : index)}
          style={[styles.slot, index === selectedIndex && selectedStyle]}
        />
      ))}
    </Row>
  );
}

/** Bars, a line or both on one time axis, with the figures of the selected bucket below. */
export function TimeChart<Value>(props: TimeChartProps<Value>): ReactNode {
  const { series, selection, describeBucket, getStack, line, markers = [] } = props;
  const { buckets, interval } = series;
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const fontScale = useFontScale();
  const { width, onLayout } = useLayoutSize();
  const getMaxLabelWidth = (labels: string[]): number =>
    Math.max(...labels.map((label) => estimateLabelWidth(label, fontScale)));

  const columns = buckets.map((bucket, index) => ({
    stack: getStack?.(bucket.value, index) ?? [],
    coverage: bucket.coverage,
    limit: props.limits?.[index]?.value ?? null,
  }));
  const limits = columns.flatMap(({ limit }) => limit ?? []);
  const stacks = columns.map(({ stack }) => stack);
  const isEmpty = limits.length === 0 && stacks.flat().every(({ value }) => value === 0);
  const axis = createValueAxis(
    stacks,
    isEmpty ? EMPTY_PLOT_HEIGHT : PLOT_HEIGHT * fontScale,
    limits,
  );
  const formatTick = props.formatTick ?? formatter.formatInteger;
  const valueLabels = axis.ticks.map(formatTick).concat(limits.length > 0 ? LIMIT_LABEL : []);

  const labelWidth = getMaxLabelWidth(valueLabels) + SPACING.xxs;
  const plotWidth = Math.max(0, width - labelWidth);
  const slotWidth = plotWidth / buckets.length;
  const markerLabels = markers.map(({ date, label }) => ({
    text: label,
    x: getDateX(date, buckets, slotWidth),
  }));
  const frame = {
    width: plotWidth,
    slotWidth,
    labelWidth,
    markerXs: markerLabels.map(({ x }) => x),
  };
  const dateLabels = listAxisLabels(series, formatter);
  const minLabelSpacing = getMaxLabelWidth(dateLabels) + SPACING.sm;
  const renderLabels = (labels: { text: string; x: number }[]): ReactNode => (
    <AxisLabels boxes={layOutLabels(labels, { width, fontScale }, null)} fontScale={fontScale} />
  );
  const captions = buckets.map((bucket, index) => ({
    title: formatBucket(bucket, interval, today, formatter),
    detail: describeBucket(bucket, index),
  }));

  return (
    <Column gap="sm">
      <Column
        accessible
        role="img"
        aria-label={captions.map(({ title, detail }) => `${title}: ${detail}`).join('. ')}
        gap="xs"
        onLayout={onLayout}
      >
        {markers.length > 0 && renderLabels(markerLabels.toReversed())}
        <View style={markers.length === 0 && styles.unmarkedPlots}>
          {getStack !== undefined && (
            <BarPlot
              columns={columns}
              axis={axis}
              frame={frame}
              selectedIndex={selection.selectedIndex}
              formatTick={formatTick}
            />
          )}
          {line?.title !== undefined && (
            <Text variant="footnote" weight="semibold" color="secondaryText" style={styles.title}>
              {line.title}
            </Text>
          )}
          {line !== undefined && (
            <LinePlot
              scaleHistory={line.scaleHistory}
              frame={frame}
              height={(getStack === undefined ? PLOT_HEIGHT : SECOND_PLOT_HEIGHT) * fontScale}
            />
          )}
          <SelectionSlots count={buckets.length} width={plotWidth} selection={selection} />
        </View>
        {renderLabels(selectAxisLabels(dateLabels, slotWidth, minLabelSpacing))}
      </Column>
      <BucketStepper
        series={series}
        hasBars={getStack !== undefined}
        captions={captions}
        selection={selection}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The top value label reaches above its plot.
  unmarkedPlots: { marginTop: SPACING.sm },
  title: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  slots: { position: 'absolute', top: 0, bottom: 0 },
  slot: { flex: 1, borderRadius: SPACING.xs },
});
