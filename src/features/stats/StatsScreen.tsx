import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PeriodSelector } from '../../components/PeriodSelector';
import type { Period } from '../../domain/statistics/period';
import { getStatistics } from '../../domain/statistics/statistics';
import type { SubstanceFilter } from '../../domain/statistics/substanceFilter';
import { useFirstWeekday } from '../../state/useFirstWeekday';
import { useJournalHistory } from '../../state/useJournalHistory';
import { Screen } from '../../ui/screen/Screen';
import { TabScreen } from '../../ui/screen/TabScreen';
import { SPACING } from '../../ui/theme/tokens';
import { FilterButton } from './filter/FilterButton';
import { MoodByUseCard } from './mood/MoodByUseCard';
import { MoodSection } from './mood/MoodSection';
import { NotEnoughData } from './NotEnoughData';
import { StreakSection } from './streaks/StreakSection';
import { TotalTiles } from './usage/TotalTiles';
import { UsageSection } from './usage/UsageSection';

export function StatsScreen(): ReactNode {
  const [period, setPeriod] = useState<Period>(30);
  const [filter, setFilter] = useState<SubstanceFilter>('all');
  const firstWeekday = useFirstWeekday();
  const history = useJournalHistory();
  const statistics = useMemo(
    () => getStatistics(history, { period, filter, firstWeekday }),
    [history, period, filter, firstWeekday],
  );

  const { totals, overallMood, moodByUse, streakSummary } = statistics;
  const hasUse = totals.experienceCount > 0;
  const hasMoods = overallMood.dayCount > 0;
  return (
    <TabScreen
      title="Stats"
      actions={
        history.ingestions.length > 0 && <FilterButton filter={filter} onChange={setFilter} />
      }
    >
      <View style={styles.periodSelector}>
        <PeriodSelector period={period} onChange={setPeriod} />
      </View>
      <Screen>
        {hasUse ? (
          <TotalTiles statistics={statistics} />
        ) : (
          <NotEnoughData
            period={period}
            filter={filter}
            hasOtherFigures={hasMoods || streakSummary !== null}
            onChangePeriod={setPeriod}
            onChangeFilter={setFilter}
          />
        )}
        {hasMoods && moodByUse !== null && (
          <MoodByUseCard moodByUse={moodByUse} isFiltered={filter !== 'all'} />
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
