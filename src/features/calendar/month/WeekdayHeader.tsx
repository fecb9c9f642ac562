import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DAYS_PER_WEEK } from '../../../domain/calendar/monthGrid';
import { addDays, getWeekStart, type LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../state/StoreContext';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';

interface WeekdayHeaderProps {
  monthStart: LocalDate;
  firstWeekday: number;
}

export function WeekdayHeader({ monthStart, firstWeekday }: WeekdayHeaderProps): ReactNode {
  const formatter = useFormatter();
  const weekStart = getWeekStart(monthStart, firstWeekday);
  const weekdayNames = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    formatter.formatDate(addDays(weekStart, index), 'longWeekday'),
  );
  return (
    <Row style={styles.header}>
      {weekdayNames.map((name) => (
        <Text
          key={name}
          aria-label={name}
          variant="caption"
          color="secondaryText"
          align="center"
          isFlexible
        >
          {name.charAt(0)}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
});
