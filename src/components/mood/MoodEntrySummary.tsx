import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listOptionalLevels, type MoodEntryFields } from '../../domain/mood/moodEntries';
import { describeLevel, MOOD_LABELS } from '../../locale/moodLabels';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { LevelIcon } from './LevelIcon';
import { MoodFace } from './MoodFace';

interface MoodEntrySummaryProps {
  entry: MoodEntryFields;
  noteText?: string;
  /** The limit for the tags, and for the note. */
  maxLineCount: number;
  showsDate?: boolean;
}

/** The content of a row in a card list. */
export function MoodEntrySummary({
  entry,
  noteText = entry.note,
  maxLineCount,
  showsDate = true,
}: MoodEntrySummaryProps): ReactNode {
  const { date, mood, tags } = entry;
  const optionalLevels = listOptionalLevels(entry);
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
        {optionalLevels.length > 0 && (
          <Row canWrap style={styles.levels}>
            {optionalLevels.map(({ scale, level }) => (
              <Row key={scale} gap="xs" style={styles.level}>
                <LevelIcon scale={scale} level={level} size={14} color="accent" />
                <Text variant="footnote" color="secondaryText">
                  {describeLevel(scale, level)}
                </Text>
              </Row>
            ))}
          </Row>
        )}
        {tags.length > 0 && (
          <Text variant="footnote" color="secondaryText" numberOfLines={maxLineCount}>
            {tags.join(' · ')}
          </Text>
        )}
        {noteText !== '' && (
          <Text variant="subhead" numberOfLines={maxLineCount}>
            {noteText}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  levels: { columnGap: SPACING.md },
  level: { flexShrink: 1 },
});
