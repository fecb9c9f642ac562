import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { AxisLabels } from '../../../components/charts/AxisLabels';
import { estimateLabelWidth, layOutLabels } from '../../../components/charts/labelLayout';
import type { BucketLimit } from '../../../domain/statistics/bucketLimits';
import type { Bucket, TimeSeries } from '../../../domain/statistics/buckets';
import type { ScaleHistory } from '../../../domain/statistics/moodStatistics';
import type { DateRange } from '../../../domain/time/dateRange';
import type { LocalDate } from '../../../domain/time/localDate';
import { formatBucket, listAxisLabels } from '../../../locale/dateLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Separator } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { applyOpacity, SPACING } from '../../../ui/theme/tokens';
import { useFontScale } from '../../../ui/useFontScale';
import { useLayoutSize } from '../../../ui/useLayoutSize';
import { BarPlot, LIMIT_LABEL } from './BarPlot';
import { BucketStepper } from './BucketStepper';
import { LinePlot } from './LinePlot';
import { createValueAxis, getDateX, selectAxisLabels, type BarStack } from './timeChartLayout';

const PLOT_HEIGHT = 116;
const EMPTY_PLOT_HEIGHT = 14;
const SECOND_PLOT_HEIGHT = 68;

interface TimeChartProps<Value> {
  series: TimeSeries<Value>;
  describeBucket: (bucket: Bucket & { value: Value }, index: number) => string;
  bars?: {
    title?: string;
    getStack: (value: Value, index: number) => BarStack;
    /** One for each bucket. */
    limits?: readonly (BucketLimit | null)[];
    /** Without it, the ticks are counts. */
    formatTick?: (tick: number) => string;
  };
  /** Drawn below the bars. It has the same buckets as `series`. */
  line?: { title?: string; scaleHistory: ScaleHistory };
  /** Vertical lines through all plots, oldest first. Of labels that overlap, the latest shows. */
  markers?: readonly { date: LocalDate; label: string }[];
}

function PlotTitle({ title }: { title: string | undefined }): ReactNode {
  return (
    title !== undefined && (
      <Text variant="footnote" weight="semibold" color="secondaryText">
        {title}
      </Text>
    )
  );
}

/** Bars, a line or both on one time axis. A tap on a bucket shows its figures below. */
export function TimeChart<Value>({
  series,
  describeBucket,
  bars,
  line,
  markers = [],
}: TimeChartProps<Value>): ReactNode {
  const { buckets, interval } = series;
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const fontScale = useFontScale();
  const selectedStyle = { backgroundColor: applyOpacity(useTheme().colors.text, 0.07) };
  const { width, onLayout } = useLayoutSize();
  // A date range and not an index, so that the selection ends when a new period has no such bucket.
  const [selectedRange, setSelectedRange] = useState<DateRange>();
  const selectedIndex = buckets.findIndex(
    ({ startDate, endDate }) =>
      startDate === selectedRange?.startDate && endDate === selectedRange.endDate,
  );

  const columns = buckets.map(({ value, coverage }, index) => ({
    stack: bars?.getStack(value, index) ?? [],
    coverage,
    limit: bars?.limits?.[index]?.value,
  }));
  const limits = columns.flatMap(({ limit }) => limit ?? []);
  const stacks = columns.map(({ stack }) => stack);
  const isEmpty = limits.length === 0 && stacks.flat().every(({ value }) => value === 0);
  const barsHeight = isEmpty ? EMPTY_PLOT_HEIGHT : PLOT_HEIGHT * fontScale;
  const axis = createValueAxis(stacks, barsHeight, limits);
  const formatTick = bars?.formatTick ?? formatter.formatInteger;

  const getMaxWidth = (labels: string[]): number =>
    Math.max(...labels.map((label) => estimateLabelWidth(label, fontScale)));
  const valueLabels = axis.ticks.map(formatTick).concat(limits.length > 0 ? LIMIT_LABEL : []);
  const labelWidth = getMaxWidth(valueLabels) + SPACING.xxs;
  const plotWidth = Math.max(0, width - labelWidth);
  const slotWidth = plotWidth / buckets.length;
  const markerLabels = markers.map(({ date, label }) => ({
    text: label,
    x: getDateX(date, buckets, slotWidth),
  }));
  const frame = { width: plotWidth, slotWidth, labelWidth, markers: markerLabels };
  const dateLabels = listAxisLabels(series, formatter);
  const renderLabels = (labels: { text: string; x: number }[]): ReactNode => (
    <AxisLabels boxes={layOutLabels(labels, { width, fontScale })} fontScale={fontScale} />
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
        <PlotTitle title={bars?.title} />
        {markers.length > 0 && renderLabels(markerLabels.toReversed())}
        <Column gap="lg" style={markers.length === 0 && styles.unmarkedPlots}>
          {bars !== undefined && (
            <BarPlot
              columns={columns}
              axis={axis}
              frame={frame}
              selectedIndex={selectedIndex}
              formatTick={formatTick}
            />
          )}
          {line !== undefined && (
            <Column gap="xs">
              <PlotTitle title={line.title} />
              <LinePlot
                scaleHistory={line.scaleHistory}
                frame={frame}
                height={(bars === undefined ? PLOT_HEIGHT : SECOND_PLOT_HEIGHT) * fontScale}
              />
            </Column>
          )}
          <Row align="stretch" style={[styles.slots, { width: plotWidth }]}>
            {buckets.map((bucket, index) => (
              <Pressable
                key={bucket.startDate}
                accessible={false}
                tabIndex={-1}
                onPress={() => setSelectedRange(index === selectedIndex ? undefined : bucket)}
                style={[styles.slot, index === selectedIndex && selectedStyle]}
              />
            ))}
          </Row>
        </Column>
        {renderLabels(
          selectAxisLabels(dateLabels, slotWidth, getMaxWidth(dateLabels) + SPACING.sm),
        )}
      </Column>
      <Separator />
      <BucketStepper
        series={series}
        captions={captions}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelectedRange(buckets[index])}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The top value label reaches above its plot.
  unmarkedPlots: { marginTop: SPACING.sm },
  slots: { position: 'absolute', top: 0, bottom: 0 },
  slot: { flex: 1, borderRadius: SPACING.xs },
});
