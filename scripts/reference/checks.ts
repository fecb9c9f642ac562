import { durationRangeSchema } from '../../src/domain/schemas/durationRange';
import type { ReferenceSubstance, RouteInfo } from '../../src/domain/schemas/reference';
import type { DatasetEntry } from './datasetSchema';
import type { Overrides } from './overridesSchema';

/** Returns a message for each entry, alias or route that an override names and the export lacks. */
export function findStaleOverrides(
  entries: readonly DatasetEntry[],
  { exclusions, corrections }: Overrides,
): string[] {
  const problems = [...exclusions, ...corrections]
    .flatMap(({ names }) => names)
    .filter((name) => !entries.some((entry) => entry.name === name))
    .map((name) => `An override names the missing entry "${name}"`);

  for (const { names, removeAliases, removeFigures } of corrections) {
    for (const { name, commonNames, roas } of entries.filter((entry) =>
      names.includes(entry.name),
    )) {
      for (const alias of removeAliases.filter((candidate) => !commonNames.includes(candidate))) {
        problems.push(`An override names the missing alias "${alias}" of "${name}"`);
      }
      if (removeFigures && !roas.some((route) => route.name === removeFigures.route)) {
        problems.push(`An override names the missing route "${removeFigures.route}" of "${name}"`);
      }
    }
  }
  return problems;
}

function findRouteProblems(name: string, routeInfo: RouteInfo): string[] {
  const {
    route,
    doseUnit,
    threshold,
    lightMin,
    commonMin,
    strongMin,
    heavy,
    lastBandMax,
    ...phases
  } = routeInfo;
  const problems = Object.entries(phases)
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
