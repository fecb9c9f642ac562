import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { MoodFace } from '../../components/MoodFace';
import type { TrendDay } from '../../domain/mood/moodTrend';
import { useFormatter } from '../../state/StoreContext';
import { Dot } from '../../ui/Dot';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { MOOD_COLORS } from '../../ui/theme/tokens';
import { useLayoutSize } from '../../ui/useLayoutSize';

const PLOT_HEIGHT = 92;
const AXIS_FACE_SIZE = 16;
const AXIS_MOODS = [5, 3, 1] as const;

const scaleY = scaleLinear([1, 5], [PLOT_HEIGHT - AXIS_FACE_SIZE / 2, AXIS_FACE_SIZE / 2]);

function TrendPlot({ days, width }: { days: TrendDay[]; width: number }): ReactNode {
  const { colors } = useTheme();
  const scaleX = scaleLinear([-0.5, days.length - 0.5], [0, width]);
  const createPath = line<TrendDay>()
    .defined(({ mood }) => mood !== null)
    .x((_, index) => scaleX(index))
    .y(({ mood }) => scaleY(Number(mood)))
    .curve(curveMonotoneX);
  const path = createPath(days);
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {AXIS_MOODS.map((mood) => (
        <Line key={mood} x2={width} y1={scaleY(mood)} y2={scaleY(mood)} stroke={colors.separator} />
      ))}
      {path !== null && (
        <Path d={path} fill="none" stroke={colors.controlBorder} strokeWidth={1.5} />
      )}
      {days.map(
        ({ date, mood }, index) =>
          mood !== null && (
            <Circle
              key={date}
              cx={scaleX(index)}
              cy={scaleY(mood)}
              r={6}
              fill={MOOD_COLORS[mood]}
              stroke={colors.surface}
              strokeWidth={2}
            />
          ),
      )}
    </Svg>
  );
}

/** `days` ends with today. The line is interrupted at a day with no entry. */
export function MoodTrendChart({ days }: { days: TrendDay[] }): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { width, onLayout } = useLayoutSize();
  return (
    <Row gap="xs" align="flex-start">
      <Column justify="space-between" style={styles.axis}>
        {AXIS_MOODS.map((mood) => (
          <MoodFace key={mood} mood={mood} size={AXIS_FACE_SIZE} />
        ))}
      </Column>
      <Column isFlexible gap="xs" onLayout={onLayout}>
        <TrendPlot days={days} width={width} />
        <Row align="flex-end">
          {days.map(({ date, hasUse }, index) => {
            const isToday = index === days.length - 1;
            return (
              <Column key={date} isFlexible gap="xs" align="center">
                {hasUse && <Dot color={colors.secondaryText} size={6} />}
                <Text
                  variant="caption"
                  color={isToday ? 'text' : 'secondaryText'}
                  weight={isToday ? 'bold' : 'regular'}
                  maxFontSizeMultiplier={1.3}
                >
                  {formatter.formatDate(date, 'weekday').charAt(0)}
                </Text>
              </Column>
            );
          })}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  axis: { height: PLOT_HEIGHT },
});
