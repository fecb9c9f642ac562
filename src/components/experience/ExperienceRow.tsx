import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DatedExperience } from '../../domain/journal/datedRecords';
import { isExperienceActive } from '../../domain/timeline/running';
import { getExperienceTitle } from '../../locale/experienceTitle';
import { formatEntryTime } from '../../locale/timeLabels';
import { useStackNavigation } from '../../navigation/routes';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { joinLabelParts } from '../../ui/accessibility/joinLabelParts';
import { Badge, ColorBadge } from '../../ui/Badge';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/graphics/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useHasLargeText } from '../../ui/useFontScale';
import { useSubstanceColors } from '../substance/useSubstanceColors';
import { MiniTimeline } from '../timeline/MiniTimeline';
import { DateColumn } from './DateColumn';
import { listTotalLabels } from './totalLabels';

interface ExperienceRowProps {
  experience: DatedExperience;
  /** A line below the substances. */
  caption?: string;
}

/** A row for a card list. It opens the experience. */
export const ExperienceRow = memo(function ExperienceRow({
  experience,
  caption,
}: ExperienceRowProps): ReactNode {
  const { record, ingestions, firstIngestion, startMs, startDate } = experience;
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const hasLargeText = useHasLargeText();
  const getSubstanceColor = useSubstanceColors();
  const catalog = useStoreState(({ journal }) => journal.catalog);
  const substancePreferences = useStoreState(({ journal }) => journal.substancePreferences);
  const isActive = useStoreState(({ nowMs }) => isExperienceActive(experience, catalog, nowMs));
  const isUpcoming = useStoreState(({ nowMs }) => nowMs < startMs);

  const title = getExperienceTitle(experience, catalog, formatter);
  const totals = listTotalLabels(ingestions, { catalog, substancePreferences }, formatter);
  const noteCount = record.timedNotes.length + (record.notes === '' ? 0 : 1);
  const details = [
    formatEntryTime(firstIngestion.record.time, formatter),
    ...(noteCount === 0 ? [] : [formatter.formatCount(noteCount, 'note')]),
  ];
  const labelParts = [
    title,
    formatter.formatDate(startDate, 'full'),
    ...details,
    ...totals.map(({ text }) => text),
    caption,
    isActive && 'Active',
    isUpcoming && 'Upcoming',
    record.isFavorite && 'Favorite',
  ];

  return (
    <Touchable
      aria-label={joinLabelParts(labelParts)}
      onPress={() => navigation.navigate('ExperienceDetail', { experienceId: record.id })}
      style={styles.row}
    >
      <DateColumn date={startDate} />
      <Column isFlexible style={styles.content}>
        <Row gap="xs">
          <Column isFlexible>
            <Row gap="xs">
              <Text weight="semibold" numberOfLines={2}>
                {title}
              </Text>
              {record.isFavorite && <Icon icon={Star} size={14} isFilled />}
            </Row>
            <Text variant="footnote" color="secondaryText">
              {details.join(' · ')}
            </Text>
          </Column>
          {!hasLargeText && <MiniTimeline experience={experience} />}
        </Row>
        <Row gap="xs" canWrap>
          {totals.map(({ substanceKey, text }) => (
            <ColorBadge key={substanceKey} label={text} color={getSubstanceColor(substanceKey)} />
          ))}
          {isActive && <Badge label="Active" tone="accent" />}
          {isUpcoming && <Badge label="Upcoming" tone="neutral" />}
        </Row>
        {caption !== undefined && (
          <Text variant="footnote" color="secondaryText">
            {caption}
          </Text>
        )}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  content: { gap: 6 },
});
