import Tag from 'lucide-react-native/icons/tag';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listOptionalLevels, type MoodEntryFields } from '../../domain/mood/moodEntries';
import type { MoodEntry } from '../../domain/schemas/moodEntry';
import { truncateText } from '../../lib/text/transformText';
import { describeLevel, MOOD_LABELS } from '../../locale/moodLabels';
import { useStackNavigation } from '../../navigation/routes';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { joinLabelParts } from '../../ui/accessibility/joinLabelParts';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/graphics/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { LevelIcon } from './LevelIcon';
import { MoodFace } from './MoodFace';

/** About as much of a note as the row shows. */
const MAX_LABEL_NOTE_LENGTH = 100;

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
        {optionalLevels.length + tags.length > 0 && (
          <Row canWrap style={styles.details}>
            {optionalLevels.map(({ scale, level }) => (
              <Row key={scale} gap="xs" style={styles.detail}>
                <LevelIcon scale={scale} level={level} size={14} color="accent" />
                <Text variant="footnote" color="secondaryText">
                  {describeLevel(scale, level)}
                </Text>
              </Row>
            ))}
            {tags.length > 0 && (
              <Row gap="xs" style={styles.detail}>
                <Icon icon={Tag} size={14} />
                <Text variant="footnote" color="secondaryText" numberOfLines={maxLineCount}>
                  {tags.join(' · ')}
                </Text>
              </Row>
            )}
          </Row>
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

interface MoodEntryRowProps {
  entry: MoodEntry;
  /** Shown in place of the whole note. */
  noteText?: string;
  showsDate?: boolean;
}

/** A row for a card list. It opens the entry. */
export const MoodEntryRow = memo(function MoodEntryRow({
  entry,
  noteText = entry.note,
  showsDate,
}: MoodEntryRowProps): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const labelParts = [
    describeLevel('mood', entry.mood),
    formatter.formatDate(entry.date, 'full'),
    ...listOptionalLevels(entry).map(({ scale, level }) => describeLevel(scale, level)),
    ...entry.tags,
    truncateText(noteText, MAX_LABEL_NOTE_LENGTH),
  ];
  return (
    <Touchable
      aria-label={joinLabelParts(labelParts)}
      onPress={() => navigation.navigate('MoodEntry', { moodEntryId: entry.id })}
    >
      <MoodEntrySummary entry={entry} noteText={noteText} maxLineCount={2} showsDate={showsDate} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  details: { rowGap: SPACING.xxs, columnGap: SPACING.md },
  detail: { flexShrink: 1 },
});
