import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { MoodFace } from '../../../components/MoodFace';
import { MOOD_LEVELS } from '../../../domain/schemas/moodEntry';
import { roundToMoodLevel } from '../../../domain/statistics/moodStatistics';
import { Column, Row } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { useLayoutSize } from '../../../ui/useLayoutSize';

const HEIGHT = 124;
const FACE_SIZE = 26;

const getY = scaleLinear([1, 5], [HEIGHT - FACE_SIZE / 2, FACE_SIZE / 2]);

export function Baseline({ y, width }: { y: number; width: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Line
      x1={0}
      x2={width}
      y1={y}
      y2={y}
      stroke={colors.accent}
      strokeWidth={1.5}
      strokeDasharray="4 3"
    />
  );
}

interface MoodPlotProps {
  /** One for each column. Null leaves a gap in the line. */
  averages: readonly (number | null)[];
  baseline: number | null;
}

export function MoodPlot({ averages, baseline }: MoodPlotProps): ReactNode {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutSize();
  const coordinates = averages.map((average, index): [number, number] => [
    ((index + 0.5) * width) / averages.length,
    average === null ? NaN : getY(average),
  ]);
  const createPath = line()
    .defined(([, y]) => !Number.isNaN(y))
    .curve(curveMonotoneX);
  return (
    <Row align="flex-start" onLayout={onLayout} style={styles.plot}>
      <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {MOOD_LEVELS.map((level) => (
          <Line
            key={level}
            x1={0}
            x2={width}
            y1={getY(level)}
            y2={getY(level)}
            stroke={colors.separator}
          />
        ))}
        {baseline !== null && <Baseline y={getY(baseline)} width={width} />}
        <Path
          d={createPath(coordinates) ?? ''}
          fill="none"
          stroke={colors.controlBorder}
          strokeWidth={2}
        />
      </Svg>
      {averages.map((average, index) => (
        <Column key={index} isFlexible align="center">
          {average !== null && (
            <View style={{ marginTop: getY(average) - FACE_SIZE / 2 }}>
              <MoodFace mood={roundToMoodLevel(average)} size={FACE_SIZE} />
            </View>
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
});
