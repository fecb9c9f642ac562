import type { Ingestion } from '../schemas/ingestion';
import type { RouteInfo } from '../schemas/reference';
import { toSubstanceKey } from '../schemas/substanceRef';
import { findRouteInfo } from '../substances/substance';
import { getBandBasis } from './doseBasis';
import { isMedicationDose, type DoseJournal } from './measures';

const BAND_FIELDS = [
  ['threshold', 'threshold'],
  ['light', 'lightMin'],
  ['common', 'commonMin'],
  ['strong', 'strongMin'],
  ['heavy', 'heavy'],
] as const;

export type DoseBand = (typeof BAND_FIELDS)[number][0] | 'belowThreshold' | 'aboveListedRange';

/** The lower bands describe recreational effects, which say nothing about a prescription. */
const MEDICATION_BANDS: readonly (DoseBand | null)[] = ['heavy', 'aboveListedRange'];

/** Returns the bands whose lower bound is known, in ascending order. */
export function listDoseBands(routeInfo: RouteInfo): { band: DoseBand; min: number }[] {
  return BAND_FIELDS.flatMap(([band, field]) => {
    const min = routeInfo[field];
    return min === null ? [] : [{ band, min }];
  });
}

function findBand(dose: number, routeInfo: RouteInfo): DoseBand | null {
  const bounds = listDoseBands(routeInfo);
  const bound = bounds.findLast(({ min }) => dose >= min);
  if (bound === undefined) {
    return routeInfo.threshold === null ? null : 'belowThreshold';
  }
  const isInLastBoundedBand = bound === bounds.at(-1) && routeInfo.heavy === null;
  return isInLastBoundedBand && dose > (routeInfo.lastBandMax ?? bound.min)
    ? 'aboveListedRange'
    : bound.band;
}

/**
 * Returns null unless the dose is known, and has the unit and the basis of the bands. A medication
 * has no band below Heavy.
 */
export function getDoseBand(ingestion: Ingestion, journal: DoseJournal): DoseBand | null {
  const { substanceRef, route, dose, unit, doseBasis } = ingestion;
  const substance = journal.catalog.get(toSubstanceKey(substanceRef));
  const routeInfo = findRouteInfo(substance, route);
  if (dose === null || routeInfo?.doseUnit !== unit || doseBasis !== getBandBasis(substance)) {
    return null;
  }
  const band = findBand(dose, routeInfo);
  return isMedicationDose(ingestion, journal) && !MEDICATION_BANDS.includes(band) ? null : band;
}
