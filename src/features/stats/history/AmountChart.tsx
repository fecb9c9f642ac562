import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSubstanceColors } from '../../../components/substance/useSubstanceColors';
import type { MeasuredAmount } from '../../../domain/dose/measures';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import type { Measure } from '../../../domain/schemas/measure';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { getAmountHistory } from '../../../domain/statistics/amountHistory';
import type { DateRange } from '../../../domain/time/dateRange';
import {
  formatAmountAverage,
  formatAxisValue,
  formatMeasuredAmount,
} from '../../../locale/amountLabels';
import { formatCompactAmount } from '../../../locale/doseLabels';
import type { Formatter } from '../../../locale/formatter';
import { describeStandardDrink } from '../../../locale/unitLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { useFirstWeekday } from '../../../state/useFirstWeekday';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { TYPOGRAPHY } from '../../../ui/theme/tokens';
import { BucketStepper } from '../charts/BucketStepper';
import { TimeChart } from '../charts/TimeChart';
import { useBucketSelection } from '../charts/useBucketSelection';

const PLOT_HEIGHT = 120;

interface AmountChartProps {
  substanceKey: SubstanceKey;
  pastIngestions: readonly DatedIngestion[];
  measure: Measure;
  range: DateRange;
}

function listFootnotes(
  { measure, unmeasuredCount }: MeasuredAmount,
  formatter: Formatter,
): string[] {
  const footnotes =
    measure.kind === 'standardDrink' ? [describeStandardDrink(measure.standard)] : [];
  if (unmeasuredCount > 0) {
    const countText = formatter.formatCount(unmeasuredCount, 'dose');
    footnotes.push(`Not included: ${countText} of unknown size or in another unit.`);
  }
  return footnotes;
}

export function AmountChart({
  substanceKey,
  pastIngestions,
  measure,
  range,
}: AmountChartProps): ReactNode {
  const formatter = useFormatter();
  const firstWeekday = useFirstWeekday();
  const color = useSubstanceColors()(substanceKey);
  const journal = useStoreState((state) => state.journal);
  const { total, average, amountsOverTime } = useMemo(
    () => getAmountHistory(pastIngestions, journal, { measure, range, firstWeekday }),
    [pastIngestions, journal, measure, range, firstWeekday],
  );
  const selection = useBucketSelection(amountsOverTime.buckets);
  const footnotes = listFootnotes(total, formatter);

  function describeBucket(amount: MeasuredAmount): string {
    const isEmpty = amount.measuredCount === 0 && amount.unmeasuredCount === 0;
    return isEmpty ? 'Not logged' : formatCompactAmount(amount, formatter);
  }

  return (
    <>
      <Column gap="xxs">
        <Text variant="heading">
          {`${formatMeasuredAmount(total, formatter)} `}
          <Text variant="subhead" color="secondaryText" style={styles.suffix}>
            in total
          </Text>
        </Text>
        {average !== null && (
          <Text variant="subhead" color="secondaryText">
            {`${formatAmountAverage(average, measure, formatter)}, averaged over ${formatter.formatCount(average.dayCount, 'day')}`}
          </Text>
        )}
      </Column>
      <TimeChart
        series={amountsOverTime}
        selection={selection}
        plotHeight={PLOT_HEIGHT}
        formatTick={(tick) => formatAxisValue(tick, measure, formatter)}
        getStack={({ value }) => [{ value, color }]}
        describeValue={describeBucket}
      />
      <BucketStepper
        series={amountsOverTime}
        range={range}
        selection={selection}
        describeValue={describeBucket}
      />
      {footnotes.length > 0 && (
        <Text variant="footnote" color="secondaryText">
          {footnotes.join(' ')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // On Android, the line height of nested text applies to the whole line.
  suffix: { lineHeight: TYPOGRAPHY.heading.lineHeight },
});
