import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  MIN_PAST_STREAK_DAY_COUNT,
  type StreakHistory,
} from '../../../domain/statistics/streakHistory';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { Footnote } from '../../../ui/Section';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { LabeledBar } from '../charts/LabeledBar';
import { CardSection } from '../layout/CardSection';
import { ExpandableList } from '../layout/ExpandableList';
import { formatDateRange } from '../text/dateLabels';
import { useExcludedNames } from '../useExcludedNames';
import { StreakTiles } from './StreakTiles';

function PastStreaksCard({ streaks: { past, longest } }: { streaks: StreakHistory }): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  return (
    <Card
      title="Past streaks"
      description={`${formatter.formatCount(past.length, 'streak')} of ${MIN_PAST_STREAK_DAY_COUNT} days or more.`}
    >
      <ExpandableList
        items={past}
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

export function StreakSection({ streaks }: { streaks: StreakHistory }): ReactNode {
  const excludedNames = useExcludedNames();
  return (
    <CardSection title="Sober streak">
      <StreakTiles streaks={streaks} currentLabel="Current streak" longestLabel="Longest streak" />
      {streaks.past.length > 0 && <PastStreaksCard streaks={streaks} />}
      <Footnote>
        Streaks cover your whole journal, whatever the period and filter.
        {excludedNames.length > 0 && ` Not counted: ${excludedNames.join(', ')}.`}
      </Footnote>
    </CardSection>
  );
}
