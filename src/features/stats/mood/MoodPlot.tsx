import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { MoodFace } from '../../../components/mood/MoodFace';
import { MoodLine } from '../../../components/mood/MoodLine';
import { MOOD_LEVELS } from '../../../domain/schemas/moodEntry';
import { roundToMoodLevel } from '../../../domain/statistics/moodStatistics';
import { Column, Row } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { useLayoutSize } from '../../../ui/useLayoutSize';
import { GridLine } from '../charts/GridLine';

const HEIGHT = 124;
const FACE_SIZE = 26;
const AXIS_LABEL_WIDTH = 16;

const getY = scaleLinear([1, 5], [HEIGHT - FACE_SIZE / 2, FACE_SIZE / 2]);

export function Baseline({ y, width }: { y: number; width: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Line x2={width} y1={y} y2={y} stroke={colors.accent} strokeWidth={1.5} strokeDasharray="4 3" />
  );
}

interface MoodPlotProps {
  /** One for each column. Null leaves a gap in the line. */
  averages: readonly (number | null)[];
  baseline: number | null;
}

export function MoodPlot({ averages, baseline }: MoodPlotProps): ReactNode {
  const { width, onLayout } = useLayoutSize();
  return (
    <Row align="flex-start" onLayout={onLayout} style={styles.plot}>
      {MOOD_LEVELS.map((level) => (
        <GridLine key={level} y={getY(level)} label={String(level)} labelWidth={AXIS_LABEL_WIDTH} />
      ))}
      <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {baseline !== null && <Baseline y={getY(baseline)} width={width - AXIS_LABEL_WIDTH} />}
        <MoodLine moods={averages} columnWidth={width / averages.length} getY={getY} />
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
