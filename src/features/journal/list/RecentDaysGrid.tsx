import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { pluralize } from '../../../lib/text/transformText';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { SPACING } from '../../../ui/theme/tokens';
import type { DayStatus } from './recentDays';

const DOT_SIZE = 10;
const COLUMN_COUNT = 10;

function describeDays(dayStatuses: readonly DayStatus[]): string {
  const soberCount = dayStatuses.filter((status) => status === 'sober').length;
  const trackedCount = dayStatuses.filter((status) => status !== 'untracked').length;
  return `${soberCount} of ${trackedCount} ${pluralize(trackedCount, 'day')} sober`;
}

/** One dot a day: filled if sober, hollow with use, faint before tracking began. */
export function RecentDaysGrid({ dayStatuses }: { dayStatuses: readonly DayStatus[] }): ReactNode {
  const { accent } = useTheme().colors;
  const dotStyles: Record<DayStatus, ViewStyle> = {
    sober: { backgroundColor: accent },
    use: { borderColor: accent, borderWidth: 1.25 },
    untracked: { backgroundColor: accent, opacity: 0.14 },
  };
  return (
    <Column gap="sm" align="flex-end">
      <Row aria-hidden gap="xs" canWrap style={styles.grid}>
        {dayStatuses.map((status, dayIndex) => (
          <View key={dayIndex} style={[styles.dot, dotStyles[status]]} />
        ))}
      </Row>
      <Text variant="footnote" color="secondaryText">
        {describeDays(dayStatuses)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { width: COLUMN_COUNT * (DOT_SIZE + SPACING.xs), justifyContent: 'flex-end' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
