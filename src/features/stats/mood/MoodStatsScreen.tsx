import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import { useMemo, useState, type ReactNode } from 'react';
import { FilterRow } from '../../../components/filter/FilterButton';
import { MOOD_SCALES, type MoodScale } from '../../../domain/schemas/moodEntry';
import { getScaleStatistics } from '../../../domain/statistics/moodStatistics';
import { createScaleScope } from '../../../domain/statistics/statistics';
import { SCALE_NAMES } from '../../../locale/moodLabels';
import { useStackNavigation, type StackScreenProps } from '../../../navigation/routes';
import { useStoreState } from '../../../state/StoreContext';
import { useFirstWeekday } from '../../../state/useFirstWeekday';
import { useJournalHistory } from '../../../state/useJournalHistory';
import { Button } from '../../../ui/controls/Button';
import { RadioChips } from '../../../ui/controls/RadioChips';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { IconIllustration } from '../../../ui/graphics/IconIllustration';
import { PeriodScreen } from '../PeriodScreen';
import { MoodCards, ScaleByUseCard, ScaleOverTimeCard } from './scaleCards';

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
        <RadioChips
          accessibilityLabel="Scale"
          options={recordedScales.map((value) => ({ value, label: SCALE_NAMES[value] }))}
          value={scale}
          onChange={setScale}
        />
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
