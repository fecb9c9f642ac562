import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { DatedExperience } from '../../domain/journal/datedRecords';
import type { TimeRange } from '../../domain/time/timeRange';
import { formatCursorTime, formatForeignOffset } from '../../locale/timeLabels';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { createChartModel, getChartZone } from './chartModel';
import { describeChart } from './describeChart';
import { listCurveSeries } from './lanes';
import { PhaseLegend } from './PhaseLegend';
import { TimelineLanes } from './TimelineLanes';
import { TimePlot } from './TimePlot';
import { useTimeCursor } from './useTimeCursor';
import { ZoomControls } from './ZoomControls';
import { listZoomRanges } from './zoomRanges';

interface ZoneCaptionProps {
  experience: DatedExperience;
  chartZone: string;
}

/** Names the zone of the time axis, for an experience that began in another zone. */
function ZoneCaption({ experience, chartZone }: ZoneCaptionProps): ReactNode {
  const formatter = useFormatter();
  const offsetText = formatForeignOffset(experience.firstIngestion.record.time, formatter);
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

/** The card with the full chart. Renders nothing without a timeline or a felt intensity. */
export function TimelineChart({ experience }: { experience: DatedExperience }): ReactNode {
  const timeZone = useStoreState((state) => getChartZone(experience, state.journal.catalog, state));
  const formatter = useFormatter().withTimeZone(timeZone);
  const catalog = useStoreState((state) => state.journal.catalog);
  const nowMs = useStoreState((state) => state.nowMs);
  const model = useMemo(
    () => createChartModel(experience, experience.record.timedNotes, catalog),
    [experience, catalog],
  );
  const description = useMemo(
    () => describeChart(model, nowMs, formatter),
    [model, nowMs, formatter],
  );

  const zoomRanges = useMemo(() => listZoomRanges(model), [model]);
  const [selectedRange, setSelectedRange] = useState<TimeRange>();
  // A change of the experience replaces `zoomRanges`, which resets the zoom.
  const zoomRange = zoomRanges.find((candidate) => candidate === selectedRange);
  const range = zoomRange ?? model.range;

  const { width, onLayout } = useLayoutSize();
  const { gesture, cursorMs } = useTimeCursor(range, width);
  const cursor =
    cursorMs === null
      ? null
      : { timeMs: cursorMs, label: formatCursorTime(cursorMs, model.originMs, formatter) };

  const hasTimeline = model.series.length > 0;
  const hasCurve = listCurveSeries(model.series).length > 0;
  if (!hasTimeline && model.intensityPoints.length === 0) {
    return null;
  }
  return (
    <Card>
      <PhaseLegend experience={experience} timeMs={cursorMs ?? nowMs} />
      <Column gap="xs">
        <GestureDetector gesture={gesture}>
          <View accessible role="img" aria-label={description} onLayout={onLayout}>
            <TimePlot
              range={range}
              width={width}
              formatter={formatter}
              originMs={model.originMs}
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
        <ZoneCaption experience={experience} chartZone={timeZone} />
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
