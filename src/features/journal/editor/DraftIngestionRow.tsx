import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import { getNameAfterSave } from '../../../domain/substances/brandNames';
import { capitalizeText } from '../../../lib/text/transformText';
import { formatDose } from '../../../locale/doseLabels';
import { formatEntryDateTime } from '../../../locale/timeLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { IconButton } from '../../../ui/controls/IconButton';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';

interface DraftIngestionRowProps {
  ingestion: DatedIngestion;
  onEdit: () => void;
  onRemove: () => void;
}

export function DraftIngestionRow({
  ingestion,
  onEdit,
  onRemove,
}: DraftIngestionRowProps): ReactNode {
  const { record, substanceKey } = ingestion;
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const name = useStoreState(({ journal }) => getNameAfterSave(journal, record));
  const doseText = `${formatDose(record, formatter)} · ${capitalizeText(record.route)}`;
  const timeText = formatEntryDateTime(record.time, today, formatter);
  return (
    <Row style={styles.row}>
      <Touchable
        aria-label={`Edit ${name}, ${doseText}, ${timeText}`}
        onPress={onEdit}
        style={styles.summary}
      >
        <Column isFlexible gap="xxs">
          <Row gap="sm">
            <SubstanceDot substanceKey={substanceKey} />
            <Text weight="semibold">{name}</Text>
          </Row>
          <Text variant="subhead">{doseText}</Text>
          <Text variant="footnote" color="secondaryText">
            {timeText}
          </Text>
        </Column>
        <Icon icon={Pencil} />
      </Touchable>
      <IconButton
        icon={Trash}
        label={`Remove ${name}, ${timeText}`}
        color="secondaryText"
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
  },
});
