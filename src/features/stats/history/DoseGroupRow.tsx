import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DateColumn } from '../../../components/experience/DateColumn';
import { listRecords } from '../../../domain/journal/datedRecords';
import { listExperiencesOf } from '../../../domain/journal/snapshot';
import { formatCompactTotal } from '../../../locale/doseLabels';
import { DAILY_LOG_TITLE, getExperienceTitle } from '../../../locale/experienceTitle';
import { formatEntryTime } from '../../../locale/timeLabels';
import { useStackNavigation } from '../../../navigation/routes';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { joinLabelParts } from '../../../ui/accessibility/joinLabelParts';
import { Touchable } from '../../../ui/controls/Touchable';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { useFontScale } from '../../../ui/useFontScale';
import { describeDoses, type DoseGroup } from './doseGroups';

/** With less room, the total moves below the title. */
const MIN_TITLE_WIDTH = 110;

/** A row for a card list. It opens the experience or the daily log that holds the doses. */
export const DoseGroupRow = memo(function DoseGroupRow({ group }: { group: DoseGroup }): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const fontScale = useFontScale();
  const journal = useStoreState((state) => state.journal);
  const { date, timeMs, record } = group.reduce((earliest, dose) =>
    dose.timeMs < earliest.timeMs ? dose : earliest,
  );
  const isUpcoming = useStoreState(({ nowMs }) => nowMs < timeMs);

  const [experience] = listExperiencesOf(journal, group);
  const title = experience
    ? getExperienceTitle(experience, journal.catalog, formatter)
    : DAILY_LOG_TITLE;
  const totalText = formatCompactTotal(listRecords(group), journal, formatter);
  const details = [
    formatEntryTime(record.time, formatter),
    describeDoses(group, journal, formatter),
    isUpcoming && 'Upcoming',
  ];

  return (
    <Touchable
      aria-label={joinLabelParts([
        title,
        formatter.formatDate(date, 'full'),
        totalText,
        ...details,
      ])}
      onPress={() =>
        experience
          ? navigation.navigate('ExperienceDetail', { experienceId: experience.record.id })
          : navigation.navigate('DailyLog', { date })
      }
      style={styles.row}
    >
      <DateColumn date={date} />
      <Column isFlexible>
        <Row canWrap align="flex-start" style={styles.titleLine}>
          <Text
            weight="semibold"
            numberOfLines={2}
            style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
          >
            {title}
          </Text>
          <Text weight="semibold">{totalText}</Text>
        </Row>
        <Text variant="footnote" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  titleLine: { columnGap: SPACING.md },
  title: { flexGrow: 1 },
});
