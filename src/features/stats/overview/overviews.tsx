import ChartColumn from 'lucide-react-native/icons/chart-column';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MoodFace } from '../../../components/mood/MoodFace';
import { useStreakText } from '../../../components/streak/useStreakText';
import type { Period } from '../../../domain/statistics/period';
import { roundToLevel } from '../../../domain/statistics/scaleAverage';
import type { ScaleByUse } from '../../../domain/statistics/scaleByUse';
import type { Statistics } from '../../../domain/statistics/statistics';
import type { Streak, StreakSummary } from '../../../domain/streak/streak';
import { formatAverage } from '../../../locale/averageLabels';
import { describeLongest } from '../../../locale/streakLabels';
import { useStackNavigation } from '../../../navigation/routes';
import { useFormatter } from '../../../state/StoreContext';
import { Column, Row } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { applyOpacity, RADII } from '../../../ui/theme/tokens';
import { BarSparkline, LineSparkline, UseDayGrid } from '../charts/sparklines';
import { createLevelAxis } from '../charts/timeChartLayout';
import { LevelMarkers } from '../mood/DaysAfterChart';
import { describeUseComparison, isComparable } from '../mood/moodSummaries';
import { describeUsage, getUseDaysFigure } from '../usage/usageSummaries';
import { OVERVIEW_CHART_SIZE, OverviewCard } from './OverviewCard';

const FACE_SIZE = 23;
const SINGLE_FACE_SIZE = 36;
const STREAK_BAR_HEIGHT = 8;

export interface OverviewProps {
  statistics: Statistics;
  period: Period;
}

export function UsageOverview({ statistics: { usage }, period }: OverviewProps): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const series = usage.useDaysOverTime;
  return (
    <OverviewCard
      icon={ChartColumn}
      title="Use"
      figure={getUseDaysFigure(usage.totals, formatter)}
      details={describeUsage(usage, formatter)}
      onPress={() => navigation.navigate('UsageStats', { period })}
    >
      {series.interval === 'day' ? (
        <UseDayGrid series={series} />
      ) : (
        <BarSparkline
          series={series}
          getStack={(value) => [{ value, color: colors.accent }]}
          {...OVERVIEW_CHART_SIZE}
        />
      )}
    </OverviewCard>
  );
}

/** The mood on the day of use, and on the three days after. */
function DaysAfterFaces({ byUse: { useDays, daysAfterUse } }: { byUse: ScaleByUse }): ReactNode {
  const averages = [useDays, ...daysAfterUse].map(({ average }) => average);
  const axis = createLevelAxis(averages, OVERVIEW_CHART_SIZE.height, FACE_SIZE / 2);
  return (
    <Row align="flex-start" style={OVERVIEW_CHART_SIZE}>
      <LevelMarkers scale="mood" averages={averages} axis={axis} size={FACE_SIZE} />
    </Row>
  );
}

export function MoodOverview({ statistics: { mood }, period }: OverviewProps): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const [oneDayAfter] = mood.byUse.daysAfterUse;
  const props = {
    icon: FaceSlightlySmiling,
    title: 'Mood',
    details: describeUseComparison(mood, formatter),
    onPress: () => navigation.navigate('MoodStats', { period }),
  };
  if (mood.overall.average === null) {
    return <OverviewCard {...props} figure={null} />;
  }
  return isComparable(oneDayAfter) ? (
    <OverviewCard
      {...props}
      figure={{ value: formatAverage(oneDayAfter, formatter), suffix: 'the day after use' }}
    >
      <DaysAfterFaces byUse={mood.byUse} />
    </OverviewCard>
  ) : (
    <OverviewCard
      {...props}
      figure={{ value: formatAverage(mood.overall, formatter), suffix: 'on average' }}
    >
      {isComparable(mood.overall) ? (
        <LineSparkline scaleHistory={mood} {...OVERVIEW_CHART_SIZE} />
      ) : (
        <MoodFace mood={roundToLevel(mood.overall.average)} size={SINGLE_FACE_SIZE} />
      )}
    </OverviewCard>
  );
}

/** The longest streak, the last one and the current one, from the top down. */
function StreakBars({ summary }: { summary: StreakSummary }): ReactNode {
  const { current, longest, pastStreaks } = summary;
  const { accent } = useTheme().colors;
  const streaks = pastStreaks
    .filter((streak, index) => index === 0 || streak === longest)
    .reverse()
    .concat(current);
  const maxDayCount = Math.max(...streaks.map(({ dayCount }) => dayCount));
  const renderBar = (streak: Streak): ReactNode => (
    <View
      key={streak.startDate}
      style={[
        styles.streakBar,
        {
          width: (OVERVIEW_CHART_SIZE.width * streak.dayCount) / maxDayCount,
          backgroundColor: streak === current ? accent : applyOpacity(accent, 0.3),
        },
      ]}
    />
  );
  return <Column gap="xs">{streaks.map(renderBar)}</Column>;
}

export function StreakOverview({ summary }: { summary: StreakSummary | null }): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const text = useStreakText();
  const props = {
    icon: Sprout,
    title: 'Sober streak',
    onPress: () => navigation.navigate('Streak'),
  };
  if (summary === null || text === null) {
    return <OverviewCard {...props} figure={null} details={['Nothing logged counts toward it.']} />;
  }
  const { count, start } = text;
  const { longest, pastStreaks } = summary;
  const detail = `${longest === null ? start : describeLongest(longest, formatter)}.`;
  return count === null ? (
    <OverviewCard {...props} figure={null} details={['Not known yet.', detail]} />
  ) : (
    <OverviewCard {...props} figure={{ value: count.value, suffix: count.unit }} details={[detail]}>
      {pastStreaks.length > 0 && <StreakBars summary={summary} />}
    </OverviewCard>
  );
}

const styles = StyleSheet.create({
  streakBar: { minWidth: STREAK_BAR_HEIGHT, height: STREAK_BAR_HEIGHT, borderRadius: RADII.pill },
});
