import { ETHANOL } from '../../../domain/dose/doseBasis';
import { getDrinkStandard } from '../../../domain/dose/ethanol';
import { MIN_LEVEL_DAY_COUNT } from '../../../domain/statistics/doseChanges';
import { getEnclosingRange } from '../../../domain/time/dateRange';
import type { BarChart, Cell, Row, Table } from '../../../formats/pdf/report';
import { formatUnscaledValue } from '../../../locale/amountLabels';
import { formatDoseChange, formatFixedDose, formatUsualAmount } from '../../../locale/dosageLabels';
import { describeDoseTotal } from '../../../locale/doseLabels';
import type { Formatter } from '../../../locale/formatter';
import { describeStandardDrink, formatMeasure } from '../../../locale/unitLabels';
import { canShowSingleDays } from '../model/scope';
import type { SubstanceSummary } from '../model/substances';
import { getNames, type Summary } from '../model/summary';
import {
  COLUMN_FRACTIONS,
  createCell,
  formatDayRatio,
  formatSummaryDate,
  joinSentences,
} from './cells';

function createChart(substance: SubstanceSummary, formatter: Formatter): BarChart {
  const { amountsOverTime, total, limits, useRanges, unknownRanges, dosage } = substance;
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
    markerDates: dosage?.changes.map(({ date }) => date) ?? [],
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

function createAmountCell(
  substance: SubstanceSummary,
  summary: Summary,
  formatter: Formatter,
): Cell {
  const { dosage, doseTotal } = substance;
  const usualText = formatUsualAmount(substance, formatter);
  const { text, equivalentText } = describeDoseTotal(doseTotal, formatter);
  if (usualText === null) {
    return createCell('body', `${text} in total`, equivalentText);
  }
  if (dosage === null) {
    return createCell('body', usualText, `${text} in total`);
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

function createRow(substance: SubstanceSummary, summary: Summary, formatter: Formatter): Row {
  const { name, ownName } = getNames(summary, substance.substanceKey);
  return {
    cells: [
      createCell('strong', name, ownName && `logged as ${ownName}`, substance.routes.join(', ')),
      createDaysCell(substance, summary, formatter),
      createAmountCell(substance, summary, formatter),
    ],
    chart: createChart(substance, formatter),
  };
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
      columns: [
        { title: titles.name, widthFraction: COLUMN_FRACTIONS.name },
        { title: titles.days, widthFraction: COLUMN_FRACTIONS.days },
        { title: titles.amount, widthFraction: COLUMN_FRACTIONS.amount },
      ],
      chartTitle: `Total per ${interval}`,
      rows: substances.map((substance) => createRow(substance, summary, formatter)),
      footnote: describeFigures(substances, formatter),
    };
  });
}
