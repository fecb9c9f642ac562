import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MoodFace } from '../../../components/mood/MoodFace';
import { MOOD_LEVELS } from '../../../domain/schemas/moodEntry';
import { roundToMoodLevel, type MoodAverage } from '../../../domain/statistics/moodStatistics';
import { useFormatter } from '../../../state/StoreContext';
import { Dot } from '../../../ui/graphics/Dot';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { MOOD_COLORS } from '../../../ui/theme/tokens';
import { HorizontalBar } from '../../../components/charts/HorizontalBar';
import { describeAverage, formatAverage, formatSampleSize } from '../text/moodSummaries';

const FACE_SIZE = 28;

export function MoodAverageRow({ label, mood }: { label: string; mood: MoodAverage }): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { average } = mood;
  return (
    <Row accessible aria-label={`${label}: ${describeAverage(mood, formatter)}`} gap="md">
      {average === null ? (
        <Dot color={colors.controlBackground} size={FACE_SIZE} />
      ) : (
        <MoodFace mood={roundToMoodLevel(average)} size={FACE_SIZE} />
      )}
      <Column isFlexible>
        <Text variant="subhead">{label}</Text>
        <Text variant="caption" color="secondaryText">
          {formatSampleSize(mood, formatter)}
        </Text>
      </Column>
      {average !== null && (
        <View style={styles.bar}>
          <HorizontalBar
            fraction={average / MOOD_LEVELS.length}
            color={MOOD_COLORS[roundToMoodLevel(average)]}
          />
        </View>
      )}
      <Text weight="semibold" isTabular>
        {formatAverage(mood, formatter)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: '27%' },
});
