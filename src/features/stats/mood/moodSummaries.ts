import type {
  ScaleHistory,
  ScaleStatistics,
  TagMood,
} from '../../../domain/statistics/moodStatistics';
import type { ScaleAverage } from '../../../domain/statistics/scaleAverage';
import { describeAverage, formatAverage, formatEntryCount } from '../../../locale/averageLabels';
import type { Formatter } from '../../../locale/formatter';

/** A smaller sample is never compared without its size. */
const MIN_COMPARED_DAY_COUNT = 5;
const TOO_FEW_ENTRIES_TEXT = 'Too few entries to compare yet.';

export function isComparable<Average extends ScaleAverage>(
  average: Average,
): average is Average & { average: number } {
  return average.dayCount >= MIN_COMPARED_DAY_COUNT;
}

/** The short form of the comparison, in phrases: `3.8 on use days,` and `3.5 otherwise.` */
export function describeUseComparison(
  { overall, byUse: { useDays, nonUseDays } }: ScaleStatistics,
  formatter: Formatter,
): string[] {
  if (overall.dayCount === 0) {
    return ['No entries in this period.'];
  }
  const countText = formatEntryCount(overall.dayCount, formatter);
  if (useDays.dayCount === overall.dayCount) {
    return [`From ${countText},`, 'only on use days.'];
  }
  if (useDays.dayCount === 0 || nonUseDays.dayCount === 0) {
    return [`From ${countText}.`];
  }
  const useAverage = formatAverage(useDays, formatter);
  const nonUseAverage = formatAverage(nonUseDays, formatter);
  return isComparable(useDays) && isComparable(nonUseDays)
    ? [`${useAverage} on use days,`, `${nonUseAverage} otherwise.`]
    : [
        `${useAverage} on ${formatter.formatCount(useDays.dayCount, 'use day')},`,
        `${nonUseAverage} on ${formatter.formatCount(nonUseDays.dayCount, 'other day')}.`,
        TOO_FEW_ENTRIES_TEXT,
      ];
}

export function describeScaleByUse(
  { byUse: { useDays, nonUseDays, daysAfterUse } }: ScaleStatistics,
  formatter: Formatter,
): string {
  if (isComparable(useDays) && nonUseDays.dayCount === 0) {
    return 'No entry is on a non-use day. The filter sets which substances count as use.';
  }
  if (isComparable(nonUseDays) && useDays.dayCount === 0) {
    return 'No entry is on a use day.';
  }
  if (!isComparable(useDays) || !isComparable(nonUseDays)) {
    return TOO_FEW_ENTRIES_TEXT;
  }
  const [oneDayAfter] = daysAfterUse;
  const useDaysText = `${formatAverage(useDays, formatter)} on use days`;
  return isComparable(oneDayAfter)
    ? `${useDaysText} and ${formatAverage(oneDayAfter, formatter)} the day after.`
    : `${useDaysText} and ${formatAverage(nonUseDays, formatter)} otherwise.`;
}

export function describeScaleHistory(
  { overall, previous }: ScaleHistory,
  formatter: Formatter,
): string {
  const text = `Average ${describeAverage(overall, formatter)}.`;
  if (previous.dayCount === 0) {
    return text;
  }
  const formatPrevious = isComparable(previous) ? formatAverage : describeAverage;
  return `${text} Before: ${formatPrevious(previous, formatter)}.`;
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
