import { createDrinkUnit } from '../../../domain/dose/ethanol';
import type { CustomUnit, Drink } from '../../../domain/schemas/substancePreference';

interface RegionalDrinks {
  volumeUnit: Drink['volumeUnit'];
  /** The first three are a beer, a wine and a spirit. */
  drinks: [name: string, volume: number, percentByVolume: number][];
}

// The sizes and strengths are model-curated.

const DEFAULT_DRINKS: RegionalDrinks = {
  volumeUnit: 'mL',
  drinks: [
    ['beer', 330, 5],
    ['wine', 150, 12],
    ['shot', 40, 40],
    ['large beer', 500, 5],
    ['pint', 568, 5],
    ['bottle of wine', 750, 12],
  ],
};

const DRINKS_BY_COUNTRY: Partial<Record<string, RegionalDrinks>> = {
  US: {
    volumeUnit: 'oz',
    drinks: [
      ['beer', 12, 5],
      ['wine', 5, 12],
      ['shot', 1.5, 40],
      ['pint', 16, 5],
      ['seltzer', 12, 5],
      ['double shot', 3, 40],
      ['bottle of wine', 25.4, 12],
    ],
  },
  GB: {
    volumeUnit: 'mL',
    drinks: [
      ['pint', 568, 4.5],
      ['wine', 175, 12],
      ['shot', 25, 40],
      ['half pint', 284, 4.5],
      ['bottle of beer', 330, 5],
      ['can of beer', 440, 4.5],
      ['large wine', 250, 12],
      ['double shot', 50, 40],
      ['bottle of wine', 750, 12],
    ],
  },
  IE: {
    volumeUnit: 'mL',
    drinks: [
      ['pint', 568, 4.3],
      ['wine', 175, 12.5],
      ['shot', 35.5, 40],
      ['half pint', 284, 4.3],
      ['bottle of beer', 330, 4.3],
      ['can of beer', 500, 4.3],
      ['bottle of wine', 750, 12.5],
    ],
  },
  CA: {
    volumeUnit: 'mL',
    drinks: [
      ['beer', 341, 5],
      ['wine', 142, 12],
      ['shot', 43, 40],
      ['pint', 568, 5],
      ['large can', 473, 5],
      ['bottle of wine', 750, 12],
    ],
  },
  AU: {
    volumeUnit: 'mL',
    drinks: [
      ['beer', 375, 4.8],
      ['wine', 150, 13],
      ['shot', 30, 40],
      ['middy', 285, 4.8],
      ['schooner', 425, 4.8],
      ['pint', 570, 4.8],
      ['bottle of wine', 750, 13],
    ],
  },
  DE: {
    volumeUnit: 'mL',
    drinks: [
      ['beer', 500, 5],
      ['wine', 200, 12],
      ['shot', 20, 40],
      ['small beer', 330, 5],
      ['double shot', 40, 40],
      ['bottle of wine', 750, 12],
    ],
  },
};

function getRegionalDrinks(countryCode: string): RegionalDrinks {
  return DRINKS_BY_COUNTRY[countryCode] ?? DEFAULT_DRINKS;
}

export function getVolumeUnit(countryCode: string): Drink['volumeUnit'] {
  return getRegionalDrinks(countryCode).volumeUnit;
}

export function listUsualDrinks(countryCode: string): Omit<CustomUnit, 'id'>[] {
  const { volumeUnit, drinks } = getRegionalDrinks(countryCode);
  return drinks.map(([name, volume, percentByVolume]) =>
    createDrinkUnit(name, { volume, volumeUnit, percentByVolume }),
  );
}
