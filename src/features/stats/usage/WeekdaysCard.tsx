import type { ReactNode } from 'react';
import type { UsageStatistics } from '../../../domain/statistics/usageStatistics';
import { formatWeekday } from '../../../locale/weekday';
import { useFormatter } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { applyOpacity } from '../../../ui/theme/tokens';
import { ColumnChart } from '../charts/ColumnChart';
import { describeWeekdays, listMostFrequentWeekdays } from './usageSummaries';

export function WeekdaysCard({ usage }: { usage: UsageStatistics }): ReactNode {
  const { useDaysByWeekday } = usage;
  const { accent } = useTheme().colors;
  const formatter = useFormatter();
  const mostFrequent = listMostFrequentWeekdays(useDaysByWeekday).map(({ weekday }) => weekday);
  const columns = useDaysByWeekday.map(({ weekday, count }) => ({
    name: formatWeekday(weekday, 'longWeekday', formatter),
    shortName: formatWeekday(weekday, 'weekday', formatter),
    dayCount: count,
    color: mostFrequent.includes(weekday) ? accent : applyOpacity(accent, 0.45),
  }));
  return (
    <Card title="Use by weekday" description={describeWeekdays(usage, formatter)}>
      <ColumnChart columns={columns} />
    </Card>
  );
}
