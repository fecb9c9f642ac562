import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import type { ReactNode } from 'react';
import { MoodFace } from '../../../components/mood/MoodFace';
import type { TagMood } from '../../../domain/statistics/moodStatistics';
import type { Statistics } from '../../../domain/statistics/statistics';
import { MOOD_LABELS } from '../../../locale/moodLabels';
import { useStackNavigation } from '../../../navigation/routes';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { Button } from '../../../ui/controls/Button';
import { ExpandableList } from '../../../ui/lists/ExpandableList';
import { SummaryCard } from '../../../ui/SummaryCard';
import { MOOD_COLORS } from '../../../ui/theme/tokens';
import { ColumnChart } from '../charts/ColumnChart';
import { CardSection } from '../layout/CardSection';
import { describeAverage, describeMoodByTag } from '../text/moodSummaries';
import { MoodAverageRow } from './MoodAverageRow';

function NoMoodsCard(): ReactNode {
  const navigation = useStackNavigation();
  const today = useStoreState((state) => state.today);
  return (
    <SummaryCard
      icon={FaceSlightlySmiling}
      title="No moods in this period"
      subtitle="With mood entries, you can compare use days with the days after."
    >
      <Button
        variant="secondary"
        label="Add today’s mood"
        onPress={() => navigation.navigate('MoodEntry', { date: today })}
      />
    </SummaryCard>
  );
}

function DistributionCard({ statistics }: { statistics: Statistics }): ReactNode {
  const formatter = useFormatter();
  const columns = statistics.moodDistribution.map(({ mood, count }) => ({
    name: MOOD_LABELS[mood],
    shortName: MOOD_LABELS[mood],
    dayCount: count,
    color: MOOD_COLORS[mood],
    icon: <MoodFace mood={mood} size={24} />,
  }));
  return (
    <Card
      title="Mood distribution"
      description={`The average is ${describeAverage(statistics.overallMood, formatter)}.`}
    >
      <ColumnChart columns={columns} />
    </Card>
  );
}

function TagsCard({ moodByTag }: { moodByTag: readonly TagMood[] }): ReactNode {
  const formatter = useFormatter();
  return (
    <Card title="Mood by tag" description={describeMoodByTag(moodByTag, formatter)}>
      <ExpandableList
        items={moodByTag}
        itemName="tag"
        renderRow={(mood) => <MoodAverageRow key={mood.tag} label={mood.tag} mood={mood} />}
      />
    </Card>
  );
}

export function MoodSection({ statistics }: { statistics: Statistics }): ReactNode {
  const { overallMood, moodByTag } = statistics;
  return (
    <CardSection title="Mood">
      {overallMood.dayCount === 0 ? <NoMoodsCard /> : <DistributionCard statistics={statistics} />}
      {moodByTag.length > 0 && <TagsCard moodByTag={moodByTag} />}
    </CardSection>
  );
}
