import type { DurationRange } from '../../src/domain/schemas/durationRange';
import type { RouteInfo } from '../../src/domain/schemas/reference';
import type { WikiPhase, WikiRoute } from './psychonautWikiSchema';
import type { Correction } from './overridesSchema';

const GREEK_MU = '\u03bc';
const MICRO_SIGN = '\u00b5';

function convertSecondsToMinutes(seconds: number): number {
  return Number((seconds / 60).toFixed(4));
}

function convertPhase(phase: WikiPhase): DurationRange | null {
  if (!phase || phase.min === null || phase.max === null) {
    return null;
  }
  const { min, max, units } = phase;
  switch (units.toLowerCase().replace(/s$/, '')) {
    case 'second':
      return {
        min: convertSecondsToMinutes(min),
        max: convertSecondsToMinutes(max),
        unit: 'minutes',
      };
    case 'minute':
      return { min, max, unit: 'minutes' };
    case 'hour':
      return { min, max, unit: 'hours' };
    case 'day':
      return { min: min * 24, max: max * 24, unit: 'hours' };
    default:
      throw new Error(`Unknown duration unit "${units}"`);
  }
}

function convertRoute({ name, dose, duration }: WikiRoute): RouteInfo {
  const bounds = {
    threshold: dose?.threshold ?? null,
    lightMin: dose?.light?.min ?? null,
    commonMin: dose?.common?.min ?? null,
    strongMin: dose?.strong?.min ?? null,
    heavy: dose?.heavy ?? null,
  };
  const lastBand = dose?.strong ?? dose?.common ?? dose?.light;
  return {
    route: name,
    doseUnit: dose && hasFigure(bounds) ? dose.units.replace(GREEK_MU, MICRO_SIGN) : '',
    ...bounds,
    lastBandMax: bounds.heavy === null ? (lastBand?.max ?? null) : null,
    onset: convertPhase(duration?.onset),
    comeup: convertPhase(duration?.comeup),
    peak: convertPhase(duration?.peak),
    offset: convertPhase(duration?.offset),
    total: convertPhase(duration?.total),
    afterglow: convertPhase(duration?.afterglow),
  };
}

function hasFigure(figures: Record<string, number | DurationRange | null>): boolean {
  return Object.values(figures).some((figure) => figure !== null);
}

function correctRoute(route: WikiRoute, corrections: readonly Correction[]): WikiRoute {
  const removedFields = corrections.flatMap(({ removeFigures }) =>
    removeFigures?.route === route.name ? removeFigures.fields : [],
  );
  const nullFields = Object.fromEntries(removedFields.map((field) => [field, null]));
  return {
    name: route.name,
    dose: route.dose && { ...route.dose, ...nullFields },
    duration: route.duration && { ...route.duration, ...nullFields },
  };
}

/** Returns the corrected routes, without those that have no figure. */
export function convertRoutes(
  routes: readonly WikiRoute[],
  corrections: readonly Correction[],
): RouteInfo[] {
  return routes
    .map((route) => convertRoute(correctRoute(route, corrections)))
    .filter(({ route, doseUnit, ...figures }) => hasFigure(figures));
}
