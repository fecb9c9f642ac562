import type { BaseUnit } from '../schemas/dose';
import type { DrinkStandard } from '../schemas/measure';
import type { CustomUnit, Drink } from '../schemas/substancePreference';
import type { Substance } from '../substances/substance';
import { ETHANOL, getBandBasis } from './doseBasis';

export const ETHANOL_GRAMS_PER_MILLILITER = 0.789;

export const ETHANOL_GRAMS: BaseUnit = { unit: 'g', doseBasis: ETHANOL };

export const STANDARD_DRINK_GRAMS: Record<DrinkStandard, number> = {
  us: 14,
  uk: 8,
  international: 10,
};

const MILLILITERS_BY_VOLUME_UNIT = { mL: 1, oz: 29.5735 };

const DRINK_STANDARDS_BY_COUNTRY: Partial<Record<string, DrinkStandard>> = { US: 'us', GB: 'uk' };

export function getDrinkStandard(countryCode: string): DrinkStandard {
  return DRINK_STANDARDS_BY_COUNTRY[countryCode] ?? 'international';
}

export function isMeasuredInEthanol(substance: Substance | undefined): boolean {
  return getBandBasis(substance) === ETHANOL;
}

/** Returns the mass of ethanol in a drink, to three significant digits. */
export function calculateEthanolGrams({ volume, volumeUnit, percentByVolume }: Drink): number {
  const volumeMilliliters = volume * MILLILITERS_BY_VOLUME_UNIT[volumeUnit];
  const ethanolMilliliters = (volumeMilliliters * percentByVolume) / 100;
  return Number((ethanolMilliliters * ETHANOL_GRAMS_PER_MILLILITER).toPrecision(3));
}

export function createDrinkUnit(name: string, drink: Drink): Omit<CustomUnit, 'id'> {
  return { name, amountPerUnit: calculateEthanolGrams(drink), ...ETHANOL_GRAMS, drink };
}
