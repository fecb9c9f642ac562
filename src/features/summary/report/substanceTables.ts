import { ETHANOL } from '../../../domain/dose/doseBasis';
import { getDrinkStandard } from '../../../domain/dose/ethanol';
import { MIN_LEVEL_DAY_COUNT } from '../../../domain/statistics/doseChanges';
import type { BarChart, Cell, Row, Table } from '../../../formats/pdf/report';
import { partition } from '../../../lib/arrays/partition';
import { formatUnscaledValue } from '../../../locale/amountLabels';
import type { Formatter } from '../../../locale/formatter';
import { describeStandardDrink, formatMeasure } from '../../../locale/unitLabels';
import { canShowSingleDays } from '../model/scope';
import { listDoseChangeDates, type SubstanceSummary } from '../model/substances';
import type { Summary } from '../model/summary';
import { createCell, createChartColumns, joinSentences } from './cells';
import { listSubstanceCells } from './substanceCells';

/** With more substances, a chart for each would not fit on two pages. */
const MAX_FULLY_CHARTED_COUNT = 12;
const MOST_USED_COUNT = 3;

function createChart(substance: SubstanceSummary, formatter: Formatter): BarChart {
  const { amountsOverTime, total, limits, useRanges, unknownRanges } = substance;
  const { buckets, range, interval } = amountsOverTime;
  return {
    kind: 'bars',
    unit: formatMeasure(total.measure),
    bars: buckets
      .filter(({ value }) => value.ingestionCount > 0)
      .map(({ startDate, endDate, coverage, value: amount }) => ({
        startDate,
        endDate,
        value: amount.value,
        label:
          amount.measuredCount === 0
            ? ''
            : formatUnscaledValue(amount.value, total.measure, formatter),
        isIncomplete: coverage !== 'complete' || amount.unmeasuredCount > 0,
      })),
    limits: buckets.flatMap(({ startDate, endDate }, index) => {
      const value = limits[index]?.value;
      return value === undefined ? [] : { startDate, endDate, value };
    }),
    entryRanges: interval !== 'day' && canShowSingleDays(range) ? useRanges : [],
    unknownRanges,
    doseChangeDates: listDoseChangeDates(substance),
  };
}

/** Returns a row of one line, with the details of `cells` in place of the chart. */
function createCompactRow(cells: readonly Cell[]): Row {
  const details = cells
    .toReversed()
    .flatMap((cell) => cell.slice(1))
    .map(({ text }) => text);
  return [...cells.map((cell) => cell.slice(0, 1)), createCell('detail', details.join(' · '))];
}

/** A long summary has charts only for dose changes, limits and the most used substances. */
function listRows(
  substances: readonly SubstanceSummary[],
  summary: Summary,
  formatter: Formatter,
): Row[] {
  const hasChart = (substance: SubstanceSummary): boolean =>
    summary.substances.length <= MAX_FULLY_CHARTED_COUNT ||
    listDoseChangeDates(substance).length > 0 ||
    substance.limits.some((limit) => limit !== null) ||
    (!substance.isMedication && substances.indexOf(substance) < MOST_USED_COUNT);
  const [chartedSubstances, otherSubstances] = partition(substances, hasChart);
  return [
    ...chartedSubstances.map((substance) => [
      ...listSubstanceCells(substance, summary, formatter),
      createChart(substance, formatter),
    ]),
    ...otherSubstances.map((substance) =>
      createCompactRow(listSubstanceCells(substance, summary, formatter)),
    ),
  ];
}

function describeFigures(substances: readonly SubstanceSummary[], formatter: Formatter): string {
  const amounts = substances.flatMap(({ doseTotal }) => doseTotal.amounts);
  return joinSentences(
    amounts.some(({ measure }) => measure.kind === 'baseUnit' && measure.doseBasis === ETHANOL) &&
      describeStandardDrink(getDrinkStandard(formatter.countryCode)),
    substances.some(({ dosage }) => dosage !== null) &&
      `A dose is the daily total; it counts as changed after at least ${MIN_LEVEL_DAY_COUNT} logged days at the new one.`,
    substances.some(({ dosage, average }) => dosage === null && average !== null) &&
      'Averages cover full days or weeks.',
    substances.some(({ unknownRanges }) => unknownRanges.length > 0) &&
      'Days that were not tracked are in no figure.',
    amounts.some(({ isEstimate }) => isEstimate) && '“~” includes estimates.',
    substances.some(({ total }) => total.unmeasuredCount > 0) &&
      '“+”: more doses, of unknown size or in another unit.',
  );
}

/** Returns a table for medication and one for the other substances, unless it would be empty. */
export function createSubstanceTables(summary: Summary, formatter: Formatter): Table[] {
  const tableTitles = [
    { isMedication: true, name: 'Medication', days: 'Days logged', amount: 'Dose' },
    { isMedication: false, name: 'Substance use', days: 'Days of use', amount: 'Amount' },
  ];
  return tableTitles.flatMap((titles) => {
    const substances = summary.substances.filter(
      ({ isMedication }) => isMedication === titles.isMedication,
    );
    const interval = substances[0]?.amountsOverTime.interval;
    if (interval === undefined) {
      return [];
    }
    return {
      columns: createChartColumns({ ...titles, chart: `Total per ${interval}` }),
      rows: listRows(substances, summary, formatter),
      footnote: describeFigures(substances, formatter),
    };
  });
}
