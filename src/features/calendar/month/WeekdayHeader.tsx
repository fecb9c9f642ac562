import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listWeekdays } from '../../../domain/time/firstWeekday';
import { formatWeekday } from '../../../locale/weekday';
import { useFormatter } from '../../../state/StoreContext';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';

export function WeekdayHeader({ firstWeekday }: { firstWeekday: number }): ReactNode {
  const formatter = useFormatter();
  const weekdayNames = listWeekdays(firstWeekday).map((weekday) =>
    formatWeekday(weekday, 'longWeekday', formatter),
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
