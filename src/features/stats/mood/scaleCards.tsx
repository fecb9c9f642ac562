import type { ReactNode } from 'react';
import { LabeledBar } from '../../../components/charts/LabeledBar';
import { MoodFace } from '../../../components/mood/MoodFace';
import { sliceByDateRange } from '../../../domain/journal/sortedRecords';
import { MOOD_LEVELS, type MoodScale } from '../../../domain/schemas/moodEntry';
import {
  countByMood,
  getMoodByTag,
  type ScaleHistory,
  type ScaleStatistics,
} from '../../../domain/statistics/moodStatistics';
import { roundToLevel, type ScaleAverage } from '../../../domain/statistics/scaleAverage';
import { NIGHT_END_HOUR } from '../../../domain/statistics/scaleByUse';
import { isFilterActive } from '../../../domain/statistics/substanceFilter';
import type { DateRange } from '../../../domain/time/dateRange';
import { describeAverage, formatAverage, formatEntryCount } from '../../../locale/averageLabels';
import { LEVEL_LABELS, SCALE_NAMES } from '../../../locale/moodLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { ExpandableList } from '../../../ui/lists/ExpandableList';
import { MOOD_COLORS } from '../../../ui/theme/tokens';
import { ChartNotes } from '../charts/ChartNotes';
import { ColumnChart } from '../charts/ColumnChart';
import { useScaleColor } from '../charts/LinePlot';
import { TimeChart } from '../charts/TimeChart';
import { DaysAfterChart } from './DaysAfterChart';
import { describeMoodByTag, describeScaleByUse, describeScaleHistory } from './moodSummaries';

interface AverageRowProps {
  label: string;
  scale: MoodScale;
  value: ScaleAverage;
}

/** Renders nothing without an entry. */
function AverageRow({ label, scale, value }: AverageRowProps): ReactNode {
  const formatter = useFormatter();
  const getColor = useScaleColor(scale);
  const { average, dayCount } = value;
  return (
    average !== null && (
      <Row accessible aria-label={`${label}: ${describeAverage(value, formatter)}`} gap="md">
        {scale === 'mood' && <MoodFace mood={roundToLevel(average)} size={28} />}
        <Column isFlexible>
          <LabeledBar
            label={label}
            detail={formatEntryCount(dayCount, formatter)}
            value={formatAverage(value, formatter)}
            fraction={average / MOOD_LEVELS.length}
            color={getColor(average)}
          />
        </Column>
      </Row>
    )
  );
}

/** `scaleHistory` must have an entry. */
export function ScaleOverTimeCard({ scaleHistory }: { scaleHistory: ScaleHistory }): ReactNode {
  const { scale, averagesOverTime } = scaleHistory;
  const formatter = useFormatter();
  const title = `From 1 (${LEVEL_LABELS[scale][1]}) to 5 (${LEVEL_LABELS[scale][5]})`;
  return (
    <Card
      title={`${SCALE_NAMES[scale]} over time`}
      description={describeScaleHistory(scaleHistory, formatter)}
    >
      <TimeChart
        series={averagesOverTime}
        line={{ title, scaleHistory }}
        describeBucket={({ value }) => describeAverage(value, formatter)}
      />
    </Card>
  );
}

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
          scale === 'sleep' && '“1 day after” is the night after use.',
          'Averages do not show a cause.',
          `Non-use days include the days after use${isFiltered ? ', and days with only other substances' : ''}.`,
          formatter.dayStartHour < NIGHT_END_HOUR &&
            `Use before ${formatter.formatHour(NIGHT_END_HOUR)} counts for the day before.`,
          byUse.unknownDayCount > 0 &&
            `Not included: ${formatEntryCount(byUse.unknownDayCount, formatter)} from when use was not logged.`,
        ]}
      />
    </Card>
  );
}

/** The figures that only the mood scale has. */
export function MoodCards({ range }: { range: DateRange }): ReactNode {
  const formatter = useFormatter();
  const moodEntries = useStoreState(({ journal }) => journal.moodEntries);
  const entries = sliceByDateRange(moodEntries, range);
  const moodByTag = getMoodByTag(entries);
  const columns = countByMood(entries).map(({ mood, count }) => ({
    name: LEVEL_LABELS.mood[mood],
    dayCount: count,
    color: MOOD_COLORS[mood],
    icon: <MoodFace mood={mood} size={24} />,
  }));
  return (
    <>
      <Card title="Days by mood">
        <ColumnChart columns={columns} />
      </Card>
      {moodByTag.length > 0 && (
        <Card title="Mood by tag" description={describeMoodByTag(moodByTag, formatter)}>
          <ExpandableList
            items={moodByTag}
            itemName="tag"
            renderRow={(mood) => (
              <AverageRow key={mood.tag} label={mood.tag} scale="mood" value={mood} />
            )}
          />
        </Card>
      )}
    </>
  );
}
