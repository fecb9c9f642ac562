import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../state/StoreContext';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** The weekday above the day of the month, at the start of a row. */
export function DateColumn({ date }: { date: LocalDate }): ReactNode {
  const formatter = useFormatter();
  return (
    <Column align="center" style={styles.column}>
      <Text variant="caption" color="secondaryText">
        {formatter.formatDate(date, 'weekday')}
      </Text>
      <Text variant="heading" isTabular>
        {formatter.formatDate(date, 'day')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 32 },
});
