import type { DurationRange } from '../../src/domain/schemas/durationRange';
import type {
  Doses,
  Durations,
  FigureSource,
  ReferenceSubstance,
  RouteInfo,
} from '../../src/domain/schemas/reference';
import type { Route } from '../../src/domain/schemas/route';
import { findRouteInfo } from '../../src/domain/substances/substance';
import type { Correction } from './overridesSchema';
import type { WikiPhase, WikiRoute } from './psychonautWikiSchema';

const GREEK_MU = '\u03bc';
const MICRO_SIGN = '\u00b5';

const NO_DOSES: Doses = {
  doseUnit: '',
  threshold: null,
  lightMin: null,
  commonMin: null,
  strongMin: null,
  heavy: null,
  lastBandMax: null,
  doseSource: null,
};

const NO_DURATIONS: Durations = {
  onset: null,
  comeup: null,
  peak: null,
  offset: null,
  total: null,
  afterglow: null,
  durationSource: null,
};

function convertSecondsToMinutes(seconds: number): number {
  return Number((seconds / 60).toFixed(4));
}

function convertPhase(phase: WikiPhase): DurationRange | null {
  if (!phase || phase.min === null || phase.max === null) {
    return null;
  }
  const { min, max, units } = phase;
  // dose.wiki has the misspelling `houres`.
  switch (units.toLowerCase().replace('houres', 'hours').replace(/s$/, '')) {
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

export function convertDoses(dose: WikiRoute['dose'], source: FigureSource): Doses {
  const bounds = {
    threshold: dose?.threshold ?? null,
    lightMin: dose?.light?.min ?? null,
    commonMin: dose?.common?.min ?? null,
    strongMin: dose?.strong?.min ?? null,
    heavy: dose?.heavy ?? null,
  };
  if (!dose || !hasFigure(bounds)) {
    return NO_DOSES;
  }
  const lastBand = dose.strong ?? dose.common ?? dose.light;
  return {
    doseUnit: dose.units.replace(GREEK_MU, MICRO_SIGN),
    ...bounds,
    lastBandMax: bounds.heavy === null ? (lastBand?.max ?? null) : null,
    doseSource: source,
  };
}

export function convertDurations(duration: WikiRoute['duration'], source: FigureSource): Durations {
  const phases = {
    onset: convertPhase(duration?.onset),
    comeup: convertPhase(duration?.comeup),
    peak: convertPhase(duration?.peak),
    offset: convertPhase(duration?.offset),
    total: convertPhase(duration?.total),
    afterglow: convertPhase(duration?.afterglow),
  };
  return { ...phases, durationSource: hasFigure(phases) ? source : null };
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
    .map((route) => correctRoute(route, corrections))
    .map(({ name, dose, duration }) => ({
      route: name,
      ...convertDoses(dose, 'psychonautwiki'),
      ...convertDurations(duration, 'psychonautwiki'),
    }))
    .filter(({ doseSource, durationSource }) => doseSource !== null || durationSource !== null);
}

/** Overwrites `figures` on `route`, which is added if the substance lacks it. */
export function setRouteFigures(
  substance: ReferenceSubstance,
  route: Route,
  figures: Partial<RouteInfo>,
): void {
  const routeInfo = findRouteInfo(substance, route);
  substance.routes = [
    ...substance.routes.filter((candidate) => candidate !== routeInfo),
    { route, ...NO_DOSES, ...NO_DURATIONS, ...routeInfo, ...figures },
  ];
}
