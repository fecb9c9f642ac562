import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLimitRanges, getLimitUse } from '../../domain/goals/limitUse';
import type { LimitGoal } from '../../domain/schemas/goal';
import { DAYS_PER_WEEK } from '../../domain/time/durations';
import { getWeekday, listDatesEndingOn } from '../../domain/time/localDate';
import { getWeekdayInitial } from '../../locale/weekday';
import { useFormatter } from '../../state/StoreContext';
import { useFirstWeekday } from '../../state/useFirstWeekday';
import { useJournalHistory } from '../../state/useJournalHistory';
import { ChartLabel } from '../../ui/graphics/ChartLabel';
import { Column, Row } from '../../ui/layout';
import { applyOpacity } from '../../ui/theme/tokens';

const DOT_SIZE = 14;
const MAX_BAR_HEIGHT = 32;

/**
 * Marks the days with use: of this week for a weekly limit, and of the last seven days, as bars of
 * their amounts, for a daily one. An unknown or future day is an outline.
 */
export function LimitWeek({ goal, color }: { goal: LimitGoal; color: string }): ReactNode {
  const formatter = useFormatter();
  const history = useJournalHistory();
  const { currentRange } = getLimitRanges(goal, history.today, useFirstWeekday());
  const days = listDatesEndingOn(currentRange.endDate, DAYS_PER_WEEK).map((date) => {
    const limitUse = getLimitUse(history, goal, { startDate: date, endDate: date });
    return { date, ...limitUse, hasUse: limitUse.measuredCount + limitUse.unmeasuredCount > 0 };
  });
  const maxValue = Math.max(goal.value, ...days.map(({ value }) => value));
  const heightPerUnit = goal.interval === 'day' ? MAX_BAR_HEIGHT / maxValue : 0;
  const weekdaysWithUse = days
    .filter(({ hasUse }) => hasUse)
    .map(({ date }) => formatter.formatDate(date, 'longWeekday'));

  return (
    <Row
      accessible
      aria-label={`Days with use: ${weekdaysWithUse.join(', ') || 'none'}`}
      gap="xs"
      align="flex-end"
    >
      {days.map(({ date, value, coverage, hasUse }) => (
        <Column key={date} gap="xxs" align="center">
          <View
            style={[
              styles.day,
              { height: Math.max(DOT_SIZE, value * heightPerUnit) },
              coverage === 'none'
                ? { borderWidth: 1, borderColor: applyOpacity(color, 0.35) }
                : { backgroundColor: hasUse ? color : applyOpacity(color, 0.2) },
            ]}
          />
          <ChartLabel
            weight={date === history.today ? 'bold' : 'regular'}
            color={date === history.today ? 'text' : 'secondaryText'}
          >
            {getWeekdayInitial(getWeekday(date))}
          </ChartLabel>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { width: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
