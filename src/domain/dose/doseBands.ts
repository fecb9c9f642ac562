import type { Unit } from '../schemas/dose';
import type { RouteInfo } from '../schemas/reference';

export interface DoseBand {
  label: string;
  min: number;
}

const BAND_FIELDS = [
  ['threshold', 'Threshold'],
  ['lightMin', 'Light'],
  ['commonMin', 'Common'],
  ['strongMin', 'Strong'],
  ['heavy', 'Heavy'],
] as const;

/** Returns the bands whose lower bound is known, in ascending order. */
export function listDoseBands(routeInfo: RouteInfo): DoseBand[] {
  return BAND_FIELDS.flatMap(([field, label]) => {
    const min = routeInfo[field];
    return min === null ? [] : [{ label, min }];
  });
}

/** Returns null if the dose is unknown, or `unit` is not the unit of the bands. */
export function getDoseBandLabel(
  { dose, unit }: { dose: number | null; unit: Unit },
  routeInfo: RouteInfo | undefined,
): string | null {
  if (dose === null || routeInfo?.doseUnit !== unit) {
    return null;
  }
  const bands = listDoseBands(routeInfo);
  const band = bands.findLast(({ min }) => dose >= min);
  if (band === undefined) {
    return routeInfo.threshold === null ? null : 'Below threshold';
  }
  const isInLastBoundedBand = band === bands.at(-1) && routeInfo.heavy === null;
  if (isInLastBoundedBand && dose > (routeInfo.lastBandMax ?? band.min)) {
    return 'Above listed range';
  }
  return band.label;
}
