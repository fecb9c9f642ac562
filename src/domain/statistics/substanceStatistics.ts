import { memoize } from '../../lib/memoize';
import type { JournalHistory } from '../journal/history';
import { sliceLoggedDays } from '../journal/loggedDays';
import { listIngestionsOnDates } from '../journal/sortedRecords';
import { resolveSubstanceName } from '../journal/substanceIdentity';
import type { SubstanceKey } from '../schemas/substanceRef';
import type { DateRange } from '../time/dateRange';
import type { LocalDate } from '../time/localDate';
import { getAmountHistory, type AmountHistory, type AmountOptions } from './amountHistory';
import { findDosage, type Dosage } from './doseChanges';
import { tallyDoses, type DoseTally } from './doseTally';
import { getPreviousRange, type StatisticsScope } from './period';

export interface SubstanceStatistics extends AmountHistory {
  substanceKey: SubstanceKey;
  name: string;
  /** Null unless it is a medication with a fixed dose. */
  dosage: Dosage | null;
}

interface SubstanceOptions extends AmountOptions {
  /** The dates that `dosage` covers. By default, the whole range. */
  dosageRange?: DateRange;
}

export type TallySource = (substanceKey: SubstanceKey, range: DateRange) => DoseTally;

/** Tallies each range once, for all the substances that ask for it. */
export function createTallySource({ pastIngestions }: JournalHistory): TallySource {
  const getTallies = memoize((startDate: LocalDate) =>
    memoize((endDate: LocalDate) =>
      tallyDoses(listIngestionsOnDates(pastIngestions, { startDate, endDate })),
    ),
  );
  return (substanceKey, { startDate, endDate }) => getTallies(startDate)(endDate)(substanceKey);
}

export function getSubstanceStatistics(
  history: JournalHistory,
  substanceKey: SubstanceKey,
  options: SubstanceOptions,
  getTally: TallySource = createTallySource(history),
): SubstanceStatistics {
  const { range, dosageRange = range, countryCode } = options;
  return {
    substanceKey,
    name: resolveSubstanceName(history, substanceKey),
    ...getAmountHistory(history, substanceKey, (dates) => getTally(substanceKey, dates), options),
    dosage: findDosage(history, substanceKey, dosageRange, countryCode),
  };
}

/** Returns each included substance of the range or the one before it, most days with use first. */
export function listSubstanceStatistics(
  history: JournalHistory,
  options: StatisticsScope & Omit<SubstanceOptions, 'measure'>,
): SubstanceStatistics[] {
  const { range, isIncluded } = options;
  const bothRanges = { ...range, startDate: getPreviousRange(range).startDate };
  const loggedKeys = new Set<SubstanceKey>();
  sliceLoggedDays(history.pastDays, bothRanges).forEach(({ substanceKeys }) =>
    substanceKeys.forEach((substanceKey) => loggedKeys.add(substanceKey)),
  );
  const getTally = createTallySource(history);
  return [...loggedKeys]
    .filter(isIncluded)
    .map((substanceKey) => getSubstanceStatistics(history, substanceKey, options, getTally))
    .filter(({ total, previous }) => total.useDayCount + (previous?.total.useDayCount ?? 0) > 0)
    .sort((first, second) => second.total.useDayCount - first.total.useDayCount);
}

/** Returns the `substances` with an ingestion in their range, the most frequent first. */
export function rankByIngestionCount(
  substances: readonly SubstanceStatistics[],
): SubstanceStatistics[] {
  return substances
    .filter(({ total }) => total.ingestionCount > 0)
    .sort((first, second) => second.total.ingestionCount - first.total.ingestionCount);
}
