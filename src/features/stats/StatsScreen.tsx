import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { FilterRow } from '../../components/filter/FilterButton';
import type { Period } from '../../domain/statistics/period';
import { isSingleSubstance } from '../../domain/statistics/substanceFilter';
import { useStackNavigation } from '../../navigation/routes';
import { useStoreState } from '../../state/StoreContext';
import { useJournalHistory } from '../../state/useJournalHistory';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { TabScreen } from '../../ui/screen/TabScreen';
import { SummaryCard } from '../../ui/SummaryCard';
import { ScaleOverTimeCard } from './mood/scaleCards';
import {
  MoodOverview,
  StreakOverview,
  UsageOverview,
  type OverviewProps,
} from './overview/overviews';
import { IngestionCountsCard, SubstanceList } from './overview/SubstanceList';
import { PeriodScreen } from './PeriodScreen';
import { WeekdaysCard } from './usage/WeekdaysCard';
import { useStatistics } from './useStatistics';

const NOT_ENOUGH_DATA_TITLE = 'Not enough data yet';

interface FiguresProps extends OverviewProps {
  onChangePeriod: (period: Period) => void;
}

function FiguresWithUse({ statistics, period, onChangePeriod }: FiguresProps): ReactNode {
  const { usage, streakSummary, substances, otherSubstances } = statistics;
  const filter = useStoreState(({ journal }) => journal.settings.substanceFilter);
  return (
    <>
      <FilterRow />
      <UsageOverview statistics={statistics} period={period} />
      <MoodOverview statistics={statistics} period={period} />
      <StreakOverview summary={streakSummary} />
      <SubstanceList title="By substance" substances={substances} period={period} />
      <SubstanceList
        title={isSingleSubstance(filter) ? 'Other substances' : 'Not counted as use'}
        substances={otherSubstances}
        period={period}
      />
      {substances.length + otherSubstances.length === 0 && (
        <Button variant="secondary" label="Show all time" onPress={() => onChangePeriod('all')} />
      )}
      {usage.totals.useDayCount > 0 && (
        <>
          <IngestionCountsCard substances={substances} />
          <WeekdaysCard usage={usage} />
        </>
      )}
    </>
  );
}

function FiguresWithoutUse({ statistics, period }: FiguresProps): ReactNode {
  const { mood, streakSummary } = statistics;
  const navigation = useStackNavigation();
  const hasMoods = useStoreState(({ journal }) => journal.moodEntries.length > 0);
  if (!hasMoods && streakSummary === null) {
    return (
      <EmptyState
        illustration={<IconIllustration icon={ChartColumn} />}
        title={NOT_ENOUGH_DATA_TITLE}
        message="Patterns in your use and mood appear here."
      >
        <Button
          variant="secondary"
          label="Log an experience"
          onPress={() => navigation.navigate('ExperienceEditor', {})}
        />
      </EmptyState>
    );
  }
  // Someone who records only moods or sobriety is not prompted to log use.
  return (
    <>
      <MoodOverview statistics={statistics} period={period} />
      {streakSummary !== null && <StreakOverview summary={streakSummary} />}
      {mood.overall.dayCount > 0 && <ScaleOverTimeCard scaleHistory={mood} />}
      <SummaryCard icon={ChartColumn} title={NOT_ENOUGH_DATA_TITLE} subtitle="No use is logged." />
    </>
  );
}

export function StatsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const [period, setPeriod] = useState<Period>(30);
  const statistics = useStatistics(period);
  const { pastIngestions } = useJournalHistory();
  const Figures = pastIngestions.length > 0 ? FiguresWithUse : FiguresWithoutUse;
  return (
    <TabScreen
      title="Stats"
      actions={
        <Button
          isPill
          variant="secondary"
          icon={FileText}
          label="Summary"
          accessibilityLabel="Summary as a PDF"
          onPress={() => navigation.navigate('Summary', { period })}
        />
      }
    >
      <PeriodScreen period={period} onChangePeriod={setPeriod}>
        <Figures statistics={statistics} period={period} onChangePeriod={setPeriod} />
      </PeriodScreen>
    </TabScreen>
  );
}
