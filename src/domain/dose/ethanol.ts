import type { Substance } from '../substances/substance';
import { ETHANOL, getBandBasis } from './doseBasis';

export const ETHANOL_GRAMS_PER_MILLILITER = 0.789;

export function isMeasuredInEthanol(substance: Substance | undefined): boolean {
  return getBandBasis(substance) === ETHANOL;
}

/** Returns the mass of ethanol in a drink, to three significant digits. */
export function calculateEthanolGrams(volumeMilliliters: number, percentByVolume: number): number {
  const ethanolMilliliters = (volumeMilliliters * percentByVolume) / 100;
  return Number((ethanolMilliliters * ETHANOL_GRAMS_PER_MILLILITER).toPrecision(3));
}
