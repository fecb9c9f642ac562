import { ETHANOL } from '../../../domain/dose/doseBasis';
import { getDrinkStandard } from '../../../domain/dose/ethanol';
import { AVERAGE_DAY_COUNTS } from '../../../domain/statistics/buckets';
import { MIN_LEVEL_DAY_COUNT } from '../../../domain/statistics/doseChanges';
import { getEnclosingRange } from '../../../domain/time/dateRange';
import type { BarChart, Cell, Row, Table } from '../../../formats/pdf/report';
import { partition } from '../../../lib/arrays/partition';
import {
  formatAmountAverage,
  formatMeasuredAmount,
  formatUnscaledValue,
} from '../../../locale/amountLabels';
import { formatDoseChange, formatFixedDose, formatUsualAmount } from '../../../locale/dosageLabels';
import { describeDoseTotal } from '../../../locale/doseLabels';
import type { Formatter } from '../../../locale/formatter';
import { describeStandardDrink, formatMeasure } from '../../../locale/unitLabels';
import { canShowSingleDays } from '../model/scope';
import { listDoseChangeDates, type SubstanceSummary } from '../model/substances';
import { getNames, type Summary } from '../model/summary';
import {
  createCell,
  createChartColumns,
  formatDayRatio,
  formatSummaryDate,
  joinSentences,
} from './cells';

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

/** A change of the last few days is not yet among the lasting ones, but a clinician needs it. */
function describeLatestDose(
  { dosage, amountsOverTime: { buckets, interval } }: SubstanceSummary,
  summary: Summary,
  formatter: Formatter,
): string | null {
  const day = buckets.findLast(
    ({ coverage, value }) => coverage === 'complete' && value.ingestionCount > 0,
  );
  if (dosage === null || interval !== 'day' || day === undefined) {
    return null;
  }
  const { value, measure, unmeasuredCount } = day.value;
  const doseText = formatFixedDose(value, { measure }, formatter);
  return unmeasuredCount > 0 || doseText === formatFixedDose(dosage.value, dosage, formatter)
    ? null
    : `latest day, ${formatSummaryDate(day.startDate, summary, formatter)}: ${doseText}`;
}

/** Replaces the average, which would present rare use as a small, regular amount. */
function describePeak(
  { total, amountsOverTime: { buckets, interval } }: SubstanceSummary,
  formatter: Formatter,
): string | null {
  const [peak] = buckets
    .map(({ value }) => value)
    .sort((first, second) => second.value - first.value);
  if (peak === undefined || total.useDayCount === 1) {
    return null;
  }
  // Only the measure of `total` has the printable spelling.
  const amountText = formatMeasuredAmount(
    { ...peak, measure: total.measure },
    formatter,
    'compact',
  );
  return `highest ${interval}: ${total.unmeasuredCount > 0 ? 'at least ' : ''}${amountText}`;
}

function describeWeeklyEquivalent(
  { average }: SubstanceSummary,
  formatter: Formatter,
): string | null {
  if (average?.interval !== 'day') {
    return null;
  }
  const value = average.value * AVERAGE_DAY_COUNTS.week;
  return formatAmountAverage({ ...average, value, interval: 'week' }, formatter);
}

function createAmountCell(
  substance: SubstanceSummary,
  summary: Summary,
  formatter: Formatter,
): Cell {
  const { dosage, doseTotal } = substance;
  const usualText = formatUsualAmount(substance, formatter);
  const { text, equivalentText } = describeDoseTotal(doseTotal, formatter);
  if (usualText === null) {
    return createCell(
      'body',
      `${text} in total`,
      equivalentText,
      describePeak(substance, formatter),
    );
  }
  if (dosage === null) {
    return createCell(
      'body',
      usualText,
      describeWeeklyEquivalent(substance, formatter),
      `${text} in total`,
    );
  }
  const changes = dosage.changes.map(
    (change) =>
      `${formatSummaryDate(change.date, summary, formatter)}: ${formatDoseChange(change, dosage, formatter)}`,
  );
  return createCell(
    'body',
    usualText,
    ...changes,
    describeLatestDose(substance, summary, formatter),
  );
}

function createDaysCell(substance: SubstanceSummary, summary: Summary, formatter: Formatter): Cell {
  const { total, knownDayCount, useRanges, isMedication } = substance;
  const useSpan = getEnclosingRange(
    useRanges.flatMap(({ startDate, endDate }) => [startDate, endDate]),
  );
  return createCell(
    'body',
    formatDayRatio(total.useDayCount, knownDayCount, formatter),
    // Without it, a medication that was started late would look mostly missed.
    useSpan &&
      isMedication &&
      useSpan.startDate > summary.range.startDate &&
      total.useDayCount > 1 &&
      `first ${formatSummaryDate(useSpan.startDate, summary, formatter)}`,
    useSpan && `last ${formatSummaryDate(useSpan.endDate, summary, formatter)}`,
  );
}

function listCells(substance: SubstanceSummary, summary: Summary, formatter: Formatter): Cell[] {
  const { name, ownName } = getNames(summary, substance.substanceKey);
  return [
    createCell('strong', name, ownName && `logged as ${ownName}`, substance.routes.join(', ')),
    createDaysCell(substance, summary, formatter),
    createAmountCell(substance, summary, formatter),
  ];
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
      ...listCells(substance, summary, formatter),
      createChart(substance, formatter),
    ]),
    ...otherSubstances.map((substance) =>
      createCompactRow(listCells(substance, summary, formatter)),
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
