import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DatedExperience } from '../../domain/journal/datedRecords';
import { groupBySubstance } from '../../domain/journal/groupBySubstance';
import { isExperienceActive } from '../../domain/timeline/running';
import { getExperienceTitle } from '../../locale/experienceTitle';
import { formatEntryClockTime, formatForeignOffset } from '../../locale/timeLabels';
import { useStackNavigation } from '../../navigation/routes';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { joinLabelParts } from '../../ui/accessibility/joinLabelParts';
import { Badge, ColorBadge } from '../../ui/Badge';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/graphics/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useSubstanceColors } from '../substance/useSubstanceColors';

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
  const { record, firstIngestion, startMs, startDate } = experience;
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const getSubstanceColor = useSubstanceColors();
  const catalog = useStoreState((state) => state.journal.catalog);
  const isActive = useStoreState(({ nowMs }) => isExperienceActive(experience, catalog, nowMs));
  const isUpcoming = useStoreState(({ nowMs }) => nowMs < startMs);

  const title = getExperienceTitle(experience, catalog, formatter);
  const substances = groupBySubstance(experience.ingestions, catalog);
  const clockText = formatEntryClockTime(firstIngestion.record.time, formatter);
  const offsetText = formatForeignOffset(firstIngestion.record.time, formatter);
  const labelParts = [
    title,
    formatter.formatDate(startDate, 'full'),
    clockText,
    offsetText,
    ...substances.map(({ name }) => name),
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
      <Column align="center" style={styles.date}>
        <Text variant="caption" color="secondaryText">
          {formatter.formatDate(startDate, 'weekday')}
        </Text>
        <Text variant="heading" isTabular>
          {formatter.formatDate(startDate, 'day')}
        </Text>
      </Column>
      <Column isFlexible gap="sm">
        <Row gap="sm">
          <Text weight="semibold" numberOfLines={2} isFlexible>
            {title}
          </Text>
          {record.isFavorite && <Icon icon={Star} size={14} isFilled />}
          <Text variant="footnote" color="secondaryText" isTabular>
            {clockText}
          </Text>
        </Row>
        <Row gap="xs" canWrap>
          {substances.map(({ substanceKey, name }) => (
            <ColorBadge key={substanceKey} label={name} color={getSubstanceColor(substanceKey)} />
          ))}
          {isActive && <Badge label="Active" tone="accent" />}
          {isUpcoming && <Badge label="Upcoming" tone="neutral" />}
          {offsetText !== null && (
            <Text variant="caption" color="secondaryText" style={styles.offset}>
              {offsetText}
            </Text>
          )}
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
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 14 },
  date: { minWidth: 32, paddingTop: SPACING.xxs },
  offset: { marginLeft: 'auto' },
});
