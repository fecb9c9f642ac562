import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MoodEntryFields } from '../../domain/mood/moodEntries';
import { MOOD_LABELS } from '../../domain/schemas/moodEntry';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { MoodFace } from './MoodFace';

interface MoodEntrySummaryProps {
  entry: MoodEntryFields;
  /** The limit for the tags, and for the note. */
  maxLineCount: number;
  showsDate?: boolean;
}

/** The content of a row in a card list. */
export function MoodEntrySummary({
  entry,
  maxLineCount,
  showsDate = true,
}: MoodEntrySummaryProps): ReactNode {
  const { date, mood, tags, note } = entry;
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  return (
    <Row gap="md" align="stretch" style={styles.row}>
      <MoodFace mood={mood} size={40} />
      <Column isFlexible gap="xxs" justify="center">
        <Row canWrap justify="space-between">
          <Text weight="semibold">{MOOD_LABELS[mood]}</Text>
          {showsDate && (
            <Text variant="footnote" color="secondaryText">
              {formatter.formatRelativeDate(date, today)}
            </Text>
          )}
        </Row>
        {tags.length > 0 && (
          <Text variant="footnote" color="secondaryText" numberOfLines={maxLineCount}>
            {tags.join(' · ')}
          </Text>
        )}
        {note !== '' && (
          <Text variant="subhead" numberOfLines={maxLineCount}>
            {note}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
