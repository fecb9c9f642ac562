import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Formatter } from '../../domain/formatting/formatter';
import { getMoodTrend, TREND_DAY_COUNT, type TrendDay } from '../../domain/mood/moodTrend';
import { MOOD_LABELS } from '../../domain/schemas/moodEntry';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { Card } from '../../ui/Card';
import { LegendItem } from '../../ui/LegendItem';
import { useTheme } from '../../ui/theme/ThemeContext';
import { MoodTrendChart } from './MoodTrendChart';

function describeDay({ date, mood, hasUse }: TrendDay, formatter: Formatter): string {
  const moodText = mood === null ? 'no entry' : MOOD_LABELS[mood];
  return `${formatter.formatDate(date, 'monthDay')}: ${moodText}${hasUse ? ', day with use' : ''}`;
}

export function MoodTrendCard(): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const nowMs = useStoreState((state) => state.nowMs);
  const days = getMoodTrend(journal, nowMs);
  const description = days.map((day) => describeDay(day, formatter)).join('. ');
  return (
    <Card
      title={`Last ${TREND_DAY_COUNT} days`}
      accessory={<LegendItem label="Day with use" color={colors.secondaryText} />}
    >
      <View accessible role="img" aria-label={`Mood trend. ${description}.`}>
        <MoodTrendChart days={days} />
      </View>
    </Card>
  );
}
