import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { MoodFace } from '../../components/mood/MoodFace';
import { MoodLine } from '../../components/mood/MoodLine';
import { SubstanceDots } from '../../components/substance/SubstanceDots';
import type { DaySummary } from '../../domain/calendar/daySummaries';
import { getWeekday } from '../../domain/time/localDate';
import { getWeekdayInitial } from '../../locale/weekday';
import { useStoreState } from '../../state/StoreContext';
import { ChartLabel } from '../../ui/graphics/ChartLabel';
import { Column, Row } from '../../ui/layout';
import { useTheme } from '../../ui/theme/ThemeContext';
import { MOOD_COLORS } from '../../ui/theme/tokens';
import { useLayoutSize } from '../../ui/useLayoutSize';

const PLOT_HEIGHT = 92;
const AXIS_FACE_SIZE = 16;
const AXIS_MOODS = [5, 3, 1] as const;

const getY = scaleLinear([1, 5], [PLOT_HEIGHT - AXIS_FACE_SIZE / 2, AXIS_FACE_SIZE / 2]);

function TrendPlot({ days, width }: { days: readonly DaySummary[]; width: number }): ReactNode {
  const { colors } = useTheme();
  const columnWidth = width / days.length;
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {AXIS_MOODS.map((mood) => (
        <Line key={mood} x2={width} y1={getY(mood)} y2={getY(mood)} stroke={colors.separator} />
      ))}
      <MoodLine moods={days.map(({ mood }) => mood)} columnWidth={columnWidth} getY={getY} />
      {days.map(
        ({ date, mood }, index) =>
          mood !== null && (
            <Circle
              key={date}
              cx={(index + 0.5) * columnWidth}
              cy={getY(mood)}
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

function DayLabel({ day }: { day: DaySummary }): ReactNode {
  const isToday = useStoreState(({ today }) => day.date === today);
  return (
    <Column isFlexible gap="xs">
      <Column align="center" gap="xxs" style={styles.dots}>
        <SubstanceDots substanceKeys={day.substanceKeys} />
      </Column>
      <ChartLabel color={isToday ? 'text' : 'secondaryText'} weight={isToday ? 'bold' : 'regular'}>
        {getWeekdayInitial(getWeekday(day.date))}
      </ChartLabel>
    </Column>
  );
}

/** The line is interrupted at a day with no entry. */
export function MoodTrendChart({ days }: { days: readonly DaySummary[] }): ReactNode {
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
          {days.map((day) => (
            <DayLabel key={day.date} day={day} />
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  axis: { height: PLOT_HEIGHT },
  dots: { flexDirection: 'column-reverse' },
});
