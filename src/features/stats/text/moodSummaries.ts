import type { MoodByUse } from '../../../domain/statistics/moodByUse';
import {
  roundAverage,
  type MoodAverage,
  type TagMood,
} from '../../../domain/statistics/moodStatistics';
import type { Formatter } from '../../../locale/formatter';

/** A smaller sample is shown as a figure, but no sentence compares it with another. */
const MIN_COMPARED_DAY_COUNT = 5;

function isComparable<Mood extends MoodAverage>(mood: Mood): mood is Mood & { average: number } {
  return mood.dayCount >= MIN_COMPARED_DAY_COUNT;
}

export function formatAverage({ average }: MoodAverage, formatter: Formatter): string {
  return average === null ? '–' : formatter.formatFixed(roundAverage(average), 1);
}

export function formatSampleSize({ dayCount }: MoodAverage, formatter: Formatter): string {
  return formatter.formatCount(dayCount, 'entry', 'entries');
}

/** `3.8 from 16 entries`, or `no entries`. */
export function describeAverage(mood: MoodAverage, formatter: Formatter): string {
  return mood.average === null
    ? 'no entries'
    : `${formatAverage(mood, formatter)} from ${formatSampleSize(mood, formatter)}`;
}

export function describeMoodByUse(
  { useDays, nonUseDays, daysAfterUse: [oneDayAfter] }: MoodByUse,
  formatter: Formatter,
): string {
  if (isComparable(useDays) && nonUseDays.dayCount === 0) {
    return 'Every entry is on a use day. The filter sets which substances count as use.';
  }
  if (!isComparable(useDays) || !isComparable(nonUseDays)) {
    return 'There are too few entries for a comparison.';
  }
  const moodOnUseDaysText = `Mood averaged ${formatAverage(useDays, formatter)} on use days`;
  const nonUseAverage = formatAverage(nonUseDays, formatter);
  return isComparable(oneDayAfter)
    ? `${moodOnUseDaysText}, ${formatAverage(oneDayAfter, formatter)} the day after, and ${nonUseAverage} across all non-use days.`
    : `${moodOnUseDaysText} and ${nonUseAverage} on non-use days.`;
}

export function describeMoodByTag(moodByTag: readonly TagMood[], formatter: Formatter): string {
  const [lowestTagMood, ...otherTagMoods] = moodByTag
    .filter(isComparable)
    .sort((first, second) => first.average - second.average);
  const highestTagMood = otherTagMoods.at(-1);
  if (lowestTagMood === undefined || highestTagMood === undefined) {
    return 'The average mood on the days with each tag.';
  }
  const describeTag = (mood: TagMood): string =>
    `${formatAverage(mood, formatter)} (“${mood.tag}”)`;
  return `Tags with ${MIN_COMPARED_DAY_COUNT} or more entries range from ${describeTag(lowestTagMood)} to ${describeTag(highestTagMood)}.`;
}
