import { SUBSTANCE_GROUP_LABELS } from '../combinations/groups';
import type { CustomSubstance } from '../schemas/customSubstance';
import type { ReferenceSubstance, RouteInfo } from '../schemas/reference';
import { ROUTES, type Route } from '../schemas/route';
import type { SubstancePreference } from '../schemas/substancePreference';
import { toSubstanceKey, type SubstanceKey, type SubstanceRef } from '../schemas/substanceRef';

/** What the user has added to a reference entry. The catalog copies it from the preference. */
export type OwnFields = Pick<SubstancePreference, 'group' | 'totalDuration'>;

export type Substance = (ReferenceSubstance & OwnFields) | CustomSubstance;

export function isReferenceSubstance(
  substance: Substance | undefined,
): substance is ReferenceSubstance & OwnFields {
  return substance !== undefined && 'routes' in substance;
}

export function getSubstanceRef(substance: Substance): SubstanceRef {
  return { kind: isReferenceSubstance(substance) ? 'reference' : 'custom', id: substance.id };
}

export function getSubstanceKey(substance: Substance): SubstanceKey {
  return toSubstanceKey(getSubstanceRef(substance));
}

export const RARE_RANK = Number.MAX_SAFE_INTEGER;

/** Returns 0 for the best-known substance. Every rare or custom one ranks last. */
export function getWellKnownRank(substance: Substance | undefined): number {
  const rank = isReferenceSubstance(substance) ? substance.wellKnownRank : null;
  return rank ?? RARE_RANK;
}

export function findRouteInfo(
  substance: Substance | undefined,
  route: Route,
): RouteInfo | undefined {
  return isReferenceSubstance(substance)
    ? substance.routes.find((routeInfo) => routeInfo.route === route)
    : undefined;
}

/** Returns text such as `Entactogen, Stimulant` or `Custom, SSRI`, or null if there is no class. */
export function getClassLabel(substance: Substance): string | null {
  if (isReferenceSubstance(substance)) {
    return substance.className === null ? null : substance.classNames.join(', ');
  }
  return substance.group === null ? 'Custom' : `Custom, ${SUBSTANCE_GROUP_LABELS[substance.group]}`;
}

export function listUsualRoutes(substance: Substance | undefined): Route[] {
  return isReferenceSubstance(substance) ? substance.usualRoutes : [];
}

/** Returns the usual routes, the most common first, then the other routes that have figures. */
export function listReferenceRoutes(substance: Substance | undefined): Route[] {
  const routesWithFigures = ROUTES.filter((route) => findRouteInfo(substance, route) !== undefined);
  return [...new Set([...listUsualRoutes(substance), ...routesWithFigures])];
}
