import type { ReactNode } from 'react';
import type { ScaleStatistics } from '../../../domain/statistics/moodStatistics';
import { NIGHT_END_HOUR } from '../../../domain/statistics/scaleByUse';
import { isFilterActive } from '../../../domain/statistics/substanceFilter';
import { formatEntryCount } from '../../../locale/averageLabels';
import { SCALE_NAMES } from '../../../locale/moodLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { ChartNotes } from '../charts/ChartNotes';
import { AverageRow } from './AverageRow';
import { DaysAfterChart } from './DaysAfterChart';
import { describeScaleByUse } from './moodSummaries';

export function ScaleByUseCard({ statistics }: { statistics: ScaleStatistics }): ReactNode {
  const { scale, byUse } = statistics;
  const formatter = useFormatter();
  const isFiltered = useStoreState(({ journal }) => isFilterActive(journal.settings));
  return (
    <Card
      title={`${SCALE_NAMES[scale]} and use`}
      description={describeScaleByUse(statistics, formatter)}
    >
      <AverageRow label="Use days" scale={scale} value={byUse.useDays} />
      <AverageRow label="Non-use days" scale={scale} value={byUse.nonUseDays} />
      {byUse.daysAfterUse.some(({ dayCount }) => dayCount > 0) && (
        <DaysAfterChart statistics={statistics} />
      )}
      <ChartNotes
        notes={[
          scale === 'sleep' &&
            'An entry rates the night before it, so “1 day after” is the night after use.',
          'Averages do not show a cause.',
          `Non-use days include the days after use${isFiltered ? ', and days with only other substances' : ''}.`,
          formatter.dayStartHour < NIGHT_END_HOUR &&
            `Use before ${formatter.formatHour(NIGHT_END_HOUR)} counts for the day before.`,
          byUse.unknownDayCount > 0 &&
            `Not included: ${formatEntryCount(byUse.unknownDayCount, formatter)} from when use was not tracked.`,
        ]}
      />
    </Card>
  );
}
