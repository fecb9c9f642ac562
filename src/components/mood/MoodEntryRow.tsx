import { memo, type ReactNode } from 'react';
import { listOptionalLevels } from '../../domain/mood/moodEntries';
import type { MoodEntry } from '../../domain/schemas/moodEntry';
import { truncateText } from '../../lib/text/transformText';
import { describeLevel } from '../../locale/moodLabels';
import { useStackNavigation } from '../../navigation/routes';
import { useFormatter } from '../../state/StoreContext';
import { joinLabelParts } from '../../ui/accessibility/joinLabelParts';
import { Touchable } from '../../ui/controls/Touchable';
import { MoodEntrySummary } from './MoodEntrySummary';

/** About as much of a note as the row shows. */
const MAX_LABEL_NOTE_LENGTH = 100;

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
