import type { JournalHistory } from '../../../domain/journal/history';
import { listIngestionsOnDates, sliceByDateRange } from '../../../domain/journal/sortedRecords';
import { resolveSubstanceName } from '../../../domain/journal/substanceIdentity';
import { MOOD_SCALES } from '../../../domain/schemas/moodEntry';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { getScaleHistory, type ScaleHistory } from '../../../domain/statistics/moodStatistics';
import { listScaleSamples, type ScaleSample } from '../../../domain/statistics/scaleAverage';
import { createTallySource } from '../../../domain/statistics/substanceStatistics';
import { getUsageStatistics } from '../../../domain/statistics/usageStatistics';
import { createStreakPredicate } from '../../../domain/streak/soberStreak';
import { getLoggedKeys } from '../../../domain/substances/loggedKeys';
import { getGenericName } from '../../../domain/substances/referenceEntry';
import type { DateRange } from '../../../domain/time/dateRange';
import type { LocalDate } from '../../../domain/time/localDate';
import { listCombinations, type Combination } from './combinations';
import { findSoberStreak, listGoalSummaries, type GoalSummary, type StreakFigures } from './goals';
import { listNotes, type SummaryNote } from './notes';
import { selectPrintedInterval, type SummaryOptions, type SummaryScope } from './scope';
import { listSubstanceSummaries, type SubstanceSummary } from './substances';

interface SubstanceNames {
  /** The generic name, if the reference has one. */
  name: string;
  /** The name in the journal, if that is another. */
  ownName: string | null;
}

export interface ScaleSummary extends Omit<ScaleHistory, 'previous'> {
  samples: ScaleSample[];
}

/** The figures of the chosen dates and substances. */
export interface Summary {
  range: DateRange;
  today: LocalDate;
  firstWeekday: number;
  /** Of each substance that the other fields refer to. */
  names: ReadonlyMap<SubstanceKey, SubstanceNames>;
  /** The generic names of the logged substances that were not chosen. No text may contain one. */
  omittedNames: string[];
  substances: SubstanceSummary[];
  /** Those of `substances` that the streak does not count. */
  excludedKeys: SubstanceKey[];
  /** Without medication and exclusions. Null if that leaves no substance. */
  usage: { useDayCount: number; knownDayCount: number } | null;
  /** Those with an entry in the range. */
  scales: ScaleSummary[];
  combinations: Combination[];
  goals: GoalSummary[];
  soberStreak: StreakFigures | 'omitted' | null;
  notes: SummaryNote[];
}

export function getNames({ names }: Summary, substanceKey: SubstanceKey): SubstanceNames {
  const substanceNames = names.get(substanceKey);
  if (substanceNames === undefined) {
    throw new Error(`substanceKey ${substanceKey} is not in the summary`);
  }
  return substanceNames;
}

export function joinNames(summary: Summary, substanceKeys: readonly SubstanceKey[]): string {
  return substanceKeys.map((key) => getNames(summary, key).name).join(', ');
}

function resolveNames(history: JournalHistory, substanceKey: SubstanceKey): SubstanceNames {
  const ownName = resolveSubstanceName(history, substanceKey);
  const substance = history.catalog.get(substanceKey);
  const name = substance === undefined ? ownName : getGenericName(substance);
  return { name, ownName: ownName === name ? null : ownName };
}

function countUsage(scope: SummaryScope, substanceKeys: readonly SubstanceKey[]): Summary['usage'] {
  if (substanceKeys.length === 0) {
    return null;
  }
  const isIncluded = (key: SubstanceKey): boolean => substanceKeys.includes(key);
  const { useDayCount, knownDayCount } = getUsageStatistics(scope.history, {
    ...scope,
    isIncluded,
  }).totals;
  return { useDayCount, knownDayCount };
}

function listScales({ history, range, firstWeekday }: SummaryScope): ScaleSummary[] {
  const options = { range, firstWeekday, interval: selectPrintedInterval(range) };
  return MOOD_SCALES.map((scale) => {
    const { overall, averagesOverTime } = getScaleHistory(history, scale, options);
    const samples = listScaleSamples(sliceByDateRange(history.moodEntries, range), scale);
    return { scale, overall, averagesOverTime, samples };
  }).filter(({ samples }) => samples.length > 0);
}

/** `yieldIfDue` is awaited between the steps, and can cancel the rest by rejecting. */
export async function createSummary(
  history: JournalHistory,
  options: SummaryOptions,
  yieldIfDue: () => Promise<void>,
): Promise<Summary> {
  const { range, isSubstanceSelected, includesMood, includesGoals, includesNotes, firstWeekday } =
    options;
  const ingestions = listIngestionsOnDates(history.pastIngestions, range).filter(
    ({ substanceKey }) => isSubstanceSelected(substanceKey),
  );
  const scope = {
    ...options,
    history,
    ingestions,
    getTally: createTallySource(history),
    yieldIfDue,
  };

  const substances = await listSubstanceSummaries(scope);
  const combinations = await listCombinations(scope);
  const goals = includesGoals ? await listGoalSummaries(scope) : [];
  const notes = includesNotes ? await listNotes(scope) : [];

  const isCounted = createStreakPredicate(history.settings.streakExcluded);
  const listedKeys = substances.map(({ substanceKey }) => substanceKey);
  const usageKeys = substances
    .filter(({ isMedication }) => !isMedication)
    .map(({ substanceKey }) => substanceKey);
  const namedKeys = [
    ...listedKeys,
    ...combinations.flatMap(({ substanceKeys }) => substanceKeys),
    ...goals.map(({ goal }) => goal.substanceKey),
  ];
  const otherKeys = [...getLoggedKeys(history.loggedDays)].filter(
    (key) => !isSubstanceSelected(key),
  );
  return {
    range,
    today: history.today,
    firstWeekday,
    names: new Map(namedKeys.map((key) => [key, resolveNames(history, key)])),
    omittedNames: otherKeys.map((key) => resolveNames(history, key).name),
    substances,
    excludedKeys: listedKeys.filter((key) => !isCounted(key)),
    usage: countUsage(scope, usageKeys.filter(isCounted)),
    scales: includesMood ? listScales(scope) : [],
    combinations,
    goals,
    soberStreak: includesGoals ? findSoberStreak(scope) : null,
    notes,
  };
}
