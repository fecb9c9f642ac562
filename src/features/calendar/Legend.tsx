import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MoodFace } from '../../components/mood/MoodFace';
import { MOOD_LEVELS } from '../../domain/schemas/moodEntry';
import { MOOD_LABELS } from '../../locale/moodLabels';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';

/** Hidden from screen readers, because each day and month has a label that needs no legend. */
export function Legend({ children }: PropsWithChildren): ReactNode {
  return (
    <Row aria-hidden canWrap justify="center" style={styles.legend}>
      {children}
    </Row>
  );
}

export function MoodScale(): ReactNode {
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

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.md, rowGap: SPACING.xs, marginHorizontal: -SPACING.sm },
});
