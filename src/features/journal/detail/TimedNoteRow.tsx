import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import type { TimedNote } from '../../../domain/schemas/timedNote';
import { describeIntensity } from '../../../locale/intensityLabels';
import { formatElapsedTime, formatEntryTime } from '../../../locale/timeLabels';
import { useFormatter } from '../../../state/StoreContext';
import { joinLabelParts } from '../../../ui/accessibility/joinLabelParts';
import { Badge } from '../../../ui/Badge';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Row } from '../../../ui/layout';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { TimedNoteSheet } from '../timedNote/TimedNoteSheet';

interface TimedNoteRowProps {
  experience: DatedExperience;
  note: TimedNote;
}

export function TimedNoteRow({ experience, note }: TimedNoteRowProps): ReactNode {
  const { colors } = useTheme();
  const openSheet = useOpenSheet();
  const formatter = useFormatter();
  const timeMs = Date.parse(note.time);
  const timeText = formatEntryTime(note.time, formatter);
  const intensityText = note.intensity === null ? null : describeIntensity(note.intensity);
  return (
    <Touchable
      aria-label={joinLabelParts([`Note at ${timeText}`, intensityText, note.text])}
      onPress={() => openSheet(<TimedNoteSheet experience={experience.record} noteId={note.id} />)}
      style={styles.entry}
    >
      <Row gap="sm">
        <View style={[styles.marker, { backgroundColor: colors.secondaryText }]} />
        <Text variant="footnote" color="secondaryText" isFlexible>
          {timeText} · {formatElapsedTime(timeMs, experience.startMs)}
        </Text>
        <Icon icon={Pencil} size={15} />
      </Row>
      {note.text !== '' && <Text>{note.text}</Text>}
      {intensityText !== null && (
        <Row>
          <Badge label={intensityText} tone="accent" />
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 6, paddingVertical: 14 },
  marker: { width: 8, height: 8, margin: 1, borderRadius: 2, transform: [{ rotate: '45deg' }] },
});
