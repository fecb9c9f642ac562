import { useMemo, useState, type ReactNode } from 'react';
import { PeriodSelector } from '../../../components/PeriodSelector';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import { getDateSpan } from '../../../domain/journal/sortedRecords';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { getAmountHistory } from '../../../domain/statistics/amountHistory';
import { getPeriodRange, type Period } from '../../../domain/statistics/period';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { useFirstWeekday } from '../../../state/useFirstWeekday';
import { useJournalHistory } from '../../../state/useJournalHistory';
import { Card } from '../../../ui/Card';
import { describeTotals } from '../text/usageSummaries';
import { AmountCharts } from './AmountCharts';

interface AmountsSectionProps {
  substanceKey: SubstanceKey;
  pastIngestions: readonly DatedIngestion[];
}

export function AmountsSection({ substanceKey, pastIngestions }: AmountsSectionProps): ReactNode {
  const [period, setPeriod] = useState<Period>('all');
  const formatter = useFormatter();
  const firstWeekday = useFirstWeekday();
  const { endDate } = useJournalHistory();
  const substance = useStoreState((state) => state.journal.catalog.get(substanceKey));
  const amountHistory = useMemo(() => {
    const range = getPeriodRange(period, getDateSpan(pastIngestions)?.startDate, endDate);
    return getAmountHistory(pastIngestions, substance, range, firstWeekday);
  }, [period, pastIngestions, endDate, substance, firstWeekday]);

  const hasUse = amountHistory.totals.ingestionCount > 0;
  return (
    <>
      <PeriodSelector period={period} onChange={setPeriod} />
      <Card
        title="Amounts over time"
        description={
          hasUse ? describeTotals(amountHistory.totals, formatter) : 'Not logged in this period.'
        }
      >
        {hasUse && <AmountCharts substanceKey={substanceKey} amountHistory={amountHistory} />}
      </Card>
    </>
  );
}
