import { durationRangeSchema } from '../../src/domain/schemas/durationRange';
import type { ReferenceSubstance, RouteInfo } from '../../src/domain/schemas/reference';
import type { Overrides } from './overridesSchema';
import type { WikiEntry } from './psychonautWikiSchema';

/**
 * Returns a message for each entry or route that an override removes or renames and the datasets
 * lack. `otherNames` are those of the two datasets besides PsychonautWiki.
 */
export function findStaleOverrides(
  entries: readonly WikiEntry[],
  otherNames: readonly string[],
  { exclusions, renames, corrections }: Overrides,
): string[] {
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const problems = [...exclusions.flatMap(({ names }) => names), ...renames.keys()]
    .filter((name) => !entriesByName.has(name) && !otherNames.includes(name))
    .map((name) => `An override names the missing entry "${name}"`);

  for (const { names, removeFigures } of corrections) {
    for (const name of names) {
      const routes = entriesByName.get(name)?.roas ?? [];
      if (removeFigures && !routes.some((route) => route.name === removeFigures.route)) {
        problems.push(`An override names the missing route "${removeFigures.route}" of "${name}"`);
      }
    }
  }
  return problems;
}

function findRouteProblems(name: string, routeInfo: RouteInfo): string[] {
  const { route, threshold, lightMin, commonMin, strongMin, heavy, lastBandMax } = routeInfo;
  const { onset, comeup, peak, offset, total, afterglow } = routeInfo;
  const problems = Object.entries({ onset, comeup, peak, offset, total, afterglow })
    .filter(([, range]) => range !== null && !durationRangeSchema.safeParse(range).success)
    .map(
      ([phase, range]) => `The ${route} ${phase} of "${name}" is invalid: ${JSON.stringify(range)}`,
    );

  const bounds = [threshold, lightMin, commonMin, strongMin, heavy, lastBandMax].filter(
    (bound) => bound !== null,
  );
  if (bounds.some((bound, index) => bound <= 0 || bound < Math.max(...bounds.slice(0, index)))) {
    problems.push(
      `The ${route} dose bands of "${name}" do not ascend from above 0: ${bounds.join(', ')}`,
    );
  }
  return problems;
}

/** Returns a message for each duplicate ID, invalid duration and unordered set of dose bands. */
export function findSubstanceProblems(substances: readonly ReferenceSubstance[]): string[] {
  const ids = substances.map(({ id }) => id);
  return [
    ...ids.filter((id, index) => ids.indexOf(id) !== index).map((id) => `Duplicate ID "${id}"`),
    ...substances.flatMap(({ name, routes }) =>
      routes.flatMap((routeInfo) => findRouteProblems(name, routeInfo)),
    ),
  ];
}
