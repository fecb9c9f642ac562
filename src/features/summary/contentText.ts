import { formatEntryCount } from '../../locale/averageLabels';
import type { Formatter } from '../../locale/formatter';
import { getNames, type Summary } from './model/summary';
import { formatCombinationNames } from './report/combinationTable';

const NONE_TEXT = 'None';
const PENDING_TEXT = 'Reading your journal…';
/** The rows above it name every substance, and there can be dozens of pairs. */
const MAX_NAMED_PAIR_COUNT = 3;

/** What each part of the file will hold, for the chooser. */
export type ContentText = Record<
  'medication' | 'substances' | 'combinations' | 'mood' | 'goals' | 'notes',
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

function describeCombinations(summary: Summary): string {
  const names = summary.combinations.map((pair) => formatCombinationNames(pair, summary));
  const namedText = names.slice(0, MAX_NAMED_PAIR_COUNT).join(', ') || 'None listed';
  const otherCount = names.length - MAX_NAMED_PAIR_COUNT;
  return otherCount > 0 ? `${namedText} and ${otherCount} more` : namedText;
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
      notes: PENDING_TEXT,
    };
  }
  const entryCount = summary.scales[0]?.overall.dayCount;
  return {
    medication: joinItems(listSubstanceNames(summary, true)),
    substances: joinItems(listSubstanceNames(summary, false)),
    combinations: describeCombinations(summary),
    mood: entryCount === undefined ? NONE_TEXT : formatEntryCount(entryCount, formatter),
    goals: describeGoals(summary),
    notes: formatEntryCount(summary.notes.length, formatter),
  };
}
