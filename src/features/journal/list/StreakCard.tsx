import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { findLastUseTime } from '../../../domain/journal/history';
import { createStreakPredicate, getSoberStreak } from '../../../domain/streak/soberStreak';
import { pluralize } from '../../../lib/text/transformText';
import { describeRecentUse } from '../../../locale/streakLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { useJournalHistory } from '../../../state/useJournalHistory';
import { Card } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { TYPOGRAPHY } from '../../../ui/theme/tokens';
import { listRecentDayStatuses } from './recentDays';
import { RecentDaysGrid } from './RecentDaysGrid';
import { StreakStartCard } from './StreakStartCard';

export function StreakCard(): ReactNode {
  const formatter = useFormatter();
  const nowMs = useStoreState((state) => state.nowMs);
  const history = useJournalHistory();
  const { summary } = getSoberStreak(history);
  if (summary === null) {
    return <StreakStartCard />;
  }

  const { current, longest } = summary;
  const lastUseTime = findLastUseTime(
    history,
    createStreakPredicate(history.settings.streakExcluded),
  );
  const recentUseText = describeRecentUse(lastUseTime, nowMs, formatter);
  return (
    <Card background="accentBackground">
      <Row gap="md" justify="space-between" canWrap>
        <Column accessible>
          <Text variant="caption" weight="semibold" color="accent">
            Sober streak
          </Text>
          <Text variant="display" isTabular>
            {formatter.formatInteger(current.dayCount)}
            <Text weight="semibold" style={styles.unit}>
              {' '}
              {pluralize(current.dayCount, 'day')}
            </Text>
          </Text>
          <Text variant="footnote" color="secondaryText">
            Longest {formatter.formatCount(longest?.dayCount ?? 0, 'day')}
          </Text>
        </Column>
        <Column align="flex-end">
          <RecentDaysGrid dayStatuses={listRecentDayStatuses(history)} />
          {recentUseText !== null && (
            <Text variant="footnote" color="secondaryText">
              {recentUseText}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // On Android, the line height of nested text applies to the whole line.
  unit: { lineHeight: TYPOGRAPHY.display.lineHeight, letterSpacing: 0 },
});
