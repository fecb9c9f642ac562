import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { MoodFace } from '../../../components/mood/MoodFace';
import { MoodLine } from '../../../components/mood/MoodLine';
import { MOOD_LEVELS, type MoodScale } from '../../../domain/schemas/moodEntry';
import type { ScaleStatistics } from '../../../domain/statistics/moodStatistics';
import { roundToLevel } from '../../../domain/statistics/scaleAverage';
import { describeAverage, formatAverage, formatEntryCount } from '../../../locale/averageLabels';
import { useFormatter } from '../../../state/StoreContext';
import { ChartLabel } from '../../../ui/graphics/ChartLabel';
import { Dot } from '../../../ui/graphics/Dot';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { useFontScale } from '../../../ui/useFontScale';
import { useLayoutSize } from '../../../ui/useLayoutSize';
import { useScaleColor } from '../charts/LinePlot';
import { GridLines, ReferenceLine } from '../charts/plotLines';
import { createLevelAxis, type ValueAxis } from '../charts/timeChartLayout';

const PLOT_HEIGHT = 124;
const MARKER_SIZE = 26;
const AXIS_LABEL_WIDTH = 16;
const LEGEND_LINE_WIDTH = 18;

interface LevelMarkersProps {
  scale: MoodScale;
  /** One for each column. Null leaves it empty. */
  averages: readonly (number | null)[];
  axis: ValueAxis;
  size: number;
}

/** Equal columns of a row, each with a face or a dot at the height of its average. */
export function LevelMarkers({ scale, averages, axis, size }: LevelMarkersProps): ReactNode {
  const getColor = useScaleColor(scale);
  const markerSize = scale === 'mood' ? size : size / 2;
  return averages.map((average, index) => (
    <Column key={index} isFlexible align="center">
      {average !== null && (
        <View style={{ marginTop: axis.getY(average) - markerSize / 2 }}>
          {scale === 'mood' ? (
            <MoodFace mood={roundToLevel(average)} size={markerSize} />
          ) : (
            <Dot color={getColor(average)} size={markerSize} />
          )}
        </View>
      )}
    </Column>
  ));
}

/** A scale on the day of use and on each day after, against all other days. */
export function DaysAfterChart({ statistics }: { statistics: ScaleStatistics }): ReactNode {
  const { useDays, daysAfterUse, otherDays } = statistics.byUse;
  const formatter = useFormatter();
  const { width, onLayout } = useLayoutSize();
  const fontScale = useFontScale();
  const height = PLOT_HEIGHT * fontScale;
  const labelWidth = AXIS_LABEL_WIDTH * fontScale;
  const axis = createLevelAxis(MOOD_LEVELS, height, MARKER_SIZE / 2);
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
        <Row align="flex-start" onLayout={onLayout} style={{ height }}>
          <GridLines axis={axis} labelWidth={labelWidth} />
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            {otherDays.average !== null && (
              <ReferenceLine path={`M0 ${axis.getY(otherDays.average)}H${width - labelWidth}`} />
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
          <Text
            variant="caption"
            isFlexible
          >{`All other days: ${describeAverage(otherDays, formatter)}`}</Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
