import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { TimeRange } from '../../domain/time/timeRange';
import { formatCursorTime, formatForeignOffset, formatTimeWithDay } from '../../locale/timeLabels';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { getChartZone, type ChartModel, type ChartSource } from './chartModel';
import { describeChart } from './describeChart';
import { listCurveSeries } from './lanes';
import { PhaseLegend } from './PhaseLegend';
import { TimelineLanes } from './TimelineLanes';
import { TimePlot } from './TimePlot';
import { usePlotWidth } from './usePlotWidth';
import { useTimeCursor } from './useTimeCursor';
import { ZoomControls } from './ZoomControls';
import { listZoomRanges } from './zoomRanges';

interface ZoneCaptionProps {
  source: ChartSource;
  chartZone: string;
}

/** Names the zone of the time axis, for an experience that began in another zone. */
function ZoneCaption({ source, chartZone }: ZoneCaptionProps): ReactNode {
  const formatter = useFormatter();
  const offsetText = formatForeignOffset(source.firstIngestion.record.time, formatter);
  return (
    offsetText !== null && (
      <Text variant="caption" color="secondaryText">
        {chartZone === formatter.timeZone
          ? 'The chart is in your current time zone.'
          : `The chart is in ${offsetText}, as logged.`}
      </Text>
    )
  );
}

interface TimelineChartProps {
  source: ChartSource;
  model: ChartModel;
}

/** The card with the full chart. Renders nothing if `model` has nothing to draw. */
export function TimelineChart({ source, model }: TimelineChartProps): ReactNode {
  const timeZone = useStoreState((state) => getChartZone(source, state.journal.catalog, state));
  const formatter = useFormatter().withTimeZone(timeZone);
  const nowMs = useStoreState((state) => state.nowMs);
  const isDay = model.kind === 'day';
  const description = useMemo(
    () => describeChart(model, nowMs, formatter),
    [model, nowMs, formatter],
  );

  const zoomRanges = useMemo(() => listZoomRanges(model), [model]);
  const [selectedRange, setSelectedRange] = useState<TimeRange>();
  // A change of `model` replaces `zoomRanges`, which resets the zoom.
  const zoomRange = zoomRanges.find((candidate) => candidate === selectedRange);
  const range = zoomRange ?? model.range;

  const { width, onLayout } = usePlotWidth();
  const { gesture, cursorMs } = useTimeCursor(range, width);
  const formatCursor = (timeMs: number): string =>
    isDay
      ? formatTimeWithDay(timeMs, source.firstIngestion.date, formatter)
      : formatCursorTime(timeMs, model.originMs, formatter);
  const cursor = cursorMs === null ? null : { timeMs: cursorMs, label: formatCursor(cursorMs) };
  // The lane of a substance that has only markers says so itself.
  const legendIngestions = isDay
    ? source.ingestions.filter((item) =>
        model.series.some(({ substanceKey }) => substanceKey === item.substanceKey),
      )
    : source.ingestions;

  const hasTimeline = model.series.length > 0;
  const hasCurve = listCurveSeries(model.series).length > 0;
  if (!isDay && !hasTimeline && model.intensityPoints.length === 0) {
    return null;
  }
  return (
    <Card title={isDay && !hasTimeline ? 'Times taken' : undefined}>
      <PhaseLegend ingestions={legendIngestions} timeMs={cursorMs ?? nowMs} />
      <Column gap="xs">
        <GestureDetector gesture={gesture}>
          <View accessible role="img" aria-label={description} onLayout={onLayout}>
            <TimePlot
              range={range}
              width={width}
              formatter={formatter}
              originMs={isDay ? undefined : model.originMs}
              cursor={cursor}
            >
              <TimelineLanes model={model} />
            </TimePlot>
          </View>
        </GestureDetector>
        {hasTimeline && (
          <Text variant="caption" color="secondaryText">
            {hasCurve && 'Height is typical timing, not strength.\n'}
            Shading is the range. Drag to read any time.
          </Text>
        )}
        <ZoneCaption source={source} chartZone={timeZone} />
      </Column>
      {zoomRanges.length > 0 && (
        <ZoomControls
          ranges={zoomRanges}
          formatter={formatter}
          selectedRange={zoomRange}
          onSelect={setSelectedRange}
        />
      )}
    </Card>
  );
}
