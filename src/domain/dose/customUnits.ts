import { memoize } from '../../lib/memoize';
import type { CustomUnit } from '../schemas/substancePreference';
import { findNounForms } from './unitNouns';

type LoggedUnit = Pick<CustomUnit, 'name' | 'amountPerUnit'>;

/** Names that count the same thing, such as `Tab` and `tabs`, have the same key. */
export const getCountKey = memoize((name: string): string =>
  (findNounForms(name)?.singular ?? name).normalize().toLowerCase(),
);

/** Returns the unit that has `name`, or else the one that had it before a rename. */
export function findCustomUnit<Unit extends Pick<CustomUnit, 'name' | 'formerNames'>>(
  customUnits: readonly Unit[],
  name: string,
): Unit | undefined {
  return (
    customUnits.find((unit) => unit.name === name) ??
    customUnits.find(({ formerNames }) => formerNames?.includes(name))
  );
}

/**
 * Returns the name under which a logged unit is counted. That follows a rename, unless the strength
 * has changed too: a 13 g “beer” that was edited into an 18 g “pint” does not become a pint.
 */
export function getCountedName(
  { name, amountPerUnit }: LoggedUnit,
  customUnits: readonly CustomUnit[],
): string {
  const unit = findCustomUnit(customUnits, name);
  const isSameUnit =
    unit !== undefined && (amountPerUnit === null || amountPerUnit === unit.amountPerUnit);
  return isSameUnit ? unit.name : name;
}

/** Returns `editedUnit` with every other name that `storedUnit` has had. */
export function addFormerNames(editedUnit: CustomUnit, storedUnit: CustomUnit): CustomUnit {
  const formerNames = [...(storedUnit.formerNames ?? []), storedUnit.name].filter(
    (name) => name !== editedUnit.name,
  );
  return formerNames.length === 0 ? editedUnit : { ...editedUnit, formerNames };
}
