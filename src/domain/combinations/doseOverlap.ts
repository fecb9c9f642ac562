import { groupBy } from '../../lib/arrays/groupBy';
import { findPartitionIndex } from '../../lib/arrays/sortedArray';
import type { DatedIngestion } from '../journal/datedRecords';
import { groupBySubstance, type SubstanceIngestions } from '../journal/groupBySubstance';
import type { JournalSnapshot } from '../journal/snapshot';
import type { SubstanceCatalog } from '../substances/catalog';
import { findReferenceEntry } from '../substances/referenceEntry';
import { isMedication } from '../substances/usageType';
import { DAY_MS } from '../time/durations';
import type { LocalDate } from '../time/localDate';
import { getRunningEndMs } from '../timeline/running';
import { getTimeline } from '../timeline/timeline';
import { createDoseProfile, type InteractionProfile } from './interactionProfile';
import { DAILY_DOSE_DURATION_MS, isDailyDose } from './regularUse';
import type { WashoutRule } from './rules';
import { findWashout, type Washout } from './washouts';

/** The doses of one substance by one route, newest first. */
export interface DoseSeries extends SubstanceIngestions {
  profile: InteractionProfile;
}

export interface DoseOverlap {
  ingestion: DatedIngestion;
  otherIngestion: DatedIngestion;
  /** The washout of the earlier dose, if it spans a day or more between the two. */
  washouts: Washout[];
}

export function groupIntoSeries(
  ingestions: readonly DatedIngestion[],
  catalog: SubstanceCatalog,
): DoseSeries[] {
  const sortedIngestions = [...ingestions].sort((first, second) => second.timeMs - first.timeMs);
  return groupBySubstance(sortedIngestions, catalog).flatMap((group) =>
    [...groupBy(group.ingestions, ({ record }) => record.route)].map(
      ([route, routeIngestions]) => ({
        ...group,
        ingestions: routeIngestions,
        profile: createDoseProfile(catalog.get(group.substanceKey), route),
      }),
    ),
  );
}

/** The user's own duration does not count for a reference entry, so it never shortens a notice. */
function hasKnownDuration(ingestion: DatedIngestion, catalog: SubstanceCatalog): boolean {
  const timeline = getTimeline(ingestion, catalog);
  const substance = catalog.get(ingestion.substanceKey);
  return substance !== undefined && timeline?.kind === 'bar' && timeline.source === 'user'
    ? findReferenceEntry(substance) === undefined
    : timeline !== null;
}

/** Whether `ingestion` still takes part in combinations at `timeMs`, apart from any washout. */
function isCountedAt(journal: JournalSnapshot, ingestion: DatedIngestion, timeMs: number): boolean {
  const { catalog } = journal;
  const elapsedMs = timeMs - ingestion.timeMs;
  const isDurationUnknown = !hasKnownDuration(ingestion, catalog);
  if (timeMs < getRunningEndMs(ingestion, catalog) || (isDurationUnknown && elapsedMs < DAY_MS)) {
    return true;
  }
  return (
    elapsedMs < DAILY_DOSE_DURATION_MS &&
    (isMedication(journal, ingestion.substanceKey) || isDurationUnknown) &&
    isDailyDose(journal, ingestion)
  );
}

/** Returns the overlap if the preceding dose of `earlier` still counted at `ingestion`. */
function findOverlapAtDose(
  journal: JournalSnapshot,
  ingestion: DatedIngestion,
  earlier: DoseSeries,
  washout: WashoutRule | null,
): DoseOverlap | null {
  const index = findPartitionIndex(earlier.ingestions, ({ timeMs }) => timeMs > ingestion.timeMs);
  const otherIngestion = earlier.ingestions[index];
  if (otherIngestion === undefined) {
    return null;
  }
  const gapMs = ingestion.timeMs - otherIngestion.timeMs;
  if (washout !== null && gapMs < washout.days * DAY_MS) {
    const washouts = gapMs < DAY_MS ? [] : [{ ...washout, substanceName: earlier.name }];
    return { ingestion, otherIngestion, washouts };
  }
  return isCountedAt(journal, otherIngestion, ingestion.timeMs)
    ? { ingestion, otherIngestion, washouts: [] }
    : null;
}

/** Finds the latest dose of `later` at which the preceding dose of `earlier` still counted. */
function findOverlapWithEarlier(
  journal: JournalSnapshot,
  later: DoseSeries,
  earlier: DoseSeries,
  hasWashouts: boolean,
): DoseOverlap | null {
  const washout = hasWashouts ? findWashout(earlier.profile, later.profile) : null;
  for (const ingestion of later.ingestions) {
    const overlap = findOverlapAtDose(journal, ingestion, earlier, washout);
    if (overlap !== null) {
      return overlap;
    }
  }
  return null;
}

/** Returns the dates with a dose of `later` at which one of `earlier` or its washout still counted. */
export function listOverlapDates(
  journal: JournalSnapshot,
  later: DoseSeries,
  earlier: DoseSeries,
): LocalDate[] {
  const washout = findWashout(earlier.profile, later.profile);
  const dates = new Set<LocalDate>();
  for (const ingestion of later.ingestions) {
    if (
      !dates.has(ingestion.date) &&
      findOverlapAtDose(journal, ingestion, earlier, washout) !== null
    ) {
      dates.add(ingestion.date);
    }
  }
  return [...dates];
}

/** `ingestion` is a dose of `series`. An earlier `otherIngestion` is preferred to a later one. */
export function findDoseOverlap(
  journal: JournalSnapshot,
  series: DoseSeries,
  otherSeries: DoseSeries,
  { hasWashouts }: { hasWashouts: boolean },
): DoseOverlap | null {
  const overlap = findOverlapWithEarlier(journal, series, otherSeries, hasWashouts);
  if (overlap !== null) {
    return overlap;
  }
  const reversed = findOverlapWithEarlier(journal, otherSeries, series, hasWashouts);
  return (
    reversed && {
      ...reversed,
      ingestion: reversed.otherIngestion,
      otherIngestion: reversed.ingestion,
    }
  );
}
