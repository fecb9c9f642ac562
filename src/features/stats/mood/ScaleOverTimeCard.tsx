import type { ReactNode } from 'react';
import type { ScaleHistory } from '../../../domain/statistics/moodStatistics';
import { describeAverage } from '../../../locale/averageLabels';
import { LEVEL_LABELS, SCALE_NAMES } from '../../../locale/moodLabels';
import { useFormatter } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { useBucketSelection } from '../charts/BucketStepper';
import { ChartNotes } from '../charts/ChartNotes';
import { TimeChart } from '../charts/TimeChart';
import { describeScaleHistory } from './moodSummaries';

/** `scaleHistory` must have an entry. */
export function ScaleOverTimeCard({ scaleHistory }: { scaleHistory: ScaleHistory }): ReactNode {
  const { scale, averagesOverTime } = scaleHistory;
  const formatter = useFormatter();
  const selection = useBucketSelection(averagesOverTime);
  return (
    <Card
      title={`${SCALE_NAMES[scale]} over time`}
      description={describeScaleHistory(scaleHistory, formatter)}
    >
      <TimeChart
        series={averagesOverTime}
        selection={selection}
        line={{ scaleHistory }}
        describeBucket={({ value }) => describeAverage(value, formatter)}
      />
      <ChartNotes
        notes={[`From 1 (${LEVEL_LABELS[scale][1]}) to 5 (${LEVEL_LABELS[scale][5]}).`]}
      />
    </Card>
  );
}
