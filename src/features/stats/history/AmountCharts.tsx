import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSubstanceColors } from '../../../components/substance/useSubstanceColors';
import { type DoseTotal } from '../../../domain/dose/doseTotal';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import type { AmountHistory } from '../../../domain/statistics/amountHistory';
import { formatDoseTotal } from '../../../locale/doseLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { TYPOGRAPHY } from '../../../ui/theme/tokens';
import { BucketStepper } from '../charts/BucketStepper';
import { TimeChart } from '../charts/TimeChart';
import { createValueAxis, type BarStack } from '../charts/timeChartLayout';
import { useBucketSelection } from '../charts/useBucketSelection';
import { listMeasures } from './measures';

const SINGLE_PLOT_HEIGHT = 120;
const SHARED_PLOT_HEIGHT = 72;

interface AmountChartsProps {
  substanceKey: SubstanceKey;
  amountHistory: AmountHistory;
}

/** Units that do not convert cannot share an axis, so each has its own chart. */
export function AmountCharts({
  substanceKey,
  amountHistory: { range, doseTotal, dosesOverTime },
}: AmountChartsProps): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const getSubstanceColor = useSubstanceColors();
  const substance = useStoreState((state) => state.journal.catalog.get(substanceKey));
  const selection = useBucketSelection(dosesOverTime.buckets);
  const measures = listMeasures(doseTotal, substance, formatter);
  const plotHeight = measures.length === 1 ? SINGLE_PLOT_HEIGHT : SHARED_PLOT_HEIGHT;
  const charts = measures.map(({ key, getValue, describeValue }) => {
    const color = key === 'unknown' ? colors.controlBorder : getSubstanceColor(substanceKey);
    const getStack = (total: DoseTotal): BarStack => [{ value: getValue(total), color }];
    return { key, getStack, describeValue };
  });
  const alignedTicks = charts.flatMap(({ getStack }) => {
    const stacks = dosesOverTime.buckets.map(({ value }) => getStack(value));
    return createValueAxis(stacks, plotHeight).ticks;
  });

  function describeBucket(total: DoseTotal): string {
    const isEmpty = total.amounts.length === 0 && total.unknownCount === 0;
    return isEmpty ? 'Not logged' : formatDoseTotal(total, substance, formatter);
  }

  return (
    <>
      {charts.map(({ key, getStack, describeValue }) => (
        <Column key={key} gap="xs">
          <Text variant="heading">
            {`${describeValue(doseTotal)} `}
            <Text variant="subhead" color="secondaryText" style={styles.suffix}>
              in total
            </Text>
          </Text>
          <TimeChart
            series={dosesOverTime}
            selection={selection}
            plotHeight={plotHeight}
            alignedTicks={alignedTicks}
            getStack={getStack}
            describeValue={describeValue}
          />
        </Column>
      ))}
      <BucketStepper
        series={dosesOverTime}
        range={range}
        selection={selection}
        describeValue={describeBucket}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // On Android, the line height of nested text applies to the whole line.
  suffix: { lineHeight: TYPOGRAPHY.heading.lineHeight },
});
