import type { ReactNode } from 'react';
import { MoodFace } from '../../components/mood/MoodFace';
import { MOOD_LEVELS } from '../../domain/schemas/moodEntry';
import { MOOD_LABELS } from '../../locale/moodLabels';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function MoodLegendItem(): ReactNode {
  return (
    <Row gap="xs">
      <Text variant="caption" color="secondaryText">
        {MOOD_LABELS[1]}
      </Text>
      <Row gap="xxs">
        {MOOD_LEVELS.map((mood) => (
          <MoodFace key={mood} mood={mood} size={15} />
        ))}
      </Row>
      <Text variant="caption" color="secondaryText">
        {MOOD_LABELS[5]}
      </Text>
    </Row>
  );
}
