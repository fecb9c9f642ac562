import { DOSE_COUNT, listMeasures } from '../dose/defaultMeasure';
import { roundDose } from '../dose/roundDose';
import type { JournalHistory } from '../journal/history';
import type { Measure } from '../schemas/measure';
import type { SubstanceKey } from '../schemas/substanceRef';
import { listKnownRanges } from '../streak/knownDays';
import { clipRanges, countDaysInRanges, subtractRanges, type DateRange } from '../time/dateRange';
import { getLaterDate, getWeekStart, type LocalDate } from '../time/localDate';
import {
  AVERAGE_DAY_COUNTS,
  createTimeSeries,
  listCompleteRanges,
  type SeriesOptions,
  type TimeSeries,
} from './buckets';
import { measureTally, mergeTallies, type DoseTally, type PeriodAmount } from './doseTally';
import { getPreviousRange } from './period';

/** An average of fewer days would present one weekend as a habit. */
const MIN_REGULAR_USE_DAY_COUNT = 3;
/** One complete week can be a small part of the known days. */
const MIN_INTERVAL_COUNT = 2;

export interface AmountAverage extends Pick<PeriodAmount, 'measure' | 'value' | 'isEstimate'> {
  interval: 'day' | 'week';
  /** The number of complete days or weeks that the average covers. */
  intervalCount: number;
  useDayCount: number;
  /** True if those intervals have a dose that the measure cannot express. */
  isLowerBound: boolean;
}

export interface PeriodAmounts {
  total: PeriodAmount;
  /** Null for use that is too rare to have one. */
  average: AmountAverage | null;
  knownDayCount: number;
}

export interface AmountHistory extends PeriodAmounts {
  /** The measures in which the amounts can be read. The first is the default. */
  measures: Measure[];
  /** Of the range of equal length before. Null if it is unknown, or before the first use. */
  previous: PeriodAmounts | null;
  amountsOverTime: TimeSeries<PeriodAmount>;
}

export interface AmountOptions extends SeriesOptions {
  /** Selects the standard drink. */
  countryCode: string;
  /** Replaces the default measure. */
  measure?: Measure;
}

interface AverageSource {
  range: DateRange;
  total: PeriodAmount;
  knownRanges: readonly DateRange[];
  getAmount: (range: DateRange) => PeriodAmount;
  firstUseDate: LocalDate;
  today: LocalDate;
  firstWeekday: number;
}

/** Averages the complete intervals from that of the first use on. Null without an amount in them. */
function getAverage(
  interval: AmountAverage['interval'],
  source: AverageSource,
): AmountAverage | null {
  const { range, total, knownRanges, getAmount, firstUseDate, firstWeekday } = source;
  const startDate = interval === 'week' ? getWeekStart(firstUseDate, firstWeekday) : firstUseDate;
  const rangeSinceFirstUse = { ...range, startDate: getLaterDate(startDate, range.startDate) };
  const completeRanges = listCompleteRanges(
    clipRanges(knownRanges, rangeSinceFirstUse),
    interval,
    source,
  );
  const intervalCount = countDaysInRanges(completeRanges) / AVERAGE_DAY_COUNTS[interval];
  // Subtracting the few omitted days from the total avoids a second pass over all the others.
  const omittedAmounts = subtractRanges(rangeSinceFirstUse, completeRanges).map(getAmount);
  const getRemainder = (
    field: 'value' | 'measuredCount' | 'unmeasuredCount' | 'useDayCount',
  ): number =>
    omittedAmounts.reduce((remainder, amount) => remainder - amount[field], total[field]);
  if (getRemainder('measuredCount') === 0) {
    return null;
  }
  return {
    measure: total.measure,
    value: roundDose(getRemainder('value') / intervalCount),
    isEstimate: total.isEstimate,
    interval,
    intervalCount,
    useDayCount: getRemainder('useDayCount'),
    isLowerBound: getRemainder('unmeasuredCount') > 0,
  };
}

/** Returns the average if there is more than one day with use for every two intervals. */
function getRegularAverage(
  interval: AmountAverage['interval'],
  source: AverageSource,
): AmountAverage | null {
  const average = getAverage(interval, source);
  const isRegular =
    average !== null &&
    average.intervalCount >= MIN_INTERVAL_COUNT &&
    average.useDayCount >= MIN_REGULAR_USE_DAY_COUNT &&
    average.useDayCount > average.intervalCount / 2;
  return isRegular ? average : null;
}

/** Without `interval`, the average has the shortest one in which the use is regular. */
function getPeriodAmounts(
  source: AverageSource,
  interval?: AmountAverage['interval'],
): PeriodAmounts {
  return {
    total: source.total,
    average:
      interval === undefined
        ? (getRegularAverage('day', source) ?? getRegularAverage('week', source))
        : getAverage(interval, source),
    knownDayCount: countDaysInRanges(source.knownRanges),
  };
}

/** Adds up one substance in a range, in each of its buckets, and in the range before. */
export function getAmountHistory(
  history: JournalHistory,
  substanceKey: SubstanceKey,
  getTally: (range: DateRange) => DoseTally,
  options: AmountOptions,
): AmountHistory {
  const { pastDays, today } = history;
  const { range, firstWeekday, countryCode } = options;
  const knownRanges = listKnownRanges(history, (key) => key === substanceKey);
  const firstUseDate =
    pastDays.find(({ substanceKeys }) => substanceKeys.includes(substanceKey))?.date ?? today;

  const series = createTimeSeries(options, { knownRanges, today }, getTally);
  const tally = mergeTallies(series.buckets.map(({ value }) => value));
  const previousRange = getPreviousRange(range);
  const previousTally = getTally(previousRange);
  const { sums } = tally.useDayCount > 0 ? tally : previousTally;
  // Newest first, so that a mass takes the unit of its latest dose.
  const measures = listMeasures(sums.toReversed(), history, countryCode);
  const measure = options.measure ?? measures[0] ?? DOSE_COUNT;
  const toAmount = (doseTally: DoseTally): PeriodAmount =>
    measureTally(doseTally, measure, history);

  const createSource = (dateRange: DateRange, doseTally: DoseTally): AverageSource => ({
    range: dateRange,
    total: toAmount(doseTally),
    knownRanges: clipRanges(knownRanges, dateRange),
    getAmount: (omittedRange) => toAmount(getTally(omittedRange)),
    firstUseDate,
    today,
    firstWeekday,
  });
  const current = getPeriodAmounts(createSource(range, tally));
  const previousSource = createSource(previousRange, previousTally);
  const hasPrevious = previousSource.knownRanges.length > 0 && firstUseDate < range.startDate;
  return {
    ...current,
    measures,
    previous: hasPrevious ? getPeriodAmounts(previousSource, current.average?.interval) : null,
    amountsOverTime: {
      ...series,
      buckets: series.buckets.map((bucket) => ({ ...bucket, value: toAmount(bucket.value) })),
    },
  };
}
