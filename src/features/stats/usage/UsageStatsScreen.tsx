import { useMemo, useState, type ReactNode } from 'react';
import { FilterRow } from '../../../components/filter/FilterButton';
import { createUsageScope } from '../../../domain/statistics/statistics';
import { listSubstanceStatistics } from '../../../domain/statistics/substanceStatistics';
import {
  getUsageStatistics,
  type UsageStatistics,
} from '../../../domain/statistics/usageStatistics';
import { countDaysInRange } from '../../../domain/time/dateRange';
import { pluralize } from '../../../lib/text/transformText';
import { formatShortDate } from '../../../locale/dateLabels';
import type { StackScreenProps } from '../../../navigation/routes';
import { useFormatter } from '../../../state/StoreContext';
import { useFirstWeekday } from '../../../state/useFirstWeekday';
import { useJournalHistory } from '../../../state/useJournalHistory';
import { Card } from '../../../ui/Card';
import { Footnote } from '../../../ui/Section';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { Tile, TileRow } from '../../../ui/Tile';
import { useBucketSelection } from '../charts/BucketStepper';
import { ChartNotes, describeIfKnown, listCoverageNotes } from '../charts/ChartNotes';
import { TimeChart } from '../charts/TimeChart';
import { PeriodScreen } from '../PeriodScreen';
import { IngestionsOverTimeCard } from './IngestionsOverTimeCard';
import {
  describeUnknownDays,
  describeWeeklyAverage,
  formatPreviousUseDays,
  getUseDaysFigure,
} from './usageSummaries';
import { WeekdaysCard } from './WeekdaysCard';

function TotalTiles({ usage: { totals, previousTotals } }: { usage: UsageStatistics }): ReactNode {
  const formatter = useFormatter();
  const previousTexts = previousTotals && {
    useDays: `Before: ${formatPreviousUseDays(previousTotals, totals, formatter)}`,
    experiences: `Before: ${formatter.formatInteger(previousTotals.experienceCount)} in ${formatter.formatCount(previousTotals.knownDayCount, 'day')}`,
  };
  return (
    <TileRow>
      <Tile
        label="Days with use"
        {...(getUseDaysFigure(totals, formatter) ?? { value: '–' })}
        detail={previousTexts?.useDays}
      />
      <Tile
        label={pluralize(totals.experienceCount, 'Experience')}
        value={formatter.formatInteger(totals.experienceCount)}
        detail={previousTexts?.experiences}
      />
    </TileRow>
  );
}

function UseDaysCard({ usage }: { usage: UsageStatistics }): ReactNode {
  const series = usage.useDaysOverTime;
  const { colors } = useTheme();
  const formatter = useFormatter();
  const selection = useBucketSelection(series);
  return (
    <Card title="Days with use over time" description={describeWeeklyAverage(usage, formatter)}>
      <TimeChart
        series={series}
        selection={selection}
        getStack={(value) => [{ value, color: colors.accent }]}
        describeBucket={(bucket) =>
          describeIfKnown(bucket, `${formatter.formatCount(bucket.value, 'day')} with use`)
        }
      />
      <ChartNotes notes={listCoverageNotes(series, (value) => value > 0)} />
    </Card>
  );
}

export function UsageStatsScreen({ route }: StackScreenProps<'UsageStats'>): ReactNode {
  const [period, setPeriod] = useState(route.params.period);
  const formatter = useFormatter();
  const firstWeekday = useFirstWeekday();
  const history = useJournalHistory();
  const { usage, substances } = useMemo(() => {
    const filter = history.settings.substanceFilter;
    const scope = createUsageScope(history, { period, filter, firstWeekday });
    return {
      usage: getUsageStatistics(history, scope),
      substances: listSubstanceStatistics(history, {
        ...scope,
        countryCode: formatter.countryCode,
      }),
    };
  }, [history, period, firstWeekday, formatter]);

  const { range, interval } = usage.useDaysOverTime;
  const startText = `Tracking began on ${formatShortDate(range.startDate, history.today, formatter)}.`;
  const notes = [
    ...(countDaysInRange(range) === period ? [] : [startText]),
    ...describeUnknownDays(usage, formatter),
  ];
  return (
    <PeriodScreen period={period} onChangePeriod={setPeriod}>
      <FilterRow />
      <TotalTiles usage={usage} />
      {notes.length > 0 && <Footnote>{notes.join(' ')} Only tracked days count.</Footnote>}
      {interval !== 'day' && <UseDaysCard usage={usage} />}
      <IngestionsOverTimeCard usage={usage} substances={substances} />
      {usage.totals.useDayCount > 0 && <WeekdaysCard usage={usage} />}
    </PeriodScreen>
  );
}
