import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { getDoseBand } from '../../../domain/dose/doseBands';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import { getSubstanceName } from '../../../domain/substances/catalog';
import { NO_TIMELINE_LABEL } from '../../../domain/timeline/phase';
import { getTimeline } from '../../../domain/timeline/timeline';
import { capitalizeText } from '../../../lib/text/transformText';
import { DOSE_BAND_LABELS, formatDose } from '../../../locale/doseLabels';
import { formatEntryTime } from '../../../locale/timeLabels';
import { useOpenIngestionSheet } from '../../../navigation/ingestionSheet';
import { useStackNavigation } from '../../../navigation/routes';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { joinLabelParts } from '../../../ui/accessibility/joinLabelParts';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/tokens';
import { PhaseProgress } from './PhaseProgress';

interface IngestionProps {
  ingestion: DatedIngestion;
}

function SubstanceLink({ ingestion: { record, substanceKey } }: IngestionProps): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const name = useStoreState(({ journal }) => getSubstanceName(journal.catalog, record));
  const details = [formatEntryTime(record.time, formatter), capitalizeText(record.route)];
  return (
    <Touchable
      role="link"
      aria-label={[name, ...details].join(', ')}
      onPress={() => navigation.navigate('SubstanceReference', { substanceKey })}
      style={[styles.control, styles.shrinkable]}
    >
      <Row gap="sm">
        <SubstanceDot substanceKey={substanceKey} />
        <Row gap="xxs" style={styles.shrinkable}>
          <Text weight="semibold">{name}</Text>
          <Icon icon={ChevronRight} color="secondaryText" size={16} />
        </Row>
      </Row>
      <Text variant="footnote" color="secondaryText">
        {details.join(' · ')}
      </Text>
    </Touchable>
  );
}

function DoseButton({ ingestion }: IngestionProps): ReactNode {
  const { record, experienceId } = ingestion;
  const openIngestionSheet = useOpenIngestionSheet();
  const formatter = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const band = useStoreState(({ journal }) => getDoseBand(record, journal));
  const doseText = formatDose(record, formatter);
  const bandLabel = band && DOSE_BAND_LABELS[band];
  const labelParts = [`Edit ${getSubstanceName(catalog, record)}`, doseText, bandLabel];
  return (
    <Touchable
      aria-label={joinLabelParts(labelParts)}
      onPress={() => openIngestionSheet({ mode: 'edit', experienceId, ingestion: record })}
      style={[styles.control, styles.dose]}
    >
      <Row gap="sm" justify="flex-end">
        <Text weight="semibold" align="right" isTabular>
          {doseText}
        </Text>
        <Icon icon={Pencil} size={15} />
      </Row>
      {bandLabel !== null && (
        <Text variant="footnote" color="secondaryText" align="right">
          {bandLabel}
        </Text>
      )}
    </Touchable>
  );
}

export function IngestionRow({ ingestion }: IngestionProps): ReactNode {
  const catalog = useStoreState((state) => state.journal.catalog);
  const timeline = getTimeline(ingestion, catalog);
  const { note } = ingestion.record;
  return (
    <Column gap="xs" style={styles.entry}>
      <Row canWrap align="flex-start" style={styles.controls}>
        <SubstanceLink ingestion={ingestion} />
        <DoseButton ingestion={ingestion} />
      </Row>
      {timeline === null ? (
        <Text variant="footnote" color="secondaryText">
          {NO_TIMELINE_LABEL}
        </Text>
      ) : (
        <PhaseProgress ingestion={ingestion} timeline={timeline} />
      )}
      {note !== '' && <Text variant="subhead">{note}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: 14 },
  controls: { columnGap: SPACING.sm },
  control: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.xxs },
  shrinkable: { flexShrink: 1 },
  // Wraps below the substance name if less than `flexBasis` of the row remains.
  dose: { flexBasis: '40%', flexGrow: 1 },
});
