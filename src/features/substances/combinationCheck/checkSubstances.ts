import type { PairNotice } from '../../../domain/combinations/checkCombinations';
import { getSubstanceProfile, isCheckable } from '../../../domain/combinations/interactionProfile';
import {
  compareSeverity,
  findInteraction,
  isSerious,
} from '../../../domain/combinations/interactions';
import { findWashout, type Washout } from '../../../domain/combinations/washouts';
import type { Substance } from '../../../domain/substances/substance';

interface CheckResult {
  /** Most severe first. */
  notices: PairNotice[];
  unlistedPairs: [name: string, otherName: string][];
  /** The custom substances that nothing is known about. They are in no pair. */
  uncheckedNames: string[];
}

function findLongWashout(earlier: Substance, later: Substance): Washout | null {
  const washout = findWashout(getSubstanceProfile(earlier), getSubstanceProfile(later));
  return washout !== null && washout.days > 1 ? { ...washout, substanceName: earlier.name } : null;
}

/** Checks every pair of `substances`, regardless of time and route. */
export function checkSubstances(substances: readonly Substance[]): CheckResult {
  const checkable = substances.filter(isCheckable);
  const notices: PairNotice[] = [];
  const unlistedPairs: CheckResult['unlistedPairs'] = [];
  for (const [index, first] of checkable.entries()) {
    for (const second of checkable.slice(index + 1)) {
      const interaction = findInteraction(first, second);
      if (interaction === null) {
        unlistedPairs.push([first.name, second.name]);
      } else {
        const washouts = isSerious(interaction)
          ? [findLongWashout(first, second), findLongWashout(second, first)]
          : [];
        notices.push({
          name: first.name,
          otherName: second.name,
          interaction,
          washouts: washouts.filter((washout) => washout !== null),
        });
      }
    }
  }
  return {
    notices: notices.sort((first, second) =>
      compareSeverity(first.interaction, second.interaction),
    ),
    unlistedPairs,
    uncheckedNames: substances.filter((item) => !isCheckable(item)).map(({ name }) => name),
  };
}
