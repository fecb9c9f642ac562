import { memo, type ReactNode } from 'react';
import { MOOD_LABELS, type MoodEntry } from '../../domain/schemas/moodEntry';
import { truncateText } from '../../lib/text/transformText';
import { useStackNavigation } from '../../navigation/routes';
import { useFormatter } from '../../state/StoreContext';
import { joinLabelParts } from '../../ui/accessibility/joinLabelParts';
import { Touchable } from '../../ui/controls/Touchable';
import { MoodEntrySummary } from './MoodEntrySummary';

/** About as much of a note as the row shows. */
const MAX_LABEL_NOTE_LENGTH = 100;

interface MoodEntryRowProps {
  entry: MoodEntry;
  showsDate?: boolean;
}

/** A row for a card list. It opens the entry. */
export const MoodEntryRow = memo(function MoodEntryRow({
  entry,
  showsDate,
}: MoodEntryRowProps): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const labelParts = [
    `${MOOD_LABELS[entry.mood]} mood`,
    formatter.formatDate(entry.date, 'full'),
    ...entry.tags,
    truncateText(entry.note, MAX_LABEL_NOTE_LENGTH),
  ];
  return (
    <Touchable
      aria-label={joinLabelParts(labelParts)}
      onPress={() => navigation.navigate('MoodEntry', { moodEntryId: entry.id })}
    >
      <MoodEntrySummary entry={entry} maxLineCount={2} showsDate={showsDate} />
    </Touchable>
  );
});
