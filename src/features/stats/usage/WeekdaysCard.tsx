import type { ReactNode } from 'react';
import { findMostFrequent } from '../../../domain/statistics/counts';
import type { Statistics } from '../../../domain/statistics/statistics';
import { formatWeekday } from '../../../locale/weekday';
import { useFormatter } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { applyOpacity } from '../../../ui/theme/tokens';
import { ColumnChart } from '../charts/ColumnChart';
import { describeWeekdays } from '../text/usageSummaries';

export function WeekdaysCard({ statistics }: { statistics: Statistics }): ReactNode {
  const { useDaysByWeekday } = statistics;
  const { accent } = useTheme().colors;
  const formatter = useFormatter();
  const mostFrequent = findMostFrequent(useDaysByWeekday);
  const columns = useDaysByWeekday.map(({ weekday, count }) => ({
    name: formatWeekday(weekday, 'longWeekday', formatter),
    shortName: formatWeekday(weekday, 'weekday', formatter),
    dayCount: count,
    color: weekday === mostFrequent?.weekday ? accent : applyOpacity(accent, 0.45),
  }));
  return (
    <Card title="Use by weekday" description={describeWeekdays(statistics, formatter)}>
      <ColumnChart columns={columns} />
    </Card>
  );
}
