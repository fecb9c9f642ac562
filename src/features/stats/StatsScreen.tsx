import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterRow } from '../../components/filter/FilterButton';
import { PeriodSelector } from '../../components/PeriodSelector';
import type { Period } from '../../domain/statistics/period';
import { getStatistics } from '../../domain/statistics/statistics';
import { isFilterActive } from '../../domain/statistics/substanceFilter';
import { useFirstWeekday } from '../../state/useFirstWeekday';
import { useJournalHistory } from '../../state/useJournalHistory';
import { Screen } from '../../ui/screen/Screen';
import { TabScreen } from '../../ui/screen/TabScreen';
import { SPACING } from '../../ui/theme/tokens';
import { MoodByUseCard } from './mood/MoodByUseCard';
import { MoodSection } from './mood/MoodSection';
import { NotEnoughData } from './NotEnoughData';
import { StreakSection } from './streaks/StreakSection';
import { TotalTiles } from './usage/TotalTiles';
import { UsageSection } from './usage/UsageSection';

export function StatsScreen(): ReactNode {
  const [period, setPeriod] = useState<Period>(30);
  const firstWeekday = useFirstWeekday();
  const history = useJournalHistory();
  const filter = history.settings.substanceFilter;
  const statistics = useMemo(
    () => getStatistics(history, { period, filter, firstWeekday }),
    [history, period, filter, firstWeekday],
  );

  const { totals, overallMood, moodByUse, streakSummary } = statistics;
  const hasUse = totals.experienceCount > 0;
  const hasMoods = overallMood.dayCount > 0;
  return (
    <TabScreen title="Stats">
      <View style={styles.periodSelector}>
        <PeriodSelector period={period} onChange={setPeriod} />
      </View>
      <Screen>
        <FilterRow />
        {hasUse ? (
          <TotalTiles statistics={statistics} />
        ) : (
          <NotEnoughData
            period={period}
            hasOtherFigures={hasMoods || streakSummary !== null}
            onChangePeriod={setPeriod}
          />
        )}
        {hasMoods && moodByUse !== null && (
          <MoodByUseCard moodByUse={moodByUse} isFiltered={isFilterActive(history.settings)} />
        )}
        {hasUse && <UsageSection statistics={statistics} />}
        {(hasUse || hasMoods) && <MoodSection statistics={statistics} />}
        {streakSummary !== null && <StreakSection summary={streakSummary} />}
      </Screen>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  periodSelector: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
