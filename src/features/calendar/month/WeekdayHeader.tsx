import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listWeekdays } from '../../../domain/time/firstWeekday';
import { formatWeekday, getWeekdayInitial } from '../../../locale/weekday';
import { useFormatter } from '../../../state/StoreContext';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';

export function WeekdayHeader({ firstWeekday }: { firstWeekday: number }): ReactNode {
  const formatter = useFormatter();
  return (
    <Row style={styles.header}>
      {listWeekdays(firstWeekday).map((weekday) => (
        <Text
          key={weekday}
          aria-label={formatWeekday(weekday, 'longWeekday', formatter)}
          variant="caption"
          color="secondaryText"
          align="center"
          isFlexible
        >
          {getWeekdayInitial(weekday)}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
});
