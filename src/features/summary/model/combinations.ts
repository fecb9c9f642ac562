import { listNearbyIngestions } from '../../../domain/combinations/checkCombinations';
import {
  groupIntoSeries,
  listOverlapDates,
  type DoseSeries,
} from '../../../domain/combinations/doseOverlap';
import {
  compareSeverity,
  findProfileInteraction,
  isSerious,
  type Interaction,
} from '../../../domain/combinations/interactions';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { isDateInRange } from '../../../domain/time/dateRange';
import type { LocalDate } from '../../../domain/time/localDate';
import { groupBy } from '../../../lib/arrays/groupBy';
import type { SummaryScope } from './scope';

export interface Combination {
  substanceKeys: [SubstanceKey, SubstanceKey];
  interaction: Interaction;
  /** The dates of the doses that were taken while the other substance counted, oldest first. */
  dates: LocalDate[];
}

/** Includes the doses shortly before the range, which can still count in it. */
function listSeries({ history, ingestions, isSubstanceSelected }: SummaryScope): DoseSeries[] {
  const [newestIngestion] = ingestions;
  if (newestIngestion === undefined) {
    return [];
  }
  const nearbyIngestions = listNearbyIngestions(history, [
    newestIngestion,
    ...ingestions.slice(-1),
  ]).filter(
    ({ substanceKey, timeMs }) =>
      timeMs <= newestIngestion.timeMs && isSubstanceSelected(substanceKey),
  );
  return groupIntoSeries(nearbyIngestions, history.catalog);
}

function findCombination(
  { history, range }: SummaryScope,
  first: DoseSeries,
  second: DoseSeries,
): Combination | null {
  const interaction = findProfileInteraction(first.profile, second.profile);
  if (interaction === null || !isSerious(interaction)) {
    return null;
  }
  const dates = [
    ...listOverlapDates(history, first, second),
    ...listOverlapDates(history, second, first),
  ].filter((date) => isDateInRange(date, range));
  return dates.length === 0
    ? null
    : { substanceKeys: [first.substanceKey, second.substanceKey], interaction, dates };
}

/** Returns each serious pair of chosen substances once: the most severe first, then by days. */
export async function listCombinations(scope: SummaryScope): Promise<Combination[]> {
  const series = listSeries(scope);
  const routeCombinations: Combination[] = [];
  for (const first of series) {
    for (const second of series.filter(({ substanceKey }) => substanceKey > first.substanceKey)) {
      await scope.yieldIfDue();
      const combination = findCombination(scope, first, second);
      if (combination !== null) {
        routeCombinations.push(combination);
      }
    }
  }
  const compareCombinations = (first: Combination, second: Combination): number =>
    compareSeverity(first.interaction, second.interaction) ||
    second.dates.length - first.dates.length;
  const groups = groupBy(routeCombinations.sort(compareCombinations), ({ substanceKeys }) =>
    substanceKeys.join(' '),
  );
  return [...groups.values()]
    .map((group) => ({
      ...group[0],
      dates: [...new Set(group.flatMap(({ dates }) => dates))].sort(),
    }))
    .sort(compareCombinations);
}
