import { partition } from '../../lib/arrays/partition';
import type { JournalHistory } from '../journal/history';
import type { MoodScale } from '../schemas/moodEntry';
import { findTrackingStartDate } from '../streak/knownDays';
import { getSoberStreak } from '../streak/soberStreak';
import type { StreakSummary } from '../streak/streak';
import { getScaleStatistics, type ScaleStatistics } from './moodStatistics';
import { getRecordedRange, type Period, type StatisticsScope } from './period';
import { createFilterPredicate, type SubstanceFilter } from './substanceFilter';
import { listSubstanceStatistics, type SubstanceStatistics } from './substanceStatistics';
import { getUsageStatistics, type UsageStatistics } from './usageStatistics';

/** What the user has chosen on a Stats screen. */
interface ScopeOptions {
  period: Period;
  filter: SubstanceFilter;
  firstWeekday: number;
}

/** The figures of the Stats screen. */
export interface Statistics {
  usage: UsageStatistics;
  mood: ScaleStatistics;
  /** Independent of the period and the filter. */
  streakSummary: StreakSummary | null;
  substances: SubstanceStatistics[];
  /** The substances that do not pass the filter. */
  otherSubstances: SubstanceStatistics[];
}

/** The range starts no earlier than the tracking of use. */
export function createUsageScope(
  history: JournalHistory,
  { period, filter, firstWeekday }: ScopeOptions,
): StatisticsScope {
  const isIncluded = createFilterPredicate(filter, history.settings.streakExcluded);
  const firstDate = findTrackingStartDate(history, isIncluded);
  return { range: getRecordedRange(period, firstDate, history.endDate), isIncluded, firstWeekday };
}

/** The range starts no earlier than the first entry with `scale`, whenever tracking began. */
export function createScaleScope(
  history: JournalHistory,
  scale: MoodScale,
  options: ScopeOptions,
): StatisticsScope {
  const firstDate = history.moodEntries.findLast((entry) => entry[scale] !== undefined)?.date;
  return {
    ...createUsageScope(history, options),
    range: getRecordedRange(options.period, firstDate, history.endDate),
  };
}

export function getStatistics(
  history: JournalHistory,
  options: ScopeOptions & { countryCode: string },
): Statistics {
  const scope = createUsageScope(history, options);
  const allSubstances = listSubstanceStatistics(history, {
    ...scope,
    isIncluded: () => true,
    countryCode: options.countryCode,
    // A row names only the latest dose change, and none that is older than a year.
    dosageRange: getRecordedRange(365, scope.range.startDate, history.endDate),
  });
  const [substances, otherSubstances] = partition(allSubstances, ({ substanceKey }) =>
    scope.isIncluded(substanceKey),
  );
  return {
    usage: getUsageStatistics(history, scope),
    mood: getScaleStatistics(history, 'mood', createScaleScope(history, 'mood', options)),
    streakSummary: getSoberStreak(history).summary,
    substances,
    otherSubstances,
  };
}
