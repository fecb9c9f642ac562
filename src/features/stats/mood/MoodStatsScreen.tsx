import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import { useMemo, useState, type ReactNode } from 'react';
import { FilterRow } from '../../../components/filter/FilterButton';
import { MoodFace } from '../../../components/mood/MoodFace';
import { sliceByDateRange } from '../../../domain/journal/sortedRecords';
import { MOOD_SCALES, type MoodScale } from '../../../domain/schemas/moodEntry';
import {
  countByMood,
  getMoodByTag,
  getScaleStatistics,
} from '../../../domain/statistics/moodStatistics';
import { createScaleScope } from '../../../domain/statistics/statistics';
import type { DateRange } from '../../../domain/time/dateRange';
import { LEVEL_LABELS, SCALE_NAMES } from '../../../locale/moodLabels';
import { useStackNavigation, type StackScreenProps } from '../../../navigation/routes';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { useFirstWeekday } from '../../../state/useFirstWeekday';
import { useJournalHistory } from '../../../state/useJournalHistory';
import { Card } from '../../../ui/Card';
import { Button } from '../../../ui/controls/Button';
import { Chip } from '../../../ui/controls/Chip';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { IconIllustration } from '../../../ui/graphics/IconIllustration';
import { Row } from '../../../ui/layout';
import { ExpandableList } from '../../../ui/lists/ExpandableList';
import { MOOD_COLORS } from '../../../ui/theme/tokens';
import { ColumnChart } from '../charts/ColumnChart';
import { PeriodScreen } from '../PeriodScreen';
import { AverageRow } from './AverageRow';
import { describeMoodByTag } from './moodSummaries';
import { ScaleByUseCard } from './ScaleByUseCard';
import { ScaleOverTimeCard } from './ScaleOverTimeCard';

function NoEntries({ scale }: { scale: MoodScale }): ReactNode {
  const navigation = useStackNavigation();
  const today = useStoreState((state) => state.today);
  return (
    <EmptyState
      illustration={<IconIllustration icon={FaceSlightlySmiling} />}
      title="No entries in this period"
      message={`${SCALE_NAMES[scale]} appears here over time, and on the days after use.`}
    >
      <Button
        variant="secondary"
        label="Add today’s entry"
        onPress={() => navigation.navigate('MoodEntry', { date: today })}
      />
    </EmptyState>
  );
}

/** The figures that only the mood scale has. */
function MoodCards({ range }: { range: DateRange }): ReactNode {
  const formatter = useFormatter();
  const moodEntries = useStoreState(({ journal }) => journal.moodEntries);
  const entries = sliceByDateRange(moodEntries, range);
  const moodByTag = getMoodByTag(entries);
  const columns = countByMood(entries).map(({ mood, count }) => ({
    name: LEVEL_LABELS.mood[mood],
    shortName: LEVEL_LABELS.mood[mood],
    dayCount: count,
    color: MOOD_COLORS[mood],
    icon: <MoodFace mood={mood} size={24} />,
  }));
  return (
    <>
      <Card title="Mood distribution" description="The number of days with each mood.">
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

export function MoodStatsScreen({ route }: StackScreenProps<'MoodStats'>): ReactNode {
  const [period, setPeriod] = useState(route.params.period);
  const [scale, setScale] = useState<MoodScale>('mood');
  const firstWeekday = useFirstWeekday();
  const history = useJournalHistory();
  const statistics = useMemo(() => {
    const filter = history.settings.substanceFilter;
    const scope = createScaleScope(history, scale, { period, filter, firstWeekday });
    return getScaleStatistics(history, scale, scope);
  }, [history, scale, period, firstWeekday]);
  const recordedScales = MOOD_SCALES.filter(
    (item) => item === scale || history.moodEntries.some((entry) => entry[item] !== undefined),
  );

  return (
    <PeriodScreen period={period} onChangePeriod={setPeriod}>
      {recordedScales.length > 1 && (
        <Row role="radiogroup" aria-label="Scale" canWrap gap="sm">
          {recordedScales.map((item) => (
            <Chip
              key={item}
              role="radio"
              label={SCALE_NAMES[item]}
              isSelected={item === scale}
              onPress={() => setScale(item)}
            />
          ))}
        </Row>
      )}
      {statistics.overall.dayCount === 0 ? (
        <NoEntries scale={scale} />
      ) : (
        <>
          <ScaleOverTimeCard scaleHistory={statistics} />
          {history.pastIngestions.length > 0 && (
            <>
              <FilterRow />
              <ScaleByUseCard statistics={statistics} />
            </>
          )}
          {scale === 'mood' && <MoodCards range={statistics.averagesOverTime.range} />}
        </>
      )}
    </PeriodScreen>
  );
}
