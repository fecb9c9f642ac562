import { convertSubtotal, sumDoses, type DoseTotal } from '../dose/doseTotal';
import type { DatedIngestion } from '../journal/datedRecords';
import { listIngestionsOnDates } from '../journal/sortedRecords';
import type { Substance } from '../substances/substance';
import type { DateRange } from '../time/dateRange';
import { createTimeSeries, type TimeSeries } from './buckets';
import { countTotals, type Totals } from './counts';

export interface AmountHistory {
  range: DateRange;
  totals: Totals;
  doseTotal: DoseTotal;
  /** Each bucket is in the units of `doseTotal`, so that buckets can share an axis. */
  dosesOverTime: TimeSeries<DoseTotal>;
}

/** Adds up the past ingestions of one substance, in `range` and in each of its intervals. */
export function getAmountHistory(
  pastIngestions: readonly DatedIngestion[],
  substance: Substance | undefined,
  range: DateRange,
  firstWeekday: number,
): AmountHistory {
  const sumIngestions = (ingestions: readonly DatedIngestion[]): DoseTotal =>
    sumDoses(
      ingestions.map(({ record }) => record),
      substance,
    );
  const periodIngestions = listIngestionsOnDates(pastIngestions, range);
  const doseTotal = sumIngestions(periodIngestions);
  return {
    range,
    totals: countTotals(periodIngestions),
    doseTotal,
    dosesOverTime: createTimeSeries(periodIngestions, range, firstWeekday, (ingestions) =>
      convertSubtotal(sumIngestions(ingestions), doseTotal),
    ),
  };
}
