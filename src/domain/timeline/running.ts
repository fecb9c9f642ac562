import memoizeOne from 'memoize-one';
import { memoize } from '../../lib/memoize';
import type { DatedExperience, DatedIngestion } from '../journal/datedRecords';
import { listExperiencesOf, type JournalSnapshot } from '../journal/snapshot';
import { listIngestionsBetween } from '../journal/sortedRecords';
import type { Route } from '../schemas/route';
import type { SubstanceCatalog } from '../substances/catalog';
import { isReferenceSubstance, type Substance } from '../substances/substance';
import { DAY_MS } from '../time/durations';
import { getTimelineStatus } from './phase';
import { createRouteTimeline, createTimeline, getTimeline, toRangeMs } from './timeline';

const RUNNING_DURATION_WITHOUT_TIMELINE_MS = DAY_MS;
const MAX_FEATURED_COUNT = 3;

function listLongestDurationsMs(substance: Substance): number[] {
  const routes = isReferenceSubstance(substance) ? substance.routes : [];
  return [
    ...routes.flatMap((routeInfo) => createRouteTimeline(0, routeInfo)?.latestEndMs ?? []),
    ...(substance.totalDuration ? [toRangeMs(substance.totalDuration).max] : []),
  ];
}

const getLongestDurationMs = memoizeOne((catalog: SubstanceCatalog): number =>
  Math.max(
    RUNNING_DURATION_WITHOUT_TIMELINE_MS,
    ...[...catalog.values()].flatMap(listLongestDurationsMs),
  ),
);

/** Memoized, because each save and each minute test several days of ingestions. */
const getRunningDurationMs = memoize(
  (substance: Substance) =>
    memoize(
      (route: Route) =>
        createTimeline(0, substance, route)?.latestEndMs ?? RUNNING_DURATION_WITHOUT_TIMELINE_MS,
    ),
  new WeakMap(),
);

/** Returns the instant until which the ingestion keeps its experience running. */
export function getRunningEndMs(
  { record, substanceKey, timeMs }: DatedIngestion,
  catalog: SubstanceCatalog,
): number {
  const substance = catalog.get(substanceKey);
  return substance === undefined
    ? timeMs + RUNNING_DURATION_WITHOUT_TIMELINE_MS
    : timeMs + getRunningDurationMs(substance)(record.route);
}

/** Returns true if none of `ingestions` is running or upcoming. */
export function haveAllEnded(
  ingestions: readonly DatedIngestion[],
  catalog: SubstanceCatalog,
  nowMs: number,
): boolean {
  return ingestions.every((ingestion) => getRunningEndMs(ingestion, catalog) <= nowMs);
}

/** The journal, or any other list of ingestions that is sorted newest first. */
type IngestionSource = Pick<JournalSnapshot, 'ingestions' | 'catalog'>;

/** Returns the ingestions that are recent enough to have an effect between the two instants. */
export function listOverlapCandidates(
  source: IngestionSource,
  startMs: number,
  endMs: number,
): DatedIngestion[] {
  return listIngestionsBetween(source, startMs - getLongestDurationMs(source.catalog), endMs);
}

/** Running means active, possibly active, or without a timeline and under 24 hours old. */
export function listRunningIngestions(source: IngestionSource, nowMs: number): DatedIngestion[] {
  return listOverlapCandidates(source, nowMs, nowMs).filter(
    (ingestion) => nowMs < getRunningEndMs(ingestion, source.catalog),
  );
}

export function isExperienceActive(
  { ingestions }: DatedExperience,
  catalog: SubstanceCatalog,
  nowMs: number,
): boolean {
  // Each list row asks after every save and minute, so an ended ingestion gets no timeline.
  return ingestions.some((ingestion) => {
    const hasEnded = getRunningEndMs(ingestion, catalog) <= nowMs;
    const timeline = hasEnded ? null : getTimeline(ingestion, catalog);
    return timeline !== null && getTimelineStatus(timeline, nowMs) === 'active';
  });
}

/** Returns the running experiences that Journal shows above its list, the active ones first. */
export function listFeaturedExperiences(
  journal: JournalSnapshot,
  nowMs: number,
): DatedExperience[] {
  const running = listExperiencesOf(journal, listRunningIngestions(journal, nowMs));
  const active = running.filter((experience) =>
    isExperienceActive(experience, journal.catalog, nowMs),
  );
  return [...new Set([...active, ...running])].slice(0, MAX_FEATURED_COUNT);
}
