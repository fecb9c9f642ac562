import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { DayStatus } from '../../domain/streak/recentDays';
import { Headline } from '../../ui/Headline';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { SPACING } from '../../ui/theme/tokens';
import type { StreakText } from './streakText';

const DOT_SIZE = 9;
const COLUMN_COUNT = 10;

/** Filled if sober, hollow with use, faint if unknown. */
export const DayDot = memo(function DayDot({ status }: { status: DayStatus }): ReactNode {
  const { accent } = useTheme().colors;
  const statusStyles: Record<DayStatus, ViewStyle> = {
    sober: { backgroundColor: accent },
    use: { borderColor: accent, borderWidth: 1.25 },
    unknown: { backgroundColor: accent, opacity: 0.14 },
  };
  return <View style={[styles.dot, statusStyles[status]]} />;
});

function RecentDaysGrid({ dayStatuses }: { dayStatuses: readonly DayStatus[] }): ReactNode {
  return (
    <Row aria-hidden gap="xs" canWrap justify="flex-end" style={styles.grid}>
      {dayStatuses.map((status, dayIndex) => (
        <DayDot key={dayIndex} status={status} />
      ))}
    </Row>
  );
}

/** The current sober streak beside the last days. */
export function StreakHeading({ title, text }: { title: string; text: StreakText }): ReactNode {
  return (
    <Row gap="sm" justify="space-between" canWrap>
      <Column>
        <Text variant="caption" weight="semibold" color="accent">
          {title}
        </Text>
        {text.count === null ? <Text variant="title">Unknown</Text> : <Headline {...text.count} />}
      </Column>
      <RecentDaysGrid dayStatuses={text.dayStatuses} />
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { width: COLUMN_COUNT * (DOT_SIZE + SPACING.xs), paddingVertical: SPACING.xs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
