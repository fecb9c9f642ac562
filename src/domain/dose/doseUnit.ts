import type { BaseUnit } from '../schemas/dose';
import type { CustomUnit } from '../schemas/substancePreference';

/** What an entered number counts: `unit`, or a custom unit whose strength is in `unit`. */
export interface DoseUnit extends BaseUnit {
  customUnit: Pick<CustomUnit, 'name' | 'amountPerUnit'> | null;
}

/** Ignores case but not accents: “rose” and “rosé” are two units. */
export function isSameUnitName(first: string, second: string): boolean {
  return first.normalize().toLowerCase() === second.normalize().toLowerCase();
}

export function toDoseUnit({
  name,
  amountPerUnit,
  unit,
  doseBasis,
}: Omit<CustomUnit, 'id'>): DoseUnit {
  return { unit, doseBasis, customUnit: { name, amountPerUnit } };
}

export function isSameBaseUnit(first: BaseUnit, second: BaseUnit): boolean {
  return first.unit === second.unit && first.doseBasis === second.doseBasis;
}

export function isSameDoseUnit(first: DoseUnit, second: DoseUnit): boolean {
  return (
    isSameBaseUnit(first, second) &&
    first.customUnit?.name === second.customUnit?.name &&
    first.customUnit?.amountPerUnit === second.customUnit?.amountPerUnit
  );
}
