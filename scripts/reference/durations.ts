import type { InteractionGroup } from '../../src/domain/schemas/interactionGroup';
import type { RouteInfo } from '../../src/domain/schemas/reference';
import { findRouteInfo } from '../../src/domain/substances/substance';
import { createRouteTimeline, toRangeMs } from '../../src/domain/timeline/timeline';
import type { SharedDurations } from './overridesSchema';
import { setRouteFigures } from './routes';
import { getSubstance, type SubstanceTable } from './substanceTable';

const SEDATIVE_GROUPS: readonly InteractionGroup[] = [
  'antihistamine',
  'antipsychotic',
  'barbiturate',
  'benzodiazepine',
  'depressant',
  'gabapentinoid',
  'opioid',
  'sedative',
  'tricyclic',
];

/** Copies the durations of another route or substance, and records where they come from. */
export function applySharedDurations(
  table: SubstanceTable,
  entries: readonly SharedDurations[],
): void {
  for (const { name, route, fromName = name, fromRoute = route } of entries) {
    const routeInfo = findRouteInfo(getSubstance(table, fromName), fromRoute);
    if (!routeInfo?.durationSource) {
      throw new Error(`An override names the missing ${fromRoute} durations of "${fromName}"`);
    }
    const { onset, comeup, peak, offset, total, afterglow, durationSource } = routeInfo;
    setRouteFigures(getSubstance(table, name), route, {
      onset,
      comeup,
      peak,
      offset,
      total,
      afterglow,
      durationSource,
      durationOrigin: { name: fromName, route: fromRoute },
    });
  }
}

function getCurveFit(routeInfo: RouteInfo, isSedative: boolean): RouteInfo['curveFit'] {
  const timeline = createRouteTimeline(0, routeInfo);
  if (timeline === null || routeInfo.total === null) {
    return undefined;
  }
  const { min, max } = toRangeMs(routeInfo.total);
  if (min <= timeline.typicalEndMs && timeline.typicalEndMs <= max) {
    return undefined;
  }
  return isSedative && timeline.typicalEndMs > max ? 'longerThanTotal' : 'fittedToTotal';
}

/**
 * Marks each curve that typically ends outside its total. That of an opioid or another sedative is
 * never shortened, since it would read as ended while it may still slow breathing.
 */
export function applyCurveFits(table: SubstanceTable): void {
  for (const { routes, groups } of table.values()) {
    const isSedative = groups.some((group) => SEDATIVE_GROUPS.includes(group));
    for (const routeInfo of routes) {
      routeInfo.curveFit = getCurveFit(routeInfo, isSedative);
    }
  }
}
