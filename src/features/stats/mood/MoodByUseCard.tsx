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
  return (
    <Card title="Average mood" description={describeMoodByUse(moodByUse, formatter)}>
      <MoodAverageRow label="Use days" mood={moodByUse.useDays} />
      <MoodAverageRow label="Non-use days" mood={moodByUse.nonUseDays} />
      {moodByUse.daysAfterUse.some(({ dayCount }) => dayCount > 0) && (
        <DaysAfterChart moodByUse={moodByUse} />
      )}
      <Text variant="caption" color="secondaryText">
        Averages do not show a cause. Non-use days include the days after use
        {isFiltered ? ', and days with only other substances.' : '.'}
      </Text>
    </Card>
  );
}
