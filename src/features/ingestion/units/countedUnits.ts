import { findCustomUnit, getCountKey } from '../../../domain/dose/customUnits';
import { getBandBasis, isBandUnit } from '../../../domain/dose/doseBasis';
import { isSameDoseUnit, toDoseUnit, type DoseUnit } from '../../../domain/dose/doseUnit';
import { isMeasuredInEthanol } from '../../../domain/dose/ethanol';
import type { Route } from '../../../domain/schemas/route';
import type { CustomUnit } from '../../../domain/schemas/substancePreference';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import type { Substance } from '../../../domain/substances/substance';
import { formatExactAmount } from '../../../locale/amountLabels';
import type { Formatter } from '../../../locale/formatter';
import type { SubstanceLog } from '../substanceLog';
import { listUsualDrinks } from './usualDrinks';

/** A custom unit, or a usual one. A usual unit has no ID, and is stored only once it is edited. */
export interface CountedUnit extends Omit<CustomUnit, 'id'> {
  id?: string;
  /** The routes that the unit fits, the most common first. */
  routes?: readonly Route[];
}

const TILE_COUNT = 3;

// Both tables are model-curated. They name no strength, since that depends on the product.

const UNIT_ROUTES_BY_SUBSTANCE: Partial<Record<SubstanceKey, Record<string, Route[]>>> = {
  'reference:nicotine': {
    cigarette: ['smoked'],
    puff: ['inhaled', 'smoked'],
    pouch: ['buccal'],
    'piece of gum': ['buccal'],
    patch: ['transdermal'],
  },
  'reference:cannabis': {
    joint: ['smoked'],
    puff: ['smoked', 'inhaled'],
    bowl: ['smoked', 'inhaled'],
    edible: ['oral'],
  },
  'reference:caffeine': {
    coffee: ['oral'],
    espresso: ['oral'],
    tea: ['oral'],
    'energy drink': ['oral'],
    tablet: ['oral'],
  },
  'reference:mdma': { pill: ['oral'], capsule: ['oral'] },
  'reference:cocaine': { line: ['insufflated'], bump: ['insufflated'] },
  'reference:ketamine': { line: ['insufflated'], bump: ['insufflated'] },
  'reference:lsd': { tab: ['sublingual', 'oral'] },
  'reference:kratom': { teaspoon: ['oral'], capsule: ['oral'] },
  'reference:nitrous': { balloon: ['inhaled'] },
  'reference:poppers': { sniff: ['inhaled'] },
};

const UNIT_NAMES_BY_ROUTE: Partial<Record<Route, string[]>> = {
  oral: ['tablet', 'capsule'],
  sublingual: ['tablet'],
  smoked: ['puff'],
  inhaled: ['puff'],
  transdermal: ['patch'],
};

/** True for a liquid, or a material that is weighed in grams. */
function isBulkSubstance(substance: Substance | undefined): boolean {
  return (
    getBandBasis(substance) !== undefined ||
    isBandUnit('g', substance) ||
    isBandUnit('mL', substance)
  );
}

function createUsualUnit(name: string, routes?: readonly Route[]): CountedUnit {
  return { name, amountPerUnit: null, unit: 'other', routes };
}

function listUsualUnits(
  { substance, substanceKey, countryCode }: SubstanceLog,
  route: Route | null,
): CountedUnit[] {
  if (isMeasuredInEthanol(substance)) {
    return listUsualDrinks(countryCode);
  }
  const routesByName = UNIT_ROUTES_BY_SUBSTANCE[substanceKey];
  if (routesByName !== undefined) {
    return Object.entries(routesByName).map(([name, routes]) => createUsualUnit(name, routes));
  }
  const names = route === null || isBulkSubstance(substance) ? [] : UNIT_NAMES_BY_ROUTE[route];
  return (names ?? []).map((name) => createUsualUnit(name));
}

/** Returns the custom units, then the usual ones whose names no custom unit has or had. */
export function listCountedUnits(log: SubstanceLog, route: Route | null): CountedUnit[] {
  const customKeys = log.customUnits
    .flatMap(({ name, formerNames = [] }) => [name, ...formerNames])
    .map((name) => getCountKey(name));
  const usualUnits = listUsualUnits(log, route);
  return [
    ...log.customUnits.map((unit) => ({
      ...unit,
      routes: findCustomUnit(usualUnits, unit.name)?.routes,
    })),
    ...usualUnits.filter(({ name }) => !customKeys.includes(getCountKey(name))),
  ];
}

/**
 * Returns the drinks to show as tiles: `selectedUnit`, the latest ones, then the first of the
 * others. They are sorted by strength, so that selecting or editing a tile does not move it.
 */
export function listTileDrinks(log: SubstanceLog, selectedUnit: DoseUnit): CountedUnit[] {
  const units = listCountedUnits(log, null);
  const rankedUnits = new Set([
    ...units.filter((unit) => isSameDoseUnit(toDoseUnit(unit), selectedUnit)),
    ...log.ingestions.flatMap(
      ({ record: { customUnit } }) => (customUnit && findCustomUnit(units, customUnit.name)) ?? [],
    ),
    ...units,
  ]);
  const tileUnits = [...rankedUnits].slice(0, TILE_COUNT);
  const getStrength = ({ drink }: CountedUnit): number => drink?.percentByVolume ?? 0;
  return units
    .filter((unit) => tileUnits.includes(unit))
    .sort((first, second) => getStrength(first) - getStrength(second));
}

/** Returns texts such as `['12 oz', '5%']`, `['20 mg']` or `['Unknown strength']`. */
export function listStrengthTexts(unit: CountedUnit, formatter: Formatter): string[] {
  const { drink, amountPerUnit } = unit;
  if (drink !== undefined) {
    return [
      `${formatter.formatNumber(drink.volume)} ${drink.volumeUnit}`,
      `${formatter.formatNumber(drink.percentByVolume)}%`,
    ];
  }
  return [
    amountPerUnit === null ? 'Unknown strength' : formatExactAmount(amountPerUnit, unit, formatter),
  ];
}
