import { groupBy } from '../../lib/arrays/groupBy';
import type { JournalHistory } from '../journal/history';
import { sliceByDateRange } from '../journal/sortedRecords';
import { getTagKey } from '../mood/tags';
import { MOOD_LEVELS, type MoodEntry, type MoodLevel, type MoodScale } from '../schemas/moodEntry';
import type { DateRange } from '../time/dateRange';
import { createTimeSeries, type SeriesOptions, type TimeSeries } from './buckets';
import { getPreviousRange, type StatisticsScope } from './period';
import {
  getScaleAverage,
  listScaleSamples,
  type ScaleAverage,
  type ScaleSample,
} from './scaleAverage';
import { getScaleByUse, type ScaleByUse } from './scaleByUse';

/** It has every entry, also from days on which use is unknown. */
export interface ScaleHistory {
  scale: MoodScale;
  overall: ScaleAverage;
  /** Of the range of equal length before. */
  previous: ScaleAverage;
  averagesOverTime: TimeSeries<ScaleAverage>;
}

export interface ScaleStatistics extends ScaleHistory {
  byUse: ScaleByUse;
}

export interface TagMood extends ScaleAverage {
  tag: string;
}

function listSamples(history: JournalHistory, scale: MoodScale, range: DateRange): ScaleSample[] {
  return listScaleSamples(sliceByDateRange(history.moodEntries, range), scale);
}

export function getScaleHistory(
  history: JournalHistory,
  scale: MoodScale,
  options: SeriesOptions,
): ScaleHistory {
  const { range } = options;
  const samples = listSamples(history, scale, range);
  return {
    scale,
    overall: getScaleAverage(samples),
    previous: getScaleAverage(listSamples(history, scale, getPreviousRange(range))),
    averagesOverTime: createTimeSeries(
      options,
      { knownRanges: [range], today: history.today },
      (bucketRange) => getScaleAverage(sliceByDateRange(samples, bucketRange)),
    ),
  };
}

export function getScaleStatistics(
  history: JournalHistory,
  scale: MoodScale,
  scope: StatisticsScope,
): ScaleStatistics {
  return {
    ...getScaleHistory(history, scale, scope),
    byUse: getScaleByUse(history, listSamples(history, scale, scope.range), scope),
  };
}

export function countByMood(entries: readonly MoodEntry[]): { mood: MoodLevel; count: number }[] {
  return MOOD_LEVELS.map((mood) => ({
    mood,
    count: entries.filter((entry) => entry.mood === mood).length,
  }));
}

/** Returns the average mood of each tag, largest sample first. */
export function getMoodByTag(entries: readonly MoodEntry[]): TagMood[] {
  const samples = entries.flatMap(({ mood, tags }) => tags.map((tag) => ({ tag, level: mood })));
  return [...groupBy(samples, ({ tag }) => getTagKey(tag)).values()]
    .map((tagSamples) => ({ tag: tagSamples[0].tag, ...getScaleAverage(tagSamples) }))
    .sort((first, second) => second.dayCount - first.dayCount);
}
