import type { ReactNode } from 'react';
import type { MoodByUse } from '../../../domain/statistics/moodByUse';
import { useFormatter } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { describeMoodByUse } from '../text/moodSummaries';
import { DaysAfterChart } from './DaysAfterChart';
import { MoodAverageRow } from './MoodAverageRow';

interface MoodByUseCardProps {
  moodByUse: MoodByUse;
  isFiltered: boolean;
}

export function MoodByUseCard({ moodByUse, isFiltered }: MoodByUseCardProps): ReactNode {
  const formatter = useFormatter();
  const points = [
    { label: 'Day of use', mood: moodByUse.useDays },
    { label: '1 day after', mood: moodByUse.oneDayAfter },
    { label: '2 days after', mood: moodByUse.twoDaysAfter },
    { label: '3 days after', mood: moodByUse.threeDaysAfter },
  ];
  return (
    <Card title="Average mood" description={describeMoodByUse(moodByUse, formatter)}>
      <MoodAverageRow label="Use days" mood={moodByUse.useDays} />
      <MoodAverageRow label="Non-use days" mood={moodByUse.nonUseDays} />
      {points.some(({ mood }) => mood.dayCount > 0) && (
        <DaysAfterChart points={points} baseline={moodByUse.otherDays} />
      )}
      <Text variant="caption" color="secondaryText">
        Averages do not show a cause. Non-use days include the days after use
        {isFiltered ? ', and days with only other substances.' : '.'}
      </Text>
    </Card>
  );
}
