import { groupBy } from '../../lib/arrays/groupBy';
import { compareText } from '../../lib/text/compareText';
import { getDefaultMeasure } from '../dose/defaultMeasure';
import { measureDoses } from '../dose/measures';
import { listRecords, type DatedIngestion } from '../journal/datedRecords';
import type { JournalHistory } from '../journal/history';
import { listIngestionsOnDates } from '../journal/sortedRecords';
import type { Measure } from '../schemas/measure';
import type { SubstanceKey } from '../schemas/substanceRef';
import { isMedication } from '../substances/usageType';
import { countDaysInRange, isDateInRange, type DateRange } from '../time/dateRange';
import { addDays, countDaysBetween, getEarlierDate, type LocalDate } from '../time/localDate';
import { tallyDoses } from './doseTally';

/** A change near an end of a range shows only against the doses beyond it. */
const MARGIN_DAY_COUNT = 60;
const MIN_ENDED_DAY_COUNT = 14;

// These counts are of logged days, so a missed day changes nothing, and a weekly dose works too.
export const MIN_LEVEL_DAY_COUNT = 4;
/** A shorter level does not count if the dose before it returns, or if it can be half-logged. */
const MIN_LASTING_DAY_COUNT = 7;
/** If fewer of its days are at a level, the medication is taken as needed and has no fixed dose. */
const MIN_REGULAR_FRACTION = 2 / 3;

/** A daily total that was logged on `dayCount` of the days in its range. */
interface DoseLevel extends DateRange {
  value: number;
  dayCount: number;
  /** The number of doses on its first day. */
  doseCount: number;
}

export interface DoseChange {
  /** The first day with the new daily total. */
  date: LocalDate;
  previousValue: number;
  value: number;
}

export interface Dosage {
  measure: Measure;
  /** The last fixed daily total in the range. */
  value: number;
  /** False for a dose that is logged on at most half of the days, such as a weekly one. */
  isDaily: boolean;
  /** The last day of a daily dose that was then not logged for two weeks of the range. */
  endDate: LocalDate | null;
  /** The changes in the range, oldest first. */
  changes: DoseChange[];
}

/** Joins neighbors that have the same value. */
function mergeLevels(levels: readonly DoseLevel[]): DoseLevel[] {
  const mergedLevels: DoseLevel[] = [];
  levels.forEach((level) => {
    const lastLevel = mergedLevels.at(-1);
    if (lastLevel?.value === level.value) {
      lastLevel.endDate = level.endDate;
      lastLevel.dayCount += level.dayCount;
    } else {
      mergedLevels.push({ ...level });
    }
  });
  return mergedLevels;
}

/** Returns a level of one day for each date whose total is known, oldest first. */
function listDailyTotals(
  history: JournalHistory,
  ingestions: readonly DatedIngestion[],
  measure: Measure,
): DoseLevel[] {
  const totals: DoseLevel[] = [];
  groupBy(ingestions, ({ date }) => date).forEach((doses, date) => {
    const { value, unmeasuredCount } = measureDoses(listRecords(doses), measure, history);
    if (unmeasuredCount === 0) {
      totals.push({ startDate: date, endDate: date, value, dayCount: 1, doseCount: doses.length });
    }
  });
  return totals.sort((first, second) => compareText(first.startDate, second.startDate));
}

/** True if `level` can be `fullLevel` with some of each day's doses not logged. */
function lacksDoses(level: DoseLevel, fullLevel: DoseLevel | undefined): boolean {
  return (
    fullLevel !== undefined &&
    level.doseCount < fullLevel.doseCount &&
    level.value < fullLevel.value
  );
}

function listDoseLevels(dailyTotals: readonly DoseLevel[]): DoseLevel[] {
  const runs = mergeLevels(dailyTotals);
  // Single days go first, so that one of them does not delay the start of a new level.
  const repeatedRuns = mergeLevels(runs.filter(({ dayCount }) => dayCount > 1));
  const levels = mergeLevels(
    repeatedRuns.filter(({ dayCount }) => dayCount >= MIN_LEVEL_DAY_COUNT),
  );
  const lastingLevels = levels.filter((level, index) => {
    const previous = levels[index - 1];
    const next = levels[index + 1];
    const isTemporary = previous !== undefined && previous.value === (next ?? runs.at(-1))?.value;
    return (
      level.dayCount >= MIN_LASTING_DAY_COUNT ||
      !(isTemporary || lacksDoses(level, previous ?? next))
    );
  });
  return mergeLevels(lastingLevels);
}

/**
 * Returns a medication's fixed daily total and its lasting changes in `range`. Returns null if it
 * has no fixed dose there, or is no medication. Today is unfinished, and so is left out.
 */
export function findDosage(
  history: JournalHistory,
  substanceKey: SubstanceKey,
  range: DateRange,
  countryCode: string,
): Dosage | null {
  if (!isMedication(history, substanceKey)) {
    return null;
  }
  const ingestions = listIngestionsOnDates(history.pastIngestions, {
    startDate: addDays(range.startDate, -MARGIN_DAY_COUNT),
    endDate: getEarlierDate(addDays(range.endDate, MARGIN_DAY_COUNT), addDays(history.today, -1)),
  }).filter((ingestion) => ingestion.substanceKey === substanceKey);
  if (!ingestions.some(({ date }) => isDateInRange(date, range))) {
    return null;
  }
  const measure = getDefaultMeasure(
    tallyDoses(ingestions)(substanceKey).sums,
    history,
    countryCode,
  );
  const dailyTotals = listDailyTotals(history, ingestions, measure);
  const levels = listDoseLevels(dailyTotals);
  const levelDayCount = levels.reduce((sum, { dayCount }) => sum + dayCount, 0);
  const lastLevel = levels.findLast(
    ({ startDate, endDate }) => startDate <= range.endDate && endDate >= range.startDate,
  );
  if (lastLevel === undefined || levelDayCount < dailyTotals.length * MIN_REGULAR_FRACTION) {
    return null;
  }
  const changes = levels.flatMap(({ startDate: date, value }, index) => {
    const previousValue = levels[index - 1]?.value;
    return previousValue !== undefined && isDateInRange(date, range)
      ? { date, previousValue, value }
      : [];
  });
  const isDaily = lastLevel.dayCount > countDaysInRange(lastLevel) / 2;
  const hasEnded =
    isDaily && countDaysBetween(lastLevel.endDate, range.endDate) >= MIN_ENDED_DAY_COUNT;
  return {
    measure,
    value: lastLevel.value,
    isDaily,
    endDate: hasEnded ? lastLevel.endDate : null,
    changes,
  };
}
