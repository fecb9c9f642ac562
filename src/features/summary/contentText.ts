import { joinPhrases } from '../../lib/text/transformText';
import { formatEntryCount } from '../../locale/averageLabels';
import type { Formatter } from '../../locale/formatter';
import { getNames, type Summary } from './model/summary';
import { formatCombinationNames } from './report/combinationTable';

const NONE_TEXT = 'None';
/** The rows above it name every substance, and there can be dozens of pairs. */
const MAX_NAMED_PAIR_COUNT = 3;

export function describeSubstances(summary: Summary, isMedication: boolean): string {
  const names = summary.substances
    .filter((substance) => substance.isMedication === isMedication)
    .map(({ substanceKey }) => getNames(summary, substanceKey))
    .map(({ name, ownName }) => (ownName === null ? name : `${name} (${ownName})`));
  return joinPhrases(names) || NONE_TEXT;
}

export function describeCombinations(summary: Summary): string {
  const names = summary.combinations.map((pair) => formatCombinationNames(pair, summary));
  const otherCount = names.length - MAX_NAMED_PAIR_COUNT;
  const otherText = otherCount > 0 && `${otherCount} more`;
  return joinPhrases([...names.slice(0, MAX_NAMED_PAIR_COUNT), otherText]) || 'None listed';
}

export function describeScales({ scales: [moodScale] }: Summary, formatter: Formatter): string {
  return moodScale === undefined
    ? NONE_TEXT
    : formatEntryCount(moodScale.overall.dayCount, formatter);
}

export function describeGoals(summary: Summary): string {
  const { goals, soberStreak } = summary;
  const names = [...new Set(goals.map(({ goal }) => getNames(summary, goal.substanceKey).name))];
  return soberStreak === 'omitted'
    ? `${joinPhrases(names) || 'No goals'}. No sober streak, since it counts a substance that you left out.`
    : joinPhrases([soberStreak !== null && 'Sober streak', ...names]) || NONE_TEXT;
}
