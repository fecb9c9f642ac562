import type { DatedExperience, DatedIngestion } from '../../domain/journal/datedRecords';
import { groupBySubstance } from '../../domain/journal/groupBySubstance';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import type { Intensity, TimedNote } from '../../domain/schemas/timedNote';
import type { SubstanceCatalog } from '../../domain/substances/catalog';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import {
  getEntryZone,
  getOffsetZone,
  toInstantMs,
  type DeviceTime,
} from '../../domain/time/localTime';
import { extendRange, getDurationMs, isInRange, type TimeRange } from '../../domain/time/timeRange';
import { haveAllEnded } from '../../domain/timeline/running';
import { getTimeline, type Timeline } from '../../domain/timeline/timeline';

/** A bedtime dose that lasts all of the next day must not compress a daily log's own day. */
const MAX_DAY_CHART_DURATION_MS = 30 * HOUR_MS;

/** An experience or a daily log. */
export type ChartSource = Pick<DatedExperience, 'firstIngestion' | 'ingestions'>;

/** The timelines of one substance, oldest first. */
export interface Series<Kind extends Timeline = Timeline> {
  substanceKey: SubstanceKey;
  name: string;
  timelines: Kind[];
}

/** The times of a substance's ingestions that have no timeline. */
export interface MarkerSeries extends Pick<Series, 'substanceKey' | 'name'> {
  timesMs: number[];
}

export interface IntensityPoint {
  timeMs: number;
  intensity: Intensity;
}

/** What a chart shows, independent of its size and of the clock. */
export interface ChartModel {
  /** A `day` has no elapsed time, and gives each substance a lane. */
  kind: 'experience' | 'day';
  /** The time of the first ingestion, from which elapsed time counts. */
  originMs: number;
  range: TimeRange;
  /** Empty if no ingestion has a timeline. */
  series: Series[];
  markerSeries: MarkerSeries[];
  noteTimesMs: number[];
  /** Oldest first. */
  intensityPoints: IntensityPoint[];
}

function listSeries(ingestions: readonly DatedIngestion[], catalog: SubstanceCatalog): Series[] {
  return groupBySubstance(ingestions, catalog)
    .map((group) => ({
      substanceKey: group.substanceKey,
      name: group.name,
      timelines: group.ingestions.flatMap((ingestion) => getTimeline(ingestion, catalog) ?? []),
    }))
    .filter(({ timelines }) => timelines.length > 0);
}

function listEndTimes(series: readonly Series[]): number[] {
  return series.flatMap(({ timelines }) => timelines.map(({ latestEndMs }) => latestEndMs));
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
  const series = listSeries(experience.ingestions, catalog);
  const intensityPoints = listIntensityPoints(timedNotes);
  const noteTimesMs = timedNotes.map(({ time }) => Date.parse(time));
  const minDurationMs = series.length === 0 ? HOUR_MS : MINUTE_MS;
  const plottedRange = extendRange({ startMs, endMs: startMs + minDurationMs }, [
    ...listEndTimes(series),
    ...intensityPoints.map(({ timeMs }) => timeMs),
  ]);
  const range = includeNearbyNotes(plottedRange, noteTimesMs);
  return {
    kind: 'experience',
    originMs: startMs,
    range,
    series,
    markerSeries: [],
    noteTimesMs: noteTimesMs.filter((timeMs) => isInRange(timeMs, range)),
    intensityPoints,
  };
}

/** Returns the chart of a daily log. It spans the whole journal day, so that days compare. */
export function createDayChartModel(
  { firstIngestion, ingestions }: ChartSource,
  dayStartHour: number,
  catalog: SubstanceCatalog,
): ChartModel {
  const { record, date, timeMs } = firstIngestion;
  const startMs = toInstantMs(date, { hour: dayStartHour, minute: 0 }, getOffsetZone(record.time));
  const series = listSeries(ingestions, catalog);
  const markedIngestions = ingestions.filter((item) => getTimeline(item, catalog) === null);
  return {
    kind: 'day',
    originMs: timeMs,
    range: extendRange({ startMs, endMs: startMs + DAY_MS }, [
      ...listEndTimes(series).map((endMs) => Math.min(endMs, startMs + MAX_DAY_CHART_DURATION_MS)),
      ...ingestions.map((item) => item.timeMs),
    ]),
    series,
    markerSeries: groupBySubstance(markedIngestions, catalog).map((group) => ({
      substanceKey: group.substanceKey,
      name: group.name,
      timesMs: group.ingestions.map((item) => item.timeMs),
    })),
    noteTimesMs: [],
    intensityPoints: [],
  };
}

/** Returns the zone of the time axis: the device's until `ingestions` have ended, then their own. */
export function getChartZone(
  { firstIngestion, ingestions }: ChartSource,
  catalog: SubstanceCatalog,
  { nowMs, timeZone }: DeviceTime,
): string {
  return haveAllEnded(ingestions, catalog, nowMs)
    ? getEntryZone(firstIngestion.record.time, timeZone)
    : timeZone;
}
