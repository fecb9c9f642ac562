import { groupBy } from '../../lib/arrays/groupBy';
import type { DatedIngestion } from '../journal/datedRecords';
import type { JournalHistory } from '../journal/history';
import { listIngestionsOnDates } from '../journal/sortedRecords';
import { resolveSubstanceName } from '../journal/substanceIdentity';
import type { SubstanceKey } from '../schemas/substanceRef';
import type { DateRange } from '../time/dateRange';
import { getAmountHistory, type AmountHistory, type AmountOptions } from './amountHistory';
import { findDosage, type Dosage } from './doseChanges';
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

/** Returns the ingestions of `range` and of the range before it. */
function listComparedIngestions(history: JournalHistory, range: DateRange): DatedIngestion[] {
  const { startDate } = getPreviousRange(range);
  return listIngestionsOnDates(history.pastIngestions, { ...range, startDate });
}

function summarizeSubstance(
  history: JournalHistory,
  substanceKey: SubstanceKey,
  ingestions: readonly DatedIngestion[],
  options: SubstanceOptions,
): SubstanceStatistics {
  return {
    substanceKey,
    name: resolveSubstanceName(history, substanceKey),
    ...getAmountHistory(history, substanceKey, ingestions, options),
    dosage: findDosage(
      history,
      substanceKey,
      options.dosageRange ?? options.range,
      options.countryCode,
    ),
  };
}

export function getSubstanceStatistics(
  history: JournalHistory,
  substanceKey: SubstanceKey,
  options: SubstanceOptions,
): SubstanceStatistics {
  const ingestions = listComparedIngestions(history, options.range).filter(
    (ingestion) => ingestion.substanceKey === substanceKey,
  );
  return summarizeSubstance(history, substanceKey, ingestions, options);
}

/** Returns each included substance of the range or the one before it, most days with use first. */
export function listSubstanceStatistics(
  history: JournalHistory,
  options: StatisticsScope & Omit<SubstanceOptions, 'measure'>,
): SubstanceStatistics[] {
  const ingestions = listComparedIngestions(history, options.range);
  return [...groupBy(ingestions, ({ substanceKey }) => substanceKey)]
    .filter(([substanceKey]) => options.isIncluded(substanceKey))
    .map(([substanceKey, group]) => summarizeSubstance(history, substanceKey, group, options))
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
