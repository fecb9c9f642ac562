import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HorizontalBar } from '../../../components/charts/HorizontalBar';
import { MoodFace } from '../../../components/mood/MoodFace';
import { MOOD_LEVELS, type MoodScale } from '../../../domain/schemas/moodEntry';
import { roundToLevel, type ScaleAverage } from '../../../domain/statistics/scaleAverage';
import { describeAverage, formatAverage, formatEntryCount } from '../../../locale/averageLabels';
import { useFormatter } from '../../../state/StoreContext';
import { Dot } from '../../../ui/graphics/Dot';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { useScaleColor } from '../charts/LinePlot';

const FACE_SIZE = 28;

function AverageFace({ average }: Pick<ScaleAverage, 'average'>): ReactNode {
  const { colors } = useTheme();
  return average === null ? (
    <Dot color={colors.controlBackground} size={FACE_SIZE} />
  ) : (
    <MoodFace mood={roundToLevel(average)} size={FACE_SIZE} />
  );
}

interface AverageRowProps {
  label: string;
  scale: MoodScale;
  value: ScaleAverage;
}

export function AverageRow({ label, scale, value }: AverageRowProps): ReactNode {
  const formatter = useFormatter();
  const getColor = useScaleColor(scale);
  const { average, dayCount } = value;
  return (
    <Row accessible aria-label={`${label}: ${describeAverage(value, formatter)}`} gap="md">
      {scale === 'mood' && <AverageFace average={average} />}
      <Column isFlexible>
        <Text variant="subhead">{label}</Text>
        <Text variant="caption" color="secondaryText">
          {formatEntryCount(dayCount, formatter)}
        </Text>
      </Column>
      {average !== null && (
        <View style={styles.bar}>
          <HorizontalBar fraction={average / MOOD_LEVELS.length} color={getColor(average)} />
        </View>
      )}
      <Text weight="semibold" isTabular>
        {formatAverage(value, formatter)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: '27%' },
});
