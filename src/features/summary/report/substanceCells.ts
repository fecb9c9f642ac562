import { AVERAGE_DAY_COUNTS } from '../../../domain/statistics/buckets';
import { getEnclosingRange } from '../../../domain/time/dateRange';
import type { Cell } from '../../../formats/pdf/report';
import { formatAmountAverage, formatMeasuredAmount } from '../../../locale/amountLabels';
import { formatDoseChange, formatFixedDose, formatUsualAmount } from '../../../locale/dosageLabels';
import { describeDoseTotal } from '../../../locale/doseLabels';
import type { Formatter } from '../../../locale/formatter';
import type { SubstanceSummary } from '../model/substances';
import { getNames, type Summary } from '../model/summary';
import { createCell, formatDayRatio, formatSummaryDate } from './cells';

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

/** Returns the cells for the name, the days and the amount. */
export function listSubstanceCells(
  substance: SubstanceSummary,
  summary: Summary,
  formatter: Formatter,
): Cell[] {
  const { name, ownName } = getNames(summary, substance.substanceKey);
  return [
    createCell('strong', name, ownName && `logged as ${ownName}`, substance.routes.join(', ')),
    createDaysCell(substance, summary, formatter),
    createAmountCell(substance, summary, formatter),
  ];
}
