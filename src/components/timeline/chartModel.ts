import type { DatedExperience } from '../../domain/journal/datedRecords';
import { groupBySubstance } from '../../domain/journal/groupBySubstance';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import type { Intensity, TimedNote } from '../../domain/schemas/timedNote';
import type { SubstanceCatalog } from '../../domain/substances/catalog';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import { getEntryZone, type DeviceTime } from '../../domain/time/localTime';
import { extendRange, getDurationMs, isInRange, type TimeRange } from '../../domain/time/timeRange';
import { haveAllEnded } from '../../domain/timeline/running';
import { getTimeline, type Timeline } from '../../domain/timeline/timeline';

/** The timelines of one substance, oldest first. */
export interface Series<Kind extends Timeline = Timeline> {
  substanceKey: SubstanceKey;
  name: string;
  timelines: Kind[];
}

export interface IntensityPoint {
  timeMs: number;
  intensity: Intensity;
}

/** What the chart of one experience shows, independent of its size and of the clock. */
export interface ChartModel {
  /** The time of the first ingestion, from which elapsed time counts. */
  originMs: number;
  range: TimeRange;
  /** Empty if no ingestion has a timeline. */
  series: Series[];
  noteTimesMs: number[];
  /** Oldest first. */
  intensityPoints: IntensityPoint[];
}

function listSeries({ ingestions }: DatedExperience, catalog: SubstanceCatalog): Series[] {
  return groupBySubstance(ingestions, catalog)
    .map((group) => ({
      substanceKey: group.substanceKey,
      name: group.name,
      timelines: group.ingestions.flatMap((ingestion) => getTimeline(ingestion, catalog) ?? []),
    }))
    .filter(({ timelines }) => timelines.length > 0);
}

function listIntensityPoints(timedNotes: readonly TimedNote[]): IntensityPoint[] {
  return timedNotes
    .flatMap(({ time, intensity }) =>
      intensity === null ? [] : [{ timeMs: Date.parse(time), intensity }],
    )
    .sort((first, second) => first.timeMs - second.timeMs);
}

/** Includes the notes near `range`. A distant one would compress the curves to a few points. */
function includeNearbyNotes(range: TimeRange, noteTimesMs: readonly number[]): TimeRange {
  const marginMs = getDurationMs(range) / 2;
  const nearbyRange = { startMs: range.startMs - marginMs, endMs: range.endMs + marginMs };
  return extendRange(
    range,
    noteTimesMs.filter((timeMs) => isInRange(timeMs, nearbyRange)),
  );
}

export function createChartModel(
  experience: DatedExperience,
  timedNotes: readonly TimedNote[],
  catalog: SubstanceCatalog,
): ChartModel {
  const { startMs } = experience;
  const series = listSeries(experience, catalog);
  const intensityPoints = listIntensityPoints(timedNotes);
  const noteTimesMs = timedNotes.map(({ time }) => Date.parse(time));
  const minDurationMs = series.length === 0 ? HOUR_MS : MINUTE_MS;
  const plottedRange = extendRange({ startMs, endMs: startMs + minDurationMs }, [
    ...series.flatMap(({ timelines }) => timelines.map(({ latestEndMs }) => latestEndMs)),
    ...intensityPoints.map(({ timeMs }) => timeMs),
  ]);
  const range = includeNearbyNotes(plottedRange, noteTimesMs);
  return {
    originMs: startMs,
    range,
    series,
    noteTimesMs: noteTimesMs.filter((timeMs) => isInRange(timeMs, range)),
    intensityPoints,
  };
}

/** Returns the zone of the time axis: the device's until the experience ends, then its own. */
export function getChartZone(
  { firstIngestion, ingestions }: DatedExperience,
  catalog: SubstanceCatalog,
  { nowMs, timeZone }: DeviceTime,
): string {
  return haveAllEnded(ingestions, catalog, nowMs)
    ? getEntryZone(firstIngestion.record.time, timeZone)
    : timeZone;
}
