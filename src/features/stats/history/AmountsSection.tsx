import { useMemo, useState, type ReactNode } from 'react';
import { PeriodSelector } from '../../../components/PeriodSelector';
import { listMeasures } from '../../../domain/dose/defaultMeasure';
import { getMeasureKey } from '../../../domain/dose/measures';
import { listRecords, type DatedIngestion } from '../../../domain/journal/datedRecords';
import { getDateSpan, listIngestionsOnDates } from '../../../domain/journal/sortedRecords';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { countTotals } from '../../../domain/statistics/counts';
import { getPeriodRange, type Period } from '../../../domain/statistics/period';
import { formatMeasure } from '../../../locale/unitLabels';
import { useFormatter } from '../../../state/StoreContext';
import { useJournalHistory } from '../../../state/useJournalHistory';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/controls/Chip';
import { ChipScrollView } from '../../../ui/controls/ChipScrollView';
import { describeTotals } from '../text/usageSummaries';
import { AmountChart } from './AmountChart';

interface AmountsSectionProps {
  substanceKey: SubstanceKey;
  pastIngestions: readonly DatedIngestion[];
}

export function AmountsSection({ substanceKey, pastIngestions }: AmountsSectionProps): ReactNode {
  const [period, setPeriod] = useState<Period>('all');
  const [chosenMeasureKey, setChosenMeasureKey] = useState<string | null>(null);
  const formatter = useFormatter();
  const history = useJournalHistory();
  const { range, totals, measures } = useMemo(() => {
    const periodRange = getPeriodRange(
      period,
      getDateSpan(pastIngestions)?.startDate,
      history.endDate,
    );
    const ingestions = listIngestionsOnDates(pastIngestions, periodRange);
    return {
      range: periodRange,
      totals: countTotals(ingestions),
      measures: listMeasures(listRecords(ingestions), history, formatter.countryCode),
    };
  }, [period, pastIngestions, history, formatter]);
  const measure = measures.find((item) => getMeasureKey(item) === chosenMeasureKey) ?? measures[0];

  return (
    <>
      <PeriodSelector period={period} onChange={setPeriod} />
      <Card
        title="Amounts over time"
        description={
          measure === undefined ? 'Not logged in this period.' : describeTotals(totals, formatter)
        }
      >
        {measures.length > 1 && (
          <ChipScrollView>
            {measures.map((item) => (
              <Chip
                key={getMeasureKey(item)}
                role="radio"
                label={formatMeasure(item)}
                isSelected={item === measure}
                onPress={() => setChosenMeasureKey(getMeasureKey(item))}
              />
            ))}
          </ChipScrollView>
        )}
        {measure !== undefined && (
          <AmountChart
            substanceKey={substanceKey}
            pastIngestions={pastIngestions}
            measure={measure}
            range={range}
          />
        )}
      </Card>
    </>
  );
}
