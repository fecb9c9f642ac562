import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { MoodLine } from '../../../components/mood/MoodLine';
import type { MoodScale } from '../../../domain/schemas/moodEntry';
import type { ScaleHistory } from '../../../domain/statistics/moodStatistics';
import { roundToLevel } from '../../../domain/statistics/scaleAverage';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { MOOD_COLORS } from '../../../ui/theme/tokens';
import { GridLines, MarkerLines } from './plotLines';
import { createLevelAxis, type PlotFrame, type ValueAxis } from './timeChartLayout';

const MIN_POINT_RADIUS = 2;
const MAX_POINT_RADIUS = 4.5;
export const POINT_INSET = MAX_POINT_RADIUS + 2;

/** Only mood has a color for each level. */
export function useScaleColor(scale: MoodScale): (average: number) => string {
  const { colors } = useTheme();
  return (average) => (scale === 'mood' ? MOOD_COLORS[roundToLevel(average)] : colors.accent);
}

export function listAverages({ averagesOverTime }: ScaleHistory): (number | null)[] {
  return averagesOverTime.buckets.map(({ value }) => value.average);
}

interface PointLineProps {
  scale: MoodScale;
  /** One for each column. Null leaves a gap. */
  averages: readonly (number | null)[];
  slotWidth: number;
  axis: ValueAxis;
}

/** A line with a point on each average, for the inside of an `Svg`. */
export function PointLine({ scale, averages, slotWidth, axis }: PointLineProps): ReactNode {
  const getColor = useScaleColor(scale);
  const radius = Math.min(MAX_POINT_RADIUS, Math.max(MIN_POINT_RADIUS, slotWidth * 0.42));
  return (
    <>
      <MoodLine moods={averages} columnWidth={slotWidth} getY={axis.getY} />
      {averages.map(
        (average, index) =>
          average !== null && (
            <Circle
              key={index}
              cx={(index + 0.5) * slotWidth}
              cy={axis.getY(average)}
              r={radius}
              fill={getColor(average)}
            />
          ),
      )}
    </>
  );
}

interface LinePlotProps {
  /** It must have an entry. */
  scaleHistory: ScaleHistory;
  frame: PlotFrame;
  height: number;
}

export function LinePlot({ scaleHistory, frame, height }: LinePlotProps): ReactNode {
  const averages = listAverages(scaleHistory);
  const axis = createLevelAxis(averages, height, POINT_INSET);
  return (
    <View>
      <GridLines axis={axis} labelWidth={frame.labelWidth} />
      <View>
        <Svg width={frame.width} height={height}>
          <MarkerLines frame={frame} height={height} />
          <PointLine
            scale={scaleHistory.scale}
            averages={averages}
            slotWidth={frame.slotWidth}
            axis={axis}
          />
        </Svg>
      </View>
    </View>
  );
}
