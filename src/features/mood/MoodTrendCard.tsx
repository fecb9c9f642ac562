import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getFilterLabel } from '../../components/filter/filterOptions';
import { listDaySummaries, type DaySummary } from '../../domain/calendar/daySummaries';
import { isFilterActive } from '../../domain/statistics/substanceFilter';
import { getRangeEndingOn } from '../../domain/time/dateRange';
import type { Formatter } from '../../locale/formatter';
import { MOOD_LABELS } from '../../locale/moodLabels';
import { useFormatter } from '../../state/StoreContext';
import { useJournalHistory } from '../../state/useJournalHistory';
import { Card } from '../../ui/Card';
import { LegendItem } from '../../ui/graphics/LegendItem';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { MoodTrendChart } from './MoodTrendChart';

const TREND_DAY_COUNT = 14;

function describeDay({ date, mood, substanceKeys }: DaySummary, formatter: Formatter): string {
  const moodText = mood === null ? 'no entry' : MOOD_LABELS[mood];
  const usageText = substanceKeys.length > 0 ? ', day with use' : '';
  return `${formatter.formatDate(date, 'monthDay')}: ${moodText}${usageText}`;
}

export function MoodTrendCard(): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const history = useJournalHistory();
  const days = listDaySummaries(history, getRangeEndingOn(history.endDate, TREND_DAY_COUNT));
  const description = days.map((day) => describeDay(day, formatter)).join('. ');
  return (
    <Card
      title={`Last ${TREND_DAY_COUNT} days`}
      accessory={<LegendItem label="Day with use" color={colors.secondaryText} />}
    >
      <View accessible role="img" aria-label={`Mood trend. ${description}.`}>
        <MoodTrendChart days={days} />
      </View>
      {isFilterActive(history.settings) && (
        <Text variant="caption" color="secondaryText">
          Filtered as in Calendar: {getFilterLabel(history.settings.substanceFilter, history)}
        </Text>
      )}
    </Card>
  );
}
