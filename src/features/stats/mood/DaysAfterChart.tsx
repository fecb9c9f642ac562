import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { MoodLine } from '../../../components/mood/MoodLine';
import { MOOD_LEVELS } from '../../../domain/schemas/moodEntry';
import type { ScaleStatistics } from '../../../domain/statistics/moodStatistics';
import { describeAverage, formatAverage, formatEntryCount } from '../../../locale/averageLabels';
import { useFormatter } from '../../../state/StoreContext';
import { ChartLabel } from '../../../ui/graphics/ChartLabel';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { useLayoutSize } from '../../../ui/useLayoutSize';
import { GridLine, ReferenceLine } from '../charts/plotLines';
import { createLevelAxis } from '../charts/timeChartLayout';
import { LevelMarkers } from './LevelMarkers';

const PLOT_HEIGHT = 124;
const MARKER_SIZE = 26;
const AXIS_LABEL_WIDTH = 16;
const LEGEND_LINE_WIDTH = 18;

/** A scale on the day of use and on each day after, against all other days. */
export function DaysAfterChart({ statistics }: { statistics: ScaleStatistics }): ReactNode {
  const { useDays, daysAfterUse, otherDays } = statistics.byUse;
  const formatter = useFormatter();
  const { width, onLayout } = useLayoutSize();
  const axis = createLevelAxis(MOOD_LEVELS, PLOT_HEIGHT, MARKER_SIZE / 2);
  const points = [useDays, ...daysAfterUse].map((value, daysSinceUse) => ({
    label:
      daysSinceUse === 0 ? 'Day of use' : `${formatter.formatCount(daysSinceUse, 'day')} after`,
    value,
  }));
  const averages = points.map(({ value }) => value.average);
  const description = points
    .map(({ label, value }) => `${label}: ${describeAverage(value, formatter)}`)
    .join('. ');
  return (
    <>
      <Column accessible role="img" aria-label={description}>
        <Row align="flex-start" onLayout={onLayout} style={styles.plot}>
          {axis.ticks.map((level) => (
            <GridLine
              key={level}
              y={axis.getY(level)}
              label={String(level)}
              labelWidth={AXIS_LABEL_WIDTH}
            />
          ))}
          <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
            {otherDays.average !== null && (
              <ReferenceLine
                path={`M0 ${axis.getY(otherDays.average)}H${width - AXIS_LABEL_WIDTH}`}
              />
            )}
            <MoodLine moods={averages} columnWidth={width / averages.length} getY={axis.getY} />
          </Svg>
          <LevelMarkers
            scale={statistics.scale}
            averages={averages}
            axis={axis}
            size={MARKER_SIZE}
          />
        </Row>
        <Row align="stretch">
          {points.map(({ label, value }) => (
            <Column key={label} isFlexible align="center">
              <ChartLabel variant="body" weight="semibold" isTabular>
                {formatAverage(value, formatter)}
              </ChartLabel>
              <ChartLabel style={styles.label}>{label}</ChartLabel>
              <ChartLabel color="secondaryText">
                {formatEntryCount(value.dayCount, formatter)}
              </ChartLabel>
            </Column>
          ))}
        </Row>
      </Column>
      {otherDays.average !== null && (
        <Row gap="sm">
          <Svg aria-hidden width={LEGEND_LINE_WIDTH} height={2}>
            <ReferenceLine path={`M0 1H${LEGEND_LINE_WIDTH}`} />
          </Svg>
          <Text variant="caption">{`All other days: ${describeAverage(otherDays, formatter)}`}</Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  label: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
