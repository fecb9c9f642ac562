// Choosing a measure and converting to it are too slow to repeat for each dose of ten years. So one
// pass adds up the doses that were logged in the same units, and only these few sums are converted.

import { memoize } from '../../lib/memoize';
import {
  measureDoses,
  type DoseJournal,
  type DoseSum,
  type MeasuredAmount,
} from '../dose/measures';
import type { DatedIngestion } from '../journal/datedRecords';
import type { Ingestion } from '../schemas/ingestion';
import type { Measure } from '../schemas/measure';
import type { SubstanceKey } from '../schemas/substanceRef';
import type { LocalDate } from '../time/localDate';

/** The doses of one substance in a date range. */
export interface DoseTally {
  sums: DoseSum[];
  useDayCount: number;
}

export interface PeriodAmount extends MeasuredAmount {
  useDayCount: number;
  ingestionCount: number;
}

interface RunningSum {
  firstRecord: Ingestion;
  dose: number;
  /** Of the custom unit. */
  count: number;
  doseCount: number;
  isEstimate: boolean;
}

interface RunningTally {
  sums: RunningSum[];
  useDates: Set<LocalDate>;
  lastSum: RunningSum | null;
  lastDate: LocalDate | null;
}

function hasSameUnits(first: Ingestion, second: Ingestion): boolean {
  const firstUnit = first.customUnit;
  const secondUnit = second.customUnit;
  const hasSameCustomUnit =
    firstUnit === null || secondUnit === null
      ? firstUnit === secondUnit
      : firstUnit.name === secondUnit.name &&
        firstUnit.amountPerUnit === secondUnit.amountPerUnit &&
        (firstUnit.count === null) === (secondUnit.count === null);
  return (
    hasSameCustomUnit &&
    first.unit === second.unit &&
    first.doseBasis === second.doseBasis &&
    (first.dose === null) === (second.dose === null)
  );
}

function findOrAddSum(sums: RunningSum[], record: Ingestion): RunningSum {
  let sum = sums.find(({ firstRecord }) => hasSameUnits(firstRecord, record));
  if (sum === undefined) {
    sum = { firstRecord: record, dose: 0, count: 0, doseCount: 0, isEstimate: false };
    sums.push(sum);
  }
  return sum;
}

/** A dose or count that is unknown in each of the records stays unknown. */
function toDoseSum({ firstRecord, dose, count, doseCount, isEstimate }: RunningSum): DoseSum {
  const { customUnit } = firstRecord;
  return {
    ...firstRecord,
    dose: firstRecord.dose && dose,
    customUnit: customUnit && { ...customUnit, count: customUnit.count && count },
    isEstimate,
    doseCount,
  };
}

/** The result gives the tally of any substance. One pass over all is faster than one for each. */
export function tallyDoses(
  ingestions: readonly DatedIngestion[],
): (substanceKey: SubstanceKey) => DoseTally {
  const getRunningTally = memoize<SubstanceKey, RunningTally>(() => ({
    sums: [],
    useDates: new Set(),
    lastSum: null,
    lastDate: null,
  }));
  ingestions.forEach(({ substanceKey, record, date }) => {
    const tally = getRunningTally(substanceKey);
    // Most doses have the date and the units of the one before, and need neither lookup.
    if (date !== tally.lastDate) {
      tally.useDates.add(date);
      tally.lastDate = date;
    }
    let sum = tally.lastSum;
    if (sum === null || !hasSameUnits(sum.firstRecord, record)) {
      sum = findOrAddSum(tally.sums, record);
      tally.lastSum = sum;
    }
    sum.dose += record.dose ?? 0;
    sum.count += record.customUnit?.count ?? 0;
    sum.doseCount += 1;
    sum.isEstimate ||= record.isEstimate;
  });
  return (substanceKey) => {
    const { sums, useDates } = getRunningTally(substanceKey);
    return { sums: sums.map(toDoseSum), useDayCount: useDates.size };
  };
}

/** The date ranges of `tallies` must not overlap. */
export function mergeTallies(tallies: readonly DoseTally[]): DoseTally {
  return {
    sums: tallies.flatMap(({ sums }) => sums),
    useDayCount: tallies.reduce((count, { useDayCount }) => count + useDayCount, 0),
  };
}

export function measureTally(
  { sums, useDayCount }: DoseTally,
  measure: Measure,
  journal: DoseJournal,
): PeriodAmount {
  const amount = measureDoses(sums, measure, journal);
  return { ...amount, useDayCount, ingestionCount: amount.measuredCount + amount.unmeasuredCount };
}
