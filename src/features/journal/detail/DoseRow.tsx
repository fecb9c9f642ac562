import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { getDoseBand } from '../../../domain/dose/doseBands';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import { getSubstanceName } from '../../../domain/substances/catalog';
import { capitalizeText } from '../../../lib/text/transformText';
import { describeDose, DOSE_BAND_LABELS, formatDose } from '../../../locale/doseLabels';
import { formatEntryTime } from '../../../locale/timeLabels';
import { useOpenIngestionSheet } from '../../../navigation/ingestionSheet';
import { useStackNavigation } from '../../../navigation/routes';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { joinLabelParts } from '../../../ui/accessibility/joinLabelParts';
import { Chip } from '../../../ui/controls/Chip';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/tokens';
import { useHasLargeText } from '../../../ui/useFontScale';
import { getLastDose, type DoseGroup } from './detailRows';
import { DoseStatus } from './DoseStatus';

interface SubstanceLinkProps {
  name: string;
  ingestions: DoseGroup;
}

function SubstanceLink({ name, ingestions }: SubstanceLinkProps): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const [first] = ingestions;
  const outerTimes = new Set(
    [first, getLastDose(ingestions)].map(({ record }) => formatEntryTime(record.time, formatter)),
  );
  const details = [[...outerTimes].join(' – '), capitalizeText(first.record.route)];
  return (
    <Touchable
      role="link"
      aria-label={joinLabelParts([name, ...details])}
      onPress={() =>
        navigation.navigate('SubstanceReference', { substanceKey: first.substanceKey })
      }
      style={[styles.control, styles.link]}
    >
      <Row gap="xxs">
        <SubstanceDot substanceKey={first.substanceKey} />
        <Text weight="semibold" style={styles.name}>
          {name}
        </Text>
        <Icon icon={ChevronRight} color="secondaryText" size={16} />
      </Row>
      <Text variant="footnote" color="secondaryText">
        {details.join(' · ')}
      </Text>
    </Touchable>
  );
}

interface DoseButtonProps extends ComponentProps<typeof Touchable> {
  text: string;
  caption: string;
  icon: LucideIcon;
}

function DoseButton({ text, caption, icon, ...props }: DoseButtonProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const align = hasLargeText ? undefined : 'right';
  return (
    <Touchable
      {...props}
      style={[styles.control, hasLargeText ? styles.fullWidthDose : styles.dose]}
    >
      <Row gap="sm" justify={hasLargeText ? 'flex-start' : 'flex-end'}>
        <Text weight="semibold" align={align} isTabular>
          {text}
        </Text>
        <Icon icon={icon} size={15} />
      </Row>
      {caption !== '' && (
        <Text variant="footnote" color="secondaryText" align={align}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

/** One ingestion, or several equal ones that expand into their times. */
export const DoseRow = memo(function DoseRow({ ingestions }: { ingestions: DoseGroup }): ReactNode {
  const [first] = ingestions;
  const openIngestionSheet = useOpenIngestionSheet();
  const formatter = useFormatter();
  const name = useStoreState(({ journal }) => getSubstanceName(journal.catalog, first.record));
  const band = useStoreState(({ journal }) => getDoseBand(first.record, journal));
  const [isExpanded, setIsExpanded] = useState(false);
  const hasLargeText = useHasLargeText();
  const doseLabel = describeDose(first.record, formatter);
  const doseText = formatDose(first.record, formatter);
  const bandLabel = band && DOSE_BAND_LABELS[band];
  const countText = formatter.formatCount(ingestions.length, 'time');

  function editIngestion({ record, experienceId }: DatedIngestion): void {
    openIngestionSheet({ mode: 'edit', experienceId, ingestion: record });
  }

  function renderTimeChip(ingestion: DatedIngestion): ReactNode {
    const timeText = formatEntryTime(ingestion.record.time, formatter);
    return (
      <Chip
        key={ingestion.record.id}
        label={timeText}
        accessibilityLabel={joinLabelParts([`Edit ${name}`, doseText, timeText])}
        onPress={() => editIngestion(ingestion)}
      />
    );
  }

  return (
    <Column gap="xs" style={styles.entry}>
      <Row canWrap={hasLargeText} align="flex-start" style={styles.controls}>
        <SubstanceLink name={name} ingestions={ingestions} />
        {ingestions.length > 1 ? (
          <DoseButton
            aria-label={joinLabelParts([name, doseText, countText])}
            aria-expanded={isExpanded}
            text={countText}
            caption={`${doseLabel.text} each`}
            icon={isExpanded ? ChevronUp : ChevronDown}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        ) : (
          <DoseButton
            aria-label={joinLabelParts([`Edit ${name}`, doseText, bandLabel])}
            text={doseLabel.text}
            caption={[doseLabel.equivalentText, bandLabel].filter(Boolean).join(' · ')}
            icon={Pencil}
            onPress={() => editIngestion(first)}
          />
        )}
      </Row>
      <DoseStatus ingestions={ingestions} />
      {first.record.note !== '' && <Text variant="subhead">{first.record.note}</Text>}
      {isExpanded && (
        <Row gap="sm" canWrap style={styles.times}>
          {ingestions.map(renderTimeChip)}
        </Row>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  entry: { paddingTop: 14, paddingBottom: SPACING.md },
  controls: { columnGap: SPACING.sm },
  control: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.xxs },
  link: { flex: 1 },
  name: { marginLeft: 6 },
  dose: { maxWidth: '50%' },
  fullWidthDose: { width: '100%' },
  times: { paddingVertical: SPACING.xs },
});
