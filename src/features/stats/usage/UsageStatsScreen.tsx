import { useState, type ReactNode } from 'react';
import { Legend } from '../../../components/charts/Legend';
import { FilterRow } from '../../../components/filter/FilterButton';
import { useSubstanceColors } from '../../../components/substance/useSubstanceColors';
import type { Bucket } from '../../../domain/statistics/buckets';
import type { Statistics } from '../../../domain/statistics/statistics';
import { rankByIngestionCount } from '../../../domain/statistics/substanceStatistics';
import type { UsageStatistics } from '../../../domain/statistics/usageStatistics';
import { countDaysInRange } from '../../../domain/time/dateRange';
import { pluralize } from '../../../lib/text/transformText';
import { formatShortDate } from '../../../locale/dateLabels';
import type { StackScreenProps } from '../../../navigation/routes';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { LegendItem } from '../../../ui/graphics/LegendItem';
import { Footnote } from '../../../ui/Section';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { Tile, TileRow } from '../../../ui/Tile';
import { ChartNotes, describeIfKnown, listCoverageNotes } from '../charts/ChartNotes';
import { TimeChart } from '../charts/TimeChart';
import { PeriodScreen } from '../PeriodScreen';
import { useStatistics } from '../useStatistics';
import { countInBucket, listChartLayers } from './chartLayers';
import {
  describeIngestions,
  describePreviousTotals,
  describeUnknownDays,
  describeWeeklyAverage,
  getUseDaysFigure,
} from './usageSummaries';
import { WeekdaysCard } from './WeekdaysCard';

function TotalTiles({ usage }: { usage: UsageStatistics }): ReactNode {
  const { totals } = usage;
  const formatter = useFormatter();
  const previousTexts = describePreviousTotals(usage, formatter);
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
  return (
    <Card
      title={`Days with use per ${series.interval}`}
      description={describeWeeklyAverage(usage, formatter)}
    >
      <TimeChart
        series={series}
        bars={{ getStack: (value) => [{ value, color: colors.accent }] }}
        describeBucket={(bucket) =>
          describeIfKnown(bucket, `${formatter.formatCount(bucket.value, 'day')} with use`)
        }
      />
      <ChartNotes notes={listCoverageNotes(series, (useDayCount) => useDayCount > 0)} />
    </Card>
  );
}

function IngestionsCard({
  usage,
  substances,
}: Pick<Statistics, 'usage' | 'substances'>): ReactNode {
  const series = usage.useDaysOverTime;
  const { controlBorder } = useTheme().colors;
  const formatter = useFormatter();
  const layers = listChartLayers(
    rankByIngestionCount(substances),
    useSubstanceColors(),
    controlBorder,
  );
  const getStack = (index: number): { name: string; color: string; value: number }[] =>
    layers.map((layer) => ({ ...layer, value: countInBucket(layer.substances, index) }));

  function describeBucket(bucket: Bucket, index: number): string {
    const counts = getStack(index)
      .filter(({ value }) => value > 0)
      .map(({ name, value }) => `${name} ${formatter.formatInteger(value)}`);
    return describeIfKnown(bucket, counts.length === 0 ? 'None' : counts.join(', '));
  }

  return (
    <Card
      title={`Ingestions per ${series.interval}`}
      description={describeIngestions(usage, substances, formatter)}
    >
      {layers.length > 0 && (
        <Legend>
          {layers.map(({ name, color }) => (
            <LegendItem key={color} label={name} color={color} />
          ))}
        </Legend>
      )}
      <TimeChart
        series={series}
        bars={{ getStack: (_, index) => getStack(index) }}
        describeBucket={describeBucket}
      />
      <ChartNotes notes={listCoverageNotes(series, (useDayCount) => useDayCount > 0)} />
    </Card>
  );
}

export function UsageStatsScreen({ route }: StackScreenProps<'UsageStats'>): ReactNode {
  const [period, setPeriod] = useState(route.params.period);
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const { usage, substances } = useStatistics(period);

  const { range, interval } = usage.useDaysOverTime;
  const startText = `Tracking began on ${formatShortDate(range.startDate, today, formatter)}.`;
  const notes = [
    ...(countDaysInRange(range) === period ? [] : [startText]),
    ...describeUnknownDays(usage, formatter),
  ];
  return (
    <PeriodScreen period={period} onChangePeriod={setPeriod}>
      <FilterRow />
      <TotalTiles usage={usage} />
      {notes.length > 0 && <Footnote>{notes.join(' ')}</Footnote>}
      {interval !== 'day' && <UseDaysCard usage={usage} />}
      <IngestionsCard usage={usage} substances={substances} />
      {usage.totals.useDayCount > 0 && <WeekdaysCard usage={usage} />}
    </PeriodScreen>
  );
}
