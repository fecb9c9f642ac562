import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Legend } from '../../components/charts/Legend';
import { MoodFace } from '../../components/mood/MoodFace';
import { MoodLine } from '../../components/mood/MoodLine';
import { SubstanceDots, SubstanceLegendItems } from '../../components/substance/SubstanceDots';
import { listDaySummaries, type DaySummary } from '../../domain/calendar/daySummaries';
import { resolveSubstanceName } from '../../domain/journal/substanceIdentity';
import { isSingleSubstance } from '../../domain/statistics/substanceFilter';
import { getRangeEndingOn } from '../../domain/time/dateRange';
import { getWeekday } from '../../domain/time/localDate';
import type { Formatter } from '../../locale/formatter';
import { MOOD_LABELS } from '../../locale/moodLabels';
import { getWeekdayInitial } from '../../locale/weekday';
import { useStackNavigation } from '../../navigation/routes';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { useJournalHistory } from '../../state/useJournalHistory';
import { Card } from '../../ui/Card';
import { ChartLabel } from '../../ui/graphics/ChartLabel';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { MOOD_COLORS } from '../../ui/theme/tokens';
import { useLayoutSize } from '../../ui/useLayoutSize';

const TREND_DAY_COUNT = 14;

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
function MoodTrendChart({ days }: { days: readonly DaySummary[] }): ReactNode {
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

function describeDay({ date, mood, substanceKeys }: DaySummary, formatter: Formatter): string {
  const moodText = mood === null ? 'no entry' : MOOD_LABELS[mood];
  const usageText = substanceKeys.length > 0 ? ', day with use' : '';
  return `${formatter.formatDate(date, 'monthDay')}: ${moodText}${usageText}`;
}

export function MoodTrendCard(): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const history = useJournalHistory();
  const filter = history.settings.substanceFilter;
  const days = listDaySummaries(history, getRangeEndingOn(history.endDate, TREND_DAY_COUNT));
  const description = days.map((day) => describeDay(day, formatter)).join('. ');
  return (
    <Card
      title={`Last ${TREND_DAY_COUNT} days`}
      action={{
        label: 'More',
        accessibilityLabel: 'Mood over time',
        onPress: () => navigation.navigate('MoodStats', { period: 90 }),
      }}
    >
      <View accessible role="img" aria-label={`Mood trend. ${description}.`}>
        <MoodTrendChart days={days} />
      </View>
      {days.some(({ substanceKeys }) => substanceKeys.length > 0) && (
        <Legend>
          <SubstanceLegendItems days={days} />
        </Legend>
      )}
      {isSingleSubstance(filter) && (
        <Text variant="caption" color="secondaryText">
          Only {resolveSubstanceName(history, filter)} is marked, as in Calendar.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { height: PLOT_HEIGHT },
  dots: { flexDirection: 'column-reverse' },
});
