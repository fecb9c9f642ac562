import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_STREAK_DAY_COUNT, type StreakSummary } from '../../../domain/streak/streak';
import { formatExclusions } from '../../../locale/streakLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { Footnote } from '../../../ui/Section';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { LabeledBar } from '../../../components/charts/LabeledBar';
import { CardSection } from '../layout/CardSection';
import { ExpandableList } from '../../../ui/lists/ExpandableList';
import { formatDateRange } from '../../../locale/dateLabels';
import { StreakTiles } from './StreakTiles';

function PastStreaksCard({ summary }: { summary: StreakSummary }): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const { pastStreaks, longest } = summary;
  if (pastStreaks.length === 0 || longest === null) {
    return null;
  }
  return (
    <Card
      title="Past streaks"
      description={`${formatter.formatCount(pastStreaks.length, 'streak')} of ${MIN_STREAK_DAY_COUNT} days or more.`}
    >
      <ExpandableList
        items={pastStreaks}
        itemName="streak"
        renderRow={(streak) => (
          <View key={streak.startDate} accessible>
            <LabeledBar
              label={formatDateRange(streak, today, formatter)}
              value={formatter.formatCount(streak.dayCount, 'day')}
              fraction={streak.dayCount / longest.dayCount}
              color={colors.accent}
            />
          </View>
        )}
      />
    </Card>
  );
}

export function StreakSection({ summary }: { summary: StreakSummary }): ReactNode {
  const exclusionsText = useStoreState(({ journal }) => formatExclusions(journal));
  return (
    <CardSection title="Sober streak">
      <StreakTiles summary={summary} currentLabel="Current streak" longestLabel="Longest streak" />
      <PastStreaksCard summary={summary} />
      <Footnote>
        Streaks cover your whole journal, whatever the period and filter.
        {exclusionsText !== null && ` Not counted: ${exclusionsText}.`}
      </Footnote>
    </CardSection>
  );
}
