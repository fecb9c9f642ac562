import { formatEntryCount } from '../../locale/averageLabels';
import type { Formatter } from '../../locale/formatter';
import { getNames, type Summary } from './model/summary';
import { formatCombinationNames } from './report/combinationTable';

const NONE_TEXT = 'None';
const PENDING_TEXT = 'Reading your journal…';

/** What each part of the file will hold, for the chooser. */
export type ContentText = Record<
  'medication' | 'substances' | 'combinations' | 'mood' | 'goals',
  string
>;

function joinItems(items: readonly string[]): string {
  return items.join(', ') || NONE_TEXT;
}

function listSubstanceNames(summary: Summary, isMedication: boolean): string[] {
  return summary.substances
    .filter((substance) => substance.isMedication === isMedication)
    .map(({ substanceKey }) => getNames(summary, substanceKey))
    .map(({ name, ownName }) => (ownName === null ? name : `${name} (${ownName})`));
}

function describeGoals(summary: Summary): string {
  const { goals, soberStreak } = summary;
  const names = new Set(goals.map(({ goal }) => getNames(summary, goal.substanceKey).name));
  const goalText = names.size === 0 ? 'No goals' : `Goals for ${[...names].join(', ')}`;
  if (soberStreak === 'withheld') {
    return `${goalText}. No sober streak, since it counts a substance that you left out.`;
  }
  return soberStreak === null ? goalText : `${goalText}. Your sober streak.`;
}

export function describeContent(summary: Summary | null, formatter: Formatter): ContentText {
  if (summary === null) {
    return {
      medication: PENDING_TEXT,
      substances: PENDING_TEXT,
      combinations: PENDING_TEXT,
      mood: PENDING_TEXT,
      goals: PENDING_TEXT,
    };
  }
  const entryCount = summary.scales[0]?.overall.dayCount;
  return {
    medication: joinItems(listSubstanceNames(summary, true)),
    substances: joinItems(listSubstanceNames(summary, false)),
    combinations:
      summary.combinations.map((pair) => formatCombinationNames(pair, summary)).join(', ') ||
      'None listed',
    mood: entryCount === undefined ? NONE_TEXT : formatEntryCount(entryCount, formatter),
    goals: describeGoals(summary),
  };
}
