import { measureDoses, type MeasuredAmount } from '../dose/measures';
import { listRecords, type DatedIngestion } from '../journal/datedRecords';
import type { JournalHistory } from '../journal/history';
import { listIngestionsOnDates } from '../journal/sortedRecords';
import type { LimitGoal, LimitMeasure } from '../schemas/goal';
import { getPreviousRange } from '../statistics/period';
import { createKnownDayPredicate } from '../streak/knownDays';
import { listDatesInRange, type DateRange } from '../time/dateRange';
import { DAYS_PER_WEEK } from '../time/durations';
import { addDays, getEarlierDate, getWeekStart, type LocalDate } from '../time/localDate';
import { listGoals } from './goals';

type Amount = Pick<MeasuredAmount, 'value' | 'isEstimate' | 'measuredCount' | 'unmeasuredCount'>;

/** What was used in a day or week, in the measure of a limit. */
export interface LimitUse extends Amount {
  /** How many of its days up to today the journal knows. */
  coverage: 'all' | 'some' | 'none';
}

function measureAmount(
  history: JournalHistory,
  ingestions: readonly DatedIngestion[],
  measure: LimitMeasure,
): Amount {
  if (measure.kind !== 'useDays') {
    return measureDoses(listRecords(ingestions), measure, history);
  }
  const value = new Set(ingestions.map(({ date }) => date)).size;
  return { value, isEstimate: false, measuredCount: ingestions.length, unmeasuredCount: 0 };
}

/** A substance is tracked from its first ingestion or its first goal. */
function getTrackingStart(history: JournalHistory, { substanceKey }: LimitGoal): LocalDate {
  const firstDay = history.pastDays.find((day) => day.substanceKeys.includes(substanceKey));
  return listGoals(history, substanceKey)
    .map(({ startDate }) => startDate)
    .concat(firstDay?.date ?? [])
    .reduce(getEarlierDate);
}

function getCoverage(
  history: JournalHistory,
  goal: LimitGoal,
  range: DateRange,
): LimitUse['coverage'] {
  const trackingStart = getTrackingStart(history, goal);
  const isKnownDay = createKnownDayPredicate(history, (key) => key === goal.substanceKey);
  const dates = listDatesInRange(range).filter((date) => date <= history.endDate);
  const knownDates = dates.filter((date) => date >= trackingStart && isKnownDay(date));
  if (knownDates.length === 0) {
    return 'none';
  }
  return knownDates.length === dates.length ? 'all' : 'some';
}

export function getLimitUse(history: JournalHistory, goal: LimitGoal, range: DateRange): LimitUse {
  const ingestions = listIngestionsOnDates(history.pastIngestions, range).filter(
    ({ substanceKey }) => substanceKey === goal.substanceKey,
  );
  return {
    ...measureAmount(history, ingestions, goal.measure),
    coverage: getCoverage(history, goal, range),
  };
}

/** Returns the day or calendar week that contains `today`, and the one before it. */
export function getLimitRanges(
  { interval }: LimitGoal,
  today: LocalDate,
  firstWeekday: number,
): { currentRange: DateRange; previousRange: DateRange } {
  const weekStart = getWeekStart(today, firstWeekday);
  const currentRange =
    interval === 'day'
      ? { startDate: today, endDate: today }
      : { startDate: weekStart, endDate: addDays(weekStart, DAYS_PER_WEEK - 1) };
  return { currentRange, previousRange: getPreviousRange(currentRange) };
}
