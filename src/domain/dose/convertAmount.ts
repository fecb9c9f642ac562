import type { BaseUnit } from '../schemas/dose';
import { ETHANOL } from './doseBasis';
import { ETHANOL_GRAMS_PER_MILLILITER } from './ethanol';

const MICROGRAMS_BY_UNIT = new Map([
  ['g', 1_000_000],
  ['mg', 1000],
  ['µg', 1],
]);

/** Returns undefined for a unit that is not a mass. Pure ethanol has a known density. */
function getMicrogramsPerUnit({ unit, doseBasis }: BaseUnit): number | undefined {
  return unit === 'mL' && doseBasis === ETHANOL
    ? ETHANOL_GRAMS_PER_MILLILITER * 1_000_000
    : MICROGRAMS_BY_UNIT.get(unit);
}

export function isMass(baseUnit: BaseUnit): boolean {
  return getMicrogramsPerUnit(baseUnit) !== undefined;
}

/** Returns null if the units do not convert. A material never converts to its ingredient. */
export function convertAmount(value: number, source: BaseUnit, target: BaseUnit): number | null {
  if (source.doseBasis !== target.doseBasis) {
    return null;
  }
  if (source.unit === target.unit) {
    return value;
  }
  const sourceMicrograms = getMicrogramsPerUnit(source);
  const targetMicrograms = getMicrogramsPerUnit(target);
  return sourceMicrograms === undefined || targetMicrograms === undefined
    ? null
    : (value * sourceMicrograms) / targetMicrograms;
}
