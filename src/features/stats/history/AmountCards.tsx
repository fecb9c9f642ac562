import { useMemo, useState, type ReactNode } from 'react';
import { OptionSheet } from '../../../components/forms/OptionRow';
import { useSubstanceColors } from '../../../components/substance/useSubstanceColors';
import type { LimitMeasure } from '../../../domain/schemas/goal';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import type { Bucket } from '../../../domain/statistics/buckets';
import type { Dosage } from '../../../domain/statistics/doseChanges';
import type { PeriodAmount } from '../../../domain/statistics/doseTally';
import type { Period } from '../../../domain/statistics/period';
import { formatAxisValue, formatUnmeasuredCount } from '../../../locale/amountLabels';
import { formatAverage, formatEntryCount } from '../../../locale/averageLabels';
import { formatShortDate } from '../../../locale/dateLabels';
import { formatDoseChange, formatFixedDose } from '../../../locale/dosageLabels';
import { formatCompactAmount } from '../../../locale/doseLabels';
import type { Formatter } from '../../../locale/formatter';
import { formatLimit, formatLimitMeasure } from '../../../locale/goalLabels';
import { describeStandardDrink } from '../../../locale/unitLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { useFirstWeekday } from '../../../state/useFirstWeekday';
import { useJournalHistory } from '../../../state/useJournalHistory';
import { joinLabelParts } from '../../../ui/accessibility/joinLabelParts';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/layout';
import { ExpandableList } from '../../../ui/lists/ExpandableList';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { Text } from '../../../ui/Text';
import { ChartNotes, describeIfKnown, listCoverageNotes } from '../charts/ChartNotes';
import { TimeChart } from '../charts/TimeChart';
import { toAmountStack } from '../charts/timeChartLayout';
import { createAmountChart, type AmountChart } from './amountChart';
import { describeAmounts } from './amountSummaries';

const INTERVAL_ADJECTIVES = { day: 'Daily', week: 'Weekly', month: 'Monthly', year: 'Yearly' };

function listNotes(
  { substance, measure, limits }: AmountChart,
  formatter: Formatter,
): (string | false)[] {
  const { total, average, dosage, amountsOverTime } = substance;
  const { interval, buckets } = amountsOverTime;
  const goal = limits.findLast((limit) => limit !== null)?.goal;
  return [
    average !== null &&
      dosage === null &&
      `Averaged over ${formatter.formatCount(average.intervalCount, `full ${average.interval}`)}.`,
    ...listCoverageNotes(amountsOverTime, ({ value }) => value > 0),
    goal !== undefined &&
      goal.interval !== interval &&
      `Your limit of ${formatLimit(goal, formatter)} is scaled to a ${interval}.`,
    total.measure.kind === 'standardDrink' && describeStandardDrink(total.measure.standard),
    total.unmeasuredCount > 0 &&
      `Not included: ${formatUnmeasuredCount(total.unmeasuredCount, formatter)}.`,
    measure.kind !== 'useDays' &&
      buckets.some(({ value }) => value.useDayCount > 0 && value.measuredCount === 0) &&
      `A ring marks a ${interval} with only such doses.`,
  ];
}

function AmountPlots({ chart }: { chart: AmountChart }): ReactNode {
  const { substance, mood, measure, limits } = chart;
  const { substanceKey, dosage, amountsOverTime } = substance;
  const formatter = useFormatter();
  const color = useSubstanceColors()(substanceKey);
  const adjective = INTERVAL_ADJECTIVES[amountsOverTime.interval];
  const moodCount = mood.overall.dayCount;
  const moodTitle = `${adjective} mood · ${formatEntryCount(moodCount, formatter)}`;

  function describeBucket(bucket: Bucket & { value: PeriodAmount }, index: number): string {
    const { useDayCount } = bucket.value;
    const amountText =
      measure.kind === 'useDays'
        ? formatter.formatCount(useDayCount, 'day')
        : formatCompactAmount(bucket.value, formatter);
    const goal = limits[index]?.goal;
    const moodAverage = mood.averagesOverTime.buckets[index]?.value;
    return joinLabelParts([
      describeIfKnown(bucket, useDayCount === 0 ? 'None' : amountText),
      goal && `limit ${formatLimit(goal, formatter)}`,
      moodAverage && moodAverage.dayCount > 0 && `mood ${formatAverage(moodAverage, formatter)}`,
    ]);
  }

  const bars =
    measure.kind === 'useDays'
      ? { getStack: ({ useDayCount }: PeriodAmount) => [{ value: useDayCount, color }] }
      : {
          getStack: (amount: PeriodAmount) => toAmountStack(amount, color),
          formatTick: (tick: number) => formatAxisValue(tick, measure, formatter),
        };
  return (
    <TimeChart
      series={amountsOverTime}
      describeBucket={describeBucket}
      bars={{ ...bars, limits, title: `${adjective} total · ${formatLimitMeasure(measure)}` }}
      line={moodCount === 0 ? undefined : { scaleHistory: mood, title: moodTitle }}
      markers={dosage?.changes.map(({ date, value }) => ({
        date,
        label: `To ${formatFixedDose(value, dosage, formatter)}`,
      }))}
    />
  );
}

function DoseChangesCard({ dosage }: { dosage: Dosage }): ReactNode {
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  return (
    <Card title="Dose changes" description="Lasting changes in the logged daily total.">
      <ExpandableList
        items={dosage.changes.toReversed()}
        itemName="change"
        renderRow={(change) => (
          <Row key={change.date} accessible canWrap gap="sm" justify="space-between">
            <Text variant="subhead">{formatShortDate(change.date, today, formatter)}</Text>
            <Text variant="subhead" weight="semibold">
              {formatDoseChange(change, dosage, formatter)}
            </Text>
          </Row>
        )}
      />
    </Card>
  );
}

interface AmountCardsProps {
  substanceKey: SubstanceKey;
  period: Period;
}

export function AmountCards({ substanceKey, period }: AmountCardsProps): ReactNode {
  const [chosenMeasure, setChosenMeasure] = useState<LimitMeasure>();
  const formatter = useFormatter();
  const openSheet = useOpenSheet();
  const firstWeekday = useFirstWeekday();
  const history = useJournalHistory();
  const { countryCode } = formatter;
  const chart = useMemo(
    () =>
      createAmountChart(history, substanceKey, {
        period,
        firstWeekday,
        countryCode,
        chosenMeasure,
      }),
    [history, substanceKey, period, firstWeekday, countryCode, chosenMeasure],
  );
  const { substance, measure, selectableMeasures } = chart;
  const { title, description } = describeAmounts(substance, formatter);

  function openUnitSheet(): void {
    const options = selectableMeasures.map((value) => ({
      value,
      label: formatLimitMeasure(value),
    }));
    openSheet(
      <OptionSheet title="Unit" options={options} value={measure} onSave={setChosenMeasure} />,
    );
  }

  return (
    <>
      <Card
        title={measure.kind === 'useDays' ? 'Days with use' : title}
        description={description}
        action={
          selectableMeasures.length > 1 ? { label: 'Unit', onPress: openUnitSheet } : undefined
        }
      >
        <AmountPlots chart={chart} />
        <ChartNotes notes={listNotes(chart, formatter)} />
      </Card>
      {substance.dosage !== null && substance.dosage.changes.length > 0 && (
        <DoseChangesCard dosage={substance.dosage} />
      )}
    </>
  );
}
